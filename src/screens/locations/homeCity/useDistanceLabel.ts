import { useLocale } from '../../../components/localeContext';
import { formatDistance, getDistanceKm } from '../../../domain/locations/distance';
import { resolveLocation } from '../../../domain/locations/resolveLocation';
import type { Person } from '../../../domain/people/person';
import { useHomeCity } from './useHomeCity';

/** Returns "110 km", or `null` when either city is unknown or the person lives in the home city. */
export function useDistanceLabel(person: Person): string | null {
  const { distanceUnit } = useLocale();
  const home = useHomeCity();
  const city = home && !person.isDeceased ? resolveLocation(person).city : null;
  if (!home || !city || city === home) return null;
  return formatDistance(getDistanceKm(home, city), distanceUnit);
}
