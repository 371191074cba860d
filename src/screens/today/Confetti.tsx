import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../../theme/theme';

const BURST_DURATION_MS = 900;
/** The point from which the pieces fly out, measured from the card's top right corner. */
const ORIGIN = { right: 120, top: 110 };

/** Resting positions along the top and right edges, which the card's text leaves free. */
const PIECES = (
  [
    { right: 128, top: 8, rotation: 40, tint: 'blue' },
    { right: 96, top: 9, rotation: -25, tint: 'orange' },
    { right: 62, top: 13, rotation: 20, tint: 'purple' },
    { right: 36, top: 30, rotation: -35, tint: 'green' },
    { right: 16, top: 14, rotation: 50, tint: 'yellow' },
    { right: 12, top: 42, rotation: -15, tint: 'blue' },
    { right: 20, top: 62, rotation: 70, tint: 'orange' },
  ] as const
).map(({ right, top, rotation, tint }) => {
  const restingTransform = [{ translateX: 0 }, { translateY: 0 }, { rotate: `${rotation}deg` }];
  const startTransform = [
    { translateX: right - ORIGIN.right },
    { translateY: ORIGIN.top - top },
    { rotate: `${rotation - 540}deg` },
  ];
  return {
    tint,
    style: { right, top, transform: restingTransform },
    keyframes: { from: { opacity: 0, transform: startTransform } },
  };
});

/** Bursts once, when its screen is first seen, and then stays as decoration. */
export function Confetti(): ReactElement | null {
  const { tints } = useTheme();
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  if (!hasBeenFocused) return null;

  return (
    <View aria-hidden testID="confetti" style={styles.container}>
      {PIECES.map(({ tint, style, keyframes }, index) => (
        <Animated.View
          key={index}
          style={[
            styles.piece,
            style,
            { backgroundColor: tints[tint].foreground },
            !isMotionReduced && {
              animationName: keyframes,
              animationDuration: BURST_DURATION_MS,
              animationTimingFunction: 'ease-out',
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  piece: { position: 'absolute', width: 10, height: 4, borderRadius: 2, opacity: 0.55 },
});
