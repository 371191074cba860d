import { getShortName } from '../../domain/people/names';
import type { Person } from '../../domain/people/person';
import { hasBirthdayBegunEarly } from '../../domain/timeZones/localTime';
import { useToday } from '../../store/storeContext';
import { usePersonLocalTime } from './usePersonLocalTime';

/** Returns "It’s already Mei’s birthday in Sydney", or `null`. */
export function useEarlyBirthdayNotice(person: Person): string | null {
  const today = useToday();
  const localTime = usePersonLocalTime(person);
  if (!localTime || !hasBirthdayBegunEarly(person, localTime.date, today)) return null;
  return `It’s already ${getShortName(person)}’s birthday in ${localTime.locationName}`;
}
