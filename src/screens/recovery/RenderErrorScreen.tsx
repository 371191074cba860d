import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StatusView } from '../../components/StatusView';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useStoreState } from '../../store/storeContext';
import { BackupExportFlow } from '../backup/BackupExportFlow';

const TITLE = 'Something went wrong';

/** Shown instead of the navigator after a render error. */
export function RenderErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  // Without loaded data, an export would be an empty file that looks like a backup.
  const canExport = useStoreState((state) => state.loadStatus === 'ready');
  const [isExporting, setIsExporting] = useState(false);
  useAnnouncement(TITLE);

  if (isExporting) return <BackupExportFlow onClose={() => setIsExporting(false)} />;
  return (
    <Screen>
      <ScrollContent>
        <StatusView
          icon={LifeBuoy}
          title={TITLE}
          message="Keeper couldn’t show this screen. Everything you’ve saved is still here."
        >
          <Button title="Retry" onPress={onRetry} />
          {canExport && (
            <Button
              title="Export backup"
              variant="secondary"
              onPress={() => setIsExporting(true)}
            />
          )}
        </StatusView>
      </ScrollContent>
    </Screen>
  );
}
