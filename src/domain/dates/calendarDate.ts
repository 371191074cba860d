/** A day without a time or a time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;

/** An instant, as `Date.prototype.toISOString` writes it. String order is chronological order. */
export type Timestamp = string;

interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

const MILLISECONDS_PER_DAY = 86_400_000;
const ANY_LEAP_YEAR = 2000;
const CALENDAR_DATE_PATTERN = /^[1-9]\d{3}-\d{2}-\d{2}$/;

export function createCalendarDate(year: number, month: number, day: number): CalendarDate {
  return `${year}-${month < 10 ? '0' : ''}${month}-${day < 10 ? '0' : ''}${day}`;
}

export function getDateParts(date: CalendarDate): DateParts {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

/** Returns the day on which `instant` falls in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return createCalendarDate(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

function isLeapYear(year: number): boolean {
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
}

export function getDaysInMonth(year: number, month: number): number {
  if (month === 2) return isLeapYear(year) ? 29 : 28;
  return month === 4 || month === 6 || month === 9 || month === 11 ? 30 : 31;
}

/** The month's length for a date without a year, in which 29 February is valid. */
export function getMaxDaysInMonth(month: number): number {
  return getDaysInMonth(ANY_LEAP_YEAR, month);
}

export function isValidCalendarDate(text: string): boolean {
  if (!CALENDAR_DATE_PATTERN.test(text)) return false;
  const { year, month, day } = getDateParts(text);
  return month >= 1 && month <= 12 && day >= 1 && day <= getDaysInMonth(year, month);
}

/**
 * Returns the number of days from 1970-01-01 to `date`. `Date.UTC` serves only as a calendar in
 * which every day has 24 hours, so the result does not depend on the device's time zone.
 */
export function toDayNumber(date: CalendarDate): number {
  const { year, month, day } = getDateParts(date);
  return Date.UTC(year, month - 1, day) / MILLISECONDS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): CalendarDate {
  return new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** The result is negative when `end` precedes `start`. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return toDayNumber(end) - toDayNumber(start);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Keeps the day of the month, clamped to the last day of the resulting month. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  const { year, month, day } = getDateParts(date);
  const monthIndex = year * 12 + month - 1 + monthCount;
  return createClampedDate(Math.floor(monthIndex / 12), (monthIndex % 12) + 1, day);
}

/** Clamps `day` to the month's length: 29 February becomes 28 February in a non-leap year. */
export function createClampedDate(year: number, month: number, day: number): CalendarDate {
  return createCalendarDate(year, month, Math.min(day, getDaysInMonth(year, month)));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(toDayNumber(date) * MILLISECONDS_PER_DAY).getUTCDay();
}
