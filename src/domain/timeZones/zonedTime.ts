import { type CalendarDate, createCalendarDate } from '../dates/calendarDate';
import { LEGACY_TIME_ZONE_NAMES } from './legacyTimeZoneNames';

/** What a calendar and a clock show in one time zone. */
export interface ZonedTime {
  date: CalendarDate;
  /** 0 to 23. */
  hour: number;
  minute: number;
  utcOffsetMinutes: number;
}

const MINUTE_MS = 60_000;
/** Matches "1/11/2027, 20:41". iOS can add "PM" when the phone is set to a 12-hour clock. */
const FORMATTED_TIME_PATTERN = /(\d+)\D+(\d+)\D+(\d+)\D+(\d+)\D+(\d+)\W*([AP]M)?/i;

// Constructing a formatter is slow on Android. `null` marks a zone that the device does not know.
const formattersByZone = new Map<string, Intl.DateTimeFormat | null>();

/** Returns `null` when the device does not know `timeZone`. */
export function getZonedTime(instant: Date, timeZone: string): ZonedTime | null {
  // `format` with numeric fields behaves alike on every engine. `formatToParts` and the offset
  // styles of `timeZoneName` differ between Hermes on iOS and on Android.
  const match = FORMATTED_TIME_PATTERN.exec(getFormatter(timeZone)?.format(instant) ?? '');
  if (!match) return null;
  const [month = 0, day = 0, year = 0, clockHour = 0, minute = 0] = match.slice(1, 6).map(Number);
  const hour = toHourOfDay(clockHour, match[6]);
  const wallClockMinutes = Date.UTC(year, month - 1, day, hour, minute) / MINUTE_MS;
  return {
    date: createCalendarDate(year, month, day),
    hour,
    minute,
    utcOffsetMinutes: wallClockMinutes - Math.floor(instant.getTime() / MINUTE_MS),
  };
}

/** Returns how many minutes `timeZone` is ahead of `referenceZone`, or `null` if one is unknown. */
export function getTimeDifferenceMinutes(
  instant: Date,
  timeZone: string,
  referenceZone: string,
): number | null {
  const time = getZonedTime(instant, timeZone);
  const referenceTime = getZonedTime(instant, referenceZone);
  return time && referenceTime && time.utcOffsetMinutes - referenceTime.utcOffsetMinutes;
}

function toHourOfDay(clockHour: number, dayPeriod: string | undefined): number {
  // With `hour12: false`, some engines write midnight as 24.
  if (dayPeriod === undefined) return clockHour % 24;
  return (clockHour % 12) + (dayPeriod.toUpperCase() === 'PM' ? 12 : 0);
}

function getFormatter(timeZone: string): Intl.DateTimeFormat | null {
  let formatter = formattersByZone.get(timeZone);
  if (formatter === undefined) {
    const legacyName = LEGACY_TIME_ZONE_NAMES.get(timeZone);
    formatter = createFormatter(timeZone) ?? (legacyName ? createFormatter(legacyName) : null);
    formattersByZone.set(timeZone, formatter);
  }
  return formatter;
}

function createFormatter(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
  } catch {
    // A backup can hold any text as a zone, and an old phone lacks recently added zones.
    return null;
  }
}
