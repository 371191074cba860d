import fc from 'fast-check';

import { buildPerson } from '../../../test/fixtures/records';
import { type CountryGroup, groupPeopleByLocation } from './groupPeopleByLocation';

function groupLocations(...locations: [string | null, string | null][]): CountryGroup[] {
  return groupPeopleByLocation(locations.map(([city, country]) => buildPerson({ city, country })));
}

function listCountryCounts(groups: CountryGroup[]): string[] {
  return groups.map(({ name, personCount }) => `${name} ${personCount}`);
}

function listCityCounts([group]: CountryGroup[]): string[] {
  return group.cities.map(({ name, people }) => `${name} ${people.length}`);
}

test('cities that differ in case form one group under the most common spelling', () => {
  const groups = groupLocations(['lyon', 'France'], ['Lyon', 'France'], ['Lyon', 'France']);
  expect(listCityCounts(groups)).toEqual(['Lyon 3']);
});

test('a spelling tie prefers the capitalised, accented form', () => {
  const groups = groupLocations(['évian', 'FR'], ['Evian', 'FR'], ['ÉVIAN', 'FR'], ['Évian', 'FR']);
  expect(listCityCounts(groups)).toEqual(['Évian 4']);
});

test('the local and the English name of a city form one group', () => {
  const groups = groupLocations(['Köln', 'DE'], ['Cologne', 'DE'], ['Köln', 'DE']);
  expect(listCityCounts(groups)).toEqual(['Köln 3']);
});

test('names of one country form one group under the most common one', () => {
  const groups = groupLocations(
    [null, 'USA'],
    [null, 'US'],
    [null, 'United States'],
    [null, 'USA'],
  );
  expect(listCountryCounts(groups)).toEqual(['USA 4']);
});

test('England alone keeps its name', () => {
  expect(listCountryCounts(groupLocations(['Leeds', 'England']))).toEqual(['England 1']);
});

test('England and Scotland together are named United Kingdom', () => {
  const groups = groupLocations(['Leeds', 'England'], ['York', 'England'], ['Ayr', 'Scotland']);
  expect(listCountryCounts(groups)).toEqual(['United Kingdom 3']);
});

test('two cities with one name in one country form separate groups', () => {
  const groups = groupLocations(['Portland, OR', 'USA'], ['Portland, ME', 'USA']);
  expect(listCityCounts(groups)).toEqual(['Portland, ME 1', 'Portland, OR 1']);
});

test('countries sort by count, then by name', () => {
  const groups = groupLocations([null, 'Peru'], [null, 'Chile'], [null, 'Togo'], [null, 'Togo']);
  expect(listCountryCounts(groups)).toEqual(['Togo 2', 'Chile 1', 'Peru 1']);
});

test('"Unknown country" and "No location" sort last whatever their size', () => {
  const groups = groupLocations(
    [null, null],
    [null, null],
    ['Lyon', null],
    ['Lyon', null],
    [null, 'Peru'],
  );
  expect(listCountryCounts(groups)).toEqual(['Peru 1', 'Unknown country 2', 'No location 2']);
});

test('people with only a country are listed last under "No city"', () => {
  const groups = groupLocations([null, 'France'], [null, 'France'], ['Lyon', 'France']);
  expect(listCityCounts(groups)).toEqual(['Lyon 1', 'No city 2']);
});

test('archived people are left out', () => {
  expect(groupPeopleByLocation([buildPerson({ country: 'Peru', isArchived: true })])).toEqual([]);
});

test('every person is in exactly one city group', () => {
  const name = fc.option(fc.oneof(fc.constantFrom('Lyon', 'France', '(none)', '-'), fc.string()));
  fc.assert(
    fc.property(fc.array(fc.tuple(name, name)), (locations) => {
      const cities = groupLocations(...locations).flatMap((group) => group.cities);
      const personIds = cities.flatMap(({ people }) => people.map(({ id }) => id));
      return personIds.length === locations.length && new Set(personIds).size === locations.length;
    }),
  );
});
