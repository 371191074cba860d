import type { AppData } from '../data/appData';
import { putPeople } from '../data/mutations';
import type { Timestamp } from '../dates/calendarDate';
import { createLocationPredicate, type LocationGroupKeys } from './locationFilter';

/**
 * Applies `fields` to everything in the group: people (archived ones too), trips and the home
 * city. They therefore still match each other afterwards.
 */
export function renameLocation(
  data: AppData,
  keys: LocationGroupKeys,
  fields: { city: string } | { country: string },
  updatedAt: Timestamp,
): AppData {
  const isInGroup = createLocationPredicate(keys);
  const people = [...data.people.values()]
    .filter(isInGroup)
    .map((person) => ({ ...person, ...fields, updatedAt }));
  const trips = data.trips.map((trip) =>
    isInGroup(trip) ? { ...trip, ...fields, updatedAt } : trip,
  );
  const home = { city: data.settings.homeCity, country: data.settings.homeCountry };
  const renamedHome = { ...home, ...fields };
  const settings = isInGroup(home)
    ? { ...data.settings, homeCity: renamedHome.city, homeCountry: renamedHome.country }
    : data.settings;
  return putPeople({ ...data, trips, settings }, people);
}
