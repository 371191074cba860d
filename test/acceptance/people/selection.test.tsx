import { screen } from '@testing-library/react-native';

import { buildPerson } from '../../fixtures/records';
import { readStoredPeople } from '../../support/readStoredRecords';
import { renderApp } from '../../support/renderApp';
import { fillField, tap } from '../../support/userActions';

const people = [
  buildPerson({ name: 'Ada', circleIds: ['work'] }),
  buildPerson({ name: 'Ben' }),
  buildPerson({ name: 'Cleo' }),
];

async function selectAdaAndBen() {
  const services = await renderApp({ people });
  await tap('People', 'Select', /^Ada/, 'Ben');
  return services;
}

const BULK_EDITS: [string, () => Promise<void>, object[]][] = [
  [
    'adding to a circle',
    () => tap('Circles', 'Add to Work'),
    [{ circleIds: ['work'] }, { circleIds: ['work'] }, { circleIds: [] }],
  ],
  [
    'removing from a circle',
    () => tap('Circles', 'Remove from Work'),
    [{ circleIds: [] }, { circleIds: [] }, { circleIds: [] }],
  ],
  [
    'setting the interval',
    () => tap('Interval', 'Weekly', 'Set interval'),
    [{ contactIntervalDays: 7 }, { contactIntervalDays: 7 }, { contactIntervalDays: null }],
  ],
  [
    'setting the location',
    async () => {
      await tap('Location');
      await fillField('City', 'Lyon');
      await tap('Set location');
    },
    [{ city: 'Lyon' }, { city: 'Lyon' }, { city: null }],
  ],
  [
    'archiving',
    () => tap('More', 'Archive'),
    [{ isArchived: true }, { isArchived: true }, { isArchived: false }],
  ],
  ['deleting', () => tap('More', 'Delete', 'Delete'), [{ name: 'Cleo' }]],
];

test.each(BULK_EDITS)('%s changes only the selected people', async (_, applyEdit, expected) => {
  const services = await selectAdaAndBen();

  await applyEdit();

  expect(await readStoredPeople(services)).toMatchObject(expected);
});

test.each(BULK_EDITS)('Undo after %s restores every person', async (_, applyEdit) => {
  const services = await selectAdaAndBen();
  await applyEdit();

  await tap('Undo');

  expect(await readStoredPeople(services)).toEqual(people);
});

test('"Select all" selects only the people whom the filter lists', async () => {
  await renderApp({ people });

  await tap('People', 'Work', 'Select', 'Select all');

  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

test('closing the interval sheet with a typed interval asks first', async () => {
  await selectAdaAndBen();
  await tap('Interval', 'Custom');
  await fillField('Contact interval in days', '45');

  await tap('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a city of 81 characters blocks "Set location" with an error', async () => {
  await selectAdaAndBen();
  await tap('Location');
  await fillField('City', 'a'.repeat(81));

  await tap('Set location');

  expect(screen.getByText('City can be up to 80 characters')).toBeOnTheScreen();
});
