import ICAL from 'ical.js';

import { buildMoment, buildPerson } from '../../../test/fixtures/records';
import { readFirstContact } from '../../../test/support/contactFiles';
import { createTestStore } from '../../../test/support/testStore';
import type { Person } from '../../domain/people/person';
import { TaskCancelledError } from '../../domain/tasks/taskRunner';
import { getPhotoLocation } from '../photos/savePhoto';
import { exportContacts } from './exportContacts';
import type { ExportFormat } from './exportFormats';

async function exportText(format: ExportFormat, fields: Partial<Person>): Promise<string> {
  const store = await createTestStore({ people: [buildPerson(fields)] });
  const { file } = await exportContacts(store, format);
  return store.services.fileStorage.readText(file);
}

async function listOccurrences(fields: Partial<Person>, maxCount: number): Promise<string[]> {
  const calendar = ICAL.Component.fromString(await exportText('iCalendar', fields));
  const iterator = new ICAL.Event(calendar.getFirstSubcomponent('vevent')).iterator();
  return Array.from({ length: maxCount }, () => iterator.next()?.toString()).filter(Boolean);
}

describe('vCard export', () => {
  test('embeds a photo that imports back unchanged', async () => {
    const base64 = 'QUJD'.repeat(30_000);
    const store = await createTestStore({ people: [buildPerson({ photoUri: 'a.jpg' })] });
    await store.services.fileStorage.writeBase64(getPhotoLocation('a.jpg'), base64);
    const { file } = await exportContacts(store, 'vCard');
    expect(
      (await readFirstContact(await store.services.fileStorage.readBytes(file))).photo,
    ).toEqual({ base64 });
  });

  test('counts a missing photo and still exports the person', async () => {
    const store = await createTestStore({ people: [buildPerson({ photoUri: 'missing.jpg' })] });
    expect(await exportContacts(store, 'vCard')).toMatchObject({
      personCount: 1,
      photoCount: 0,
      missingPhotoCount: 1,
    });
  });

  test('writes a card that the standard ical.js parser reads', async () => {
    const card = ICAL.Component.fromString(await exportText('vCard', { name: 'Mara van Test' }));
    expect(card.getFirstPropertyValue('n')).toEqual(['Test', 'Mara van', '', '', '']);
  });

  test('folds lines to at most 75 bytes', async () => {
    const lines = (await exportText('vCard', { notes: 'aé森🌻'.repeat(200) })).split('\r\n');
    expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
  });
});

describe('CSV export', () => {
  test.each(['=SUM(A1)', '+1 202 555 0100', '-2', '@home'])(
    'prefixes the cell %s with an apostrophe',
    async (notes) => {
      expect(await exportText('csv', { notes })).toContain(`,"'${notes}",`);
    },
  );

  test('writes the date of the latest contact moment as the last contact', async () => {
    const person = buildPerson({ lastContactAt: '2026-01-01' });
    const moments = [buildMoment({ personId: person.id, date: '2026-12-01' })];
    const store = await createTestStore({ people: [person], moments });
    const { file } = await exportContacts(store, 'csv');
    expect(
      (await readFirstContact(await store.services.fileStorage.readBytes(file))).lastContactAt,
    ).toBe('2026-12-01');
  });
});

describe('iCalendar export', () => {
  test('repeats a 29 February birthday on 28 February in non-leap years', async () => {
    expect(await listOccurrences({ birthDay: 29, birthMonth: 2 }, 3)).toEqual([
      '2027-02-28',
      '2028-02-29',
      '2029-02-28',
    ]);
  });

  test('starts a birthday in the birth year', async () => {
    expect(await listOccurrences({ birthDay: 4, birthMonth: 3, birthYear: 1985 }, 2)).toEqual([
      '1985-03-04',
      '1986-03-04',
    ]);
  });

  test('does not repeat a one-off date', async () => {
    const importantDates = [{ id: 'move', label: 'Move', date: '2027-05-01', yearly: false }];
    expect(await listOccurrences({ importantDates }, 2)).toEqual(['2027-05-01']);
  });

  test('escapes the title', async () => {
    expect(
      await exportText('iCalendar', { name: 'A;B,C\\D\r\nE', birthDay: 1, birthMonth: 1 }),
    ).toContain('SUMMARY:A\\;B\\,C\\\\D\\nE’s birthday\r\n');
  });

  test('remembers a person who has died', async () => {
    expect(
      await exportText('iCalendar', { isDeceased: true, birthDay: 1, birthMonth: 1 }),
    ).toContain('SUMMARY:Remembering Mara Test');
  });

  test('leaves out an archived person', async () => {
    expect(
      await exportText('iCalendar', { isArchived: true, birthDay: 1, birthMonth: 1 }),
    ).not.toContain('VEVENT');
  });
});

test('exportContacts leaves no file when cancelled', async () => {
  const store = await createTestStore({
    people: Array.from({ length: 5000 }, () => buildPerson()),
  });
  await expect(exportContacts(store, 'vCard', { signal: AbortSignal.abort() })).rejects.toThrow(
    TaskCancelledError,
  );
  expect(await store.services.fileStorage.listFileNames('cache')).toEqual([]);
});
