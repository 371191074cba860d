import type { ImportIssue } from '../../domain/contactImport/importedContact';
import { checkContactCount, FILE_READ_FRACTION, type ReadContext } from '../contacts/draftList';
import type { TextSource } from '../contacts/textSource';
import { detectCsvLayout } from './detectCsvLayout';
import { unescapeFormula } from './formulaEscaping';
import { type CsvRow, parseCsvRows } from './parseCsvRows';

export interface CsvTable {
  delimiter: string;
  headers: string[];
  /** The non-blank rows below the header, with trimmed cells. */
  rows: CsvRow[];
  /** The skipped rows that could have been contacts. */
  issues: ImportIssue[];
}

/** The fraction of the progress that parsing takes. Reading the rows takes as much again. */
export const CSV_PARSE_FRACTION = FILE_READ_FRACTION / 2;

/** Excel's `sep=;` line. Its line break stays, so that rows keep their numbers. */
const DELIMITER_HINT_PATTERN = /^"?sep=."?(?=\n)/;
const TOTAL_PATTERN = /^(?:(?:grand |sub)?totals?|summe|gesamt)(?:[\s:]+\d{1,5})*:?$/i;

export async function readCsvTable(source: TextSource, { runner }: ReadContext): Promise<CsvTable> {
  const chunks: string[] = [];
  for (let chunk = await source.read(); chunk !== null; chunk = await source.read()) {
    chunks.push(chunk);
    if (runner.isYieldDue()) await runner.yieldNow();
  }
  const text = chunks.join('').replace(DELIMITER_HINT_PATTERN, '');
  const { delimiter, headers, headerRowNumber } = detectCsvLayout(text);

  const rows: CsvRow[] = [];
  const issues: ImportIssue[] = [];
  for (const batch of parseCsvRows(text, delimiter)) {
    for (const row of batch.rows) {
      const cells = row.cells.map((cell) => cell && unescapeFormula(cell.trim()));
      const subject = `Row ${row.number}`;
      if (row.number < headerRowNumber) {
        const isTitle = cells.filter(Boolean).length === 1;
        if (!isTitle) issues.push({ subject, reason: 'Skipped: it is above the headings' });
      } else if (isTotalRow(cells)) {
        issues.push({ subject, reason: 'Skipped: it is a total' });
      } else if (row.number > headerRowNumber && !isRepeatedHeader(cells, headers)) {
        rows.push({ ...row, cells });
      }
    }
    checkContactCount(rows.length + issues.length);
    if (runner.isYieldDue()) await runner.yieldNow(batch.progress * CSV_PARSE_FRACTION);
  }
  return { delimiter, headers, rows, issues };
}

function isRepeatedHeader(cells: readonly string[], headers: readonly string[]): boolean {
  return headers.length > 1 && headers.every((header, index) => header === cells[index]);
}

/** A word such as "Total", followed only by a few numbers. */
function isTotalRow(cells: readonly string[]): boolean {
  return TOTAL_PATTERN.test(cells.join(' ').trim());
}
