import { buildPerson, buildTrip } from '../../../test/fixtures/records';
import { type AppData, createAppData } from '../data/appData';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { renameLocation } from './renameLocation';

const RENAMED_AT = '2027-02-01T00:00:00.000Z';
const VILLAGE_KEYS = { countryKey: 'FR', cityKey: 'lion' };

function renameVillage(data: AppData): AppData {
  return renameLocation(data, VILLAGE_KEYS, { city: 'Lyon' }, RENAMED_AT);
}

test('renaming a city updates every spelling in it, for archived people too', () => {
  const people = [
    buildPerson({ city: 'Lion', country: 'France' }),
    buildPerson({ city: 'lion', country: 'FR', isArchived: true }),
  ];
  const renamedPeople = [...renameVillage(createAppData({ people })).people.values()];
  expect(renamedPeople.map(({ city, updatedAt }) => [city, updatedAt])).toEqual([
    ['Lyon', RENAMED_AT],
    ['Lyon', RENAMED_AT],
  ]);
});

test('renaming a city leaves a city of the same name in another country unchanged', () => {
  const person = buildPerson({ city: 'Lion', country: 'Belgium' });
  expect(renameVillage(createAppData({ people: [person] })).people.get(person.id)).toBe(person);
});

test('renaming a city updates trips to it', () => {
  const data = createAppData({ trips: [buildTrip({ city: 'Lion' })] });
  expect(renameVillage(data).trips[0].city).toBe('Lyon');
});

test('renaming a country updates the home country and keeps the home city', () => {
  const settings = { ...DEFAULT_SETTINGS, homeCity: 'Austin', homeCountry: 'USA' };
  const keys = { countryKey: 'US', cityKey: null };
  const data = renameLocation(createAppData({ settings }), keys, { country: 'US' }, RENAMED_AT);
  expect(data.settings).toMatchObject({ homeCity: 'Austin', homeCountry: 'US' });
});
