import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { buildPerson } from '../../fixtures/records';
import { advanceTime, renderApp } from '../../support/renderApp';
import { listButtonNames } from '../../support/screenQueries';
import { fillField, tap } from '../../support/userActions';

const LYON_RESIDENTS = [
  buildPerson({ name: 'Anaïs', city: 'Lyon', country: 'France' }),
  buildPerson({ name: 'Camille', city: 'lyon', country: 'France' }),
  buildPerson({ name: 'Louis', city: 'Lyon', country: 'France' }),
];

/** Returns the name and count of each visible country or city row. */
function listLocationRows(): string[] {
  return listButtonNames(/^[^·]+, \d+ (person|people)/).map(
    (name) => /^.+?, \d+/.exec(name)?.[0] ?? '',
  );
}

test('acceptance check 8: three spellings of Lyon form one city of 3 people in France', async () => {
  await renderApp({ people: LYON_RESIDENTS });

  await tap('Places');
  expect(listLocationRows()).toEqual(['France, 3']);

  await tap(/^France,/);
  expect(listLocationRows()).toEqual(['Lyon, 3']);
});

test('Places shows its empty message on a fresh install', async () => {
  await renderApp();
  await tap('Places');
  expect(screen.getByText("Add a city to someone's profile to see them here.")).toBeOnTheScreen();
});

test('a person in a city opens their profile', async () => {
  const person = buildPerson({ city: 'Lyon', country: 'France', howMet: 'At the silk museum' });
  await renderApp({ people: [person] });
  await tap('Places', /^France,/, /^Lyon,/, 'Mara Test');
  expect(screen.getByText('At the silk museum')).toBeOnTheScreen();
});

test('a country’s row counts its cities when the first one’s name is too long to list', async () => {
  const city = 'Saint-Remy-en-Bouzemont-Saint-Genest-et-Isson';
  await renderApp({ people: [buildPerson({ city, country: 'France' })] });
  await tap('Places');
  expect(screen.getByRole('button', { name: 'France, 1 person, 1 city' })).toBeOnTheScreen();
});

test('a city whose last resident is deleted says that no one is listed', async () => {
  await renderApp({ people: [buildPerson({ name: 'Anaïs', city: 'Lyon', country: 'France' })] });
  await tap('Places', /^France,/, /^Lyon,/, /^Anaïs/, 'More actions', 'Delete', 'Delete');
  expect(await screen.findByText('No one is listed here now')).toBeOnTheScreen();
});

test('"No location" lists its people directly', async () => {
  await renderApp({ people: [...LYON_RESIDENTS, buildPerson({ name: 'Nomad' })] });
  await tap('Places', /^No location,/);
  expect(screen.getByRole('button', { name: 'Nomad' })).toBeOnTheScreen();
});

test('spellings of one country share a row with its flag, and archived people are not counted', async () => {
  const people = ['USA', 'USA', 'United States'].map((country) => buildPerson({ country }));
  await renderApp({ people: [...people, buildPerson({ country: 'US', isArchived: true })] });
  await tap('Places');
  expect(listLocationRows()).toEqual(['USA, 3']);
  expect(screen.getByText('🇺🇸', { includeHiddenElements: true })).toBeOnTheScreen();
});

describe('renaming a city', () => {
  async function renameLyon(name: string) {
    await renderApp({ people: LYON_RESIDENTS });
    await tap('Places', /^France,/, /^Lyon,/, 'Rename');
    await fillField('City', name);
    await tap('Rename for everyone');
  }

  test('changes it for everyone and stays on the city', async () => {
    await renameLyon('Villeurbanne');
    expect(screen.getByRole('heading', { name: 'Villeurbanne' })).toBeOnTheScreen();
    expect(screen.getByText('France · 3 people')).toBeOnTheScreen();
  });

  test('is reverted by Undo', async () => {
    await renameLyon('Villeurbanne');
    await tap(/^Undo/);
    expect(screen.getByRole('heading', { name: 'Lyon' })).toBeOnTheScreen();
  });

  test('rejects a blank name', async () => {
    await renameLyon('  ');
    expect(screen.getByText('City is required')).toBeOnTheScreen();
  });
});

test('renaming a misspelled country merges it into the right one', async () => {
  await renderApp({
    people: [...LYON_RESIDENTS, buildPerson({ city: 'Nice', country: 'Frnace' })],
  });
  await tap('Places', /^Frnace,/, 'Rename');
  await fillField('Country', 'France');
  await tap('Rename for everyone');
  expect(listLocationRows()).toEqual(['Lyon, 3', 'Nice, 1']);
});

test('choosing between two cities with one name gives the city its local time', async () => {
  await renderApp({ people: [buildPerson({ city: 'Portland', country: 'USA' })] });
  await tap('Places', /^USA,/, /^Portland,/);
  expect(screen.queryByText(/behind you/)).toBeNull();

  await tap('Portland, Oregon');
  expect(screen.getByText('8 hours behind you')).toBeOnTheScreen();
});

test('the location filter on People narrows to a country, then to a city', async () => {
  const people = [
    buildPerson({ name: 'Anaïs', city: 'Lyon', country: 'France' }),
    buildPerson({ name: 'Inès', city: 'Paris', country: 'FR' }),
    buildPerson({ name: 'Jonas', city: 'Berlin', country: 'Germany' }),
  ];
  await renderApp({ people });
  await tap('People', /Anywhere/, 'France, 2 people', 'Paris, 1 person');
  expect(listButtonNames(/^(Anaïs|Inès|Jonas)/)).toEqual(['Inès, Paris']);
});

test('tapping the Places tab while it is open scrolls to the top', async () => {
  await renderApp({ people: LYON_RESIDENTS });
  await tap('Places');
  await advanceTime(100);
  jest.clearAllMocks();

  await tap('Places');
  await advanceTime(100);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
});
