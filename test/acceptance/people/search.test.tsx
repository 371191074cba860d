import { screen } from '@testing-library/react-native';

import { buildPerson } from '../../fixtures/records';
import { renderApp } from '../../support/renderApp';
import { fillField, tap } from '../../support/userActions';

const people = [
  buildPerson({ name: 'Anaïs Dubois', city: 'Lyon', country: 'France', circleIds: ['family'] }),
  buildPerson({ name: 'Ben Hartley', interests: ['climbing'], circleIds: ['work'] }),
  buildPerson({ name: 'Chloé Roux', city: 'Paris', country: 'France' }),
];

function listShownNames() {
  return people
    .map(({ name }) => name)
    .filter((name) => screen.queryByRole('button', { name: new RegExp(`^${name}`) }));
}

async function searchFor(query: string) {
  await renderApp({ people });
  await tap('People');
  await fillField('Search people', query);
}

test('acceptance check 7: typing CLIMB lists only the person whose interest is climbing', async () => {
  await searchFor('CLIMB');

  expect(listShownNames()).toEqual(['Ben Hartley']);
});

test('a row that matched on an interest shows that interest', async () => {
  await searchFor('climb');

  expect(screen.getByText('Interests: climbing')).toBeOnTheScreen();
});

test('a search without matches shows "No people match"', async () => {
  await searchFor('xyz');

  expect(screen.getByText('No people match')).toBeOnTheScreen();
});

test('"Clear filters" lists everyone again', async () => {
  await searchFor('xyz');

  await tap('Clear filters');

  expect(listShownNames()).toEqual(['Anaïs Dubois', 'Ben Hartley', 'Chloé Roux']);
});

test('adding a person after a search without matches starts with the query as the name', async () => {
  await searchFor('Xavier');

  await tap('Add person');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Xavier');
});

test('two circle chips list the members of either circle', async () => {
  await renderApp({ people });

  await tap('People', 'Family', 'Work');

  expect(listShownNames()).toEqual(['Anaïs Dubois', 'Ben Hartley']);
});

test('the location sheet narrows the list to one city', async () => {
  await renderApp({ people });

  await tap('People', 'Location, Anywhere', /^France/, /^Paris/);

  expect(listShownNames()).toEqual(['Chloé Roux']);
});
