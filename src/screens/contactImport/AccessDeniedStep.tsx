import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ScrollContent } from '../../components/ScrollContent';
import { StatusView } from '../../components/StatusView';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useStore } from '../../store/storeContext';
import { showToast } from '../../store/toasts';
import { StepFrame } from './StepFrame';

const TITLE = 'Keeper can’t see your contacts';

interface AccessDeniedStepProps {
  onBack: () => void;
  onRetry: () => void;
  onChooseFile: () => void;
}

export function AccessDeniedStep({
  onBack,
  onRetry,
  onChooseFile,
}: AccessDeniedStepProps): ReactElement {
  const store = useStore();
  useAnnouncement(TITLE);

  function openSettings(): void {
    store.services.linkOpener
      .openSettings()
      .catch(() => showToast(store, 'Could not open settings'));
  }

  return (
    <StepFrame onBack={onBack}>
      <ScrollContent>
        <StatusView
          icon={Lock}
          tint="yellow"
          title={TITLE}
          message="Allow access to contacts in your phone’s settings. Keeper only reads them, and they stay on this phone."
        >
          <Button title="Open settings" onPress={openSettings} />
          <Button title="Try again" variant="secondary" onPress={onRetry} />
          <Button title="Import a file instead" variant="plain" onPress={onChooseFile} />
        </StatusView>
      </ScrollContent>
    </StepFrame>
  );
}
