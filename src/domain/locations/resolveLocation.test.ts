import { isSameCity, resolveLocation } from './resolveLocation';

test.each([
  ['Köln', 'Deutschland', 'Cologne'],
  ['Muenchen', 'Germany', 'Munich'],
  ['Lisboa', 'Portugal', 'Lisbon'],
  ['wien', 'Österreich', 'Vienna'],
  ['Saint Petersburg', 'Russia', 'St. Petersburg'],
  ['Washington DC', 'USA', 'Washington, D.C.'],
  ['Austin, TX', 'US', 'Austin'],
  ['東京', '日本', 'Tokyo'],
])('resolveLocation resolves "%s", "%s" to %s', (city, country, expectedName) => {
  expect(resolveLocation({ city, country }).city?.name).toBe(expectedName);
});

test('the country decides between two cities with one name', () => {
  expect(resolveLocation({ city: 'London', country: 'Canada' }).city?.timeZone).toBe(
    'America/Toronto',
  );
});

test('a name that is ambiguous within its country has candidates and no city', () => {
  const { city, candidates } = resolveLocation({ city: 'Portland', country: 'USA' });
  expect(city).toBeNull();
  expect(candidates.map(({ regionNames }) => regionNames[0])).toEqual(['Oregon', 'Maine']);
});

test.each(['Portland, Maine', 'portland, me', 'Portland (Maine)'])(
  'the region in "%s" settles an ambiguous name',
  (city) => {
    expect(resolveLocation({ city, country: 'USA' }).city?.regionNames).toEqual(['Maine', 'ME']);
  },
);

test('a region that holds no such city prevents resolution', () => {
  expect(resolveLocation({ city: 'Austin, Minnesota', country: 'USA' }).city).toBeNull();
});

test('a city without a country resolves when its name is unique worldwide', () => {
  expect(resolveLocation({ city: 'Lyon', country: null }).city?.countryCode).toBe('FR');
});

test('a city without a country stays unresolved when several countries have it', () => {
  expect(resolveLocation({ city: 'Sydney', country: null }).city).toBeNull();
});

test('a known city name in an unrecognised country stays unresolved', () => {
  expect(resolveLocation({ city: 'Paris', country: 'Texas' }).city).toBeNull();
});

test('isSameCity matches two spellings of an unknown village', () => {
  const first = resolveLocation({ city: 'Saint-Véran', country: 'France' });
  const second = resolveLocation({ city: 'st veran', country: 'FR' });
  expect(isSameCity(first, second)).toBe(true);
});

test('isSameCity separates villages with one name in two countries', () => {
  const first = resolveLocation({ city: 'Neudorf', country: 'Germany' });
  const second = resolveLocation({ city: 'Neudorf', country: 'Austria' });
  expect(isSameCity(first, second)).toBe(false);
});
