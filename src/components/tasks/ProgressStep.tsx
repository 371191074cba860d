import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Button } from '../Button';
import { ScrollContent } from '../layout/ScrollContent';
import { ProgressBar } from '../ProgressBar';
import { StatusView } from '../StatusView';
import { useAnnouncement } from '../useAnnouncement';

interface ProgressStepProps {
  header?: ReactNode;
  icon: LucideIcon;
  title: string;
  message?: string;
  fraction: number;
  /** Omit it while the task cannot be cancelled. */
  onCancel?: () => void;
}

/** The body of a screen while its task runs. */
export function ProgressStep({
  header,
  fraction,
  onCancel,
  ...status
}: ProgressStepProps): ReactElement {
  useAnnouncement(status.title);
  return (
    <ScrollContent>
      {header}
      <StatusView {...status}>
        <ProgressBar label={status.title} fraction={fraction} />
        {onCancel && (
          <Button title="Cancel" variant="secondary" onPress={onCancel} style={styles.cancel} />
        )}
      </StatusView>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ cancel: { alignSelf: 'center', marginTop: spacing.lg } });
