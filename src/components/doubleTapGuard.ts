import type { GestureResponderEvent } from 'react-native';

export const DOUBLE_TAP_TIMEOUT_MS = 350;
const DOUBLE_TAP_RADIUS = 24;

// Shared by all controls: after an action, another control often moves under the finger.
let guardedPress: { x: number; y: number; timeMs: number } | null = null;

export function startDoubleTapGuard({ nativeEvent }: GestureResponderEvent): void {
  // A press from a screen reader or a keyboard has no position, and is never accidental.
  const { pageX: x, pageY: y } = nativeEvent;
  guardedPress = x ? { x, y, timeMs: performance.now() } : null;
}

/** Returns whether `event` is the second half of a double tap on a guarded control. */
export function isRepeatedTap({ nativeEvent }: GestureResponderEvent): boolean {
  if (!guardedPress) return false;
  const { x, y, timeMs } = guardedPress;
  const distance = Math.hypot(nativeEvent.pageX - x, nativeEvent.pageY - y);
  return distance < DOUBLE_TAP_RADIUS && performance.now() - timeMs < DOUBLE_TAP_TIMEOUT_MS;
}
