import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import type { TintName } from '../theme/tints';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tint?: TintName;
}

export function Icon({ icon: Glyph, size = 20, color = 'text', tint }: IconProps): ReactElement {
  const { colors, tints } = useTheme();
  const strokeColor = tint ? tints[tint].foreground : colors[color];
  return <Glyph size={size} color={strokeColor} strokeWidth={1.9} style={{ flexShrink: 0 }} />;
}
