import { buildTrip } from '../fixtures/records';
import { buildFriends, renderCountingApp } from '../support/largeLists';
import { advanceTime } from '../support/renderApp';
import { fillField, openPerson, tap } from '../support/userActions';

const NO_REMINDERS = { isContactReminderDisabled: true };

test('"Talked today" renders only the row that moves up into Today’s list', async () => {
  const listRenderedNames = await renderCountingApp({ people: buildFriends() });
  expect(await listRenderedNames(() => tap('Talked today with Friend 0003'))).toEqual([
    'Friend 0010',
  ]);
});

test('"Talked today" in the full list renders none of the rows that stay visible', async () => {
  const listRenderedNames = await renderCountingApp({ people: buildFriends() });
  await tap('See all 1,000 people');
  const names = await listRenderedNames(() => tap('Talked today with Friend 0003'));
  expect(names.filter((name) => name < 'Friend 0010')).toEqual([]);
});

test('selecting a person renders only their row', async () => {
  const listRenderedNames = await renderCountingApp({ people: buildFriends(NO_REMINDERS) });
  await tap('People', 'Select');
  expect(await listRenderedNames(() => tap(/^Friend 0003/))).toEqual(['Friend 0003']);
});

test('saving a person renders no other row of People', async () => {
  const listRenderedNames = await renderCountingApp({ people: buildFriends(NO_REMINDERS) });
  await openPerson('Friend 0003');
  await tap('Edit');
  await fillField('Name', 'Friend 0003 Junior');
  expect(await listRenderedNames(() => tap('Save'))).toEqual(['Friend 0003']);
});

test('"Talked today" on a profile renders no other row of the city behind it', async () => {
  const listRenderedNames = await renderCountingApp({ people: buildFriends(NO_REMINDERS) });
  await tap('Places', /^France,/, /^Lyon,/, /^Friend 0003/);
  expect(await listRenderedNames(() => tap(/^Talked today/))).toEqual(['Friend 0003']);
});

test('"We met" renders none of the rows that keep their position on a trip', async () => {
  const trips = [buildTrip({ startDate: '2027-01-10', endDate: '2027-01-15' })];
  const listRenderedNames = await renderCountingApp({ people: buildFriends(NO_REMINDERS), trips });
  await tap('Places', /Lyon.*Jan/);
  const names = await listRenderedNames(() => tap('We met, Friend 0005'));
  expect(names.filter((name) => name < 'Friend 0005')).toEqual([]);
});

test('building the indexes in the background renders no row', async () => {
  const listRenderedNames = await renderCountingApp({ people: buildFriends(NO_REMINDERS) });
  await tap('People');
  expect(await listRenderedNames(() => advanceTime(5000))).toEqual([]);
});
