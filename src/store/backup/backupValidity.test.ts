import fc from 'fast-check';

import { buildImportedContact } from '../../../test/fixtures/importedContacts';
import { buildMoment, buildPerson, NOW, TODAY } from '../../../test/fixtures/records';
import { createTestStore } from '../../../test/support/testStore';
import { mergeRecords } from '../../domain/backup/mergeRecords';
import type { Circle } from '../../domain/circles/circle';
import { getCircleNameError } from '../../domain/circles/getCircleNameError';
import { applyImport } from '../../domain/contactMatching/applyImport';
import { DEFAULT_IMPORT_BATCH } from '../../domain/contactMatching/importBatch';
import type { ImportEntry } from '../../domain/contactMatching/importEntry';
import { type AppRecords, createAppData, toAppRecords } from '../../domain/data/appData';
import type { Person } from '../../domain/people/person';
import { SCHEMA_VERSION } from '../../domain/settings/settings';
import type { TaskRunner } from '../../domain/tasks/taskRunner';
import { validateBackup } from '../../formats/backup/validateBackup';
import { setCircleMembership } from '../actions/bulkEdits';
import { addCircle, deleteCircle, updateCircle } from '../actions/circles';
import { markGiftAsGiven, updateGiftIdea } from '../actions/giftIdeas';
import { mergePeople } from '../actions/mergePeople';
import { deleteMoment, updateMoment } from '../actions/moments';
import { deletePeople, updatePeople } from '../actions/people';
import { applyChange, getTimestamp, undoToastChange } from '../changes';
import type { Store } from '../store';

// An export reads its file back, so data that `validateBackup` refuses can never be backed up.

jest.useFakeTimers();

const RUNNER: TaskRunner = { isYieldDue: () => false, yieldNow: async () => {} };
const CIRCLE_NAMES = ['Choir', 'CHOIR', 'Work', 'Family'];
const BIRTHDAYS = [
  { birthDay: null, birthMonth: null, birthYear: 1991 },
  { birthDay: null, birthMonth: null, birthYear: 2027 },
  { birthDay: 29, birthMonth: 2, birthYear: null },
  { birthDay: 29, birthMonth: 3, birthYear: 1991 },
  { birthDay: 31, birthMonth: 3, birthYear: null },
];
const INITIAL_RECORDS = toAppRecords(
  createAppData({
    people: ['ana', 'ben', 'cleo'].map((id) =>
      buildPerson({ id, giftIdeas: [{ id: `${id}-gift`, title: id }] }),
    ),
    moments: ['ana', 'ben', 'cleo'].map((id) => buildMoment({ personId: id, title: id })),
  }),
);

interface Step {
  store: Store;
  records: AppRecords;
  /** The records before the previous step, as an editor that has stayed open holds them. */
  previousRecords: AppRecords;
  /** Returns a random item. */
  pickItem<Item>(items: readonly Item[]): Item;
  person: Person;
  circle: Circle;
}

const ACTIONS: Record<string, (step: Step) => unknown> = {
  setBirthday: ({ store, person, pickItem }) =>
    updatePeople(store, [person.id], () => pickItem(BIRTHDAYS)),
  renameGiftIdeas: ({ store, person }) =>
    person.giftIdeas.forEach(({ id, title }) =>
      updateGiftIdea(store, person.id, { id, title: `${title}!` }),
    ),
  giveGifts: ({ store, person }) =>
    person.giftIdeas.forEach((giftIdea) => markGiftAsGiven(store, person.id, giftIdea)),
  editMoment({ store, previousRecords, pickItem }) {
    const moment = pickItem(previousRecords.moments);
    if (moment) {
      updateMoment(store, moment, { kind: 'Call', date: TODAY, title: 'Call', note: null });
    }
  },
  deleteMoment({ store, records, pickItem }) {
    if (records.moments.length > 0) deleteMoment(store, pickItem(records.moments));
  },
  deletePerson({ store, records, person }) {
    if (records.people.length > 1) deletePeople(store, [person.id]);
  },
  mergePeople({ store, records, person, pickItem }) {
    const other = pickItem(records.people.filter(({ id }) => id !== person.id));
    if (other) mergePeople(store, [person.id, other.id]);
  },
  addCircle({ store, records, pickItem }) {
    const name = pickItem(CIRCLE_NAMES);
    if (!getCircleNameError(name, records.circles)) addCircle(store, { name });
  },
  renameCircle({ store, records, circle, pickItem }) {
    const name = pickItem(CIRCLE_NAMES);
    if (!getCircleNameError(name, records.circles)) updateCircle(store, circle, { name });
  },
  deleteCircle({ store, circle }) {
    if (!circle.builtIn) deleteCircle(store, circle);
  },
  joinCircle: ({ store, person, circle }) => setCircleMembership(store, [person.id], circle, true),
  undo: ({ store }) =>
    store.state.toasts.slice(-1).forEach((toast) => undoToastChange(store, toast)),
  mergeBackup({ store, records, previousRecords, pickItem }) {
    // Choosing the file takes longer than an Undo toast lasts.
    jest.runAllTimers();
    const backup = pickItem([INITIAL_RECORDS, previousRecords]);
    applyChange(store, createAppData(mergeRecords(records, backup)));
  },
  async importContact({ store, person, pickItem }) {
    jest.runAllTimers();
    const card = buildImportedContact({
      birthday: { year: null, month: pickItem([2, 12]), day: 29 },
      circleNames: [pickItem(CIRCLE_NAMES)],
    });
    const match = { person, key: 'name' } as const;
    const entry: ImportEntry = { id: '0', cards: [card], nameKey: '', match, possibleMatch: null };
    const input = {
      entries: [entry],
      batch: DEFAULT_IMPORT_BATCH,
      photoNamesByEntryId: new Map(),
      now: getTimestamp(store),
      createId: store.services.idGenerator.createId,
    };
    applyChange(store, (await applyImport(store.state.data, input, RUNNER)).data);
  },
};

test('the records after any sequence of edits, merges, imports and Undo are a valid backup', async () => {
  const actionNames = fc.array(fc.constantFrom(...Object.keys(ACTIONS)), {
    minLength: 30,
    maxLength: 40,
  });
  const property = fc.asyncProperty(actionNames, fc.gen(), async (names, generateValue) => {
    const store = await createTestStore(INITIAL_RECORDS);
    const pickItem = <Item>(items: readonly Item[]): Item =>
      items[generateValue(fc.nat) % items.length];
    let previousRecords = INITIAL_RECORDS;

    for (const name of names) {
      const records = toAppRecords(store.state.data);
      const targets = { person: pickItem(records.people), circle: pickItem(records.circles) };
      store.services.clock.now = new Date(store.services.clock.now.getTime() + 1000);
      await ACTIONS[name]({ store, records, previousRecords, pickItem, ...targets });
      previousRecords = records;

      const backup = {
        ...toAppRecords(store.state.data),
        schemaVersion: SCHEMA_VERSION,
        exportedAt: NOW,
      };
      expect((await validateBackup(backup, TODAY, RUNNER)).warnings).toEqual([]);
    }
  });

  await fc.assert(property, { numRuns: 300 });
});
