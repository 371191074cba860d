import fc from 'fast-check';

import { createLargeDataset } from '../../../dev/datasets/createLargeDataset';
import {
  countUtf8Bytes,
  createFakeKeyValueStorage,
  type FakeKeyValueStorage,
} from '../../../test/fakes/fakeKeyValueStorage';
import { buildMoment, buildPerson, TODAY } from '../../../test/fixtures/records';
import { type AppData, createAppData, getMoments, toAppRecords } from '../../domain/data/appData';
import { putMoments, putPeople, removeMoment, removePeople } from '../../domain/data/mutations';
import { DEFAULT_DEVICE_STATE } from '../../domain/settings/deviceState';
import { commitStoredState } from './commitStoredState';
import { NO_PENDING_WORK } from './manifest';
import { readStoredState } from './readStoredState';
import { writeAppData } from './writeAppData';

const KILOBYTE = 1024;

async function createStorage(data: AppData): Promise<FakeKeyValueStorage> {
  const storage = createFakeKeyValueStorage();
  await writeAppData(storage, data);
  return storage;
}

async function readData(storage: FakeKeyValueStorage): Promise<AppData | undefined> {
  return (await readStoredState(storage)).storedState?.data;
}

/** Loads the data and commits each change in turn. Returns the final data. */
async function commitChanges(
  storage: FakeKeyValueStorage,
  changes: ((data: AppData) => AppData)[],
): Promise<AppData> {
  const { storedState, index } = await readStoredState(storage);
  let data = storedState?.data ?? createAppData({});
  for (const change of changes) {
    data = change(data);
    const state = { data, deviceState: DEFAULT_DEVICE_STATE, pendingWork: NO_PENDING_WORK };
    await commitStoredState(storage, index, state);
  }
  return data;
}

async function countWrittenBytes(
  storage: FakeKeyValueStorage,
  change: (data: AppData) => AppData,
): Promise<number> {
  const copy = createFakeKeyValueStorage(new Map(storage.values));
  const setItems = jest.spyOn(copy, 'setItems');
  await commitChanges(copy, [change]);
  const entries = setItems.mock.calls.flatMap(([batch]) => batch);
  return entries.reduce((sum, [, value]) => sum + countUtf8Bytes(value), 0);
}

function getLargestByteCount(storage: FakeKeyValueStorage): number {
  return Math.max(...[...storage.values.values()].map(countUtf8Bytes));
}

describe('with 5,000 people and 50,000 moments', () => {
  const data = createLargeDataset({
    personCount: 5000,
    momentCount: 50_000,
    seed: 1,
    today: TODAY,
  });
  const personIds = [...data.people.keys()];
  let storage: FakeKeyValueStorage;

  beforeAll(async () => {
    storage = await createStorage(data);
  });

  test('every record is read back within the limits of Android', async () => {
    const loadedData = (await readData(storage)) ?? createAppData({});
    const serialize = (source: AppData): string =>
      JSON.stringify([[...source.people.values()], personIds.map((id) => getMoments(source, id))]);

    // Compared as a boolean, because a diff of 19 MB would not print.
    expect(serialize(loadedData) === serialize(data)).toBe(true);
  });

  test('no value exceeds 512 KB', () => {
    expect(getLargestByteCount(storage)).toBeLessThanOrEqual(512 * KILOBYTE);
  });

  test.each([
    ['the person with the most moments', personIds[0]],
    ['a person with few moments', personIds[4000]],
  ])('a new moment for %s writes less than 128 KB', async (_, personId = '') => {
    const moment = buildMoment({ personId, date: TODAY });

    const byteCount = await countWrittenBytes(storage, (current) => putMoments(current, [moment]));

    expect(byteCount).toBeLessThan(128 * KILOBYTE);
  });

  test('a write of unchanged data writes only the manifest', async () => {
    expect(await countWrittenBytes(storage, (current) => current)).toBeLessThan(8 * KILOBYTE);
  });

  test('a bulk write lets timers run before it completes', async () => {
    const onTimer = jest.fn();
    setTimeout(onTimer, 0);

    await createStorage(data);

    expect(onTimer).toHaveBeenCalled();
  });

  test('a write past the total cap leaves the previous values and no new page', async () => {
    const smallStorage = await createStorage(createAppData({ people: [buildPerson()] }));
    const previousValues = new Map(smallStorage.values);
    smallStorage.maxTotalByteCount = 6 * KILOBYTE * KILOBYTE;

    await expect(writeAppData(smallStorage, data)).rejects.toThrow('SQLITE_FULL');

    expect(smallStorage.values).toEqual(previousValues);
  });
});

test.each([
  ['three-byte characters', '漢'],
  ['emoji', '🎉'],
  ['characters that JSON escapes', '\u0001'],
])('no value exceeds 512 KB for one person with 300 full notes of %s', async (_, character) => {
  const person = buildPerson();
  const fields = {
    personId: person.id,
    title: character.repeat(120),
    note: character.repeat(5000),
  };
  const moments = Array.from({ length: 300 }, () => buildMoment(fields));

  const storage = await createStorage(createAppData({ people: [person], moments }));

  expect(getLargestByteCount(storage)).toBeLessThanOrEqual(512 * KILOBYTE);
});

test('200 people saved one at a time take as few keys as one bulk write', async () => {
  const people = Array.from({ length: 200 }, () => buildPerson());
  const storage = createFakeKeyValueStorage();

  await commitChanges(
    storage,
    people.map((person) => (data) => putPeople(data, [person])),
  );

  const bulkStorage = await createStorage(createAppData({ people }));
  expect(storage.values.size).toBeLessThanOrEqual(bulkStorage.values.size + 2);
});

describe('any sequence of commits', () => {
  const personIdArbitrary = fc.nat(25).map((number) => `person-${number}`);
  const noteArbitrary = fc
    .tuple(fc.string({ unit: 'binary', minLength: 1, maxLength: 5 }), fc.nat(1000))
    .map(([text, count]) => text.repeat(count));
  const dateArbitrary = fc.integer({ min: 2000, max: 2026 }).map((year) => `${year}-06-01`);

  const changeArbitrary = fc.oneof(
    fc
      .tuple(
        personIdArbitrary,
        noteArbitrary,
        fc.array(dateArbitrary, { maxLength: 40, size: 'max' }),
      )
      .map(([id, note, dates]) => (data: AppData) => {
        const moments = dates.map((date) => buildMoment({ personId: id, date, note }));
        return putMoments(putPeople(data, [buildPerson({ id, notes: note })]), moments);
      }),
    personIdArbitrary.map((id) => (data: AppData) => removePeople(data, [id])),
    fc.nat().map((index) => (data: AppData) => {
      const { moments } = toAppRecords(data);
      const moment = moments[index % moments.length];
      return moment ? removeMoment(data, moment) : data;
    }),
  );
  const changesArbitrary = fc.array(changeArbitrary, { minLength: 1, maxLength: 20, size: 'max' });

  test('is read back exactly, also with a restart in between', async () => {
    await fc.assert(
      fc.asyncProperty(changesArbitrary, changesArbitrary, async (firstChanges, laterChanges) => {
        const storage = createFakeKeyValueStorage();
        await commitChanges(storage, firstChanges);
        const data = await commitChanges(storage, laterChanges);
        expect(await readData(storage)).toEqual(data);
      }),
      { numRuns: 40 },
    );
  });

  test('never writes a page key twice', async () => {
    await fc.assert(
      fc.asyncProperty(changesArbitrary, async (changes) => {
        const storage = createFakeKeyValueStorage();
        const setItems = jest.spyOn(storage, 'setItems');
        await commitChanges(storage, changes);
        const keys = setItems.mock.calls.flatMap(([batch]) => batch.map(([key]) => key));
        const pageKeys = keys.filter((key) => key !== 'manifest');
        expect(new Set(pageKeys).size).toBe(pageKeys.length);
      }),
      { numRuns: 20 },
    );
  });
});
