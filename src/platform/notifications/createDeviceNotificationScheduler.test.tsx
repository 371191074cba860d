import { Platform } from 'react-native';
import notifee, { AlarmType, AuthorizationStatus } from 'react-native-notify-kit';

import { createFakeKeyValueStorage } from '../../../test/fakes/fakeKeyValueStorage';
import type { ScheduledNotification } from '../../services/notificationScheduler';
import { createDeviceNotificationScheduler } from './createDeviceNotificationScheduler';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));

// Only the native module is replaced, so the library's own argument validation runs.
const native = {
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  createChannel: jest.fn(async () => {}),
  createTriggerNotification: jest.fn(async (_notification: object, _trigger: object) => {}),
  displayNotification: jest.fn(async (_notification: object) => {}),
  getNotificationSettings: jest.fn(),
  getTriggerNotifications: async () =>
    native.createTriggerNotification.mock.calls.map(([notification]) => ({ notification })),
  isChannelBlocked: jest.fn(async () => false),
};
Object.defineProperty(notifee, 'native', { value: native });

const scheduler = createDeviceNotificationScheduler(createFakeKeyValueStorage());
const DIGEST: ScheduledNotification = {
  id: 'digest',
  title: 'Sam <work> & Jo',
  body: 'Turns 34\nCall them',
  personId: null,
  triggerTime: Date.UTC(2100, 0, 1),
};

beforeEach(() => jest.clearAllMocks());

test('listScheduled returns a notification exactly as it was scheduled', async () => {
  await scheduler.schedule(DIGEST);
  expect(await scheduler.listScheduled()).toEqual([DIGEST]);
});

test('schedule uses an inexact alarm', async () => {
  await scheduler.schedule(DIGEST);
  expect(native.createTriggerNotification.mock.calls[0][1]).toMatchObject({
    timestamp: 4102444800000,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('schedule rejects a time in the past', async () => {
  await expect(scheduler.schedule({ ...DIGEST, triggerTime: Date.UTC(2020, 0) })).rejects.toThrow(
    'must be in the future',
  );
});

test('schedule accepts an empty body', async () => {
  await expect(scheduler.schedule({ ...DIGEST, body: '' })).resolves.toBeUndefined();
});

test('showNow escapes HTML on Android only', async () => {
  await scheduler.showNow(DIGEST);
  expect(native.displayNotification.mock.calls[0][0]).toMatchObject(
    Platform.OS === 'android'
      ? { title: 'Sam &lt;work&gt; &amp; Jo', body: 'Turns 34<br>Call them' }
      : { title: 'Sam <work> & Jo', body: 'Turns 34\nCall them' },
  );
});

test.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])('getPermission maps the status %d to %s', async (authorizationStatus, expected) => {
  native.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  expect(await scheduler.getPermission()).toBe(expected);
});

if (Platform.OS === 'android') {
  test('the first listScheduled after a start sets each alarm again', async () => {
    await scheduler.schedule(DIGEST);
    await createDeviceNotificationScheduler(createFakeKeyValueStorage()).listScheduled();
    expect(native.createTriggerNotification).toHaveBeenCalledTimes(2);
  });

  test('a later listScheduled sets no alarm', async () => {
    await scheduler.listScheduled();
    await scheduler.schedule(DIGEST);
    await scheduler.listScheduled();
    expect(native.createTriggerNotification).toHaveBeenCalledTimes(1);
  });

  test('schedule creates the channel that the notification uses', async () => {
    await scheduler.schedule(DIGEST);
    expect(native.createChannel).toHaveBeenCalledWith(expect.objectContaining({ id: 'reminders' }));
    expect(native.createTriggerNotification.mock.calls[0][0]).toMatchObject({
      android: { channelId: 'reminders', smallIcon: 'notification_icon' },
    });
  });

  test('getPermission reports a blocked channel as denied', async () => {
    native.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus.AUTHORIZED,
    });
    native.isChannelBlocked.mockResolvedValueOnce(true);
    expect(await scheduler.getPermission()).toBe('denied');
  });
}
