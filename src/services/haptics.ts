export type HapticFeedback = 'selection' | 'success' | 'warning';

export interface Haptics {
  /** Never throws: a device without a haptic engine does nothing. */
  playFeedback(feedback: HapticFeedback): void;
}
