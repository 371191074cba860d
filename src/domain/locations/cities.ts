import { addToGroup } from '../data/addToGroup';
import type { Coordinates } from './distance';
import { type CountryCities, loadCitiesByCountryCode } from './locationDataset';
import { toLocationKey } from './toLocationKey';

export interface City extends Coordinates {
  /** Unique within one build of the dataset. It is never stored. */
  readonly id: string;
  readonly name: string;
  /** The name, then its aliases. */
  readonly names: readonly string[];
  /** `toLocationKey` of each of `names`. */
  readonly keys: readonly string[];
  /** The region's name, then its postal abbreviation, if it has one. */
  readonly regionNames: readonly string[];
  readonly countryCode: string;
  readonly timeZone: string;
  readonly populationInThousands: number;
}

interface CityIndex {
  cities: readonly City[];
  citiesByKey: ReadonlyMap<string, readonly City[]>;
}

/** Matches "Portland, Oregon" and "Portland (OR)". */
const QUALIFIED_NAME_PATTERN = /^(.+)[,(]([^,()]+)\)?$/;

// Each country is decoded on first use. The `null` entry covers the whole world.
const indexesByCountryCode = new Map<string | null, CityIndex>();

/** Returns the cities of one country, or of the world when `countryCode` is `null`. */
export function listCities(countryCode: string | null): readonly City[] {
  return getCityIndex(countryCode).cities;
}

/** Returns every city that `name` can mean. A region after the name narrows the result. */
export function findCities(name: string, countryCode: string | null): readonly City[] {
  const { citiesByKey } = getCityIndex(countryCode);
  const exactMatches = citiesByKey.get(toLocationKey(name));
  if (exactMatches) return exactMatches;

  const [, cityName, regionName] = QUALIFIED_NAME_PATTERN.exec(name.trim()) ?? [];
  if (cityName === undefined || regionName === undefined) return [];
  const regionKey = toLocationKey(regionName);
  return (citiesByKey.get(toLocationKey(cityName)) ?? []).filter(({ regionNames }) =>
    regionNames.some((candidate) => toLocationKey(candidate) === regionKey),
  );
}

/** Adds the region to `name` when the name alone is ambiguous within the city's country. */
export function getUnambiguousName(city: City, name = city.name): string {
  const isAmbiguous = findCities(name, city.countryCode).length > 1;
  return isAmbiguous && city.regionNames[0] ? `${name}, ${city.regionNames[0]}` : name;
}

export function hasLoadedCities(): boolean {
  return indexesByCountryCode.size > 0;
}

function getCityIndex(countryCode: string | null): CityIndex {
  let index = indexesByCountryCode.get(countryCode);
  if (!index) {
    const dataset = loadCitiesByCountryCode();
    const cities =
      countryCode === null
        ? Object.keys(dataset).flatMap(listCities)
        : decodeCities(countryCode, dataset[countryCode]);
    index = { cities, citiesByKey: groupCitiesByKey(cities) };
    indexesByCountryCode.set(countryCode, index);
  }
  return index;
}

function decodeCities(countryCode: string, encoded: CountryCities | undefined): City[] {
  if (!encoded) return [];
  return encoded.cities.map((row, index) => {
    const [name, regionIndex, latitude, longitude, timeZoneIndex, population, aliases] = row;
    const names = aliases ? [name, ...aliases] : [name];
    return {
      id: `${countryCode}:${index}`,
      name,
      names,
      keys: names.map(toLocationKey),
      regionNames: encoded.regions[regionIndex] ?? [],
      countryCode,
      latitude,
      longitude,
      timeZone: encoded.timeZones[timeZoneIndex] ?? '',
      populationInThousands: population,
    };
  });
}

function groupCitiesByKey(cities: readonly City[]): Map<string, City[]> {
  const citiesByKey = new Map<string, City[]>();
  for (const city of cities) {
    for (const key of city.keys) addToGroup(citiesByKey, key, city);
  }
  return citiesByKey;
}
