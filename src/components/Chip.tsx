import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { MIN_TOUCH_SIZE, radii } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { ColorDot } from './ColorDot';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 36;

interface ChipProps {
  title: string;
  onPress: () => void;
  /** `radio` and `checkbox` announce `isSelected`. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** A circle's stored color. */
  dotColor?: string;
  label?: string;
}

export function Chip({
  title,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  dotColor,
  label = title,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'inverseText' : 'text';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      hitSlop={(MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      {dotColor && <ColorDot color={dotColor} isInverse={isSelected} />}
      <Text variant="secondaryStrong" color={color} style={styles.title}>
        {title}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={14} color={color} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.inverseSurface, borderColor: colors.inverseSurface },
  title: { flexShrink: 1 },
}));
