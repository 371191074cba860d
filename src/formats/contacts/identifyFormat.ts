import type { ContactFileFormat } from '../../domain/contactImport/contactFileResult';
import { ContactFileError, UNSUPPORTED_FILE_MESSAGE } from './contactFileError';

const VCARD_PATTERN = /^[ \t]*BEGIN:[ \t]*VCARD[ \t]*$/im;
const JSON_OBJECT_PATTERN = /^\s*\{/;
const CONTROL_CHARACTER_PATTERN = /[\u0000-\u0008\u000e-\u0019]/g;
const MAX_CONTROL_CHARACTER_RATIO = 0.02;

const REFUSED_FORMATS: [pattern: RegExp, message: string][] = [
  [
    // The signatures of ZIP, which includes .xlsx, and of the older .xls.
    /^(?:PK\u0003\u0004|.{1,2}\u0011.{1,3}\u001a)/,
    'This is a spreadsheet or a ZIP archive. Save the spreadsheet as CSV, or unpack the archive, and choose that file.',
  ],
  [/^\s*BEGIN:VCALENDAR/i, 'This is a calendar file. Choose a vCard (.vcf) or a CSV file instead.'],
  [/^\s*(?:<[!?a-z]|%PDF|\{\\rtf|\[\s*[[\]{"\d]|dn: )/i, UNSUPPORTED_FILE_MESSAGE],
];

/** Identifies a file from its first text. Any other plain text is a candidate for CSV. */
export function identifyFormat(text: string): ContactFileFormat {
  const refusedFormat = REFUSED_FORMATS.find(([pattern]) => pattern.test(text));
  if (refusedFormat) throw new ContactFileError(refusedFormat[1]);
  const controlCharacterCount = text.match(CONTROL_CHARACTER_PATTERN)?.length ?? 0;
  if (controlCharacterCount > text.length * MAX_CONTROL_CHARACTER_RATIO) {
    throw new ContactFileError(UNSUPPORTED_FILE_MESSAGE);
  }
  if (text.trim() === '') throw new ContactFileError('This file is empty.');
  if (JSON_OBJECT_PATTERN.test(text)) return 'monica';
  return VCARD_PATTERN.test(text) ? 'vCard' : 'csv';
}
