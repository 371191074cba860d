import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Button } from '../Button';
import { TextField } from '../fields/TextField';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';
import { Dialog, type DialogProps } from './Dialog';

type TaskStatus = 'idle' | 'running' | 'failed';

interface TaskLabels {
  confirmTitle: string;
  /** Replaces `confirmTitle` while the task runs. */
  runningTitle: string;
  failureMessage: string;
  /** Marks the task as destructive: the user must type this word before confirming. */
  confirmationWord?: string;
}

interface TaskDialogProps extends Omit<DialogProps, 'children'>, TaskLabels {
  /** The dialog closes when it resolves, and shows `failureMessage` when it rejects. */
  runTask: () => Promise<void>;
}

/** Confirms a task that cannot be cancelled, and stays open until the task has succeeded. */
export function TaskDialog(props: TaskDialogProps): ReactElement {
  const { isOpen, title, message, onClose, runTask, ...labels } = props;
  const [status, setStatus] = useState<TaskStatus>('idle');

  function closeDialog(): void {
    setStatus('idle');
    onClose();
  }

  function startTask(): void {
    setStatus('running');
    runTask().then(closeDialog, () => setStatus('failed'));
  }

  function requestClose(): void {
    if (status !== 'running') closeDialog();
  }

  return (
    <Dialog isOpen={isOpen} title={title} message={message} onClose={requestClose}>
      <TaskControls {...labels} status={status} onConfirm={startTask} onCancel={requestClose} />
    </Dialog>
  );
}

interface TaskControlsProps extends TaskLabels {
  status: TaskStatus;
  onConfirm: () => void;
  onCancel: () => void;
}

function TaskControls({
  confirmTitle,
  runningTitle,
  failureMessage,
  confirmationWord,
  status,
  onConfirm,
  onCancel,
}: TaskControlsProps): ReactElement {
  const [typedText, setTypedText] = useState('');
  const isRunning = status === 'running';
  const canConfirm = !isRunning && (!confirmationWord || typedText.trim() === confirmationWord);
  useAnnouncement({ idle: null, running: runningTitle, failed: failureMessage }[status]);

  return (
    <>
      {confirmationWord ? (
        <TextField
          label={`Type ${confirmationWord} to confirm`}
          value={typedText}
          onChangeText={setTypedText}
          editable={!isRunning}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          style={styles.gapBelow}
        />
      ) : null}
      {status === 'failed' && (
        <Text variant="secondaryStrong" color="danger" role="alert" style={styles.gapBelow}>
          {failureMessage}
        </Text>
      )}
      <Button
        title={isRunning ? runningTitle : confirmTitle}
        variant={confirmationWord ? 'danger' : 'primary'}
        isDisabled={!canConfirm}
        onPress={onConfirm}
      />
      <Button title="Cancel" variant="secondary" isDisabled={isRunning} onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({ gapBelow: { marginBottom: spacing.sm } });
