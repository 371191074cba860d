import type { Settings } from '../settings/settings';
import type { City } from './cities';
import { getDistanceKm } from './distance';
import { type CityGroup, type CountryGroup, isNamedGroup } from './groupPeopleByLocation';
import { resolveLocation } from './resolveLocation';

/** Returns `null` when no home city is set, or when the dataset cannot resolve it. */
export function resolveHomeCity({ homeCity, homeCountry }: Settings): City | null {
  return homeCity === null ? null : resolveLocation({ city: homeCity, country: homeCountry }).city;
}

export function getCityDistanceKm(home: City | null, { location }: CityGroup): number | null {
  return home && location.city ? getDistanceKm(home, location.city) : null;
}

/** Returns the distance to the nearest of the country's cities where someone lives. */
export function getCountryDistanceKm(home: City | null, group: CountryGroup): number | null {
  if (!isNamedGroup(group)) return null;
  const distances = group.cities.flatMap((city) => getCityDistanceKm(home, city) ?? []);
  return distances.length > 0 ? Math.min(...distances) : null;
}

/** Orders nearest first. Groups without a distance come last, in their given order. */
export function sortByDistance<Group>(
  groups: readonly Group[],
  getGroupDistanceKm: (group: Group) => number | null,
): Group[] {
  return groups
    .map((group) => ({ group, distanceKm: getGroupDistanceKm(group) ?? Number.MAX_VALUE }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ group }) => group);
}
