import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const COMPACT_HEIGHT = 36;

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  tonal: 'accent',
  plain: 'accent',
  danger: 'danger',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  title: string;
  onPress: () => void;
  /** Use one `primary` button per screen. `plain` has no background. */
  variant?: keyof typeof CONTENT_COLORS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Replaces `title` for screen readers when `title` alone is ambiguous. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled,
  label = title,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      ignoresDoubleTap
      disabled={isDisabled}
      hitSlop={isCompact ? (MIN_TOUCH_SIZE - COMPACT_HEIGHT) / 2 : undefined}
      style={[
        styles.button,
        isCompact && styles.compact,
        isCompact && icon && styles.compactWithIcon,
        styles[variant],
        style,
      ]}
    >
      {icon && <Icon icon={icon} color={color} size={isCompact ? 16 : 20} />}
      <Text
        variant={isCompact ? 'secondaryStrong' : 'bodyStrong'}
        color={color}
        isCentered
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: 6,
    borderRadius: radii.full,
  },
  compact: { minHeight: COMPACT_HEIGHT, paddingHorizontal: 14 },
  compactWithIcon: { gap: spacing.xs, paddingHorizontal: spacing.md },
  title: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  tonal: { backgroundColor: colors.accentMuted },
  plain: { paddingHorizontal: spacing.sm },
  danger: { backgroundColor: colors.dangerMuted },
}));
