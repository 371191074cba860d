import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticFeedback, Haptics } from '../services/haptics';

// These follow Android's touch feedback setting. The iOS functions would drive the vibrator.
const ANDROID_HAPTICS: Record<HapticFeedback, AndroidHaptics> = {
  selection: AndroidHaptics.Clock_Tick,
  success: AndroidHaptics.Confirm,
  warning: AndroidHaptics.Reject,
};

function performFeedback(feedback: HapticFeedback): Promise<void> {
  if (Platform.OS === 'android') return performAndroidHapticsAsync(ANDROID_HAPTICS[feedback]);
  if (feedback === 'selection') return selectionAsync();
  return notificationAsync(
    feedback === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning,
  );
}

export const deviceHaptics: Haptics = {
  playFeedback(feedback) {
    // The call rejects on a device that lacks the effect, which needs no handling.
    performFeedback(feedback).catch(() => {});
  },
};
