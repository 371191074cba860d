import type { ContactFileResult, CsvChoices } from '../../domain/contactImport/contactFileResult';
import type { CsvColumn, CsvMapping } from '../../domain/contactImport/csvColumn';
import type { ImportIssue } from '../../domain/contactImport/importedContact';
import { quoteValue } from '../../domain/contactImport/valueLimiter';
import { ContactFileError } from '../contacts/contactFileError';
import {
  listUnsupportedDetailIssues,
  normalizeDraftList,
  type ReadContext,
} from '../contacts/draftList';
import type { TextSource } from '../contacts/textSource';
import { decideDateOrder, isDateColumn } from './decideDateOrder';
import { listMappedColumns, type MappedColumn } from './mappedColumn';
import { mergeEventRows, type PositionedRow } from './mergeEventRows';
import { readCsvRow } from './readCsvRow';
import { CSV_PARSE_FRACTION, type CsvTable, readCsvTable } from './readCsvTable';
import { hasNameField, recognizeColumns } from './recognizeColumns';

const SAMPLE_VALUE_COUNT = 3;

export async function readCsv(
  source: TextSource,
  choices: CsvChoices,
  context: ReadContext,
): Promise<ContactFileResult> {
  const table = await readCsvTable(source, context);
  if (table.rows.length === 0) {
    throw new ContactFileError('This file has headings but no contacts.');
  }
  const mapping = choices.mapping ?? recognizeColumns(table.headers, table.rows);
  const columns = await describeColumns(table, mapping, context);
  if (!hasNameField(mapping)) {
    const message = 'Keeper couldn’t tell which column has the names. Choose it to continue.';
    return { status: 'needsNameColumn', message, columns };
  }

  const mappedColumns = listMappedColumns(table.headers, mapping);
  for (const column of mappedColumns.filter(isDateColumn)) {
    const decision =
      choices.dateOrderByColumnIndex?.[column.index] ??
      (await decideDateOrder(column, table.rows, context));
    if (typeof decision === 'object') {
      const { header, sampleValue, readings } = decision;
      const message = `In the column “${header}”, is ${sampleValue} ${readings.dayFirst} or ${readings.monthFirst}?`;
      return { status: 'needsDateOrder', message, columns, question: decision };
    }
    column.dateOrder = decision;
  }

  const drafts = mergeEventRows(await readRows(table, mappedColumns, context));
  const hasUnusedCompany = drafts.some(({ draft }) => draft.name && draft.company);
  const issues = [
    ...table.issues,
    ...listSkippedColumnIssues(columns),
    ...listUnsupportedDetailIssues(new Set(hasUnusedCompany ? ['companies'] : [])),
  ];
  const contacts = await normalizeDraftList({ drafts, issues }, context);
  return { status: 'read', format: 'csv', columns, ...contacts };
}

async function describeColumns(
  { headers, rows }: CsvTable,
  mapping: CsvMapping,
  { runner }: ReadContext,
): Promise<CsvColumn[]> {
  const columns: CsvColumn[] = [];
  for (const [index, header] of headers.entries()) {
    const sampleValues: string[] = [];
    for (const { cells } of rows) {
      const cell = cells[index];
      if (cell && !sampleValues.includes(cell)) sampleValues.push(cell);
      if (sampleValues.length === SAMPLE_VALUE_COUNT) break;
    }
    columns.push({ header, sampleValues, field: mapping[index] ?? null });
    if (runner.isYieldDue()) await runner.yieldNow();
  }
  return columns;
}

async function readRows(
  { delimiter, headers, rows }: CsvTable,
  columns: MappedColumn[],
  { today, runner }: ReadContext,
): Promise<PositionedRow[]> {
  const isKeeperExport = columns.some(({ field }) => field === 'sourceId');
  const hasTrailingNotes = columns.some(
    ({ field, index }) => field === 'notes' && index === headers.length - 1,
  );
  const positionedRows: PositionedRow[] = [];
  for (const { number, cells, isMalformed } of rows) {
    const row = readCsvRow(cells, { columns, isKeeperExport, today });
    const { draft } = row;
    const extraText = cells.slice(headers.length).filter(Boolean).join(`${delimiter} `);
    // Birday, among others, does not quote a note that contains the delimiter.
    if (extraText && hasTrailingNotes && draft.notes) draft.notes += `${delimiter} ${extraText}`;
    else if (extraText) {
      draft.warnings.push(`${quoteValue(extraText)} was left out: its column has no heading`);
    }
    if (isMalformed) {
      draft.warnings.push(`Row ${number} has a stray quotation mark, so check its details`);
    }
    if (cells.some((cell) => containsRows(cell, delimiter, headers.length))) {
      draft.warnings.push(
        `Row ${number} seems to contain the rows after it, so check it for a stray quotation mark`,
      );
    }

    positionedRows.push({ ...row, position: `Row ${number}` });
    if (runner.isYieldDue()) {
      await runner.yieldNow(CSV_PARSE_FRACTION * (1 + positionedRows.length / rows.length));
    }
  }
  return positionedRows;
}

/** Two stray quotation marks are valid CSV, and make one cell of all the rows between them. */
function containsRows(cell: string, delimiter: string, columnCount: number): boolean {
  if (!cell.includes('\n')) return false;
  const widths = cell
    .split('\n')
    .slice(1)
    .map((line) => line.split(delimiter).length);
  return columnCount > 1 && widths.includes(columnCount) && !widths.slice(0, -1).includes(1);
}

function listSkippedColumnIssues(columns: readonly CsvColumn[]): ImportIssue[] {
  const headers = columns
    .filter(({ field, sampleValues }) => field === null && sampleValues.length > 0)
    .map(({ header }) => header);
  if (headers.length === 0) return [];
  return [{ subject: 'Other columns', reason: `These were not imported: ${headers.join(', ')}` }];
}
