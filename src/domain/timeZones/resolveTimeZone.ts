import { type LocationText, resolveLocation } from '../locations/resolveLocation';
import type { Person } from '../people/person';

/**
 * Returns the zone of the city, or of a country that has one zone. An ambiguous city name yields a
 * zone only when every city that it can mean is in that zone.
 */
export function resolveTimeZone(location: LocationText): string | null {
  const { country, candidates } = resolveLocation(location);
  const [firstCandidate] = candidates;
  if (firstCandidate && candidates.every(({ timeZone }) => timeZone === firstCandidate.timeZone)) {
    return firstCandidate.timeZone;
  }
  return country?.timeZones.length === 1 ? (country.timeZones[0] ?? null) : null;
}

/** A zone that the user picked takes precedence over the person's location. */
export function getPersonTimeZone(
  person: Pick<Person, 'city' | 'country' | 'timeZone'>,
): string | null {
  return person.timeZone ?? resolveTimeZone(person);
}
