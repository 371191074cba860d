import type { CalendarDate } from '../dates/calendarDate';
import { resolveTimeZone } from '../timeZones/resolveTimeZone';
import { getTimeDifferenceMinutes } from '../timeZones/zonedTime';
import type { Trip } from './trip';

/**
 * Returns how far the destination's clock is ahead of `userTimeZone` on the first day, or today
 * during the stay. Daylight saving time can make this differ from the current difference.
 */
export function getTripTimeDifferenceMinutes(
  trip: Trip,
  userTimeZone: string,
  today: CalendarDate,
): number | null {
  const timeZone = resolveTimeZone(trip);
  if (timeZone === null) return null;
  const date = today > trip.startDate && today <= trip.endDate ? today : trip.startDate;
  return getTimeDifferenceMinutes(new Date(`${date}T12:00:00Z`), timeZone, userTimeZone);
}
