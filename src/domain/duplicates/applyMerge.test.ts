import fc from 'fast-check';
import * as v from 'valibot';

import { buildValues } from '../../../test/fixtures/importedContacts';
import { buildMoment, buildPerson, NOW, TODAY } from '../../../test/fixtures/records';
import { createAppData, toAppRecords } from '../data/appData';
import { type Moment, momentSchema } from '../moments/moment';
import { type Person, personSchema } from '../people/person';
import { applyMerge } from './applyMerge';
import { listMergeConflicts, type MergeChoices } from './mergeFields';
import { planMerge } from './planMerge';

let idCount = 0;

function mergeTwoPeople(
  firstFields: Partial<Person>,
  secondFields: Partial<Person>,
  { choices = {}, moments = [] }: { choices?: MergeChoices; moments?: Moment[] } = {},
) {
  const first = buildPerson({ id: 'first', ...firstFields });
  const second = buildPerson({ id: 'second', ...secondFields });
  const data = createAppData({ people: [first, second], moments });
  const context = { today: TODAY, now: NOW, createId: () => `id-${++idCount}` };
  const records = toAppRecords(applyMerge(data, planMerge(data, first, second, choices), context));
  return { ...records, person: records.people[0] };
}

test('only the first person remains', () => {
  expect(mergeTwoPeople({}, {}).people.map(({ id }) => id)).toEqual(['first']);
});

test('a detail that only the second person has is kept', () => {
  const { person } = mergeTwoPeople(
    { birthDay: 1, birthMonth: 2 },
    { birthDay: 1, birthMonth: 2, birthYear: 1990 },
  );
  expect(person.birthYear).toBe(1990);
});

test('the chosen location is taken whole', () => {
  const choices = { location: 'second' } as const;
  const { person } = mergeTwoPeople(
    { city: 'Lyon', country: 'France' },
    { city: 'Oslo' },
    { choices },
  );
  expect(person).toMatchObject({ city: 'Oslo', country: null });
});

test('different notes are both kept by default', () => {
  expect(mergeTwoPeople({ notes: 'One' }, { notes: 'Two' }).person.notes).toBe('One\n\nTwo');
});

test('notes that do not fit together continue on the timeline', () => {
  const { moments } = mergeTwoPeople({ notes: 'a'.repeat(5000) }, { notes: 'Two' });
  expect(moments).toMatchObject([{ title: 'More notes, from a merged profile', note: 'Two' }]);
});

test('a phone number that both have is kept once', () => {
  const { person } = mergeTwoPeople(
    { phones: buildValues('+44 20 7946 0001') },
    { phones: buildValues('020 7946 0001', '555 0100') },
  );
  expect(person.phones.map(({ value }) => value)).toEqual(['+44 20 7946 0001', '555 0100']);
});

test('two different list items with one id get different ids', () => {
  const { person } = mergeTwoPeople(
    { giftIdeas: [{ id: 'gift', title: 'Red kite' }] },
    { giftIdeas: [{ id: 'gift', title: 'Kite' }] },
  );

  expect(person.giftIdeas).toEqual([
    { id: 'gift', title: 'Red kite' },
    { id: expect.stringMatching(/^id-/), title: 'Kite' },
  ]);
});

test.each([
  ['first', null],
  ['second', 'America/Chicago'],
] as const)('choosing the %s of two locations gives the time zone %s', (location, timeZone) => {
  const { person } = mergeTwoPeople(
    { city: 'Lyon' },
    { city: 'Smallville', timeZone: 'America/Chicago' },
    { choices: { location } },
  );

  expect(person.timeZone).toBe(timeZone);
});

test('both timelines are kept, with a shared moment once', () => {
  const moments = [
    buildMoment({ personId: 'first', title: 'Dinner' }),
    buildMoment({ personId: 'second', title: 'Dinner' }),
    buildMoment({ personId: 'second', title: 'Hike', date: '2026-12-24' }),
  ];
  expect(mergeTwoPeople({}, {}, { moments }).moments).toMatchObject([
    { personId: 'first', title: 'Hike' },
    { personId: 'first', title: 'Dinner' },
  ]);
});

test('the later last contact is kept', () => {
  const { person } = mergeTwoPeople(
    { lastContactAt: '2026-01-01' },
    { lastContactAt: '2026-02-01' },
  );
  expect(person.lastContactAt).toBe('2026-02-01');
});

test('an interval wins over No reminders by default', () => {
  const { person } = mergeTwoPeople(
    { isContactReminderDisabled: true },
    { contactIntervalDays: 7 },
  );
  expect(person).toMatchObject({ contactIntervalDays: 7, isContactReminderDisabled: false });
});

test('a death is kept by default', () => {
  expect(mergeTwoPeople({}, { isDeceased: true }).person.isDeceased).toBe(true);
});

test('the ids of the second person become source ids, for later imports', () => {
  expect(mergeTwoPeople({}, { sourceIds: ['uid'] }).person.sourceIds).toEqual(['uid', 'second']);
});

test('listMergeConflicts lists only the fields that both people filled differently', () => {
  const first = buildPerson({ name: 'Bob', nickname: 'B', city: 'York', notes: 'Tea' });
  const second = buildPerson({ name: 'Robert', city: 'Leeds', notes: 'Tea and cake' });
  expect(listMergeConflicts(first, second)).toEqual(['name', 'location']);
});

describe('for people at any distance from the limits', () => {
  const createFieldsArbitrary = (prefix: string) =>
    fc
      .record({ noteLength: fc.integer({ min: 1, max: 5000 }), giftCount: fc.nat(100) })
      .map(({ noteLength, giftCount }) => ({
        notes: prefix.repeat(noteLength),
        giftIdeas: Array.from({ length: giftCount }, (_, index) => ({
          id: `${prefix}${index}`,
          title: `${prefix}${index} `.padEnd(120, '.'),
        })),
      }));
  const arbitraries = [createFieldsArbitrary('a'), createFieldsArbitrary('b')] as const;

  test('the merged records are valid', () => {
    fc.assert(
      fc.property(...arbitraries, (first, second) => {
        const { person, moments } = mergeTwoPeople(first, second);
        expect(v.is(personSchema, person) && v.is(v.array(momentSchema), moments)).toBe(true);
      }),
    );
  });

  test('no note or gift idea is lost', () => {
    fc.assert(
      fc.property(...arbitraries, (first, second) => {
        const { person, moments } = mergeTwoPeople(first, second);
        const mergedText = JSON.stringify([person, moments]);
        const texts = [first, second].flatMap(({ notes, giftIdeas }) => [
          notes,
          ...giftIdeas.map(({ title }) => title),
        ]);
        expect(texts.filter((text) => !mergedText.includes(text))).toEqual([]);
      }),
    );
  });
});
