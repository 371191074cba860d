import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/metrics';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';
import { StatusView } from './StatusView';
import { useAnnouncement } from './useAnnouncement';

interface ProgressViewProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  fraction: number;
  /** Omit it during a step that cannot be cancelled. */
  onCancel?: () => void;
}

export function ProgressView({ fraction, onCancel, ...status }: ProgressViewProps): ReactElement {
  useAnnouncement(status.title);
  return (
    <StatusView {...status}>
      <ProgressBar label={status.title} fraction={fraction} />
      {onCancel && (
        <Button title="Cancel" variant="secondary" onPress={onCancel} style={styles.cancel} />
      )}
    </StatusView>
  );
}

const styles = StyleSheet.create({ cancel: { alignSelf: 'center', marginTop: spacing.lg } });
