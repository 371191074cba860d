import { useLocale } from '../../components/localeContext';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import type { Person } from '../../domain/people/person';
import { getTimeZoneName } from '../../domain/timeZones/listTimeZoneOptions';
import { getPersonTimeZone } from '../../domain/timeZones/resolveTimeZone';
import { useCanResolveLocations } from '../locations/useCanResolveLocations';
import { useLocalTime } from './useLocalTime';

export interface PersonLocalTime {
  /** "8:41 pm" */
  timeText: string;
  /** "Sydney" */
  locationName: string;
  isNight: boolean;
  /** The date where the person lives. */
  date: CalendarDate;
}

/** Returns `null` when the person's time is unknown or the same as the user's. */
export function usePersonLocalTime(person: Person): PersonLocalTime | null {
  const { formatTime } = useLocale();
  const canResolve = useCanResolveLocations();
  const timeZone = canResolve && !person.isDeceased ? getPersonTimeZone(person) : null;
  const localTime = useLocalTime(timeZone);
  if (timeZone === null || localTime === null) return null;
  return {
    timeText: formatTime(localTime.hour, localTime.minute),
    locationName: person.city ?? person.country ?? getTimeZoneName(timeZone),
    isNight: localTime.isNight,
    date: localTime.date,
  };
}
