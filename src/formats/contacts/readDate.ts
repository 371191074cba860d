import type { DraftDate } from '../../domain/contactImport/contactDraft';
import type { DateOrder } from '../../domain/contactImport/contactFileResult';
import { quoteValue } from '../../domain/contactImport/valueLimiter';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { isAmbiguous, parseDateText } from './parseDateText';

interface ReadDateOptions {
  /** Names the date in a warning. */
  label: string;
  /** Bounds the century of a two-digit year. */
  latestDate: CalendarDate;
  /** Applies to a text that is a date in both orders. Without it, such a text is left out. */
  order?: DateOrder;
}

/** Returns `null` for a blank text, and also, with an entry in `warnings`, for an unreadable one. */
export function readDate(
  text: string,
  { label, latestDate, order }: ReadDateOptions,
  warnings: string[],
): DraftDate | null {
  const readings = parseDateText(text, latestDate);
  if (!readings) return null;
  if (isAmbiguous(readings)) {
    if (order) return readings[order];
    warnings.push(
      `${label} ${quoteValue(text)} was left out: day and month could be either way round`,
    );
    return null;
  }
  const date = readings.dayFirst ?? readings.monthFirst;
  if (!date) warnings.push(`${label} ${quoteValue(text)} was left out: it is not a day and month`);
  return date;
}
