import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.5;

/** Returns whether text is so large that it needs the width of a row's decorations. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
