import { addDays, type CalendarDate, getDateParts, toCalendarDate } from '../dates/calendarDate';

const HOUR_MS = 3_600_000;
/** The scheduler rejects a time that passes while the schedule is being written. */
const MIN_LEAD_TIME_MS = 10_000;

interface TimeOfDay {
  hour: number;
  minute: number;
}

/** The scheduled delivery time of the digest for `date`. */
export interface DigestTrigger {
  date: CalendarDate;
  /** Milliseconds since the Unix epoch. */
  triggerTime: number;
}

/** `digestTime` is `HH:mm`. */
export function parseDigestTime(digestTime: string): TimeOfDay {
  return { hour: Number(digestTime.slice(0, 2)), minute: Number(digestTime.slice(3, 5)) };
}

export function toDigestTime({ hour, minute }: TimeOfDay): string {
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

/** Returns the instant of `digestTime` on `date` in the device's time zone. */
export function getTriggerTime(date: CalendarDate, digestTime: string): number {
  const { year, month, day } = getDateParts(date);
  const { hour, minute } = parseDigestTime(digestTime);
  const instant = new Date(year, month - 1, day, hour, minute);
  // A time that daylight saving skips moves forward, which in Greenland crosses midnight.
  return instant.getTime() - (toCalendarDate(instant) === date ? 0 : HOUR_MS);
}

/** Lists the fired triggers from yesterday on: travelling west can make yesterday today again. */
export function listFiredTriggers(triggers: readonly DigestTrigger[], now: Date): DigestTrigger[] {
  const earliestDate = addDays(toCalendarDate(now), -1);
  return triggers.filter(
    ({ date, triggerTime }) => triggerTime <= now.getTime() && date >= earliestDate,
  );
}

/** Returns the first date whose digest time is still ahead and whose digest has not fired. */
export function getFirstDigestDate(
  now: Date,
  digestTime: string,
  firedTriggers: readonly DigestTrigger[],
): CalendarDate {
  const isUnavailable = (date: CalendarDate): boolean =>
    getTriggerTime(date, digestTime) < now.getTime() + MIN_LEAD_TIME_MS ||
    firedTriggers.some((trigger) => trigger.date >= date);
  let date = toCalendarDate(now);
  while (isUnavailable(date)) date = addDays(date, 1);
  return date;
}
