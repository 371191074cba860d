import notifee, { type Event, EventType } from 'react-native-notify-kit';

import { createFakeKeyValueStorage } from '../../../test/fakes/fakeKeyValueStorage';
import { listenForTaps } from './listenForTaps';
import { toSystemNotification } from './notificationPayload';

const onForegroundEvent = jest.spyOn(notifee, 'onForegroundEvent').mockReturnValue(() => {});
const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
const getInitialNotification = jest.spyOn(notifee, 'getInitialNotification');
const listener = jest.fn();
const storage = createFakeKeyValueStorage();

function createNotification(triggerTime = 1) {
  return toSystemNotification({ id: 'n', title: 'T', body: 'B', personId: 'mei', triggerTime });
}

function createEvent(type = EventType.PRESS, notification = createNotification()): Event {
  return { type, detail: { notification } };
}

function setInitialNotification(): void {
  getInitialNotification.mockResolvedValue({
    notification: createNotification(),
    pressAction: { id: 'default' },
  });
}

const emitForegroundEvent = (event: Event) => onForegroundEvent.mock.calls[0][0](event);
const emitBackgroundEvent = (event: Event) => onBackgroundEvent.mock.calls[0][0](event);
const flushPromises = () => jest.runAllTimersAsync();

beforeEach(() => {
  jest.clearAllMocks();
  storage.values.clear();
  getInitialNotification.mockResolvedValue(null);
});

test('a foreground tap reaches the listener', () => {
  listenForTaps(storage)(listener);
  emitForegroundEvent(createEvent());
  expect(listener.mock.calls).toEqual([['mei']]);
});

test('a background tap before the subscription reaches the listener', async () => {
  const subscribe = listenForTaps(storage);
  await emitBackgroundEvent(createEvent());
  subscribe(listener);
  expect(listener.mock.calls).toEqual([['mei']]);
});

test('the notification that launched the app reaches the listener', async () => {
  setInitialNotification();
  listenForTaps(storage)(listener);
  await flushPromises();
  expect(listener.mock.calls).toEqual([['mei']]);
});

test('a launch notification that Android reports again after a restart is not a tap', async () => {
  setInitialNotification();
  listenForTaps(storage)(jest.fn());
  await flushPromises();

  listenForTaps(storage)(listener);
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});

test('a tap reported as an event and as the initial notification counts once', async () => {
  setInitialNotification();
  listenForTaps(storage)(listener);
  await emitBackgroundEvent(createEvent());
  await flushPromises();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a later notification with the same id is a new tap', () => {
  listenForTaps(storage)(listener);
  emitForegroundEvent(createEvent(EventType.PRESS, createNotification(1)));
  emitForegroundEvent(createEvent(EventType.PRESS, createNotification(2)));
  expect(listener).toHaveBeenCalledTimes(2);
});

test('a delivery is not a tap', () => {
  listenForTaps(storage)(listener);
  emitForegroundEvent(createEvent(EventType.DELIVERED));
  expect(listener).not.toHaveBeenCalled();
});

test('an unsubscribed listener receives no tap', () => {
  const unsubscribe = listenForTaps(storage)(listener);
  unsubscribe();
  emitForegroundEvent(createEvent());
  expect(listener).not.toHaveBeenCalled();
});
