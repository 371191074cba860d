import { Platform } from 'react-native';
import { AndroidStyle, type Notification } from 'react-native-notify-kit';
import * as v from 'valibot';

import type { ScheduledNotification } from '../../services/notificationScheduler';

export const CHANNEL_ID = 'reminders';

/** The drawable that the react-native-notify-kit entry in app.json generates. */
const SMALL_ICON_NAME = 'notification_icon';
const SMALL_ICON_COLOR = '#B8431F';

const payloadSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    id: v.string(),
    title: v.string(),
    body: v.string(),
    personId: v.nullable(v.string()),
    triggerTime: v.number(),
  }),
);

/** On Android the library parses text as HTML, which would drop part of a name like `Sam <work>`. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}

export function toSystemNotification(notification: ScheduledNotification): Notification {
  const body = escapeText(notification.body);
  return {
    id: notification.id,
    title: escapeText(notification.title),
    body,
    // `data` accepts no `null`, and the displayed text is escaped, so the original travels as JSON.
    data: { payload: JSON.stringify(notification) },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: SMALL_ICON_NAME,
      color: SMALL_ICON_COLOR,
      pressAction: { id: 'default', launchActivity: 'default' },
      // The library rejects a style with empty text.
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
    },
    ios: { sound: 'default' },
  };
}

/** Returns `null` for a notification that `toSystemNotification` did not create. */
export function fromSystemNotification(
  notification: Notification | undefined,
): ScheduledNotification | null {
  const result = v.safeParse(payloadSchema, notification?.data?.payload);
  return result.success ? result.output : null;
}
