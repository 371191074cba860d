import { type City, findCities, listCities } from './cities';
import { findCountry } from './countries';
import { type Country, loadCountries } from './locationDataset';
import { toLocationKey } from './toLocationKey';

/** Ranks an exact name or code first, then English names, then names in other languages. */
export function searchCountries(query: string): Country[] {
  const queryKey = toLocationKey(query);
  if (queryKey === '') return [];
  const exactMatch = findCountry(query);
  const countries = loadCountries();
  const matches = [
    ...(exactMatch ? [exactMatch] : []),
    ...countries.filter(({ keys }) => keys[0]?.startsWith(queryKey)),
    ...countries.filter(({ keys }) => hasWordPrefix(keys[0] ?? '', queryKey)),
    ...countries.filter(({ keys }) => hasPrefix(keys, queryKey)),
  ];
  return [...new Set(matches)];
}

/** Ranks exact matches first, then names that start with `query`, each by population. */
export function searchCities(query: string, country: Country | null): City[] {
  const queryKey = toLocationKey(query);
  if (queryKey === '') return [];
  const countryCode = country?.code ?? null;
  const exactMatches = [...findCities(query, countryCode)];
  const prefixMatches = listCities(countryCode).filter(({ keys }) => hasPrefix(keys, queryKey));
  return [
    ...new Set([...exactMatches.sort(comparePopulation), ...prefixMatches.sort(comparePopulation)]),
  ];
}

/** Returns the name or alias that starts with `query`, so that "kö" offers "Köln", not "Cologne". */
export function getMatchedName(city: City, query: string): string {
  const queryKey = toLocationKey(query);
  return city.names[city.keys.findIndex((key) => key.startsWith(queryKey))] ?? city.name;
}

export function hasPrefix(keys: readonly string[] | undefined, prefix: string): boolean {
  return keys !== undefined && keys.some((key) => key.startsWith(prefix));
}

export function hasWordPrefix(key: string, prefix: string): boolean {
  return key.startsWith(prefix) || key.includes(` ${prefix}`);
}

function comparePopulation(first: City, second: City): number {
  return second.populationInThousands - first.populationInThousands;
}
