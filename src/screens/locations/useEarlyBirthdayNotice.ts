// STUB
import type { Person } from '../../domain/people/person';

/** Returns "It’s already Mei’s birthday in Sydney", or `null`. */
export function useEarlyBirthdayNotice(_person: Person): string | null {
  return null;
}
