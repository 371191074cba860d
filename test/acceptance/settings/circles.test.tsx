import { screen } from '@testing-library/react-native';

import { BUILT_IN_CIRCLES } from '../../../src/domain/circles/circle';
import { buildCircle, buildPerson } from '../../fixtures/records';
import { readStoredRecords } from '../../support/readStoredRecords';
import { renderApp } from '../../support/renderApp';
import { fillField, openPerson, tap } from '../../support/userActions';

const NAMES = ['Ana', 'Ben'];
const records = {
  circles: [...BUILT_IN_CIRCLES, buildCircle({ id: 'book-club', name: 'Book club' })],
  people: NAMES.map((name) => buildPerson({ name, circleIds: ['book-club', 'family'] })),
};

async function openCircles() {
  const services = await renderApp(records);
  await tap('Settings', /^Circles/);
  return services;
}

test('acceptance check 9: a deleted circle leaves its people and the filters, and the people stay', async () => {
  await openCircles();
  await tap('Book club, 2 people', 'Delete circle', 'Back', 'People');

  expect(screen.getByRole('checkbox', { name: 'Family' })).toBeVisible();
  expect(screen.queryByText('Book club')).toBeNull();
  for (const name of NAMES) {
    await openPerson(name);
    expect(screen.getByText('Family')).toBeVisible();
    expect(screen.queryByText('Book club')).toBeNull();
    await tap('Back');
  }
});

test('Undo restores a deleted circle with its members', async () => {
  await openCircles();
  await tap('Book club, 2 people', 'Delete circle', 'Undo');
  expect(screen.getByRole('button', { name: 'Book club, 2 people' })).toBeVisible();
});

test('a built-in circle cannot be deleted', async () => {
  await openCircles();
  await tap(/^Family/);
  expect(screen.getByText('Built-in circles can’t be deleted.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete circle' })).toBeNull();
});

test('a built-in circle can be renamed and recoloured', async () => {
  const services = await openCircles();
  await tap(/^Work/, 'teal');
  await fillField('Name', ' Colleagues ');
  await tap('Save');
  const { circles } = await readStoredRecords(services);
  expect(circles[2]).toMatchObject({ id: 'work', name: 'Colleagues', color: '#175E69' });
});

test('a new circle appears in the list', async () => {
  await openCircles();
  await tap('Add circle');
  await fillField('Name', 'Choir');
  await tap('Save');
  expect(screen.getByRole('button', { name: 'Choir, No one yet' })).toBeVisible();
});

test('a name that another circle has, in any letter case, is refused', async () => {
  await openCircles();
  await tap('Add circle');
  await fillField('Name', 'BOOK CLUB');
  await tap('Save');
  expect(screen.getByText('You already have a circle named “Book club”')).toBeOnTheScreen();
});

test.each([
  ['Weekly', 'Book club, 2 people · Every 7 days'],
  ['No reminders', 'Book club, 2 people · No reminders'],
])('choosing %s shows on the circle', async (choice, expectedName) => {
  await openCircles();
  await tap(/^Book club/, choice, 'Save');
  expect(screen.getByRole('button', { name: expectedName })).toBeVisible();
});

test('closing the editor with a typed name asks first', async () => {
  await openCircles();
  await tap('Add circle');
  await fillField('Name', 'Choir');
  await tap('Close');
  expect(screen.getByText('Discard changes?')).toBeVisible();
});
