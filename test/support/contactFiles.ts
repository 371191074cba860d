import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { CsvChoices } from '../../src/domain/contactImport/contactFileResult';
import { createMemoryByteSource } from '../../src/formats/contacts/byteSource';
import { readContactFile } from '../../src/formats/contacts/readContactFile';
import { TODAY } from '../fixtures/records';

type Content = string | Uint8Array;

export function readContactFixture(fileName: string): Buffer {
  return readFileSync(path.join(__dirname, '../fixtures/files/contacts', fileName));
}

export function readContent(content: Content, choices: CsvChoices = {}) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return readContactFile(createMemoryByteSource(bytes), { today: TODAY, ...choices });
}

/** Throws when the file is refused or raises a question. */
export async function readContacts(content: Content, choices?: CsvChoices) {
  const result = await readContent(content, choices);
  if (result.status !== 'read') throw new Error(`Unexpected ${result.status}: ${result.message}`);
  return result;
}

export async function readFirstContact(content: Content, choices?: CsvChoices) {
  return (await readContacts(content, choices)).contacts[0];
}

export function buildVCard(...lines: string[]): string {
  return ['BEGIN:VCARD', 'VERSION:3.0', ...lines, 'END:VCARD', ''].join('\r\n');
}
