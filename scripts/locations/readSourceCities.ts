import { cityMapping } from 'city-timezones';
import { alpha3ToAlpha2 } from 'i18n-iso-countries';

import type { Coordinates } from '../../src/domain/locations/distance';
import { toLocationKey } from '../../src/domain/locations/toLocationKey';
import {
  CITY_COUNTRY_CODES,
  CITY_NAMES,
  CITY_TIME_ZONES,
  REGION_ABBREVIATIONS,
} from './cityCorrections';

export interface SourceCity extends Coordinates {
  name: string;
  aliases: string[];
  countryCode: string;
  /** The region's name, then its postal abbreviation, if it has one. */
  region: string[];
  population: number;
  /** Unverified: it may be missing or belong to a neighbouring country. */
  timeZone: string | null;
}

/** The source's alpha-3 codes that are not in ISO 3166-1: Kosovo and Somaliland. */
const NONSTANDARD_COUNTRY_CODES: Record<string, string> = { KOS: 'XK', SOL: 'SO' };
const ANTARCTICA_CODE = 'AQ';

/** Returns the corrected cities of city-timezones, most populous first, without duplicates. */
export function readSourceCities(): SourceCity[] {
  const unusedIds = new Set(
    Object.keys({ ...CITY_COUNTRY_CODES, ...CITY_NAMES, ...CITY_TIME_ZONES }),
  );
  const citiesByKey = new Map<string, SourceCity>();

  for (const row of [...cityMapping].sort((first, second) => second.pop - first.pop)) {
    const countryCode = NONSTANDARD_COUNTRY_CODES[row.iso3] ?? alpha3ToAlpha2(row.iso3) ?? row.iso2;
    if (countryCode === ANTARCTICA_CODE) continue;
    const id = `${countryCode}/${row.city}`;
    unusedIds.delete(id);

    const [name, ...aliases] = CITY_NAMES[id] ?? [row.city];
    const abbreviation = row.state_ansi ?? REGION_ABBREVIATIONS[`${countryCode}/${row.province}`];
    const isCountryCorrected = id in CITY_COUNTRY_CODES;
    const region = isCountryCorrected ? [] : [row.province, abbreviation].filter(Boolean);
    const key = `${countryCode}/${toLocationKey(name)}/${row.province}`;
    if (citiesByKey.has(key)) continue;
    citiesByKey.set(key, {
      name,
      aliases: listDistinctAliases(name, [...aliases, row.city, row.city_ascii]),
      countryCode: CITY_COUNTRY_CODES[id] ?? countryCode,
      region,
      latitude: row.lat,
      longitude: row.lng,
      population: Math.max(0, row.pop),
      timeZone: CITY_TIME_ZONES[id] ?? row.timezone,
    });
  }

  if (unusedIds.size > 0) {
    throw new Error(`Corrections match no city in city-timezones: ${[...unusedIds].join(', ')}`);
  }
  return [...citiesByKey.values()];
}

function listDistinctAliases(name: string, aliases: string[]): string[] {
  const keys = [name, ...aliases].map(toLocationKey);
  return aliases.filter((alias, index) => keys.indexOf(toLocationKey(alias)) === index + 1);
}
