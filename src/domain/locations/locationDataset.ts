// The format of the files that `npm run generate:locations` writes. Each loader calls `require`
// on first use, so that the bundle evaluates neither file during start-up.

export interface Country {
  /** ISO 3166-1 alpha-2. */
  readonly code: string;
  /** The everyday English name. */
  readonly name: string;
  /** Every name and code that identifies this country alone, as `toLocationKey` returns it. */
  readonly keys: readonly string[];
  /** One IANA time zone for each distinct set of clock rules, most populous first. */
  readonly timeZones: readonly string[];
}

export type CityRow = readonly [
  name: string,
  regionIndex: number,
  latitude: number,
  longitude: number,
  timeZoneIndex: number,
  populationInThousands: number,
  aliases?: readonly string[],
];

export interface CountryCities {
  /** For each region, its name and then its postal abbreviation, if it has one. */
  readonly regions: readonly (readonly string[])[];
  readonly timeZones: readonly string[];
  /** Most populous first. */
  readonly cities: readonly CityRow[];
}

export function loadCountries(): readonly Country[] {
  return require('./countries.generated.json');
}

export function loadCitiesByCountryCode(): Readonly<Record<string, CountryCities>> {
  return require('./cities.generated.json');
}
