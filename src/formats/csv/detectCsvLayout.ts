import { MAX_CSV_COLUMN_COUNT } from '../../domain/contactImport/contactFileLimits';
import { ContactFileError, UNSUPPORTED_FILE_MESSAGE } from '../contacts/contactFileError';
import { type CsvRow, parseCsvRows } from './parseCsvRows';
import { hasNameField } from './recognizeColumns';
import { recognizeHeader } from './recognizeHeader';

export interface CsvLayout {
  delimiter: string;
  headers: string[];
  /** Rows before this one are the header, and any title or notes above it. */
  firstDataRowNumber: number;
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
/** A date, a phone number or an email address, none of which occurs in a header. */
const DATA_CELL_PATTERN = /@|^\s*[+(\d][\d\s()./-]{4,}$/;
/** A data row can match a header or two by chance, with cells such as "Friend" or "Mobile". */
const MAX_CHANCE_MATCH_COUNT = 2;

/**
 * Chooses the delimiter and the header row together, by the number of recognised headers.
 * papaparse's own detection counts cells in the first rows, which a title above the header defeats.
 */
export function detectCsvLayout(text: string): CsvLayout {
  const samples = DELIMITERS.map((delimiter) =>
    readSample(text.slice(0, SAMPLE_LENGTH), delimiter),
  );
  const layout = findRecognizedHeader(samples) ?? findConsistentTable(samples);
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
    for (const row of rows) {
      const score = scoreHeaderRow(row);
      if (score <= bestScore) continue;
      bestScore = score;
      bestLayout = createLayout(delimiter, row);
    }
  }
  return bestLayout;
}

/** One point per recognised header, and a fraction that prefers the wider of two equal rows. */
function scoreHeaderRow({ cells }: CsvRow): number {
  const headers = cells.slice(0, MAX_CSV_COLUMN_COUNT).filter((cell) => cell.trim() !== '');
  const fields = headers.map(recognizeHeader).filter((field) => field !== null);
  const isTitle = headers.length === 1 && !hasNameField(fields);
  const isData =
    fields.length <= MAX_CHANCE_MATCH_COUNT && headers.some((cell) => DATA_CELL_PATTERN.test(cell));
  if (fields.length === 0 || isTitle || isData) return 0;
  return fields.length + headers.length / (MAX_CSV_COLUMN_COUNT + 1);
}

function findConsistentTable(samples: Sample[]): CsvLayout | null {
  const tables = samples.flatMap(({ delimiter, rows }) => {
    const width = rows.at(-1)?.cells.length ?? 0;
    const tableRows = rows.filter(({ cells }) => cells.length === width);
    const isTable =
      width > 1 && tableRows.length > Math.max(1, rows.length * MIN_CONSISTENT_ROW_RATIO);
    const firstRow = tableRows.find(({ cells }) => cells.filter((cell) => cell.trim()).length > 1);
    return isTable && firstRow ? [{ delimiter, width, rows, firstRow }] : [];
  });
  const [table] = tables.sort((first, second) => second.width - first.width);
  if (!table) return null;
  const { delimiter, firstRow } = table;
  if (!firstRow.cells.some((cell) => DATA_CELL_PATTERN.test(cell))) {
    return createLayout(delimiter, firstRow);
  }
  return {
    delimiter,
    headers: firstRow.cells.map((_, index) => nameColumn(index)),
    firstDataRowNumber: 1,
  };
}

function createLayout(delimiter: string, { cells, number }: CsvRow): CsvLayout {
  const headers = cells.map((cell, index) => cell.trim() || nameColumn(index));
  return { delimiter, headers, firstDataRowNumber: number + 1 };
}

function nameColumn(index: number): string {
  return `Column ${index + 1}`;
}
