import type { Person } from '../people/person';
import { compareNames } from '../text/compareNames';
import { chooseSpelling, countSpelling, type SpellingCounts } from './chooseSpelling';
import type { Country } from './locationDataset';
import { type ResolvedLocation, resolveLocation } from './resolveLocation';
import { toLocationKey } from './toLocationKey';

// `toLocationKey` removes the parentheses around a word, so no name has one of these keys.
const UNKNOWN_COUNTRY_KEY = '(unknown)';
export const NO_LOCATION_KEY = '(none)';
export const NO_CITY_KEY = '(none)';

export interface CityGroup {
  readonly key: string;
  /** The most common spelling, or "No city". */
  readonly name: string;
  readonly location: ResolvedLocation;
  readonly people: readonly Person[];
}

export interface CountryGroup {
  readonly key: string;
  /** The most common spelling, "Unknown country" or "No location". */
  readonly name: string;
  readonly country: Country | null;
  /** Largest first, with "No city" last. */
  readonly cities: readonly CityGroup[];
  readonly personCount: number;
}

interface CityBucket {
  location: ResolvedLocation;
  spellings: SpellingCounts;
  people: Person[];
}

interface CountryBucket {
  country: Country | null;
  spellings: SpellingCounts;
  cities: Map<string, CityBucket>;
}

/** These group under the United Kingdom, but none of them can name the whole group. */
const CONSTITUENT_COUNTRY_KEYS = ['england', 'scotland', 'wales', 'northern ireland'];

export function getCountryGroupKey({ countryKey, cityKey }: ResolvedLocation): string {
  return countryKey || (cityKey ? UNKNOWN_COUNTRY_KEY : NO_LOCATION_KEY);
}

export function getCityGroupKey({ cityKey }: ResolvedLocation): string {
  return cityKey || NO_CITY_KEY;
}

/** Returns `false` for "Unknown country", "No location" and "No city". */
export function isNamedGroup({ key }: { key: string }): boolean {
  return key !== UNKNOWN_COUNTRY_KEY && key !== NO_LOCATION_KEY && key !== NO_CITY_KEY;
}

/**
 * Groups everyone who is not archived by country, then by city. Groups are ordered by size, then by
 * name, with "Unknown country" and "No location" last.
 */
export function groupPeopleByLocation(people: Iterable<Person>): CountryGroup[] {
  const buckets = new Map<string, CountryBucket>();
  for (const person of people) {
    if (!person.isArchived) addToBuckets(buckets, person);
  }
  return [...buckets]
    .map(([key, bucket]) => createCountryGroup(key, bucket))
    .sort(
      (first, second) =>
        rankGroup(first) - rankGroup(second) ||
        second.personCount - first.personCount ||
        compareNames(first.name, second.name),
    );
}

function addToBuckets(buckets: Map<string, CountryBucket>, person: Person): void {
  const location = resolveLocation(person);
  const countryKey = getCountryGroupKey(location);
  let countryBucket = buckets.get(countryKey);
  if (!countryBucket) {
    countryBucket = { country: location.country, spellings: new Map(), cities: new Map() };
    buckets.set(countryKey, countryBucket);
  }
  const cityKey = getCityGroupKey(location);
  let cityBucket = countryBucket.cities.get(cityKey);
  if (!cityBucket) {
    cityBucket = { location, spellings: new Map(), people: [] };
    countryBucket.cities.set(cityKey, cityBucket);
  }
  countSpelling(countryBucket.spellings, person.country);
  countSpelling(cityBucket.spellings, person.city);
  cityBucket.people.push(person);
}

function createCountryGroup(key: string, bucket: CountryBucket): CountryGroup {
  const cities = [...bucket.cities]
    .map(([cityKey, { location, spellings, people }]) => ({
      key: cityKey,
      name: chooseSpelling(spellings) ?? 'No city',
      location,
      people,
    }))
    .sort(
      (first, second) =>
        rankGroup(first) - rankGroup(second) ||
        second.people.length - first.people.length ||
        compareNames(first.name, second.name),
    );
  return {
    key,
    name: chooseCountryName(key, bucket),
    country: bucket.country,
    cities,
    personCount: cities.reduce((count, { people }) => count + people.length, 0),
  };
}

function chooseCountryName(key: string, { country, spellings }: CountryBucket): string {
  const spelling = chooseSpelling(spellings);
  if (spelling === undefined) return key === NO_LOCATION_KEY ? 'No location' : 'Unknown country';
  const spellingKey = toLocationKey(spelling);
  const namesOnlyPartOfGroup =
    CONSTITUENT_COUNTRY_KEYS.includes(spellingKey) &&
    [...spellings.keys()].some((other) => toLocationKey(other) !== spellingKey);
  return country && namesOnlyPartOfGroup ? country.name : spelling;
}

function rankGroup(group: { key: string }): number {
  if (isNamedGroup(group)) return 0;
  return group.key === UNKNOWN_COUNTRY_KEY ? 1 : 2;
}
