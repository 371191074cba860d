import type { AppData } from '../data/appData';
import { putPeople } from '../data/mutations';
import type { Timestamp } from '../dates/calendarDate';
import { getCityGroupKey, getCountryGroupKey } from './groupPeopleByLocation';
import { type LocationText, resolveLocation } from './resolveLocation';

/** A country group, or one city group within it. */
export interface LocationGroupKeys {
  countryKey: string;
  /** `null` selects the whole country. */
  cityKey: string | null;
}

export function isInLocationGroup(text: LocationText, keys: LocationGroupKeys): boolean {
  const location = resolveLocation(text);
  return (
    getCountryGroupKey(location) === keys.countryKey &&
    (keys.cityKey === null || getCityGroupKey(location) === keys.cityKey)
  );
}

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
  const people = [...data.people.values()]
    .filter((person) => isInLocationGroup(person, keys))
    .map((person) => ({ ...person, ...fields, updatedAt }));
  const trips = data.trips.map((trip) =>
    isInLocationGroup(trip, keys) ? { ...trip, ...fields, updatedAt } : trip,
  );
  const home = { city: data.settings.homeCity, country: data.settings.homeCountry };
  const renamedHome = { ...home, ...fields };
  const settings = isInLocationGroup(home, keys)
    ? { ...data.settings, homeCity: renamedHome.city, homeCountry: renamedHome.country }
    : data.settings;
  return putPeople({ ...data, trips, settings }, people);
}
