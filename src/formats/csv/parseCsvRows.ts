import Papa from 'papaparse';

export interface CsvRow {
  /** Counted from 1 and including blank rows, as in a spreadsheet. */
  number: number;
  cells: string[];
  /** The row has an unbalanced quotation mark, so it was split at every delimiter instead. */
  isMalformed: boolean;
}

const MIN_BATCH_LENGTH = 16;
const MAX_BATCH_LENGTH = 8 * 1024;
/** A quoted cell that is still open after this many characters is taken as malformed. */
const MAX_ROW_LENGTH = 256 * 1024;
/** papaparse recognises an opening quotation mark only directly after the delimiter. */
const PADDED_QUOTE_PATTERN = /([,;]) {1,8}"(?!")/g;
/** A spreadsheet can write a million rows of delimiters, which are skipped without parsing. */
const BLANK_ROWS_PATTERN = /^[\s,;|]*\n/;
const ENCLOSING_QUOTES_PATTERN = /^"([^"]*)"$/;

/**
 * Yields the non-blank rows of `text` in short batches. papaparse reads everything after an
 * unbalanced quotation mark as one cell, so parsing restarts on the line after such a row.
 */
export function* parseCsvRows(
  rawText: string,
  delimiter: string,
): Generator<{ rows: CsvRow[]; progress: number }> {
  const text = rawText.replace(PADDED_QUOTE_PATTERN, (match, character: string) =>
    character === delimiter ? `${delimiter}"` : match,
  );
  let startIndex = 0;
  let rowNumber = 0;
  let batchLength = MIN_BATCH_LENGTH;
  while (startIndex < text.length) {
    const blankRows = BLANK_ROWS_PATTERN.exec(
      text.slice(startIndex, startIndex + MAX_BATCH_LENGTH),
    )?.[0];
    if (blankRows) {
      rowNumber += blankRows.split('\n').length - 1;
      startIndex += blankRows.length;
      yield { rows: [], progress: startIndex / text.length };
      continue;
    }

    let batch = parseBatch(text, startIndex, batchLength, delimiter);
    for (
      let length = 2 * batchLength;
      batch.isInOpenCell && length <= MAX_ROW_LENGTH;
      length *= 2
    ) {
      batch = parseBatch(text, startIndex, length, delimiter);
    }
    const isMalformed = batch.records.length === 0;
    if (isMalformed) batch = splitLine(text, startIndex, delimiter);
    // A malformed row costs a scan of its whole batch, so batches start small again after one.
    batchLength = isMalformed ? MIN_BATCH_LENGTH : Math.min(2 * batchLength, MAX_BATCH_LENGTH);

    const rows = batch.records
      .map((cells, index) => ({ number: rowNumber + index + 1, cells, isMalformed }))
      .filter(({ cells }) => cells.some((cell) => cell.trim() !== ''));
    rowNumber += batch.records.length;
    startIndex = batch.endIndex;
    yield { rows, progress: Math.min(1, startIndex / text.length) };
  }
}

interface Batch {
  records: string[][];
  /** The index at which the next record starts. */
  endIndex: number;
  /** The first record has a quoted cell that does not close within the parsed characters. */
  isInOpenCell?: boolean;
}

/** Parses about `length` characters, and stops before the first record with a quoting error. */
function parseBatch(text: string, startIndex: number, length: number, delimiter: string): Batch {
  const input = text.slice(startIndex, findLineEnd(text, startIndex + length) + 1);
  const batch: Batch = { records: [], endIndex: startIndex };
  Papa.parse<string[]>(input, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }, parser) {
      // papaparse reports one empty record after the final line break.
      const isPastEnd = batch.endIndex === startIndex + input.length;
      if (errors.length > 0 || isPastEnd) {
        batch.isInOpenCell = batch.records.length === 0 && errors[0]?.code === 'MissingQuotes';
        parser.abort();
        return;
      }
      batch.records.push(data);
      batch.endIndex = startIndex + meta.cursor;
    },
  });
  return batch;
}

function splitLine(text: string, startIndex: number, delimiter: string): Batch {
  const lineEndIndex = findLineEnd(text, startIndex);
  const line = text.slice(startIndex, lineEndIndex);
  const quotedCells = line.slice(1, -1).split(`"${delimiter}"`);
  // A writer that quotes every cell may not double the quotation marks inside one.
  const isFullyQuoted =
    line.startsWith('"') &&
    line.endsWith('"') &&
    quotedCells.length > 1 &&
    quotedCells.every((cell) => !cell.includes(`"${delimiter}`) && !cell.includes(`${delimiter}"`));
  const cells = isFullyQuoted
    ? quotedCells
    : line.split(delimiter).map((cell) => cell.replace(ENCLOSING_QUOTES_PATTERN, '$1'));
  return { records: [cells], endIndex: lineEndIndex + 1 };
}

function findLineEnd(text: string, fromIndex: number): number {
  const index = text.indexOf('\n', fromIndex);
  return index === -1 ? text.length : index;
}
