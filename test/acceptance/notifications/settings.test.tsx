import { screen } from '@testing-library/react-native';

import { SYNC_DELAY_MS } from '../../../src/store/notifications/startNotificationSync';
import { createFakeServices } from '../../fakes/fakeServices';
import { buildPerson } from '../../fixtures/records';
import { createPermittedServices, listScheduledTitles } from '../../support/notificationStore';
import { advanceTime, renderApp } from '../../support/renderApp';
import { resumeAppAt } from '../../support/systemEvents';
import { setSwitch, tap } from '../../support/userActions';

const SCHEDULE_TEXT = 'Reminders are scheduled through 11 January 2028';

async function openNotificationSettings(services = createPermittedServices()) {
  const people = [
    buildPerson({ birthDay: 20, birthMonth: 1, birthYear: 1990, isContactReminderDisabled: true }),
  ];
  await renderApp({ services, people, deviceState: { hasOfferedNotifications: true } });
  await tap('Settings', /^Notifications/);
  return services;
}

function createDeniedServices() {
  const services = createFakeServices();
  services.notificationScheduler.permission = 'denied';
  return services;
}

test('the screen says how far reminders are scheduled', async () => {
  await openNotificationSettings();
  expect(screen.getByText(SCHEDULE_TEXT)).toBeVisible();
});

test('turning the reminder off cancels the schedule', async () => {
  const services = await openNotificationSettings();
  await setSwitch('Daily reminder', false);
  await advanceTime(SYNC_DELAY_MS);
  expect(listScheduledTitles(services)).toEqual([]);
});

test('a new time moves the digests', async () => {
  const { notificationScheduler } = await openNotificationSettings();
  await tap(/^Time,/, ':30', /^6:30\spm$/, 'Save');
  await advanceTime(SYNC_DELAY_MS);
  expect(notificationScheduler.scheduled.get('digest-2027-01-20')?.triggerTime).toBe(
    new Date(2027, 0, 20, 18, 30).getTime(),
  );
});

test.each([
  ['7 days', ['Mara Test turns 37 in 7 days', 'Mara Test turns 37 today']],
  ['None', ['Mara Test turns 37 today']],
])('advance notice "%s" schedules %j', async (choice, expectedTitles) => {
  const services = await openNotificationSettings();
  await tap(choice);
  await advanceTime(SYNC_DELAY_MS);
  expect(listScheduledTitles(services)).toEqual(expectedTitles);
});

test('Hide names rewrites the pending notifications', async () => {
  const services = await openNotificationSettings();
  await setSwitch('Hide names', true);
  await advanceTime(SYNC_DELAY_MS);
  expect(listScheduledTitles(services)).toEqual(['1 date coming up in 3 days', '1 birthday today']);
});

test('the test button shows a notification', async () => {
  const { notificationScheduler } = await openNotificationSettings();
  await tap('Send a test notification');
  expect(notificationScheduler.delivered).toMatchObject([{ title: 'Reminders are working' }]);
});

test('Allow notifications asks for permission and schedules', async () => {
  await openNotificationSettings(createFakeServices());
  await tap('Allow notifications');
  expect(screen.getByText(SCHEDULE_TEXT)).toBeVisible();
});

test('a denied permission offers Open settings', async () => {
  const { linkOpener } = await openNotificationSettings(createDeniedServices());
  await tap('Open settings');
  expect(linkOpener.settingsOpenCount).toBe(1);
});

test('a permission granted in the system settings takes effect on return', async () => {
  const services = await openNotificationSettings(createDeniedServices());
  services.notificationScheduler.permission = 'granted';
  await resumeAppAt(services, services.clock.now);
  await advanceTime(SYNC_DELAY_MS);
  expect(screen.getByText(SCHEDULE_TEXT)).toBeVisible();
});

test('a scheduling failure is shown until Try again succeeds', async () => {
  const services = createPermittedServices();
  const schedule = jest
    .spyOn(services.notificationScheduler, 'schedule')
    .mockRejectedValue(new Error('Alarm limit'));
  await openNotificationSettings(services);
  expect(screen.getByText('Could not schedule reminders')).toBeVisible();

  schedule.mockRestore();
  await tap('Try again');
  expect(screen.getByText(SCHEDULE_TEXT)).toBeVisible();
});
