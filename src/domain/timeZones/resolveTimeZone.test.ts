import { listTimeZoneOptions } from './listTimeZoneOptions';
import { getPersonTimeZone, resolveTimeZone } from './resolveTimeZone';

test('the zone comes from the city in a country with several zones', () => {
  expect(resolveTimeZone({ city: 'Perth', country: 'Australia' })).toBe('Australia/Perth');
});

test('a corrected zone replaces the outdated one of the source', () => {
  expect(resolveTimeZone({ city: 'Ciudad Juárez', country: 'MX' })).toBe('America/Ciudad_Juarez');
});

test('an unknown village gets the zone of a country with one zone', () => {
  expect(resolveTimeZone({ city: 'Hintertupfing', country: 'Germany' })).toBe('Europe/Berlin');
});

test('an unknown village in a country with several zones has no zone', () => {
  expect(resolveTimeZone({ city: 'Smallville', country: 'USA' })).toBeNull();
});

test('an ambiguous city whose candidates are in different zones has no zone', () => {
  expect(resolveTimeZone({ city: 'Portland', country: 'USA' })).toBeNull();
});

test('an ambiguous city whose candidates share a zone gets that zone', () => {
  expect(resolveTimeZone({ city: 'Wilmington', country: 'USA' })).toBe('America/New_York');
});

test('a zone that the user picked takes precedence over the city', () => {
  expect(getPersonTimeZone({ city: 'Lyon', country: 'France', timeZone: 'Asia/Tokyo' })).toBe(
    'Asia/Tokyo',
  );
});

test('the options for an ambiguous city start with its candidates', () => {
  const options = listTimeZoneOptions('', { city: 'Portland', country: 'USA' });
  expect(options.slice(0, 2).map(({ name, timeZone }) => [name, timeZone])).toEqual([
    ['Portland, Oregon', 'America/Los_Angeles'],
    ['Portland, Maine', 'America/New_York'],
  ]);
});

test('a search for a country offers its zone', () => {
  expect(listTimeZoneOptions('Nepal', { city: null, country: null })).toContainEqual({
    timeZone: 'Asia/Kathmandu',
    name: 'Kathmandu',
    countryName: 'Nepal',
  });
});
