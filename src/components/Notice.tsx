import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import type { TintName } from '../theme/tints';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  icon: LucideIcon;
  tint?: TintName;
  title?: string;
  message: string;
  action?: Pick<ButtonProps, 'title' | 'onPress'>;
  onDismiss?: () => void;
}

/** An inline explanation or warning, with an optional next step. */
export function Notice({
  icon,
  tint = 'yellow',
  title,
  message,
  action,
  onDismiss,
}: NoticeProps): ReactElement {
  const { tints } = useTheme();
  return (
    <View style={[styles.notice, { backgroundColor: tints[tint].background }]}>
      <Icon icon={icon} tint={tint} />
      <View style={styles.content}>
        {title ? <Text variant="bodyStrong">{title}</Text> : null}
        <Text variant="secondary" color="text">
          {message}
        </Text>
        {action && <Button {...action} variant="secondary" isCompact style={styles.action} />}
      </View>
      {onDismiss && (
        <Touchable label="Dismiss" hitSlop={14} onPress={onDismiss}>
          <Icon icon={X} tint={tint} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: spacing.sm, borderWidth: 0 },
});
