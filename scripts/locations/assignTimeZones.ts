import { getDistanceKm } from '../../src/domain/locations/distance';
import { LEGACY_TIME_ZONE_NAMES } from '../../src/domain/timeZones/legacyTimeZoneNames';
import { SINGLE_TIME_ZONES } from './countryCorrections';
import type { SourceCity } from './readSourceCities';

export interface TimeZoneAssignment {
  /** One zone for each distinct set of clock rules, most populous first. */
  distinctZones: string[];
  /** The zone of each city, in the order of the cities. */
  cityZones: string[];
}

/** Node 20 has the property, and later versions have the method. */
type LocaleWithTimeZones = Intl.Locale & {
  timeZones?: string[];
  getTimeZones?(): string[] | undefined;
};

/** Two zones have the same rules when their clocks agree at each of these weekly instants. */
const SAMPLE_INSTANTS = Array.from({ length: 104 }, (_, week) => Date.UTC(2027, 0, 1 + week * 7));

/**
 * Checks each city's zone against the zones that Unicode CLDR lists for the country. A city whose
 * zone is missing or foreign gets the zone of the nearest city that has a valid one.
 */
export function assignTimeZones(countryCode: string, cities: SourceCity[]): TimeZoneAssignment {
  const countryZones = listCountryTimeZones(countryCode);
  const validZones = cities.map(({ timeZone }) => {
    const zone = timeZone && normalizeTimeZone(timeZone);
    return zone && countryZones.includes(zone) ? zone : undefined;
  });
  const cityZones = cities.map((city, index) => {
    const zone = validZones[index] ?? findNearestZone(city, cities, validZones) ?? countryZones[0];
    if (!zone) throw new Error(`No time zone for city "${city.name}" in country ${countryCode}`);
    return zone;
  });

  const zonesByRules = new Map<string, string>();
  for (const zone of [...cityZones, ...countryZones]) {
    if (!zonesByRules.has(getClockRules(zone))) zonesByRules.set(getClockRules(zone), zone);
  }
  return { distinctZones: [...zonesByRules.values()], cityZones };
}

function listCountryTimeZones(countryCode: string): string[] {
  const singleZone = SINGLE_TIME_ZONES[countryCode];
  if (singleZone) return [singleZone];
  const locale: LocaleWithTimeZones = new Intl.Locale(`und-${countryCode}`);
  return (locale.getTimeZones?.() ?? locale.timeZones ?? []).map(normalizeTimeZone);
}

/** Returns the current IANA name. Throws a `RangeError` for an unknown `timeZone`. */
function normalizeTimeZone(timeZone: string): string {
  const cldrName = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  const renaming = [...LEGACY_TIME_ZONE_NAMES].find(([, legacyName]) => legacyName === cldrName);
  return renaming?.[0] ?? cldrName;
}

function findNearestZone(
  origin: SourceCity,
  cities: SourceCity[],
  zones: (string | undefined)[],
): string | undefined {
  return cities
    .map((city, index) => ({ zone: zones[index], distanceKm: getDistanceKm(origin, city) }))
    .filter(({ zone }) => zone !== undefined)
    .sort((first, second) => first.distanceKm - second.distanceKm)[0]?.zone;
}

const clockRulesByZone = new Map<string, string>();

function getClockRules(timeZone: string): string {
  let rules = clockRulesByZone.get(timeZone);
  if (rules === undefined) {
    const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
    rules = SAMPLE_INSTANTS.map((instant) => format.format(instant)).join();
    clockRulesByZone.set(timeZone, rules);
  }
  return rules;
}
