import { screen } from '@testing-library/react-native';

import { OFFER_DELAY_MS } from '../../../src/screens/notifications/useOfferTrigger';
import { SYNC_DELAY_MS } from '../../../src/store/notifications/startNotificationSync';
import { createFakeServices } from '../../fakes/fakeServices';
import { buildPerson } from '../../fixtures/records';
import { createPermittedServices, listScheduledTitles } from '../../support/notificationStore';
import { advanceTime, renderApp, restartApp } from '../../support/renderApp';
import { fillField, savePersonWithBirthday, setSwitch, tap } from '../../support/userActions';

async function queryOfferAfterDelay() {
  await advanceTime(OFFER_DELAY_MS);
  return screen.queryByRole('heading', { name: 'Never miss a birthday' });
}

async function saveFirstBirthday(services = createFakeServices()) {
  await renderApp({ services });
  await tap('Add your first person');
  await savePersonWithBirthday('Mara Test', 20, 'January', '1990');
  return services;
}

test('launching makes no offer, even with a stored birthday', async () => {
  await renderApp({ people: [buildPerson({ birthDay: 20, birthMonth: 1 })] });
  expect(await queryOfferAfterDelay()).toBeNull();
});

test('saving a person without a birthday makes no offer', async () => {
  await renderApp();
  await tap('Add your first person');
  await fillField('Name', 'Mara Test');
  await tap('Save');
  expect(await queryOfferAfterDelay()).toBeNull();
});

test('saving the first birthday shows the explanation before the system prompt', async () => {
  const { notificationScheduler } = await saveFirstBirthday();
  expect(await queryOfferAfterDelay()).toBeOnTheScreen();
  expect(notificationScheduler.permission).toBe('undetermined');
});

test('the offer waits until an editor is closed', async () => {
  await saveFirstBirthday();
  await tap(/^Edit$/);
  expect(await queryOfferAfterDelay()).toBeNull();
  await tap('Cancel');
  expect(await queryOfferAfterDelay()).toBeOnTheScreen();
});

test('accepting schedules the birthday', async () => {
  const services = await saveFirstBirthday();
  await tap('Turn on reminders');
  expect(listScheduledTitles(services)).toContain('Mara Test turns 37 today');
});

test('Hide names in the offer keeps names out of the schedule', async () => {
  const services = await saveFirstBirthday();
  await setSwitch('Hide names', true);
  await tap('Turn on reminders');
  expect(listScheduledTitles(services)).toEqual([
    '1 date coming up in 3 days',
    '1 birthday today',
    '1 person to catch up with',
  ]);
});

test('a denial at the system prompt leads to Open settings', async () => {
  const { notificationScheduler, linkOpener } = await saveFirstBirthday();
  notificationScheduler.promptAnswer = 'denied';
  await tap('Turn on reminders', 'Open settings');
  expect(linkOpener.settingsOpenCount).toBe(1);
});

test('after Not now, a second birthday makes no offer', async () => {
  const services = await saveFirstBirthday();
  await tap('Not now');
  await restartApp(services);
  await tap('People', 'Add person');
  await savePersonWithBirthday('Ben Hartley', 21, 'January');
  expect(await queryOfferAfterDelay()).toBeNull();
});

test('Not now schedules nothing when the system grants permission without a prompt', async () => {
  const services = await saveFirstBirthday(createPermittedServices());
  await tap('Not now');
  await advanceTime(SYNC_DELAY_MS);
  expect(listScheduledTitles(services)).toEqual([]);
});
