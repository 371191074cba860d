import { statSync } from 'node:fs';

import { getZonedTime } from '../timeZones/zonedTime';
import { getUnambiguousName, findCities, listCities } from './cities';
import { loadCountries } from './locationDataset';
import { toLocationKey } from './toLocationKey';

test('the generated files total at most 600 KB', () => {
  const countryBytes = statSync(require.resolve('./countries.generated.json')).size;
  const cityBytes = statSync(require.resolve('./cities.generated.json')).size;
  expect(countryBytes + cityBytes).toBeLessThanOrEqual(600_000);
});

test('every time zone in the dataset is valid', () => {
  const timeZones = new Set([
    ...listCities(null).map(({ timeZone }) => timeZone),
    ...loadCountries().flatMap((country) => country.timeZones),
  ]);
  const instant = new Date('2027-01-11T12:00:00Z');
  expect([...timeZones].filter((zone) => getZonedTime(instant, zone) === null)).toEqual([]);
});

test('every stored country key is current with toLocationKey', () => {
  const keys = loadCountries().flatMap((country) => country.keys);
  expect(keys.filter((key) => toLocationKey(key) !== key)).toEqual([]);
});

test('no country key belongs to two countries', () => {
  const keys = loadCountries().flatMap((country) => country.keys);
  expect(new Set(keys).size).toBe(keys.length);
});

test('every city has a name that resolves to it alone', () => {
  const unreachableCities = listCities(null).filter((city) => {
    const matches = findCities(getUnambiguousName(city), city.countryCode);
    return matches.length !== 1 || matches[0] !== city;
  });
  expect(unreachableCities.map(({ name }) => name)).toEqual([]);
});
