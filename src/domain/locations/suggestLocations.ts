import { type City, getUnambiguousName } from './cities';
import { findCountry } from './countries';
import { type CountryGroup, isNamedGroup } from './groupPeopleByLocation';
import type { Country } from './locationDataset';
import { resolveLocation } from './resolveLocation';
import {
  getMatchedName,
  hasPrefix,
  hasWordPrefix,
  searchCities,
  searchCountries,
} from './searchDataset';
import { toLocationKey } from './toLocationKey';

interface CountrySuggestion {
  key: string;
  name: string;
  country: Country | null;
}

export interface CitySuggestion {
  key: string;
  /** The text for the city field. It includes the region when the name alone is ambiguous. */
  cityName: string;
  /** The text for the country field. */
  countryName: string | null;
  country: Country | null;
}

const MAX_SUGGESTION_COUNT = 4;
/** A shorter query matches too much of the dataset to be useful. */
const MIN_DATASET_QUERY_LENGTH = 2;

/** Suggests the countries in `groups` first, in the user's spelling, then those of the dataset. */
export function suggestCountries(
  query: string,
  groups: readonly CountryGroup[],
): CountrySuggestion[] {
  const queryKey = toLocationKey(query);
  const ownCountries = groups
    .filter(isNamedGroup)
    .filter(
      ({ name, country }) =>
        hasWordPrefix(toLocationKey(name), queryKey) || hasPrefix(country?.keys, queryKey),
    );
  const datasetCountries = searchCountries(query).map((country) => ({
    key: country.code,
    name: getCountrySpelling(country, groups),
    country,
  }));
  return takeDistinct([...ownCountries, ...datasetCountries]).map(({ key, name, country }) => ({
    key,
    name,
    country,
  }));
}

/**
 * Suggests the cities in `groups` first, then those of the dataset by population. A non-empty
 * `countryName` limits both to that country, unless nothing in it matches.
 */
export function suggestCities(
  query: string,
  countryName: string,
  groups: readonly CountryGroup[],
): CitySuggestion[] {
  const queryKey = toLocationKey(query);
  const { countryKey, country } = resolveLocation({ city: null, country: countryName });
  const ownCities = suggestOwnCities(
    queryKey,
    countryKey ? groups.filter(({ key }) => key === countryKey) : groups,
  );
  const isCountryUnknown = countryKey !== '' && country === null;
  if (queryKey.length < MIN_DATASET_QUERY_LENGTH || isCountryUnknown) return ownCities;

  const datasetCities = searchCities(query, country)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((city) => createCitySuggestion(city, groups, getMatchedName(city, query)));
  const suggestions = takeDistinct([...ownCities, ...datasetCities]);
  // Someone who moves abroad still has their former country in the country field.
  return suggestions.length === 0 && country ? suggestCities(query, '', groups) : suggestions;
}

export function createCitySuggestion(
  city: City,
  groups: readonly CountryGroup[],
  name = city.name,
): CitySuggestion {
  const country = findCountry(city.countryCode) ?? null;
  return {
    key: `${city.countryCode}/${city.id}`,
    cityName: getUnambiguousName(city, name),
    countryName: country && getCountrySpelling(country, groups),
    country,
  };
}

function suggestOwnCities(queryKey: string, groups: readonly CountryGroup[]): CitySuggestion[] {
  return groups
    .flatMap((group) => group.cities.filter(isNamedGroup).map((city) => ({ group, city })))
    .filter(
      ({ city: { name, location } }) =>
        hasPrefix(location.city?.keys, queryKey) || hasWordPrefix(toLocationKey(name), queryKey),
    )
    .sort((first, second) => second.city.people.length - first.city.people.length)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ group, city }) => ({
      key: `${group.key}/${city.key}`,
      cityName: city.name,
      countryName: isNamedGroup(group) ? group.name : null,
      country: group.country,
    }));
}

function getCountrySpelling(country: Country, groups: readonly CountryGroup[]): string {
  return groups.find(({ key }) => key === country.code)?.name ?? country.name;
}

/** Keeps the first suggestion for each key, up to `MAX_SUGGESTION_COUNT`. */
function takeDistinct<Suggestion extends { key: string }>(suggestions: Suggestion[]): Suggestion[] {
  const suggestionsByKey = new Map<string, Suggestion>();
  for (const suggestion of suggestions) {
    if (!suggestionsByKey.has(suggestion.key)) suggestionsByKey.set(suggestion.key, suggestion);
  }
  return [...suggestionsByKey.values()].slice(0, MAX_SUGGESTION_COUNT);
}
