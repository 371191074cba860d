import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/theme';
import { getTintNameForColor } from '../theme/tints';

interface ColorDotProps {
  /** A circle's stored color. */
  color: string;
  size?: number;
  /** Set on `inverseSurface`, where the tint's foreground has too little contrast. */
  isInverse?: boolean;
}

export function ColorDot({ color, size = 8, isInverse = false }: ColorDotProps): ReactElement {
  const tint = useTheme().tints[getTintNameForColor(color)];
  const backgroundColor = isInverse ? tint.background : tint.foreground;
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }} />;
}
