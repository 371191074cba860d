import { buildPerson } from '../../../test/fixtures/records';
import { groupPeopleByLocation } from './groupPeopleByLocation';
import { type CitySuggestion, suggestCities, suggestCountries } from './suggestLocations';

const groups = groupPeopleByLocation([
  buildPerson({ city: 'Lisse', country: 'Holland' }),
  buildPerson({ city: 'Berlin', country: 'Deutschland' }),
]);

function listLabels(suggestions: CitySuggestion[]): string[] {
  return suggestions.map(({ cityName, countryName }) => `${cityName} / ${countryName}`);
}

test('a city that the user has entered precedes the cities of the dataset', () => {
  expect(listLabels(suggestCities('lis', '', groups)).slice(0, 2)).toEqual([
    'Lisse / Holland',
    'Lisbon / Portugal',
  ]);
});

test('an empty query suggests only cities that the user has entered', () => {
  expect(listLabels(suggestCities('', '', groups))).toEqual([
    'Berlin / Deutschland',
    'Lisse / Holland',
  ]);
});

test('a city that is both entered and in the dataset is suggested once', () => {
  expect(listLabels(suggestCities('berl', 'Germany', groups))).toEqual(['Berlin / Deutschland']);
});

test('a dataset city uses the alias being typed and the user’s spelling of its country', () => {
  expect(listLabels(suggestCities('köl', 'DE', groups))).toEqual(['Köln / Deutschland']);
});

test('cities with one name are suggested with their regions', () => {
  expect(listLabels(suggestCities('Portland', 'USA', []))).toEqual([
    'Portland, Oregon / United States',
    'Portland, Maine / United States',
  ]);
});

test('an unrecognised country gets no dataset cities', () => {
  expect(suggestCities('Par', 'Narnia', groups)).toEqual([]);
});

test('a country that the user has entered is suggested in their spelling', () => {
  expect(suggestCountries('germ', groups).map(({ name }) => name)).toEqual(['Deutschland']);
});

test('a country whose short form equals the query is suggested first', () => {
  expect(suggestCountries('uk', []).map(({ name }) => name)).toEqual(['United Kingdom', 'Ukraine']);
});

test('cities abroad are suggested when nothing matches in the entered country', () => {
  expect(listLabels(suggestCities('Reykj', 'France', []))).toEqual(['Reykjavík / Iceland']);
});
