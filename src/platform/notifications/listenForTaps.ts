import notifee, { type Event, EventType, type Notification } from 'react-native-notify-kit';

import type {
  NotificationScheduler,
  ScheduledNotification,
} from '../../services/notificationScheduler';
import { fromSystemNotification } from './notificationPayload';

/**
 * Registers the library's event handlers and returns `subscribeToTaps`. The library reports a tap
 * as a foreground event, a background event or the initial notification, and often as two of them.
 */
export function listenForTaps(): NotificationScheduler['subscribeToTaps'] {
  const listeners = new Set<(personId: string | null) => void>();
  const handledKeys = new Set<string>();
  let pendingTap: ScheduledNotification | null = null;

  function emitPendingTap(): void {
    if (!pendingTap || listeners.size === 0) return;
    const { personId } = pendingTap;
    pendingTap = null;
    listeners.forEach((listener) => listener(personId));
  }

  function handleTap(systemNotification: Notification | undefined): void {
    const notification = fromSystemNotification(systemNotification);
    if (!notification) return;
    // An id can be scheduled again for a later time, so the id alone does not identify a tap.
    const key = `${notification.id}@${notification.triggerTime}`;
    if (handledKeys.has(key)) return;
    handledKeys.add(key);
    pendingTap = notification;
    emitPendingTap();
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) handleTap(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return (listener) => {
    listeners.add(listener);
    emitPendingTap();
    void notifee.getInitialNotification().then((initial) => handleTap(initial?.notification));
    return () => listeners.delete(listener);
  };
}
