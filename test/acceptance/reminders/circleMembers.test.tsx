import { buildPerson } from '../../fixtures/records';
import { readStoredPeople } from '../../support/readStoredRecords';
import { renderApp } from '../../support/renderApp';
import { setSwitch, tap } from '../../support/userActions';

const people = [buildPerson({ circleIds: ['family'], isContactReminderDisabled: true })];

async function chooseWeeklyForFamily() {
  const services = await renderApp({ people });
  await tap('Settings', /^Circles/, /^Family/, 'Weekly');
  return services;
}

test('a circle interval leaves the "No reminders" of a member by default', async () => {
  const services = await chooseWeeklyForFamily();

  await tap('Save');

  expect(await readStoredPeople(services)).toMatchObject([{ isContactReminderDisabled: true }]);
});

test('"Turn on their reminders" makes members with "No reminders" follow the circle', async () => {
  const services = await chooseWeeklyForFamily();
  await setSwitch('Turn on their reminders', true);

  await tap('Save');

  expect(await readStoredPeople(services)).toMatchObject([
    { isContactReminderDisabled: false, contactIntervalDays: null },
  ]);
});
