import { findCountry, getCountryName, getFlagEmoji } from './countries';

test.each([
  ['USA', 'US'],
  ['U.S.', 'US'],
  ['united states of america', 'US'],
  ['UK', 'GB'],
  ['England', 'GB'],
  ['Holland', 'NL'],
  ['Deutschland', 'DE'],
  ['Osterreich', 'AT'],
  ['España', 'ES'],
  ['Turkey', 'TR'],
  ['日本', 'JP'],
])('findCountry resolves "%s" to %s', (name, expectedCode) => {
  expect(findCountry(name)?.code).toBe(expectedCode);
});

test('findCountry does not resolve a name that two countries share', () => {
  expect(findCountry('Congo')).toBeUndefined();
});

test.each([
  ['US', 'United States'],
  ['gb', 'United Kingdom'],
  ['DEU', 'Germany'],
  ['KR', 'South Korea'],
])('getCountryName returns the everyday name for %s', (code, expectedName) => {
  expect(getCountryName(code)).toBe(expectedName);
});

test.each(['ZZ', '', 'Deutschland'])('getCountryName returns undefined for "%s"', (text) => {
  expect(getCountryName(text)).toBeUndefined();
});

test('getFlagEmoji returns the regional indicators of the country code', () => {
  expect(getFlagEmoji({ code: 'FR', name: 'France', keys: [], timeZones: [] })).toBe('🇫🇷');
});
