import type { DraftDate } from '../../domain/contactImport/contactDraft';
import type { DateOrder, DateOrderQuestion } from '../../domain/contactImport/contactFileResult';
import type { CsvField } from '../../domain/contactImport/csvColumn';
import { capitalize } from '../contacts/capitalize';
import type { ReadContext } from '../contacts/draftList';
import { getMonthNames } from '../contacts/findMonthByName';
import { isAmbiguous, parseDateText } from '../contacts/parseDateText';
import type { MappedColumn } from './mappedColumn';
import type { CsvRow } from './parseCsvRows';

const DATE_FIELDS: CsvField[] = ['birthday', 'yearlyDate', 'oneOffDate', 'lastContactAt'];
const DAY_FIRST_HEADER_PATTERN = /\b(?:dd|tt|jj)[./-]mm\b/i;
const MONTH_FIRST_HEADER_PATTERN = /(?:^|[^./-])\bmm[./-]dd\b/i;

export function isDateColumn({ field }: MappedColumn): boolean {
  return DATE_FIELDS.includes(field);
}

/**
 * Returns the order that the column's unambiguous dates or its header show. Returns a question when
 * they show none or both and some date depends on it, and `undefined` when no date depends on it.
 */
export async function decideDateOrder(
  { index, header }: MappedColumn,
  rows: readonly CsvRow[],
  { today, runner }: ReadContext,
): Promise<DateOrder | DateOrderQuestion | undefined> {
  const shownOrders = new Set<DateOrder>();
  if (DAY_FIRST_HEADER_PATTERN.test(header)) shownOrders.add('dayFirst');
  if (MONTH_FIRST_HEADER_PATTERN.test(header)) shownOrders.add('monthFirst');

  let question: DateOrderQuestion | undefined;
  for (const { cells } of rows) {
    const cell = cells[index];
    const readings = cell ? parseDateText(cell, today) : null;
    if (!cell || !readings) continue;
    const { dayFirst, monthFirst } = readings;
    if (dayFirst && !monthFirst) shownOrders.add('dayFirst');
    if (monthFirst && !dayFirst) shownOrders.add('monthFirst');
    if (!question && dayFirst && monthFirst && isAmbiguous(readings)) {
      question = {
        columnIndex: index,
        header,
        sampleValue: cell,
        readings: { dayFirst: formatReading(dayFirst), monthFirst: formatReading(monthFirst) },
      };
    }
    if (runner.isYieldDue()) await runner.yieldNow();
  }
  return shownOrders.size === 1 ? [...shownOrders][0] : question;
}

function formatReading({ day, month, year }: DraftDate): string {
  const monthName = capitalize(getMonthNames('en')[month - 1] ?? '');
  return year ? `${day} ${monthName} ${year}` : `${day} ${monthName}`;
}
