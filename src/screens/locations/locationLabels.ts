import { formatCount, formatPersonCount } from '../../domain/formatting/formatCount';
import type { LocalePreferences } from '../../domain/formatting/localePreferences';
import { formatDistance } from '../../domain/locations/distance';
import {
  type CountryGroup,
  isNamedGroup,
  NO_LOCATION_KEY,
} from '../../domain/locations/groupPeopleByLocation';

export const NO_LOCATIONS_MESSAGE = "Add a city to someone's profile to see them here.";

/** What fits on one line of a country's row. */
const MAX_CITY_LIST_LENGTH = 16;

/** "128 people in 31 cities and 14 countries". People without a location are not counted. */
export function formatLocationSummary(groups: readonly CountryGroup[]): string {
  const locatedGroups = groups.filter(({ key }) => key !== NO_LOCATION_KEY);
  const personCount = locatedGroups.reduce((count, group) => count + group.personCount, 0);
  const cityCount = locatedGroups.flatMap(({ cities }) => cities).filter(isNamedGroup).length;
  const countryCount = locatedGroups.filter(isNamedGroup).length;
  const parts = [
    cityCount > 0 && formatCount(cityCount, 'city', 'cities'),
    countryCount > 0 && formatCount(countryCount, 'country', 'countries'),
  ];
  return `${formatPersonCount(personCount)} in ${parts.filter(Boolean).join(' and ')}`;
}

/** "Paris, Lyon +3", or else the first that fits of "Manchester +4" and "5 cities". */
export function formatCityNames({ cities }: CountryGroup): string {
  const names = cities.filter(isNamedGroup).map(({ name }) => name);
  const twoNamesText = formatNameList(names, 2);
  if (twoNamesText.length <= MAX_CITY_LIST_LENGTH) return twoNamesText;
  const oneNameText = formatNameList(names, 1);
  const fitsTwoLines = oneNameText.length <= 2 * MAX_CITY_LIST_LENGTH;
  return fitsTwoLines ? oneNameText : formatCount(names.length, 'city', 'cities');
}

function formatNameList(names: readonly string[], listedCount: number): string {
  const listedNames = names.slice(0, listedCount).join(', ');
  return names.length > listedCount ? `${listedNames} +${names.length - listedCount}` : listedNames;
}

/** "740 km away", or "Home" for a distance of zero. */
export function formatHomeDistance(
  distanceKm: number | null,
  unit: LocalePreferences['distanceUnit'],
): string | null {
  if (distanceKm === null) return null;
  return distanceKm === 0 ? 'Home' : `${formatDistance(distanceKm, unit)} away`;
}
