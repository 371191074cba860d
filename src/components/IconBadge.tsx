import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import type { TintName } from '../theme/tints';
import { Icon } from './Icon';

/** Aligns a divider with the text of a row whose leading element is a default `IconBadge`. */
export const BADGE_DIVIDER_INSET = 64;

interface IconBadgeProps {
  icon: LucideIcon;
  /** Neutral when omitted. */
  tint?: TintName;
  size?: number;
}

/** An icon on a tinted disc. */
export function IconBadge({ icon, tint, size = 36 }: IconBadgeProps): ReactElement {
  const { colors, tints } = useTheme();
  const backgroundColor = tint ? tints[tint].background : colors.surfaceMuted;
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <Icon icon={icon} size={Math.round(size * 0.48)} color="textSecondary" tint={tint} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
