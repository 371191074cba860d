import { randomUUID } from 'expo-crypto';
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  type NotificationSettings,
  TriggerType,
} from 'react-native-notify-kit';

import type {
  NotificationPermission,
  NotificationScheduler,
} from '../../services/notificationScheduler';
import { listenForTaps } from './listenForTaps';
import { CHANNEL_ID, fromSystemNotification, toSystemNotification } from './notificationPayload';

/** Does nothing on iOS, and keeps the user's settings for an existing Android channel. */
async function ensureChannel(): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Reminders',
    description: 'Birthdays, important dates and people to reach out to',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  });
}

async function readPermission({
  authorizationStatus,
}: NotificationSettings): Promise<NotificationPermission> {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus === AuthorizationStatus.DENIED) return 'denied';
  // An Android user can turn off the channel while the app keeps its permission.
  return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
}

export function createDeviceNotificationScheduler(): NotificationScheduler {
  return {
    getPermission: async () => readPermission(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      readPermission(await notifee.requestPermission({ badge: false, carPlay: false })),
    async listScheduled() {
      const entries = await notifee.getTriggerNotifications();
      return entries.flatMap(({ notification }) => fromSystemNotification(notification) ?? []);
    },
    async schedule(notification) {
      await ensureChannel();
      await notifee.createTriggerNotification(toSystemNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.triggerTime,
        // The library's default is an exact alarm. This type needs no permission, and fires in Doze.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },
    async cancel(ids) {
      if (ids.length > 0) await notifee.cancelTriggerNotifications([...ids]);
    },
    async showNow(content) {
      await ensureChannel();
      await notifee.displayNotification(
        toSystemNotification({ ...content, id: randomUUID(), triggerTime: Date.now() }),
      );
    },
    clearDelivered: () => notifee.cancelDisplayedNotifications(),
    subscribeToTaps: listenForTaps(),
  };
}
