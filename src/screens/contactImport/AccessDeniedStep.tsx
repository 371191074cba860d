import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StatusView } from '../../components/StatusView';
import { useAnnouncement } from '../../components/useAnnouncement';
import { openSystemSettings } from '../../store/actions/openSystemSettings';
import { useStore } from '../../store/storeContext';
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

  return (
    <StepFrame onBack={onBack}>
      <ScrollContent>
        <StatusView
          icon={Lock}
          tint="yellow"
          title={TITLE}
          message="Allow access to contacts in your phone’s settings. Keeper only reads them, and they stay on this phone."
        >
          <Button title="Open settings" onPress={() => void openSystemSettings(store)} />
          <Button title="Try again" variant="secondary" onPress={onRetry} />
          <Button title="Import a file instead" variant="plain" onPress={onChooseFile} />
        </StatusView>
      </ScrollContent>
    </StepFrame>
  );
}
