import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldFrameProps {
  label?: string;
  error?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Puts a label above an input, and its announced error below. */
export function FieldFrame({ label, error, children, style }: FieldFrameProps): ReactElement {
  useAnnouncement(error);
  return (
    <View style={[styles.frame, style]}>
      {label ? (
        <Text variant="secondaryStrong" color="textSecondary">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <View style={styles.error}>
          <View style={styles.errorIcon}>
            <Icon icon={CircleAlert} size={15} color="danger" />
          </View>
          <Text variant="secondary" color="danger" role="alert" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorIcon: { paddingTop: 2 },
  errorText: { flex: 1 },
});
