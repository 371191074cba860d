// STUB
import type { Person } from '../../domain/people/person';

export interface PersonLocalTime {
  /** "8:41 pm" */
  timeText: string;
  /** "Sydney" */
  locationName: string;
  isNight: boolean;
}

/** Returns `null` when the person's time is unknown or the same as the user's. */
export function usePersonLocalTime(_person: Person): PersonLocalTime | null {
  return null;
}
