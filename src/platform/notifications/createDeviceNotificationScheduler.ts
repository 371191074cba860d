import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  type NotificationSettings,
  TriggerType,
} from 'react-native-notify-kit';

import type { KeyValueStorage } from '../../services/keyValueStorage';
import type {
  NotificationPermission,
  NotificationScheduler,
  ScheduledNotification,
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

async function schedule(notification: ScheduledNotification): Promise<void> {
  await ensureChannel();
  await notifee.createTriggerNotification(toSystemNotification(notification), {
    type: TriggerType.TIMESTAMP,
    timestamp: notification.triggerTime,
    // The library's default is an exact alarm. This type needs no permission, and fires in Doze.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
}

/**
 * Android drops an app's alarms on a force stop and after months without use, while the library
 * keeps listing their notifications. Both end the process, so one restoration per start is enough.
 */
async function restoreAlarms(notifications: readonly ScheduledNotification[]): Promise<void> {
  for (const notification of notifications) {
    if (notification.triggerTime > Date.now()) await schedule(notification);
  }
}

export function createDeviceNotificationScheduler(storage: KeyValueStorage): NotificationScheduler {
  let mayLackAlarms = Platform.OS === 'android';
  return {
    getPermission: async () => readPermission(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      readPermission(await notifee.requestPermission({ badge: false, carPlay: false })),
    async listScheduled() {
      const entries = await notifee.getTriggerNotifications();
      const notifications = entries.flatMap(
        ({ notification }) => fromSystemNotification(notification) ?? [],
      );
      if (mayLackAlarms) await restoreAlarms(notifications);
      mayLackAlarms = false;
      return notifications;
    },
    schedule,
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
    subscribeToTaps: listenForTaps(storage),
  };
}
