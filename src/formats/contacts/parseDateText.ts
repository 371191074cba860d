import type { DraftDate } from '../../domain/contactImport/contactDraft';
import type { DateOrder } from '../../domain/contactImport/contactFileResult';
import {
  addDays,
  type CalendarDate,
  createCalendarDate,
  getDateParts,
  getDaysInMonth,
} from '../../domain/dates/calendarDate';
import { findMonthByName } from './findMonthByName';

/** What a text means in each order. `null` marks an order in which it is not a date. */
export type DateReadings = Record<DateOrder, DraftDate | null>;

const UNREADABLE: DateReadings = { dayFirst: null, monthFirst: null };
const ANY_LEAP_YEAR = 2000;
const MAX_DATE_TEXT_LENGTH = 80;
const SPREADSHEET_EPOCH = '1899-12-30';

const PLACEHOLDER_PATTERN = /^(?:[0\s./:?TZ–—-]*|n\/?a|none|null|unknown)$/i;
const YEAR_FIRST_PATTERN =
  /^(\d{4}|[?x]{4}|-)\s*[-/.年년 ]\s*(\d{1,2})\s*[-/.月월 ]\s*(\d{1,2})(?!\d)/i;
const BASIC_PATTERN = /^(\d{4}|--)(\d{2})(\d{2})(?!\d)/;
const SERIAL_NUMBER_PATTERN = /^(\d{5})(?:[.,]\d+)?$/;
const TIME_PATTERN =
  /[T\s,]+\d{1,2}:\d{2}(?::[\d.]+)?(?:\s*[ap]m)?(?:\s*(?:Z|UTC|GMT))?(?:\s*[+-][\d:]+)?/i;
const NUMERIC_PATTERN =
  /^(\d{1,2})(?:\s*[-/.]\s*|\s+)(\d{1,2})(?:[-/.,\s]+(\d{4}|\d{2}|[?x]+)?)?\.?$/i;
const NUMBER_PATTERN = /\d+/g;
const WORD_PATTERN = /[^\d\s.,/'-]+/g;

/**
 * Returns `null` for a blank or placeholder text. A time and a zone are ignored, so they never move
 * the date. A two-digit year gets the latest century that keeps the date on or before `latestDate`.
 */
export function parseDateText(rawText: string, latestDate: CalendarDate): DateReadings | null {
  const text = rawText.trim();
  if (PLACEHOLDER_PATTERN.test(text)) return null;
  if (text.length > MAX_DATE_TEXT_LENGTH) return UNREADABLE;

  const yearFirstMatch = YEAR_FIRST_PATTERN.exec(text) ?? BASIC_PATTERN.exec(text);
  if (yearFirstMatch) {
    const date = createDate(yearFirstMatch[1], yearFirstMatch[2], yearFirstMatch[3], latestDate);
    return { dayFirst: date, monthFirst: date };
  }
  const serialNumber = SERIAL_NUMBER_PATTERN.exec(text)?.[1];
  if (serialNumber) {
    const date = getDateParts(addDays(SPREADSHEET_EPOCH, Number(serialNumber)));
    return { dayFirst: date, monthFirst: date };
  }
  const dateText = text.replace(TIME_PATTERN, ' ').trim();
  const numericMatch = NUMERIC_PATTERN.exec(dateText);
  if (numericMatch) return readNumericDate(numericMatch, latestDate);
  const date = readDateWithMonthName(dateText, latestDate);
  return { dayFirst: date, monthFirst: date };
}

export function isAmbiguous({ dayFirst, monthFirst }: DateReadings): boolean {
  return dayFirst !== null && monthFirst !== null && dayFirst.day !== monthFirst.day;
}

function readNumericDate(
  [, first, second, third]: RegExpExecArray,
  latestDate: CalendarDate,
): DateReadings {
  if (Number(first) > 31 && third?.length === 2) {
    const date = createDate(first, second, third, latestDate);
    return { dayFirst: date, monthFirst: date };
  }
  return {
    dayFirst: createDate(third, second, first, latestDate),
    monthFirst: createDate(third, first, second, latestDate),
  };
}

function readDateWithMonthName(text: string, latestDate: CalendarDate): DraftDate | null {
  // A weekday comes first and can look like a month: "mar." is Tuesday in French.
  const month = (text.match(WORD_PATTERN) ?? []).map(findMonthByName).filter(Boolean).pop();
  const numbers = text.match(NUMBER_PATTERN) ?? [];
  if (!month || numbers.length > 2) return null;
  const [first, second] = numbers;
  return first?.length === 4
    ? createDate(first, String(month), second, latestDate)
    : createDate(second, String(month), first, latestDate);
}

function createDate(
  yearText: string | undefined,
  monthText: string | undefined,
  dayText: string | undefined,
  latestDate: CalendarDate,
): DraftDate | null {
  const month = Number(monthText);
  const day = Number(dayText);
  if (!(month >= 1 && month <= 12 && day >= 1 && day <= getDaysInMonth(ANY_LEAP_YEAR, month))) {
    return null;
  }
  const year = Number(yearText);
  if (Number.isNaN(year)) return { year: null, month, day };
  if (yearText?.length !== 2) return { year, month, day };
  const isAfterLatestDate = createCalendarDate(2000 + year, month, day) > latestDate;
  return { year: (isAfterLatestDate ? 1900 : 2000) + year, month, day };
}
