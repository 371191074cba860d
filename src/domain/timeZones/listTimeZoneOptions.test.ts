import { listTimeZoneOptions } from './listTimeZoneOptions';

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
