import { formatCount } from '../formatting/formatCount';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Embedded photos stay in memory until the import is confirmed, which bounds this limit. */
export const MAX_CONTACT_FILE_BYTE_COUNT = 200 * BYTES_PER_MEGABYTE;
export const MAX_CSV_FILE_BYTE_COUNT = 20 * BYTES_PER_MEGABYTE;
export const MAX_CSV_COLUMN_COUNT = 500;
export const MAX_CONTACTS_PER_FILE = 20_000;

export const TOO_MANY_CONTACTS_MESSAGE = `This file has more than ${formatCount(MAX_CONTACTS_PER_FILE, 'contact')}. Split it and import each part.`;

export function formatFileTooLargeMessage(maxByteCount = MAX_CONTACT_FILE_BYTE_COUNT): string {
  return `This file is larger than ${maxByteCount / BYTES_PER_MEGABYTE} MB. Export fewer contacts at a time and import each part.`;
}
