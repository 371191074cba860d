import type { DraftDate } from '../../domain/contactImport/contactDraft';
import type { DateOrder } from '../../domain/contactImport/contactFileResult';
import {
  addDays,
  type CalendarDate,
  createCalendarDate,
  getDateParts,
  getMaxDaysInMonth,
} from '../../domain/dates/calendarDate';
import { findMonthByName } from './findMonthByName';

/** What a text means in each order. `null` marks an order in which it is not a date. */
type DateReadings = Record<DateOrder, DraftDate | null>;

const MAX_DATE_TEXT_LENGTH = 80;
const SPREADSHEET_EPOCH = '1899-12-30';

const PLACEHOLDER_PATTERN = /^(?:[0\s./:?TZ–—-]*|n\/?a|none|null|unknown)$/i;
const YEAR_FIRST_PATTERN =
  /^(\d{4}|[?x]{4}|-)\s*[-/.年년 ]\s*(\d{1,2})\s*[-/.月월 ]\s*(\d{1,2})(?!\d)/i;
const BASIC_PATTERN = /^(\d{4}|--)(\d{2})(\d{2})(?!\d)/;
const YEAR_LAST_BASIC_PATTERN = /^(\d{2})(\d{2})((?:19|20)\d{2})$/;
const EAST_ASIAN_MONTH_DAY_PATTERN = /^(\d{1,2})\s*[月월]\s*(\d{1,2})\s*[日일号]?$/;
/** A remark such as "(age 30)", whose number is not a year. */
const REMARK_PATTERN = /\((?!\d{4}\))[^)]*\)/g;
const SERIAL_NUMBER_PATTERN = /^(\d{5})(?:[.,]\d+)?$/;
const TIME_PATTERN =
  /[T\s,]+\d{1,2}:\d{2}(?::[\d.]+)?(?:\s*[ap]m)?(?:\s*(?:Z|UTC|GMT))?(?:\s*[+-][\d:]+)?/i;
const NUMERIC_PATTERN =
  /^(\d{1,2})(?:\s*[-/.]\s*|\s+)(\d{1,2})(?:[-/.,\s]+(\d{4}|\d{2}|[?x]+)?)?\.?$/i;
const TWO_DAYS_PATTERN = /^\d+(?:\s*[-–/]\s*| or )\d+/;
const NUMBER_PATTERN = /\d+/g;
const WORD_PATTERN = /[^\d\s.,/'()-]+/g;

/**
 * Returns `null` for a blank or placeholder text. A time and a zone are ignored, so they never move
 * the date. A two-digit year gets the latest century that keeps the date on or before `latestDate`.
 */
export function parseDateText(rawText: string, latestDate: CalendarDate): DateReadings | null {
  const text = rawText.trim();
  if (PLACEHOLDER_PATTERN.test(text)) return null;
  if (text.length > MAX_DATE_TEXT_LENGTH) return createEqualReadings(null);

  const yearFirstMatch = YEAR_FIRST_PATTERN.exec(text) ?? BASIC_PATTERN.exec(text);
  if (yearFirstMatch) {
    const date = createDate(yearFirstMatch[1], yearFirstMatch[2], yearFirstMatch[3], latestDate);
    if (date) return createEqualReadings(date);
  }
  const monthDayMatch = EAST_ASIAN_MONTH_DAY_PATTERN.exec(text);
  if (monthDayMatch) {
    return createEqualReadings(
      createDate(undefined, monthDayMatch[1], monthDayMatch[2], latestDate),
    );
  }
  const serialNumber = SERIAL_NUMBER_PATTERN.exec(text)?.[1];
  if (serialNumber) {
    return createEqualReadings(getDateParts(addDays(SPREADSHEET_EPOCH, Number(serialNumber))));
  }
  const dateText = text.replace(TIME_PATTERN, ' ').replace(REMARK_PATTERN, ' ').trim();
  const numericMatch = NUMERIC_PATTERN.exec(dateText) ?? YEAR_LAST_BASIC_PATTERN.exec(dateText);
  if (numericMatch) return readNumericDate(numericMatch, latestDate);
  return createEqualReadings(readDateWithMonthName(dateText, latestDate));
}

export function isAmbiguous({ dayFirst, monthFirst }: DateReadings): boolean {
  return dayFirst !== null && monthFirst !== null && dayFirst.day !== monthFirst.day;
}

function createEqualReadings(date: DraftDate | null): DateReadings {
  return { dayFirst: date, monthFirst: date };
}

function readNumericDate(
  [, first, second, third]: RegExpExecArray,
  latestDate: CalendarDate,
): DateReadings {
  if (Number(first) > 31 && third?.length === 2) {
    return createEqualReadings(createDate(first, second, third, latestDate));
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
  if (first?.length === 4) return createDate(first, String(month), second, latestDate);
  // Two numbers before the month's name are two days, as in "12 or 13 May".
  if (second && (second.length % 2 === 1 || TWO_DAYS_PATTERN.test(text))) return null;
  return createDate(second, String(month), first, latestDate);
}

function createDate(
  yearText: string | undefined,
  monthText: string | undefined,
  dayText: string | undefined,
  latestDate: CalendarDate,
): DraftDate | null {
  const month = Number(monthText);
  const day = Number(dayText);
  if (!(month >= 1 && month <= 12 && day >= 1 && day <= getMaxDaysInMonth(month))) {
    return null;
  }
  const year = Number(yearText);
  if (Number.isNaN(year)) return { year: null, month, day };
  if (yearText?.length !== 2) return { year, month, day };
  const isAfterLatestDate = createCalendarDate(2000 + year, month, day) > latestDate;
  return { year: (isAfterLatestDate ? 1900 : 2000) + year, month, day };
}
