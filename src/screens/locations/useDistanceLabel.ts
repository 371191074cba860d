// STUB
import type { Person } from '../../domain/people/person';

/** Returns "110 km", or `null` when the home city or the person's city is unknown. */
export function useDistanceLabel(_person: Person): string | null {
  return null;
}
