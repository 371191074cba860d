import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` whenever it appears or changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    // Without `queue`, VoiceOver drops the message while it speaks the control that was activated.
    if (message) AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
