import type { ImportedPhoto } from '../../domain/contactImport/importedContact';

const DATA_URI_PREFIX_PATTERN = /^data:[^,]{0,100},/i;
const URI_PATTERN = /^[a-z][a-z\d+.-]{0,20}:/i;
const WHITESPACE_PATTERN = /\s+/g;
const NON_BASE64_PATTERN = /[^A-Za-z\d+/=]/;

const LINKED_PHOTO_WARNING =
  'The photo was left out: the file only links to it, and Keeper never goes online';
export const DAMAGED_PHOTO_WARNING = 'The photo was left out: its data is damaged';

/** Reads base64 or a `data:` URI. Any other URI is reported in `warnings` and never opened. */
export function readEmbeddedPhoto(value: string, warnings: string[]): ImportedPhoto | null {
  const content = value.trim().replace(DATA_URI_PREFIX_PATTERN, '');
  if (content === '') return null;
  if (URI_PATTERN.test(content)) {
    if (warnings.at(-1) !== LINKED_PHOTO_WARNING) warnings.push(LINKED_PHOTO_WARNING);
    return null;
  }
  const base64 = content.replace(WHITESPACE_PATTERN, '');
  if (!NON_BASE64_PATTERN.test(base64)) return { base64 };
  warnings.push(DAMAGED_PHOTO_WARNING);
  return null;
}
