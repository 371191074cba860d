import type { CsvField, CsvMapping } from '../../domain/contactImport/csvColumn';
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
const GENERIC_NAME_KEYS = ['name', 'nom', 'nombre', 'nome', 'naam'];
/** Headers that mean the name only in a file without any other name column. */
const FALLBACK_NAME_KEY_PATTERN = /^(?:(?:contact|person|friend|guest|member)s?(?:name)?|who)$/;
const DAY_KEYS = ['day', 'tag', 'birthday', 'geburtstag'];
const DAY_NUMBER_PATTERN = /^\d{0,2}$/;

export function hasNameField(mapping: CsvMapping): boolean {
  return mapping.some((field) => NAME_FIELDS.includes(field));
}

export function recognizeColumns(headers: readonly string[], rows: readonly CsvRow[]): CsvMapping {
  const fields = headers.map(recognizeHeader);
  const keys = headers.map(toHeaderKey);
  const hasField = (field: CsvField): boolean => fields.includes(field);
  const hasOnlyDayNumbers = (index: number): boolean =>
    rows.every(({ cells }) => DAY_NUMBER_PATTERN.test(cells[index] ?? ''));
  const hasPersonName = hasField('name') || hasField('firstName') || hasField('lastName');
  // Birday writes one row per event, with its kind and its date.
  const isEventList = keys.includes('date') && keys.includes('type') && !hasField('birthday');

  return keys.map((key, index) => {
    if (GENERIC_NAME_KEYS.includes(key) && hasField('firstName') !== hasField('lastName')) {
      return hasField('firstName') ? 'lastName' : 'firstName';
    }
    if (!hasPersonName && FALLBACK_NAME_KEY_PATTERN.test(key)) return 'name';
    if (hasField('birthMonth')) {
      if (DAY_KEYS.includes(key) && hasOnlyDayNumbers(index)) return 'birthDay';
      if (key === 'year' || key === 'jahr') return 'birthYear';
    }
    if (isEventList && key === 'date') return 'birthday';
    if (isEventList && key === 'type') return 'eventType';
    if ((key === 'location' || key === 'livesin') && !hasField('city')) return 'city';
    return fields[index] ?? null;
  });
}
