import Archive from 'lucide-react-native/icons/archive';
import { type ReactElement, useState } from 'react';

import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { type Failure, FailureStep } from '../../components/tasks/FailureStep';
import { ProgressStep } from '../../components/tasks/ProgressStep';
import { useCancellableTask } from '../../components/tasks/useCancellableTask';
import { TaskCancelledError } from '../../domain/tasks/taskRunner';
import { exportBackup, type ExportedBackup } from '../../store/backup/exportBackup';
import { useStore } from '../../store/storeContext';
import { describeExportFailure } from './describeFailure';
import { ExportIntroStep } from './ExportIntroStep';
import { ExportReadyStep } from './ExportReadyStep';

type ExportStep =
  | { name: 'intro' }
  | { name: 'exporting' }
  | { name: 'ready'; backup: ExportedBackup }
  | { name: 'failed'; failure: Failure };

/** A whole screen that needs no navigator, so that the render error screen can show it too. */
export function BackupExportFlow({ onClose }: { onClose: () => void }): ReactElement {
  const store = useStore();
  const [step, setStep] = useState<ExportStep>({ name: 'intro' });
  const { fraction, startTask, cancelTask } = useCancellableTask();

  async function createBackup(): Promise<void> {
    setStep({ name: 'exporting' });
    try {
      setStep({ name: 'ready', backup: await exportBackup(store, startTask()) });
    } catch (error) {
      if (error instanceof TaskCancelledError) setStep({ name: 'intro' });
      else setStep({ name: 'failed', failure: describeExportFailure(error) });
    }
  }

  return (
    <Screen>
      <TopBar onBack={onClose} title={step.name === 'intro' ? undefined : 'Export backup'} />
      {step.name === 'intro' && <ExportIntroStep onStart={() => void createBackup()} />}
      {step.name === 'exporting' && (
        <ProgressStep
          icon={Archive}
          title="Creating your backup"
          message="Keeper writes the file, then checks it."
          fraction={fraction}
          onCancel={cancelTask}
        />
      )}
      {step.name === 'ready' && <ExportReadyStep backup={step.backup} onDone={onClose} />}
      {step.name === 'failed' && (
        <FailureStep
          failure={step.failure}
          retryTitle="Try again"
          onRetry={() => void createBackup()}
        />
      )}
    </Screen>
  );
}
