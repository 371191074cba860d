import { type City, getUnambiguousName } from '../locations/cities';
import { getCountryName } from '../locations/countries';
import type { Country } from '../locations/locationDataset';
import { type LocationText, resolveLocation } from '../locations/resolveLocation';
import { getMatchedName, searchCities, searchCountries } from '../locations/searchDataset';

export interface TimeZoneOption {
  timeZone: string;
  /** A city in the zone. */
  name: string;
  countryName: string;
}

const MAX_SEARCH_RESULT_COUNT = 8;

/** Returns the city that names the zone: "New York" for `America/New_York`. */
export function getTimeZoneName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/**
 * With an empty `query`, lists the zones that `location` can be in. Otherwise lists the zones of
 * the cities and countries that match.
 */
export function listTimeZoneOptions(query: string, location: LocationText): TimeZoneOption[] {
  if (query.trim() === '') {
    const { candidates, country } = resolveLocation(location);
    return removeDuplicates([
      ...(candidates.length > 1 ? candidates.map((city) => createCityOption(city, city.name)) : []),
      ...(country ? listCountryOptions(country) : []),
    ]);
  }
  return removeDuplicates([
    ...searchCities(query, null)
      .slice(0, MAX_SEARCH_RESULT_COUNT)
      .map((city) => createCityOption(city, getMatchedName(city, query))),
    ...searchCountries(query).flatMap(listCountryOptions),
  ]).slice(0, MAX_SEARCH_RESULT_COUNT);
}

function createCityOption(city: City, name: string): TimeZoneOption {
  return {
    timeZone: city.timeZone,
    name: getUnambiguousName(city, name),
    countryName: getCountryName(city.countryCode) ?? city.countryCode,
  };
}

function listCountryOptions({ name, timeZones }: Country): TimeZoneOption[] {
  return timeZones.map((timeZone) => ({
    timeZone,
    name: getTimeZoneName(timeZone),
    countryName: name,
  }));
}

function removeDuplicates(options: TimeZoneOption[]): TimeZoneOption[] {
  return [...new Map(options.map((option) => [option.timeZone + option.name, option])).values()];
}
