import { type Country, loadCountries } from './locationDataset';
import { toLocationKey } from './toLocationKey';

/** The distance from an ASCII capital letter to its Unicode regional indicator symbol. */
const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 0x41;

let countriesByKey: Map<string, Country> | undefined;

/** Finds a country by its name in one of several languages, a common short form or an ISO code. */
export function findCountry(name: string): Country | undefined {
  if (!countriesByKey) {
    countriesByKey = new Map();
    for (const country of loadCountries()) {
      for (const key of country.keys) countriesByKey.set(key, country);
    }
  }
  return countriesByKey.get(toLocationKey(name));
}

/** Returns the everyday English name for an ISO 3166-1 alpha-2 or alpha-3 `code`, in any case. */
export function getCountryName(code: string): string | undefined {
  return /^[a-z]{2,3}$/i.test(code) ? findCountry(code)?.name : undefined;
}

export function getFlagEmoji({ code }: Country): string {
  const codePoints = [...code].map((letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET);
  return String.fromCodePoint(...codePoints);
}
