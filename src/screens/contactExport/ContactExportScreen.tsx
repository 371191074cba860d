import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TopBar } from '../../components/layout/TopBar';
import { StatusView } from '../../components/StatusView';
import { FailureStep } from '../../components/tasks/FailureStep';
import { ProgressStep } from '../../components/tasks/ProgressStep';
import { useCancellableTask } from '../../components/tasks/useCancellableTask';
import { TaskCancelledError } from '../../domain/tasks/taskRunner';
import { type ContactExport, exportContacts } from '../../store/contactExport/exportContacts';
import type { ExportFormat } from '../../store/contactExport/exportFormats';
import { useStore, useStoreState } from '../../store/storeContext';
import type { ScreenProps } from '../routes';
import { FileReadyStep } from './FileReadyStep';
import { FORMAT_OPTIONS } from './formatOptions';
import { FormatStep } from './FormatStep';

type ExportStep =
  | { name: 'format' }
  | { name: 'exporting' }
  | { name: 'ready'; contactExport: ContactExport }
  | { name: 'failed' };

const WRITE_FAILURE = {
  title: 'Could not create the file',
  message: 'Storage may be full. Free up some space, then try again.',
};

export function ContactExportScreen({ navigation }: ScreenProps<'ContactExport'>): ReactElement {
  const store = useStore();
  const hasPeople = useStoreState(({ data }) => data.people.size > 0);
  const [format, setFormat] = useState<ExportFormat>('vCard');
  const [step, setStep] = useState<ExportStep>({ name: 'format' });
  const { fraction, startTask, cancelTask } = useCancellableTask();

  async function createFile(): Promise<void> {
    setStep({ name: 'exporting' });
    try {
      setStep({ name: 'ready', contactExport: await exportContacts(store, format, startTask()) });
    } catch (error) {
      setStep(error instanceof TaskCancelledError ? { name: 'format' } : { name: 'failed' });
    }
  }

  if (!hasPeople) {
    return (
      <Screen>
        <TopBar onBack={navigation.goBack} title="Export contacts" />
        <ScrollContent>
          <StatusView
            icon={Users}
            title="No one to export yet"
            message="Add people to Keeper first, then take them to any other app from here."
          >
            <Button title="Import contacts" onPress={() => navigation.replace('ContactImport')} />
          </StatusView>
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen>
      <TopBar
        onBack={navigation.goBack}
        title={step.name === 'format' ? undefined : 'Export contacts'}
      />
      {step.name === 'format' && (
        <FormatStep
          format={format}
          onChangeFormat={setFormat}
          onExport={() => void createFile()}
          onOpenBackup={() => navigation.replace('BackupExport')}
        />
      )}
      {step.name === 'exporting' && (
        <ProgressStep
          icon={FORMAT_OPTIONS[format].icon}
          title="Creating your file"
          fraction={fraction}
          onCancel={cancelTask}
        />
      )}
      {step.name === 'ready' && (
        <FileReadyStep contactExport={step.contactExport} onDone={navigation.goBack} />
      )}
      {step.name === 'failed' && (
        <FailureStep
          failure={WRITE_FAILURE}
          retryTitle="Try again"
          onRetry={() => void createFile()}
        />
      )}
    </Screen>
  );
}
