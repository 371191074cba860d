import { assertContactCount, READ_PROGRESS_SHARE, type ReadContext } from '../contacts/draftList';
import type { TextSource } from '../contacts/textSource';
import { detectCsvLayout } from './detectCsvLayout';
import { unescapeFormula } from './formulaEscaping';
import { type CsvRow, parseCsvRows } from './parseCsvRows';

export interface CsvTable {
  delimiter: string;
  headers: string[];
  /** The non-blank rows below the header, with trimmed cells. */
  rows: CsvRow[];
}

/** The share of the progress bar for parsing. Reading the rows takes the rest of the read share. */
export const PARSE_PROGRESS_SHARE = READ_PROGRESS_SHARE / 2;

/** papaparse recognises an opening quotation mark only directly after the delimiter. */
const PADDED_QUOTE_PATTERN = /([,;]) {1,8}"(?!")/g;

export async function readCsvTable(source: TextSource, { runner }: ReadContext): Promise<CsvTable> {
  const chunks: string[] = [];
  for (let chunk = await source.read(); chunk !== null; chunk = await source.read()) {
    chunks.push(chunk);
    if (runner.isYieldDue()) await runner.yieldNow();
  }
  const text = chunks.join('').replace(PADDED_QUOTE_PATTERN, '$1"');
  const { delimiter, headers, firstDataRowNumber } = detectCsvLayout(text);

  const rows: CsvRow[] = [];
  for (const batch of parseCsvRows(text, delimiter)) {
    for (const row of batch.rows) {
      if (row.number < firstDataRowNumber) continue;
      const cells = row.cells.map((cell) => cell && unescapeFormula(cell.trim()));
      const isRepeatedHeader =
        headers.length > 1 && headers.every((header, index) => header === cells[index]);
      if (!isRepeatedHeader) rows.push({ ...row, cells });
    }
    assertContactCount(rows.length);
    if (runner.isYieldDue()) await runner.yieldNow(batch.progress * PARSE_PROGRESS_SHARE);
  }
  return { delimiter, headers, rows };
}
