import { formatDistance, getDistanceKm } from './distance';

test('getDistanceKm measures 344 km from London to Paris', () => {
  const london = { latitude: 51.5074, longitude: -0.1278 };
  const paris = { latitude: 48.8566, longitude: 2.3522 };
  expect(getDistanceKm(london, paris)).toBeCloseTo(344, 0);
});

test('getDistanceKm takes the short way across the date line', () => {
  const west = { latitude: 0, longitude: 179.5 };
  const east = { latitude: 0, longitude: -179.5 };
  expect(getDistanceKm(west, east)).toBeCloseTo(111, 0);
});

test.each([
  [0.2, 'kilometer', '1 km'],
  [42.4, 'kilometer', '42 km'],
  [112, 'kilometer', '110 km'],
  [16_994, 'kilometer', '16,990 km'],
  [112, 'mile', '70 mi'],
] as const)('formatDistance writes %d km in the unit %s as "%s"', (distanceKm, unit, expected) => {
  expect(formatDistance(distanceKm, unit)).toBe(expected);
});
