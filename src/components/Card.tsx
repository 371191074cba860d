import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { radii, spacing } from '../theme/metrics';
import { createStylesHook, useTheme } from '../theme/theme';
import type { TintName } from '../theme/tints';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes a featured card: filled, without a border. */
  tint?: TintName | 'accent';
  /** Makes the whole card one button, so `children` must contain no control. */
  action?: { label: string; hint?: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, tint, action, style }: CardProps): ReactElement {
  const styles = useStyles();
  const { colors, tints } = useTheme();
  const fillStyle = tint && {
    backgroundColor: tint === 'accent' ? colors.accentMuted : tints[tint].background,
  };
  const cardStyle = [styles.card, tint ? styles.featured : styles.outlined, fillStyle, style];
  if (!action) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable
      label={action.label}
      accessibilityHint={action.hint}
      onPress={action.onPress}
      style={cardStyle}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { padding: spacing.lg, gap: spacing.sm },
  featured: { borderRadius: radii.featuredCard },
  outlined: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
