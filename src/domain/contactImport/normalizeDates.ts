import {
  type CalendarDate,
  createCalendarDate,
  getDateParts,
  isValidCalendarDate,
} from '../dates/calendarDate';
import { type BirthdayFields, listBirthdayErrors } from '../people/listBirthdayErrors';
import { PERSON_LIMITS } from '../people/personLimits';
import type { DraftDate, DraftImportantDate } from './contactDraft';
import type { ImportedContact } from './importedContact';
import { quoteValue, type ValueLimiter } from './valueLimiter';

const NO_BIRTHDAY: BirthdayFields = { birthDay: null, birthMonth: null, birthYear: null };

/** Address books write 0, 1, 4 or 1604 for an unknown year. */
const UNKNOWN_YEARS = [0, 1, 4, 1604];
/** Outlook writes 1 January 4501, and .NET writes 1 January 0001, for "no date". */
const EMPTY_DATE_YEARS = [1, 4501];
const MAX_YEARS_BETWEEN_LEAP_YEARS = 8;

function isPlaceholder({ year, month, day }: DraftDate): boolean {
  if (month === 0 && day === 0) return !year;
  // A spreadsheet formats the serial number 0 as this date.
  if (year === 1899 && month === 12 && day === 30) return true;
  return month === 1 && day === 1 && year !== null && EMPTY_DATE_YEARS.includes(year);
}

function getKnownYear({ year }: DraftDate): number | null {
  return year === null || UNKNOWN_YEARS.includes(year) ? null : year;
}

/** An invalid year is dropped alone. An invalid day or month drops the whole birthday. */
export function normalizeBirthday(
  date: DraftDate | null | undefined,
  today: CalendarDate,
  limiter: ValueLimiter,
): BirthdayFields {
  if (!date || isPlaceholder(date)) return NO_BIRTHDAY;
  const birthday = { birthDay: date.day, birthMonth: date.month, birthYear: getKnownYear(date) };
  const [error] = listBirthdayErrors(birthday, today);
  if (!error) return birthday;
  if (error.field === 'birthYear') {
    limiter.reasons.push(`The birth year ${date.year} was left out. ${error.message}`);
    return { ...birthday, birthYear: null };
  }
  limiter.reasons.push(`The birthday was left out: month ${date.month} has no day ${date.day}`);
  return NO_BIRTHDAY;
}

/** Stored dates need a year, so a date without one becomes its latest occurrence up to `today`. */
export function normalizeDate(
  date: DraftDate | null | undefined,
  label: string,
  today: CalendarDate,
  limiter: ValueLimiter,
): CalendarDate | null {
  if (!date || isPlaceholder(date)) return null;
  const year = getKnownYear(date);
  const calendarDate =
    year === null
      ? findLatestOccurrence(date, today)
      : createCalendarDate(year, date.month, date.day);
  if (calendarDate === null || !isValidCalendarDate(calendarDate)) {
    limiter.reasons.push(`${quoteValue(label)} was left out: it is not a real date`);
    return null;
  }
  if (year === null) {
    const assumedYear = getDateParts(calendarDate).year;
    limiter.reasons.push(`${quoteValue(label)} has no year, so it was saved with ${assumedYear}`);
  }
  return calendarDate;
}

export function normalizeImportantDates(
  dates: readonly DraftImportantDate[],
  today: CalendarDate,
  limiter: ValueLimiter,
): ImportedContact['importantDates'] {
  const validDates = dates.flatMap(({ label: rawLabel, date: rawDate, yearly = true }) => {
    const label =
      limiter.limitLine(rawLabel, PERSON_LIMITS.labelLength, 'A date’s label') || 'Important date';
    const date = normalizeDate(rawDate, label, today, limiter);
    return date === null ? [] : [{ label, date, yearly }];
  });
  return limiter.limitList(
    validDates,
    ({ label, date }) => `${date} ${label.toLowerCase()}`,
    PERSON_LIMITS.importantDateCount,
    'important dates',
  );
}

function findLatestOccurrence({ month, day }: DraftDate, today: CalendarDate): CalendarDate | null {
  const currentYear = getDateParts(today).year;
  for (let year = currentYear; year >= currentYear - MAX_YEARS_BETWEEN_LEAP_YEARS; year--) {
    const date = createCalendarDate(year, month, day);
    if (date <= today && isValidCalendarDate(date)) return date;
  }
  return null;
}
