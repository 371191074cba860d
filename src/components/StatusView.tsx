import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import type { TintName } from '../theme/tints';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface StatusViewProps {
  icon: LucideIcon;
  tint?: TintName;
  title: string;
  message?: string;
  /** The next step: buttons or a progress bar. */
  children?: ReactNode;
}

/** A centered empty, error, progress or success state. It fills the free height of its parent. */
export function StatusView({
  icon,
  tint = 'orange',
  title,
  message,
  children,
}: StatusViewProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} tint={tint} size={72} />
      <Text variant="heading" role="heading" isCentered style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" isCentered style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xxl,
  },
  title: { marginTop: spacing.screen },
  message: { maxWidth: 320, marginTop: spacing.sm },
  actions: { width: '100%', maxWidth: 320, marginTop: spacing.xl, gap: spacing.sm },
});
