import { screen } from '@testing-library/react-native';

import { buildValues } from '../../fixtures/importedContacts';
import { buildMoment, buildPerson } from '../../fixtures/records';
import { readStoredRecords } from '../../support/readStoredRecords';
import { renderApp } from '../../support/renderApp';
import { tap } from '../../support/userActions';

const emails = buildValues('rob@example.com');
const people = [
  buildPerson({ id: 'bob', name: 'Bob Hale', city: 'York', notes: 'Likes jazz', emails }),
  buildPerson({ id: 'robert', name: 'Robert Hale', city: 'Leeds', notes: 'No walnuts', emails }),
];
const moments = [
  buildMoment({ personId: 'bob', title: 'Concert', date: '2026-11-01' }),
  buildMoment({ personId: 'robert', title: 'Hike', date: '2026-10-01' }),
];

async function openMerge() {
  const services = await renderApp({ people, moments });
  await tap('Settings', 'Find duplicates', 'Bob Hale and Robert Hale, Same email address');
  return services;
}

test('without duplicates the screen says so', async () => {
  await renderApp({ people: [buildPerson()] });

  await tap('Settings', 'Find duplicates');

  expect(await screen.findByText('No duplicates')).toBeOnTheScreen();
});

test('merging keeps the chosen values, both notes and both timelines', async () => {
  const services = await openMerge();

  await tap('Name: Bob Hale', 'Lives in: Leeds', 'Merge');

  expect(await readStoredRecords(services)).toMatchObject({
    people: [{ name: 'Bob Hale', city: 'Leeds', notes: 'Likes jazz\n\nNo walnuts' }],
    moments: [{ title: 'Concert' }, { title: 'Hike' }],
  });
});

test('a merged pair leaves the suggestions', async () => {
  await openMerge();

  await tap('Merge');

  expect(await screen.findByText('No duplicates')).toBeOnTheScreen();
});

test('Undo restores both people with their own timelines', async () => {
  const services = await openMerge();

  await tap('Merge', 'Undo');

  expect(await readStoredRecords(services)).toMatchObject({ people, moments });
});

test('two people selected in People can be merged', async () => {
  const services = await renderApp({ people });

  await tap(
    'People',
    'Select',
    /^Bob Hale/,
    /^Robert Hale/,
    'More',
    'Merge into one person',
    'Merge',
  );

  expect((await readStoredRecords(services)).people).toMatchObject([{ name: 'Robert Hale' }]);
});
