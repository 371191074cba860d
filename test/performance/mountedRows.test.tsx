import { screen } from '@testing-library/react-native';

import { chooseFile, openImport } from '../acceptance/import/importSteps';
import { buildMoment, buildPerson, buildTrip } from '../fixtures/records';
import { buildVCard } from '../support/contactFiles';
import { buildFriends } from '../support/largeLists';
import { renderApp } from '../support/renderApp';
import { fillField, openPerson, tap } from '../support/userActions';

/** FlashList's Jest setup shows 9 rows at a time, and the list mounts a few beyond them. */
const MAX_MOUNTED_ROW_COUNT = 30;

async function countRows(labelPattern: RegExp) {
  return (await screen.findAllByLabelText(labelPattern)).length;
}

test('People mounts only the visible rows of 1,000 people', async () => {
  await renderApp({ people: buildFriends() });
  await tap('People');
  expect(await countRows(/^Friend \d+/)).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('a search mounts only the visible rows of 1,000 results', async () => {
  await renderApp({ people: buildFriends() });
  await tap('People');
  await fillField('Search people', 'friend');
  expect(await countRows(/^Friend \d+/)).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('Today mounts 10 of 1,000 overdue people', async () => {
  await renderApp({ people: buildFriends() });
  expect(await countRows(/^Talked today with/)).toBe(10);
});

test('Reach out mounts only the visible rows of 1,000 overdue people', async () => {
  await renderApp({ people: buildFriends() });
  await tap('See all 1,000 people');
  expect(await countRows(/^Talked today with/)).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('a city mounts only the visible rows of 1,000 residents', async () => {
  await renderApp({ people: buildFriends() });
  await tap('Places', /^France,/, /^Lyon,/);
  expect(await countRows(/^Friend \d+/)).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('a country mounts only the visible rows of 1,000 cities', async () => {
  const people = buildFriends().map((person, index) => ({ ...person, city: `Village ${index}` }));
  await renderApp({ people });
  await tap('Places', /^France,/);
  expect(await countRows(/^Village \d+/)).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('a trip mounts only the visible rows of 1,000 people to see', async () => {
  await renderApp({ people: buildFriends(), trips: [buildTrip()] });
  await tap('Places', /^Next trip/);
  expect(await countRows(/^We met/)).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('a timeline mounts only the visible rows of 2,000 moments', async () => {
  const person = buildPerson();
  const moments = Array.from({ length: 2000 }, () => buildMoment({ personId: person.id }));
  await renderApp({ people: [person], moments });
  await openPerson('Mara Test');
  await tap(/^Timeline/);
  expect(await countRows(/^Coffee, Meeting/)).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('an import preview mounts only the visible rows of 1,000 contacts', async () => {
  const services = await renderApp();
  const cards = buildFriends().map(({ name }) => buildVCard(`FN:${name}`));
  await openImport();
  await chooseFile(services, 'contacts.vcf', cards.join(''));
  expect(await countRows(/^Friend \d+/)).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
