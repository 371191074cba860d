import type { CsvField, CsvMapping } from '../../domain/contactImport/csvColumn';
import { BIRTHDAY_TYPE_PATTERN } from './mergeEventRows';
import type { CsvRow } from './parseCsvRows';
import { recognizeHeader, toHeaderKey } from './recognizeHeader';

const NAME_FIELDS: readonly (CsvField | null)[] = [
  'name',
  'firstName',
  'lastName',
  'nickname',
  'company',
];
/** Headers that mean the full name, or whichever part of it has no column of its own. */
const GENERIC_NAME_KEYS = ['name', 'nom', 'nombre', 'nome', 'naam', 'namn', 'navn', 'имя'];
/** Headers that mean the name only in a file without any other name column. */
const FALLBACK_NAME_KEY_PATTERN = /^(?:(?:contact|person|friend|guest|member)s?(?:name)?|who)$/;
const DAY_KEYS = ['day', 'date', 'tag', 'jour', 'dia', 'birthday', 'geburtstag'];
const DAY_NUMBER_PATTERN = /^\d{1,2}(?:st|nd|rd|th|\.)?$/i;
/** Yahoo and some Outlook languages head a phone column with its label alone. */
const PHONE_LABEL_KEYS = ['home', 'work', 'office', 'other', 'particular', 'abitazione', 'ufficio'];
const PHONE_NUMBER_PATTERN = /^[+(\d][\d\s()./x-]{5,}$/;
const EVENT_TYPE_PATTERN = /anniversary|death|name_?day/i;

export function hasNameField(mapping: CsvMapping): boolean {
  return mapping.some((field) => NAME_FIELDS.includes(field));
}

export function isFallbackNameHeader(header: string): boolean {
  return FALLBACK_NAME_KEY_PATTERN.test(toHeaderKey(header));
}

export function recognizeColumns(headers: readonly string[], rows: readonly CsvRow[]): CsvMapping {
  const fields = headers.map(recognizeHeader);
  const keys = headers.map(toHeaderKey);
  const hasField = (field: CsvField): boolean => fields.includes(field);
  const listCells = (index: number): string[] => rows.flatMap(({ cells }) => cells[index] || []);
  const hasOnly = (pattern: RegExp, index: number): boolean =>
    listCells(index).every((cell) => pattern.test(cell));
  const hasPersonName = hasField('name') || hasField('firstName') || hasField('lastName');
  // Birday writes one row per event, with its kind and its date.
  const isEventList =
    keys.includes('date') &&
    !hasField('birthday') &&
    listCells(keys.indexOf('type')).some(
      (cell) => BIRTHDAY_TYPE_PATTERN.test(cell) || EVENT_TYPE_PATTERN.test(cell),
    );
  const secondTableIndex = findSecondTableIndex(headers, fields);

  return headers.map((header, index) => {
    const key = keys[index] ?? '';
    if (index >= secondTableIndex) return null;
    if (GENERIC_NAME_KEYS.includes(key)) return recognizeGenericName(index, fields, rows);
    if (!hasPersonName && isFallbackNameHeader(header)) return 'name';
    if (hasField('birthMonth') && DAY_KEYS.includes(key) && hasOnly(DAY_NUMBER_PATTERN, index)) {
      return 'birthDay';
    }
    if ((hasField('birthMonth') || hasField('birthday')) && (key === 'year' || key === 'jahr')) {
      return 'birthYear';
    }
    // "Aniversario" is a birthday in Portuguese, but an anniversary in Spanish.
    if (key === 'aniversario' && keys.includes('cumpleanos')) return 'yearlyDate';
    if (isEventList && key === 'date') return 'birthday';
    if (isEventList && key === 'type') return 'eventType';
    if (PHONE_LABEL_KEYS.includes(key) && hasOnly(PHONE_NUMBER_PATTERN, index)) return 'phone';
    if ((key === 'location' || key === 'livesin') && !hasField('city')) return 'city';
    return fields[index] ?? null;
  });
}

/** A repeated name header starts the columns of another person. Returns the width without one. */
function findSecondTableIndex(headers: readonly string[], fields: CsvMapping): number {
  const index = headers.findIndex(
    (header, headerIndex) =>
      (fields[headerIndex] === 'name' || fields[headerIndex] === 'firstName') &&
      headers.indexOf(header) < headerIndex,
  );
  return index === -1 ? headers.length : index;
}

/** Beside one name part, the column is the other part, unless its cells already contain the first. */
function recognizeGenericName(
  index: number,
  fields: CsvMapping,
  rows: readonly CsvRow[],
): CsvField {
  const hasFirstName = fields.includes('firstName');
  if (hasFirstName === fields.includes('lastName')) return 'name';
  const partIndex = fields.indexOf(hasFirstName ? 'firstName' : 'lastName');
  const filledRows = rows.filter(({ cells }) => cells[index] && cells[partIndex]);
  const fullNameRows = filledRows.filter(({ cells }) =>
    ` ${cells[index]} `.includes(` ${cells[partIndex]} `),
  );
  if (fullNameRows.length > filledRows.length / 2) return 'name';
  return hasFirstName ? 'lastName' : 'firstName';
}
