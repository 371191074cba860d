import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../../theme/theme';
import type { TintName } from '../../../theme/tints';

const GRADIENT_HEIGHT = 320;
/** Covers the area above the content that iOS reveals when the list is pulled down. */
const OVERSCROLL_HEIGHT = 600;

export function HeaderGradient({ tint }: { tint: TintName }): ReactElement {
  const { tints, scheme } = useTheme();
  const color = tints[tint].background;
  const gradientId = `header-${tint}-${scheme}`;
  return (
    <View aria-hidden style={styles.container}>
      <View style={[styles.overscroll, { backgroundColor: color }]} />
      <Svg width="100%" height={GRADIENT_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={1} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  overscroll: { height: OVERSCROLL_HEIGHT },
});
