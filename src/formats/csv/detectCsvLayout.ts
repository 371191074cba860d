import { MAX_CSV_COLUMN_COUNT } from '../../domain/contactImport/contactFileLimits';
import { ContactFileError, UNSUPPORTED_FILE_MESSAGE } from '../contacts/contactFileError';
import { parseDateText } from '../contacts/parseDateText';
import { type CsvRow, parseCsvRows } from './parseCsvRows';
import { hasNameField, isFallbackNameHeader } from './recognizeColumns';
import { recognizeHeader } from './recognizeHeader';

interface CsvLayout {
  delimiter: string;
  headers: string[];
  /** 0 in a file without a header. */
  headerRowNumber: number;
}

interface Sample {
  delimiter: string;
  rows: CsvRow[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 32 * 1024;
const SAMPLE_ROW_COUNT = 20;
/** The share of sample rows that must have one width for unlabelled text to count as a table. */
const MIN_CONSISTENT_ROW_RATIO = 0.6;
const NUMBER_OR_EMAIL_PATTERN = /@|^\s*[+(\d][\d\s()./-]{4,}$/;
/** A data row can match a header or two by chance, with cells such as "Friend" or "Mobile". */
const MAX_CHANCE_MATCH_COUNT = 2;
const NAME_LINE_PATTERN = /^[^\d,;:!?=]{1,40}$/;
const MIN_NAME_LIST_LENGTH = 3;
/** `parseDateText` needs a bound for two-digit years, which has no effect on the layout. */
const ANY_DATE = '2000-01-01';

/**
 * Chooses the delimiter and the header row together, by the number of recognised headers.
 * papaparse's own detection counts cells in the first rows, which a title above the header defeats.
 */
export function detectCsvLayout(text: string): CsvLayout {
  const samples = DELIMITERS.map((delimiter) =>
    readSample(text.slice(0, SAMPLE_LENGTH), delimiter),
  );
  const layout =
    findRecognizedHeader(samples) ?? findConsistentTable(samples) ?? findNameList(samples);
  if (!layout) throw new ContactFileError(UNSUPPORTED_FILE_MESSAGE);
  if (layout.headers.length > MAX_CSV_COLUMN_COUNT) {
    throw new ContactFileError(
      `This file has more than ${MAX_CSV_COLUMN_COUNT} columns. Remove the ones you don’t need.`,
    );
  }
  return layout;
}

function readSample(text: string, delimiter: string): Sample {
  let rows: CsvRow[] = [];
  for (const batch of parseCsvRows(text, delimiter)) {
    rows = rows.concat(batch.rows);
    if (rows.length >= SAMPLE_ROW_COUNT) break;
  }
  return { delimiter, rows: rows.slice(0, SAMPLE_ROW_COUNT) };
}

function findRecognizedHeader(samples: Sample[]): CsvLayout | null {
  let bestLayout: CsvLayout | null = null;
  let bestScore = 0;
  for (const { delimiter, rows } of samples) {
    let maxWidth = 0;
    for (const row of rows) {
      const cells = listFilledCells(row);
      const score = scoreHeaderRow(cells, cells.length <= maxWidth);
      maxWidth = Math.max(maxWidth, cells.length);
      if (score <= bestScore) continue;
      bestScore = score;
      bestLayout = createLayout(delimiter, row);
    }
  }
  return bestLayout;
}

/** One point per recognised header, and a fraction that prefers the wider of two equal rows. */
function scoreHeaderRow(cells: string[], isBelowRowAsWide: boolean): number {
  const fields = cells.map(recognizeHeader).filter((field) => field !== null);
  const isTitle = cells.length === 1 && !hasNameField(fields);
  const isData =
    (fields.length === 1 && isBelowRowAsWide && fields[0] !== 'name') ||
    (fields.length <= MAX_CHANCE_MATCH_COUNT && cells.some(isDataCell));
  if (fields.length === 0 || isTitle || isData) return 0;
  return fields.length + cells.length / (MAX_CSV_COLUMN_COUNT + 1);
}

function listFilledCells({ cells }: CsvRow): string[] {
  return cells.slice(0, MAX_CSV_COLUMN_COUNT).filter((cell) => cell.trim() !== '');
}

/** A date, a phone number or an email address, none of which occurs in a header. */
function isDataCell(cell = ''): boolean {
  return NUMBER_OR_EMAIL_PATTERN.test(cell) || Boolean(parseDateText(cell, ANY_DATE)?.dayFirst);
}

function findConsistentTable(samples: Sample[]): CsvLayout | null {
  const tables = samples.flatMap(({ delimiter, rows }) => {
    const width = rows.at(-1)?.cells.length ?? 0;
    const tableRows = rows.filter(({ cells }) => cells.length === width);
    const firstRow = tableRows.find((row) => listFilledCells(row).length > 1);
    const isTable =
      tableRows.length > Math.max(1, rows.length * MIN_CONSISTENT_ROW_RATIO) ||
      // Rows that omit their trailing blank cells differ in width.
      tableRows.every(({ cells }) => cells.some(isDataCell));
    return isTable && firstRow ? [{ delimiter, width, rows }] : [];
  });
  const [table] = tables.sort((first, second) => second.width - first.width);
  if (!table) return null;
  const { delimiter, rows } = table;
  const [firstRow, ...otherRows] = rows.filter((row) => listFilledCells(row).length > 1);
  if (firstRow && isUnrecognizedHeader(firstRow, otherRows)) {
    return createLayout(delimiter, firstRow);
  }
  return createHeaderlessLayout(table);
}

/** Without evidence of a header the row is data, because a header in the preview loses nobody. */
function isUnrecognizedHeader({ cells }: CsvRow, otherRows: CsvRow[]): boolean {
  if (cells.some(isDataCell)) return false;
  const isAboveData = (cell: string, index: number): boolean =>
    cell.trim() !== '' && otherRows.some((row) => isDataCell(row.cells[index]));
  return isFallbackNameHeader(cells[0] ?? '') || cells.some(isAboveData);
}

/** A file with one name on each line. */
function findNameList([sample]: Sample[]): CsvLayout | null {
  if (!sample || sample.rows.length < MIN_NAME_LIST_LENGTH) return null;
  const isNameList = sample.rows.every(({ cells }) => NAME_LINE_PATTERN.test(cells.join(',')));
  return isNameList ? createHeaderlessLayout(sample) : null;
}

function createLayout(delimiter: string, { cells, number }: CsvRow): CsvLayout {
  const headers = cells.map((cell, index) => cell.trim() || getDefaultHeader(index));
  return { delimiter, headers, headerRowNumber: number };
}

function createHeaderlessLayout({ delimiter, rows }: Sample): CsvLayout {
  const width = Math.max(...rows.map(({ cells }) => cells.length));
  const headers = Array.from({ length: width }, (_, index) => getDefaultHeader(index));
  return { delimiter, headers, headerRowNumber: 0 };
}

function getDefaultHeader(index: number): string {
  return `Column ${index + 1}`;
}
