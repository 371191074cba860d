import fc from 'fast-check';

import { TODAY } from '../../../test/fixtures/records';
import {
  buildVCard,
  readContactFixture,
  readContacts,
  readContent,
  readFirstContact,
} from '../../../test/support/contactFiles';
import { TaskCancelledError } from '../../domain/tasks/taskRunner';
import { createMemoryByteSource } from './byteSource';
import { readContactFile } from './readContactFile';

const MEGABYTE = 1024 * 1024;

const samples = Object.entries<{ people?: object[] }>(
  JSON.parse(readContactFixture('expected.json').toString()),
);
const readableSamples = samples.filter(([, { people }]) => people);

describe('readContactFile', () => {
  test.each(readableSamples)('reads the expected people from %s', async (fileName, { people }) => {
    const { contacts } = await readContacts(readContactFixture(fileName));
    const summaries = contacts.map((contact) => ({
      ...contact,
      phoneCount: contact.phones.length,
      emailCount: contact.emails.length,
      hasPhoto: contact.photo !== null,
    }));
    expect(summaries).toMatchObject(people);
  });

  test('returns the same result for any chunk size', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(
          'utf-8-bom.vcf',
          'quoted-printable-soft-breaks.vcf',
          'semicolon-dotted-dates.csv',
        ),
        fc.integer({ min: 1, max: 40 }),
        async (fileName, chunkSize) => {
          const bytes = readContactFixture(fileName);
          const source = createMemoryByteSource(bytes);
          const chunkedSource = { byteCount: bytes.length, read: () => source.read(chunkSize) };
          expect(await readContactFile(chunkedSource, { today: TODAY })).toEqual(
            await readContent(bytes),
          );
        },
      ),
      { numRuns: 30 },
    );
  });

  test('resolves for any truncation or changed byte of a sample', async () => {
    const fileName = fc.constantFrom(...samples.map(([name]) => name));
    await fc.assert(
      fc.asyncProperty(
        fileName,
        fc.nat(),
        fc.nat(255),
        fc.boolean(),
        async (name, offset, byte, isTruncated) => {
          const bytes = readContactFixture(name);
          const index = offset % bytes.length;
          bytes[index] = byte;
          await expect(
            readContent(isTruncated ? bytes.subarray(0, index) : bytes),
          ).resolves.toHaveProperty('status');
        },
      ),
      { numRuns: 300 },
    );
  });

  test('rejects with TaskCancelledError when aborted', async () => {
    const source = createMemoryByteSource(Buffer.from(buildVCard('FN:Mara').repeat(19_000)));
    await expect(
      readContactFile(source, { today: TODAY, signal: AbortSignal.abort() }),
    ).rejects.toThrow(TaskCancelledError);
  });
});

describe('text encodings', () => {
  const card = buildVCard('FN:Zoé Müller');

  test.each([
    ['UTF-16LE with a byte order mark', Buffer.from(`\ufeff${card}`, 'utf16le')],
    ['UTF-16BE without a byte order mark', Buffer.from(card, 'utf16le').swap16()],
    ['Latin-1', Buffer.from(card, 'latin1')],
  ])('decodes %s', async (_, bytes) => {
    expect((await readFirstContact(bytes)).name).toBe('Zoé Müller');
  });

  test('decodes the code page that a vCard declares', async () => {
    const bytes = Buffer.from(buildVCard('FN;CHARSET=windows-1251:\xc8\xe2\xe0\xed'), 'latin1');
    expect((await readFirstContact(bytes)).name).toBe('Иван');
  });

  test.each([
    ['Windows-1250', 'Ma\xb3gorzata', 'Małgorzata'],
    ['Windows-1251', '\xce\xeb\xfc\xe3\xe0', 'Ольга'],
    ['Windows-1252', 'Haf\xfe\xf3r S\xf8ren', 'Hafþór Søren'],
    ['Windows-1254', 'Ay\xfee', 'Ayşe'],
    ['Windows-1255', '\xf9\xf8\xe4', 'שרה'],
  ])('decodes %s below English headers', async (_, byteText, expectedName) => {
    const bytes = Buffer.from(`Name;Email address\n${byteText};the.name@example.com`, 'latin1');
    expect((await readFirstContact(bytes)).name).toBe(expectedName);
  });

  test('decodes UTF-16 that starts without an ASCII character', async () => {
    expect((await readFirstContact(Buffer.from('\ufeff姓名\n王明', 'utf16le'))).name).toBe('王明');
  });

  test('decodes a UTF-8 card and a Latin-1 card in one file', async () => {
    const bytes = Buffer.concat([Buffer.from(card), Buffer.from(buildVCard('FN:Renée'), 'latin1')]);
    expect((await readContacts(bytes)).contacts).toMatchObject([
      { name: 'Zoé Müller' },
      { name: 'Renée' },
    ]);
  });

  test('decodes a UTF-8 character with a line fold between its bytes', async () => {
    const bytes = Buffer.from(buildVCard('FN:Zo\xc3', ' \xa9'), 'latin1');
    expect((await readFirstContact(bytes)).name).toBe('Zoé');
  });

  test('decodes Latin-1 whose first non-ASCII byte is far into the file', async () => {
    const { contacts } = await readContacts(
      Buffer.from(buildVCard('FN:Mara').repeat(2000) + card, 'latin1'),
    );
    expect(contacts.at(-1)?.name).toBe('Zoé Müller');
  });
});

describe('refusals', () => {
  test.each([
    ['an empty file', '', 'This file is empty.'],
    ['a Keeper backup', '{"people":[],"format":"relationship-keeper-backup"}', '“Import backup”'],
    ['other JSON', '{"name":"keeper","version":"1.0.0"}', 'can’t read this kind of file'],
    ['deeply nested JSON', '{"a":'.repeat(100_000), 'can’t read this kind of file'],
    ['prose', 'Dear Mara,\nthank you for the letter.\nLove', 'can’t read this kind of file'],
    ['HTML', '<!doctype html>\n<p>Name,Phone</p>', 'can’t read this kind of file'],
    [
      'an image',
      Buffer.from('89504e470d0a1a0a0000000d4948445200000018000000180803', 'hex'),
      'can’t read this kind of file',
    ],
    [
      'an Excel workbook',
      Buffer.from('504b0304140006000800000021006fb1a2c3', 'hex'),
      'Save the spreadsheet as CSV',
    ],
    [
      'an older Excel workbook',
      Buffer.from('d0cf11e0a1b11ae100000000', 'hex'),
      'Save the spreadsheet as CSV',
    ],
    ['a calendar', 'BEGIN:VCALENDAR\r\nEND:VCALENDAR', 'This is a calendar file.'],
    ['20,001 cards', buildVCard('FN:Mara').repeat(20_001), 'more than 20,000 contacts'],
    ['501 columns', `Name${',x'.repeat(500)}\nMara`, 'more than 500 columns'],
  ])('refuses %s', async (_, content, expectedText) => {
    expect(await readContent(content)).toEqual({
      status: 'refused',
      message: expect.stringContaining(expectedText),
    });
  });

  test('refuses a file over 200 MB without reading it', async () => {
    const source = { byteCount: 200 * MEGABYTE + 1, read: jest.fn() };
    expect(await readContactFile(source, { today: TODAY })).toMatchObject({
      message: expect.stringContaining('200 MB'),
    });
    expect(source.read).not.toHaveBeenCalled();
  });

  test('refuses a CSV file over 20 MB after its first chunk', async () => {
    const read = jest.fn(async () => Buffer.from('Name\n'.repeat(2000)));
    const result = await readContactFile({ byteCount: 20 * MEGABYTE + 1, read }, { today: TODAY });
    expect(result).toMatchObject({ message: expect.stringContaining('20 MB') });
    expect(read).toHaveBeenCalledTimes(1);
  });
});
