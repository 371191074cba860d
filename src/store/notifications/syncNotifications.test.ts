import type { FakeServices } from '../../../test/fakes/fakeServices';
import { buildPerson } from '../../../test/fixtures/records';
import {
  createLoadedStore,
  createPermittedServices,
  deliverNotifications,
  listScheduledTitles,
} from '../../../test/support/notificationStore';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings/settings';
import { createStore } from '../createStore';
import { getNotificationState } from './notificationState';
import { syncNotifications } from './syncNotifications';

const mara = buildPerson({
  birthDay: 20,
  birthMonth: 1,
  birthYear: 1990,
  isContactReminderDisabled: true,
});

let services: FakeServices;

beforeEach(() => {
  services = createPermittedServices();
});

/** Each call uses a new store, as a restarted app does. */
async function syncNewStore(settings: Partial<Settings> = {}, people = [mara]) {
  const store = createLoadedStore(services, {
    people,
    settings: { ...DEFAULT_SETTINGS, advanceNoticeDays: 0, ...settings },
  });
  await syncNotifications(store);
  return getNotificationState(store).status;
}

function getBirthdayTriggerTime() {
  return services.notificationScheduler.scheduled.get('digest-2027-01-20')?.triggerTime;
}

test('a digest is scheduled at the chosen local time', async () => {
  await syncNewStore({ digestTime: '18:30' });
  expect(getBirthdayTriggerTime()).toBe(new Date(2027, 0, 20, 18, 30).getTime());
});

test('an unchanged plan schedules nothing again', async () => {
  await syncNewStore();
  const schedule = jest.spyOn(services.notificationScheduler, 'schedule');
  await syncNewStore();
  expect(schedule).not.toHaveBeenCalled();
});

test('a renamed person changes the pending text', async () => {
  await syncNewStore();
  await syncNewStore({}, [{ ...mara, name: 'Mara Lind' }]);
  expect(listScheduledTitles(services)).toEqual(['Mara Lind turns 37 today']);
});

test('a deleted person loses their digest', async () => {
  await syncNewStore();
  await syncNewStore({}, []);
  expect(listScheduledTitles(services)).toEqual([]);
});

test('turning the digest off cancels the schedule', async () => {
  await syncNewStore();
  await syncNewStore({ isDigestEnabled: false });
  expect(listScheduledTitles(services)).toEqual([]);
});

test('without permission nothing is scheduled', async () => {
  services.notificationScheduler.permission = 'denied';
  await syncNewStore();
  expect(listScheduledTitles(services)).toEqual([]);
});

test('a store that failed to load leaves the schedule unchanged', async () => {
  await syncNewStore();
  const store = createStore(services);
  store.state.loadStatus = 'failed';
  await syncNotifications(store);
  expect(listScheduledTitles(services)).toEqual(['Mara Test turns 37 today']);
});

test('a trigger time from another time zone is moved to the local time', async () => {
  await syncNewStore();
  for (const pending of services.notificationScheduler.scheduled.values()) {
    pending.triggerTime += 5 * 3_600_000;
  }
  await syncNewStore();
  expect(getBirthdayTriggerTime()).toBe(new Date(2027, 0, 20, 9).getTime());
});

test('a later time moves a digest that has not fired today', async () => {
  await syncNewStore();
  deliverNotifications(services, new Date(2027, 0, 20, 8));
  await syncNewStore({ digestTime: '18:00' });
  expect(getBirthdayTriggerTime()).toBe(new Date(2027, 0, 20, 18).getTime());
});

test('a later time does not repeat a digest that has fired today, also after a restart', async () => {
  await syncNewStore();
  deliverNotifications(services, new Date(2027, 0, 20, 10));
  await syncNewStore({ digestTime: '18:00' });
  await syncNewStore({ digestTime: '18:00' });
  expect(getBirthdayTriggerTime()).toBeUndefined();
});

test('turning the digest off and on does not repeat a digest that has fired today', async () => {
  await syncNewStore();
  deliverNotifications(services, new Date(2027, 0, 20, 10));
  await syncNewStore({ isDigestEnabled: false });
  await syncNewStore({ digestTime: '18:00' });
  expect(getBirthdayTriggerTime()).toBeUndefined();
});

test('a full storage does not prevent scheduling', async () => {
  jest.spyOn(services.keyValueStorage, 'setItems').mockRejectedValue(new Error('SQLITE_FULL'));
  await syncNewStore();
  expect(listScheduledTitles(services)).toEqual(['Mara Test turns 37 today']);
});

test('a scheduler error sets hasFailed', async () => {
  jest
    .spyOn(services.notificationScheduler, 'schedule')
    .mockRejectedValue(new Error('Alarm limit'));
  expect((await syncNewStore()).hasFailed).toBe(true);
});
