import fc from 'fast-check';
import * as v from 'valibot';

import { buildImportedContact, buildValues } from '../../../test/fixtures/importedContacts';
import { buildMoment, buildPerson, NOW } from '../../../test/fixtures/records';
import type { ContactDraft } from '../contactImport/contactDraft';
import { type AppData, createAppData, EMPTY_APP_DATA, toAppRecords } from '../data/appData';
import { putPeople } from '../data/mutations';
import { type Person, personSchema } from '../people/person';
import { createTaskRunner } from '../tasks/taskRunner';
import { applyImport } from './applyImport';
import { DEFAULT_IMPORT_BATCH, type ImportBatch } from './importBatch';
import { matchContacts } from './matchContacts';

const LATER = '2028-01-01T00:00:00.000Z';
const MONTHLY = { contactIntervalDays: 30, isContactReminderDisabled: false };
const CALL = { date: '2026-05-01', kind: 'Call', title: 'Catch-up', note: null } as const;
let idCount = 0;

async function importDrafts(
  data: AppData,
  drafts: ContactDraft[],
  batch: Partial<ImportBatch> = {},
) {
  const input = {
    entries: await matchContacts(drafts.map(buildImportedContact), data.people.values()),
    batch: { ...DEFAULT_IMPORT_BATCH, ...batch },
    photoNamesByEntryId: new Map(),
    now: LATER,
    createId: () => `id-${++idCount}`,
  };
  const result = await applyImport(data, input, createTaskRunner());
  return { ...result, ...toAppRecords(result.data) };
}

function createDataWith(fields: Partial<Person>): AppData {
  return createAppData({ people: [buildPerson({ sourceIds: ['uid'], ...fields })] });
}

describe('an added person', () => {
  test('starts with No reminders', async () => {
    const { people } = await importDrafts(EMPTY_APP_DATA, [{}]);
    expect(people).toMatchObject([{ contactIntervalDays: null, isContactReminderDisabled: true }]);
  });

  test('gets the interval of the batch', async () => {
    const { people } = await importDrafts(EMPTY_APP_DATA, [{}], { interval: MONTHLY });
    expect(people).toMatchObject([MONTHLY]);
  });

  test('keeps the interval of the source', async () => {
    const { people } = await importDrafts(EMPTY_APP_DATA, [{ contactIntervalDays: 14 }]);
    expect(people).toMatchObject([{ contactIntervalDays: 14, isContactReminderDisabled: false }]);
  });

  test('joins an existing circle whose name differs in letter case', async () => {
    const { people } = await importDrafts(EMPTY_APP_DATA, [{ circleNames: ['FAMILY'] }]);
    expect(people[0].circleIds).toEqual(['family']);
  });

  test('has the notes of all their repeated cards', async () => {
    const drafts = [
      { sourceId: 'uid', notes: 'One' },
      { sourceId: 'uid', notes: 'Two' },
    ];
    const { people } = await importDrafts(EMPTY_APP_DATA, drafts);
    expect(people).toMatchObject([{ notes: 'One\n\nTwo' }]);
  });

  test('has the details of all their repeated cards', async () => {
    const drafts = [{ phones: buildValues('555 0100') }, { emails: buildValues('m@example.com') }];
    const { people } = await importDrafts(EMPTY_APP_DATA, drafts);
    expect(people).toMatchObject([
      { phones: [{ value: '555 0100' }], emails: [{ value: 'm@example.com' }] },
    ]);
  });
});

test('a group that is also the circle of the batch becomes one circle', async () => {
  const { circles } = await importDrafts(EMPTY_APP_DATA, [{ circleNames: ['choir'] }], {
    circleName: 'Choir',
  });
  expect(circles.map(({ name }) => name)).toEqual(['Family', 'Close friends', 'Work', 'Choir']);
});

test('the circle after the 200th new one is reported', async () => {
  const drafts = Array.from({ length: 201 }, (_, index) => ({
    name: `P${1000 + index}`,
    circleNames: [`C${index}`],
  }));
  const { issues } = await importDrafts(EMPTY_APP_DATA, drafts);
  expect(issues).toEqual([
    {
      subject: 'P1200',
      reason: 'The circle “C200” was left out: one import can add up to 200 circles',
    },
  ]);
});

describe('a matched person', () => {
  test('has empty fields filled and other fields kept', async () => {
    const draft = { sourceId: 'uid', nickname: 'Mimi', notes: 'From the card' };
    const { people } = await importDrafts(createDataWith({ name: 'Mum', notes: 'Mine' }), [draft]);
    expect(people).toMatchObject([
      { name: 'Mum', nickname: 'Mimi', notes: 'Mine', updatedAt: LATER },
    ]);
  });

  test('has a differing value of the card reported', async () => {
    const { issues } = await importDrafts(createDataWith({ notes: 'Mine' }), [{ notes: 'Theirs' }]);
    expect(issues).toEqual([
      {
        subject: 'Mara Test',
        reason: 'The note “Theirs” was left out: Keeper already has a different one',
      },
    ]);
  });

  test('who has only a birth year keeps it beside the day and month of the card', async () => {
    const draft = { birthday: { year: null, month: 3, day: 14 } };

    const { people } = await importDrafts(createDataWith({ birthYear: 1990 }), [draft]);

    expect(people).toMatchObject([{ birthDay: 14, birthMonth: 3, birthYear: 1990 }]);
  });

  test.each([
    ['another year', { year: 1992, month: 3, day: 14 }],
    ['a day that their year did not have', { year: null, month: 2, day: 29 }],
  ])('who has only a birth year does not get a birthday with %s', async (_, birthday) => {
    const { people } = await importDrafts(createDataWith({ birthYear: 1990 }), [{ birthday }]);

    expect(people).toMatchObject([{ birthDay: null, birthMonth: null, birthYear: 1990 }]);
  });

  test('keeps their reminder setting', async () => {
    const { people } = await importDrafts(createDataWith({}), [{}]);
    expect(people[0].isContactReminderDisabled).toBe(false);
  });

  test('keeps updatedAt when the card adds nothing', async () => {
    const { people } = await importDrafts(createDataWith({}), [{}]);
    expect(people[0].updatedAt).toBe(NOW);
  });

  test('does not get the country of another city', async () => {
    const draft = { sourceId: 'uid', addresses: [{ label: '', city: 'Oslo', country: 'Norway' }] };
    const { people } = await importDrafts(createDataWith({ city: 'Lyon' }), [draft]);
    expect(people).toMatchObject([{ city: 'Lyon', country: null }]);
  });

  test('does not get a phone number again in another notation', async () => {
    const data = createDataWith({ phones: buildValues('+44 (0)20 7946 0001') });
    const { people } = await importDrafts(data, [{ phones: buildValues('02079460001') }]);
    expect(people[0].phones).toEqual([{ label: '', value: '+44 (0)20 7946 0001' }]);
  });

  test('does not get a retitled moment again', async () => {
    const moments = [buildMoment({ personId: 'mara', ...CALL, title: 'My title' })];
    const data = createAppData({ people: [buildPerson({ id: 'mara' })], moments });
    const result = await importDrafts(data, [{ moments: [CALL, { ...CALL, date: '2026-06-01' }] }]);
    expect(result.moments.map(({ title }) => title)).toEqual(['Catch-up', 'My title']);
  });

  test('has an item past a list limit reported', async () => {
    const sizes = Array.from({ length: 20 }, (_, index) => ({ label: 'Size', value: `${index}` }));
    const { issues } = await importDrafts(createDataWith({ sizes }), [
      { sizes: [{ label: 'Hat', value: 'M' }] },
    ]);
    expect(issues[0].reason).toBe('“Hat: M” was left out: a person can have up to 20 sizes');
  });
});

test('an unchanged row without a source id leaves a renamed and emptied person as they are', async () => {
  const drafts = [{ phones: buildValues('555 0100'), giftIdeas: ['Kite'], notes: 'Old' }];
  const first = await importDrafts(EMPTY_APP_DATA, drafts);
  const edited = { ...first.people[0], name: 'Mum', phones: [], giftIdeas: [], notes: null };
  const { people } = await importDrafts(putPeople(first.data, [edited]), drafts);
  expect(people).toEqual([edited]);
});

describe('for any source', () => {
  // Few distinct values, so that names, ids, phones and emails often collide.
  const draftsArbitrary = fc.array(
    fc.record(
      {
        sourceId: fc.constantFrom('a', 'b', 'c', '1'),
        name: fc.constantFrom('Ann Lee', 'ann lee', 'Ann', 'Bo Lee', 'Lee'),
        birthday: fc.record({
          year: fc.constantFrom(null, 1990),
          month: fc.constant(3),
          day: fc.constantFrom(1, 2),
        }),
        phones: fc.subarray(buildValues('555 0100', '+1 555 0100', '555 0199')),
        emails: fc.subarray(buildValues('a@example.com', 'b@example.com')),
        notes: fc.constantFrom('One', 'Two'),
        circleNames: fc.subarray(['Work', 'Choir']),
        giftIdeas: fc.subarray(['Kite', 'Tea']),
        moments: fc.subarray([CALL, { ...CALL, title: 'Again' }]),
      },
      { requiredKeys: [] },
    ),
    { maxLength: 8 },
  );

  test('a second import changes nothing', async () => {
    await fc.assert(
      fc.asyncProperty(draftsArbitrary, draftsArbitrary, async (earlierDrafts, drafts) => {
        const earlier = await importDrafts(EMPTY_APP_DATA, earlierDrafts);
        const first = await importDrafts(earlier.data, drafts);
        expect((await importDrafts(first.data, drafts)).data).toEqual(first.data);
      }),
    );
  });

  test('every person is valid', async () => {
    await fc.assert(
      fc.asyncProperty(draftsArbitrary, async (drafts) => {
        const { people } = await importDrafts(EMPTY_APP_DATA, drafts);
        expect(v.parse(v.array(personSchema), people)).toEqual(people);
      }),
    );
  });

  test('every birthday of the source is on a person of that name', async () => {
    await fc.assert(
      fc.asyncProperty(draftsArbitrary, async (drafts) => {
        const { people } = await importDrafts(EMPTY_APP_DATA, drafts);
        const toKey = ({ name, birthDay }: Pick<Person, 'name' | 'birthDay'>) =>
          `${name.toLowerCase()} ${birthDay}`;
        const cards = drafts.filter(({ birthday }) => birthday).map(buildImportedContact);
        expect(people.map(toKey)).toEqual(expect.arrayContaining(cards.map(toKey)));
      }),
    );
  });
});
