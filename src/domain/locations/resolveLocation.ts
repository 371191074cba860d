import { type City, findCities } from './cities';
import { findCountry } from './countries';
import type { Country } from './locationDataset';
import { toLocationKey } from './toLocationKey';

/** Free text, as the user entered it. `Person` and `Trip` both have these fields. */
export interface LocationText {
  readonly city: string | null;
  readonly country: string | null;
}

export interface ResolvedLocation {
  /** Equal for all spellings of one country. Empty when there is no country text. */
  readonly countryKey: string;
  /** Equal for all spellings of one city within a country. Empty when there is no city text. */
  readonly cityKey: string;
  readonly country: Country | null;
  /** Set only when the text can mean exactly one city. */
  readonly city: City | null;
  /** Every city that the text can mean. */
  readonly candidates: readonly City[];
}

// Many people share a location, so this holds one entry for each distinct pair of texts.
const locationsByCountryAndCity = new Map<string | null, Map<string | null, ResolvedLocation>>();

/**
 * Matches free text against the dataset. A city without a country is searched worldwide. Text that
 * the dataset lacks still gets keys, so an unknown village groups like any other city.
 */
export function resolveLocation({ city, country }: LocationText): ResolvedLocation {
  let locationsByCity = locationsByCountryAndCity.get(country);
  if (!locationsByCity) {
    locationsByCity = new Map();
    locationsByCountryAndCity.set(country, locationsByCity);
  }
  let location = locationsByCity.get(city);
  if (!location) {
    location = resolveText(city?.trim() ?? '', country?.trim() ?? '');
    locationsByCity.set(city, location);
  }
  return location;
}

/** A missing country matches any country, so "Lyon" is the same city as "Lyon, France". */
export function isSameCity(first: ResolvedLocation, second: ResolvedLocation): boolean {
  if (first.cityKey === '' || first.cityKey !== second.cityKey) return false;
  return first.countryKey === second.countryKey || !first.countryKey || !second.countryKey;
}

function resolveText(cityName: string, countryName: string): ResolvedLocation {
  const country = (countryName && findCountry(countryName)) || null;
  const isCountryUnknown = countryName !== '' && country === null;
  const candidates =
    cityName === '' || isCountryUnknown ? [] : findCities(cityName, country?.code ?? null);
  const city = candidates.length === 1 ? (candidates[0] ?? null) : null;
  // Dataset codes are upper case and text keys are lower case, so they cannot collide.
  return {
    countryKey: country?.code ?? toLocationKey(countryName),
    cityKey: city?.id ?? toLocationKey(cityName),
    country,
    city,
    candidates,
  };
}
