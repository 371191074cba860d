import { screen } from '@testing-library/react-native';

import { DEFAULT_SETTINGS } from '../../../src/domain/settings/settings';
import { BRITISH_LOCALE, createFakeServices } from '../../fakes/fakeServices';
import { buildPerson } from '../../fixtures/records';
import { renderApp } from '../../support/renderApp';
import { listButtonNames } from '../../support/screenQueries';
import { fillField, openPerson, tap } from '../../support/userActions';

const LONDON_SETTINGS = { ...DEFAULT_SETTINGS, homeCity: 'London', homeCountry: 'UK' };
const PEOPLE = [
  buildPerson({ name: 'Mei', city: 'Sydney', country: 'Australia' }),
  buildPerson({ name: 'Dan', city: 'Sydney', country: 'Australia' }),
  buildPerson({ name: 'Inès', city: 'Paris', country: 'France' }),
];

test('sorting by distance asks for a home city, then lists the nearest country first', async () => {
  await renderApp({ people: PEOPLE });
  await tap('Places', 'Sort by distance');
  await fillField('City', 'Lond');
  await tap('London, United Kingdom', 'Save');

  expect(listButtonNames(/km away$/)).toEqual([
    'France, 1 person, 340 km away',
    'Australia, 2 people, 17,000 km away',
  ]);
});

test('a city shows its distance in miles where the locale uses them', async () => {
  const localization = {
    getPreferences: () => ({ ...BRITISH_LOCALE, distanceUnit: 'mile' as const }),
  };
  const services = createFakeServices({ localization });
  await renderApp({ services, people: PEOPLE, settings: LONDON_SETTINGS });
  await tap('Places', /^France,/);
  expect(screen.getByText('210 mi away')).toBeOnTheScreen();
});

test('a profile shows the distance from the home city', async () => {
  await renderApp({ people: PEOPLE, settings: LONDON_SETTINGS });
  await openPerson('Inès');
  expect(screen.getByText(/340 km/)).toBeOnTheScreen();
});

test('a home city that cannot be located is refused with a next step', async () => {
  await renderApp();
  await tap('Settings', /^Home city/);
  await fillField('City', 'Little Snoring');
  await tap('Save');
  expect(screen.getByText(/Try the nearest large city/)).toBeOnTheScreen();
});

test('the home city can be removed', async () => {
  await renderApp({ settings: LONDON_SETTINGS });
  await tap('Settings', 'Home city, London, UK', 'Remove home city');
  expect(screen.getByText('Set it to see how far away people live')).toBeOnTheScreen();
});

test('the error of a refused home city disappears once the user types again', async () => {
  await renderApp();
  await tap('Settings', /^Home city/);
  await fillField('City', 'Little Snoring');
  await tap('Save');

  await fillField('City', 'Lon');

  expect(screen.queryByText(/Try the nearest large city/)).toBeNull();
});
