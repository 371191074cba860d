import type { CsvField, CsvMapping } from '../../domain/contactImport/csvColumn';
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

export function hasNameField(mapping: CsvMapping): boolean {
  return mapping.some((field) => NAME_FIELDS.includes(field));
}

export function recognizeColumns(headers: readonly string[]): CsvMapping {
  const fields = headers.map(recognizeHeader);
  const keys = headers.map(toHeaderKey);
  const hasField = (field: CsvField): boolean => fields.includes(field);
  // Birday writes one row per event, with its kind and its date.
  const isEventList = keys.includes('date') && keys.includes('type') && !hasField('birthday');

  return keys.map((key, index) => {
    if (GENERIC_NAME_KEYS.includes(key) && hasField('firstName') !== hasField('lastName')) {
      return hasField('firstName') ? 'lastName' : 'firstName';
    }
    if (hasField('birthMonth')) {
      if (['day', 'tag', 'birthday', 'geburtstag'].includes(key)) return 'birthDay';
      if (key === 'year' || key === 'jahr') return 'birthYear';
    }
    if (isEventList && key === 'date') return 'birthday';
    if (isEventList && key === 'type') return 'eventType';
    if ((key === 'location' || key === 'livesin') && !hasField('city')) return 'city';
    return fields[index] ?? null;
  });
}
