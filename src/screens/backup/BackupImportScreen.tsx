import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { FailureStep } from '../../components/tasks/FailureStep';
import { ProgressStep } from '../../components/tasks/ProgressStep';
import type { ScreenProps } from '../routes';
import { ImportDoneStep } from './ImportDoneStep';
import { ImportIntroStep } from './ImportIntroStep';
import { ImportPreviewStep } from './ImportPreviewStep';
import { useBackupImport } from './useBackupImport';

export function BackupImportScreen({ navigation }: ScreenProps<'BackupImport'>): ReactElement {
  const { step, fraction, chooseFile, applyImport, cancelTask } = useBackupImport();
  const isIntro = step.name === 'intro' || step.name === 'picking';

  return (
    <Screen>
      <TopBar onBack={navigation.goBack} title={isIntro ? undefined : 'Import backup'} />
      {isIntro && (
        <ImportIntroStep
          isPicking={step.name === 'picking'}
          onChooseFile={() => void chooseFile()}
        />
      )}
      {step.name === 'reading' && (
        <ProgressStep
          icon={FileSearch}
          title="Checking the backup"
          message="Nothing changes until you choose how to import it."
          fraction={fraction}
          onCancel={cancelTask}
        />
      )}
      {step.name === 'preview' && (
        <ImportPreviewStep
          fileName={step.fileName}
          backup={step.backup}
          preview={step.preview}
          onImport={(mode) => void applyImport(mode)}
        />
      )}
      {step.name === 'importing' && (
        <ProgressStep
          icon={ArchiveRestore}
          title="Importing the backup"
          message="Leave the app open until this finishes."
          fraction={fraction}
          onCancel={fraction < 1 ? cancelTask : undefined}
        />
      )}
      {step.name === 'done' && (
        <ImportDoneStep contents={step.contents} onDone={navigation.goBack} />
      )}
      {step.name === 'failed' && (
        <FailureStep
          failure={step.failure}
          retryTitle="Choose a file"
          onRetry={() => void chooseFile()}
        />
      )}
    </Screen>
  );
}
