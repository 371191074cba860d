import type { DraftAddress, DraftDate } from '../../domain/contactImport/contactDraft';
import type { CsvField } from '../../domain/contactImport/csvColumn';
import { quoteValue } from '../../domain/contactImport/valueLimiter';
import { addMonths, type CalendarDate } from '../../domain/dates/calendarDate';
import { type CollectedDraft, createCollectedDraft } from '../contacts/collectedDraft';
import { joinNameParts } from '../contacts/joinNameParts';
import { readDate } from '../contacts/readDate';
import { readGroupNames } from '../contacts/readGroupNames';
import type { MappedColumn } from './mappedColumn';
import { readBirthdayParts } from './readBirthdayParts';
import { splitCell } from './splitCell';

interface RowContext {
  columns: readonly MappedColumn[];
  isKeeperExport: boolean;
  today: CalendarDate;
}

export interface ReadRow {
  draft: CollectedDraft;
  /** The kind of the row's date, in a file with one row per event. */
  eventType: string | undefined;
}

/** A person has one value of each, so a second column's different value is reported. */
const SINGLE_VALUE_FIELDS: CsvField[] = [
  'name',
  'firstName',
  'middleName',
  'lastName',
  'nickname',
  'birthday',
  'howMet',
];
const PLACEHOLDER_PATTERN = /^(?:[-–—?]+|#?n\/a|null)$/i;
const YES_PATTERN = /^(?:true|yes|y|x|1|ja|wahr)$/i;
const SCIENTIFIC_NOTATION_PATTERN = /^\d[.,]\d+E\+\d+$/i;
const PRIMARY_MARK_PATTERN = /^\* ?/;
/** A two-digit year in an important date can lie this far in the future. */
const MAX_MONTHS_AHEAD = 120;

export function readCsvRow(cells: readonly string[], context: RowContext): ReadRow {
  const { columns, isKeeperExport, today } = context;
  const draft = createCollectedDraft();
  // The first non-blank cell of each field.
  const values: Partial<Record<CsvField, string>> = {};
  for (const column of columns) {
    const cell = cells[column.index];
    if (!cell || (!isKeeperExport && PLACEHOLDER_PATTERN.test(cell))) continue;
    const labelCell = cells[column.labelIndex] ?? '';
    const label = isKeeperExport ? labelCell : labelCell.replace(PRIMARY_MARK_PATTERN, '');
    const firstCell = (values[column.field] ??= cell);
    const isFirstUnread = column.field === 'birthday' && !draft.birthday;
    if (firstCell !== cell && SINGLE_VALUE_FIELDS.includes(column.field) && !isFirstUnread) {
      draft.warnings.push(
        `${quoteValue(cell)} was left out: another column already has ${quoteValue(firstCell)}`,
      );
    }
    readCell(cell, label || column.headerLabel, column, draft, context);
  }

  draft.name = values.name ?? joinNameParts([values.firstName, values.middleName, values.lastName]);
  draft.nickname = values.nickname;
  draft.company = values.company;
  draft.howMet = values.howMet;
  draft.sourceId = values.sourceId;
  draft.isKeeperExport = isKeeperExport;
  draft.isArchived = YES_PATTERN.test(values.isArchived ?? '');
  draft.isDeceased = YES_PATTERN.test(values.isDeceased ?? '');
  draft.birthday = readBirthdayParts(draft.birthday ?? null, values, today, draft.warnings);
  if (draft.birthday && values.isYearKnown && !YES_PATTERN.test(values.isYearKnown)) {
    draft.birthday = { ...draft.birthday, year: null };
  }
  return { draft, eventType: values.eventType };
}

/** Reads the fields that several columns can add to, and those that need parsing. */
function readCell(
  cell: string,
  label: string,
  { field, header, dateOrder }: MappedColumn,
  draft: CollectedDraft,
  { isKeeperExport, today }: RowContext,
): void {
  const listItems = (): string[] => splitCell(cell, field, isKeeperExport);
  const readCellDate = (text: string, dateLabel: string, latestDate = today): DraftDate | null =>
    readDate(text, { label: dateLabel, latestDate, order: dateOrder }, draft.warnings);

  switch (field) {
    case 'birthday':
      draft.birthday ??= readCellDate(cell, 'The birthday');
      break;
    case 'lastContactAt':
      draft.lastContactAt ??= readCellDate(cell, 'Last talked');
      break;
    case 'yearlyDate':
    case 'oneOffDate':
      for (const item of listItems()) {
        const date = readCellDate(item, label || 'The date', addMonths(today, MAX_MONTHS_AHEAD));
        if (date) draft.dates.push({ label, date, yearly: field === 'yearlyDate' });
      }
      break;
    case 'phone':
      if (SCIENTIFIC_NOTATION_PATTERN.test(cell)) {
        draft.warnings.push(
          `The phone number ${quoteValue(cell)} was left out: a spreadsheet rounded it`,
        );
      } else {
        for (const value of listItems()) draft.phones.push({ label, value });
      }
      break;
    case 'email':
      if (isKeeperExport || cell.includes('@')) {
        for (const value of listItems()) draft.emails.push({ label, value });
      } else {
        draft.warnings.push(`${quoteValue(cell)} was left out: it is not an email address`);
      }
      break;
    case 'size':
      draft.sizes.push({ label, value: cell });
      break;
    case 'city':
    case 'country':
      getOrAddAddress(draft.addresses, label)[field] ??= listItems()[0] ?? null;
      break;
    case 'circles':
      draft.circleNames = draft.circleNames.concat(
        isKeeperExport ? listItems() : readGroupNames(listItems()),
      );
      break;
    case 'interests':
    case 'giftIdeas':
      draft[field] = draft[field].concat(listItems());
      break;
    case 'notes':
      draft.notes = draft.notes ? `${draft.notes}\n${header}: ${cell}` : cell;
      break;
    case 'contactIntervalDays':
      draft.contactIntervalDays = Number(cell);
      if (Number.isNaN(draft.contactIntervalDays)) {
        draft.warnings.push(
          `The contact interval ${quoteValue(cell)} was left out: it is not a number of days`,
        );
      }
      break;
  }
}

function getOrAddAddress(addresses: DraftAddress[], label: string): DraftAddress {
  const existingAddress = addresses.find((address) => address.label === label);
  if (existingAddress) return existingAddress;
  const address = { label, city: null, country: null };
  addresses.push(address);
  return address;
}
