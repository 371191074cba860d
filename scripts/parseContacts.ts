// Prints what the importer reads from a file: a JSON array on standard output, and the issues on
// standard error. Exits with 1 where the app would refuse the file or ask the user a question.
import { readFile } from 'node:fs/promises';

import { toCalendarDate } from '../src/domain/dates/calendarDate';
import { createMemoryByteSource } from '../src/formats/contacts/byteSource';
import { readContactFile } from '../src/formats/contacts/readContactFile';

async function printContacts(filePath: string | undefined): Promise<void> {
  if (!filePath) throw new Error('Usage: npm run -s parse-contacts -- FILE');
  const source = createMemoryByteSource(await readFile(filePath));
  const result = await readContactFile(source, { today: toCalendarDate(new Date()) });
  if (result.status !== 'read') throw new Error(result.message);

  for (const { subject, reason } of result.issues) console.error(`${subject}: ${reason}`);
  const contacts = result.contacts.map(({ photo, ...fields }) => ({
    ...fields,
    hasPhoto: photo !== null,
  }));
  console.log(JSON.stringify(contacts, null, 2));
}

printContacts(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
