import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { Button } from '../Button';
import { BottomBar } from '../layout/BottomBar';
import { ScrollContent } from '../layout/ScrollContent';
import { StatusView } from '../StatusView';
import { useAnnouncement } from '../useAnnouncement';

type Status = ComponentProps<typeof StatusView>;
type Outcome = 'saved' | 'shared' | 'saveFailed' | 'shareFailed';

interface FileDeliveryStepProps {
  /** What the messages call the file, in lower case: "backup". */
  noun: string;
  readyStatus: Status;
  savedMessage?: string;
  onSave: () => Promise<'saved' | 'cancelled'>;
  onShare: () => Promise<void>;
  onDone: () => void;
  /** Describes the file, below the status. */
  children: ReactNode;
}

/** The last step of an export: "Save to…" and Share, with the outcome of each. */
export function FileDeliveryStep({
  noun,
  readyStatus,
  savedMessage = 'It’s in the folder you chose.',
  onSave,
  onShare,
  onDone,
  children,
}: FileDeliveryStepProps): ReactElement {
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const isNarrow = useIsNarrowLayout();
  const status = outcome ? describeOutcome(outcome, noun, savedMessage) : readyStatus;
  useAnnouncement(status.title);

  async function saveFile(): Promise<void> {
    setIsBusy(true);
    try {
      if ((await onSave()) === 'saved') setOutcome('saved');
    } catch {
      setOutcome('saveFailed');
    }
    setIsBusy(false);
  }

  async function shareFile(): Promise<void> {
    setIsBusy(true);
    try {
      await onShare();
      setOutcome('shared');
    } catch {
      setOutcome('shareFailed');
    }
    setIsBusy(false);
  }

  const isDelivered = outcome === 'saved' || outcome === 'shared';
  const isSideBySide = isDelivered && !isNarrow;
  return (
    <>
      <ScrollContent>
        <View style={styles.body}>
          <StatusView {...status} />
          <View style={styles.details}>{children}</View>
        </View>
      </ScrollContent>
      <BottomBar>
        <View style={[styles.actions, isSideBySide && styles.row]}>
          <Button
            title="Save to…"
            icon={FolderDown}
            variant={isDelivered ? 'secondary' : 'primary'}
            isDisabled={isBusy}
            style={isSideBySide && styles.buttonInRow}
            onPress={() => void saveFile()}
          />
          <Button
            title="Share"
            icon={Share}
            variant="secondary"
            isDisabled={isBusy}
            style={isSideBySide && styles.buttonInRow}
            onPress={() => void shareFile()}
          />
        </View>
        {isDelivered && <Button title="Done" isDisabled={isBusy} onPress={onDone} />}
      </BottomBar>
    </>
  );
}

function describeOutcome(outcome: Outcome, noun: string, savedMessage: string): Status {
  switch (outcome) {
    case 'saved':
      return {
        icon: Check,
        tint: 'green',
        title: `${noun.charAt(0).toUpperCase()}${noun.slice(1)} saved`,
        message: savedMessage,
      };
    case 'shared':
      return {
        icon: Share,
        tint: 'blue',
        title: 'Check that it arrived',
        message:
          'Keeper can’t see what happens to a shared file, so make sure it’s where you sent it.',
      };
    case 'saveFailed':
      return {
        icon: CircleAlert,
        title: `Could not save the ${noun}`,
        message: 'That folder may be full or read-only. Choose another one, or share the file.',
      };
    case 'shareFailed':
      return {
        icon: CircleAlert,
        title: `Could not share the ${noun}`,
        message: 'Try again, or save the file to a folder.',
      };
  }
}

const styles = StyleSheet.create({
  body: { marginVertical: 'auto', paddingBottom: spacing.xl },
  details: { gap: spacing.md },
  actions: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  buttonInRow: { flex: 1 },
});
