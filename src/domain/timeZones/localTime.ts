import type { CalendarDate } from '../dates/calendarDate';
import { getNextBirthday } from '../events/occurrences';
import type { BirthdayFields } from '../people/listBirthdayErrors';
import { getZonedTime, type ZonedTime } from './zonedTime';

export interface LocalTime extends ZonedTime {
  /** Positive when the clock there is ahead of the user's. Never 0. */
  differenceMinutes: number;
  isNight: boolean;
}

const NIGHT_START_HOUR = 22;
const NIGHT_END_HOUR = 7;

/** Returns `null` when the clock in `timeZone` equals the user's, or when a zone is unknown. */
export function getLocalTime(now: Date, timeZone: string, userTimeZone: string): LocalTime | null {
  const time = getZonedTime(now, timeZone);
  const userTime = getZonedTime(now, userTimeZone);
  if (!time || !userTime || time.utcOffsetMinutes === userTime.utcOffsetMinutes) return null;
  return {
    ...time,
    differenceMinutes: time.utcOffsetMinutes - userTime.utcOffsetMinutes,
    isNight: time.hour >= NIGHT_START_HOUR || time.hour < NIGHT_END_HOUR,
  };
}

/** Returns whether the birthday is the person's `localDate`, while it is still ahead of `today`. */
export function hasBirthdayBegunEarly(
  person: BirthdayFields,
  localDate: CalendarDate,
  today: CalendarDate,
): boolean {
  return localDate > today && getNextBirthday(person, today)?.date === localDate;
}
