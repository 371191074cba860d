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
