import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { BottomBar } from '../../components/layout/BottomBar';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StatusView } from '../../components/StatusView';
import { useAnnouncement } from '../../components/useAnnouncement';
import { type BackupContents, formatBackupContents } from '../../domain/backup/backupContents';
import { useStoreState } from '../../store/storeContext';

const UNSAVED_STATUS = {
  icon: CircleAlert,
  tint: 'orange',
  title: 'Imported, but not saved yet',
  message: 'Free up some space and tap Retry before you close Keeper.',
} as const;

interface ImportDoneStepProps {
  contents: BackupContents;
  onDone: () => void;
}

export function ImportDoneStep({ contents, onDone }: ImportDoneStepProps): ReactElement {
  const hasWriteFailed = useStoreState((state) => state.hasWriteFailed);
  const savedStatus = {
    icon: Check,
    tint: 'green',
    title: 'Backup imported',
    message: `Keeper now holds\n${formatBackupContents(contents)}.`,
  } as const;
  const status = hasWriteFailed ? UNSAVED_STATUS : savedStatus;
  useAnnouncement(status.title);

  return (
    <>
      <ScrollContent>
        <StatusView {...status} />
      </ScrollContent>
      <BottomBar>
        <Button title="Done" onPress={onDone} />
      </BottomBar>
    </>
  );
}
