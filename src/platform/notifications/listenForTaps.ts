import notifee, { type Event, EventType } from 'react-native-notify-kit';

import type { KeyValueStorage } from '../../services/keyValueStorage';
import type {
  NotificationScheduler,
  ScheduledNotification,
} from '../../services/notificationScheduler';
import { fromSystemNotification } from './notificationPayload';
import { recordLaunchTap } from './recordLaunchTap';

/** An id can be scheduled again for a later time, so the id alone does not identify a tap. */
function getTapKey({ id, triggerTime }: ScheduledNotification): string {
  return `${id}@${triggerTime}`;
}

/**
 * Registers the library's event handlers and returns `subscribeToTaps`. The library reports a tap
 * as a foreground event, a background event or the initial notification, and often as two of them.
 */
export function listenForTaps(storage: KeyValueStorage): NotificationScheduler['subscribeToTaps'] {
  const listeners = new Set<(personId: string | null) => void>();
  const handledKeys = new Set<string>();
  let pendingTap: ScheduledNotification | null = null;

  function emitPendingTap(): void {
    if (!pendingTap || listeners.size === 0) return;
    const { personId } = pendingTap;
    pendingTap = null;
    listeners.forEach((listener) => listener(personId));
  }

  function handleTap(notification: ScheduledNotification): void {
    const key = getTapKey(notification);
    if (handledKeys.has(key)) return;
    handledKeys.add(key);
    pendingTap = notification;
    emitPendingTap();
  }

  function handleEvent({ type, detail }: Event): void {
    const notification = fromSystemNotification(detail.notification);
    if (type === EventType.PRESS && notification) handleTap(notification);
  }

  async function handleInitialNotification(): Promise<void> {
    const initial = await notifee.getInitialNotification().catch(() => null);
    const notification = fromSystemNotification(initial?.notification);
    if (notification && (await recordLaunchTap(storage, getTapKey(notification)))) {
      handleTap(notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return (listener) => {
    listeners.add(listener);
    emitPendingTap();
    void handleInitialNotification();
    return () => listeners.delete(listener);
  };
}
