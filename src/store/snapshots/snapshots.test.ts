import { createFakeServices } from '../../../test/fakes/fakeServices';
import { buildMoment, buildPerson, buildTrip } from '../../../test/fixtures/records';
import {
  advanceTime,
  createSeededServices,
  listFiles,
  listPersonNames,
  restartStore,
  startPersistentStore,
} from '../../../test/support/persistentStore';
import { createAppData } from '../../domain/data/appData';
import { addPerson, deletePeople } from '../actions/people';
import type { Store } from '../store';
import { UNDO_TIMEOUT_MS } from '../toasts';
import { createSnapshot } from './createSnapshot';
import { DAILY_SNAPSHOT_DELAY_MS } from './createSnapshotScheduler';
import { listSnapshots } from './listSnapshots';
import { MAX_SAFETY_SNAPSHOT_COUNT } from './pruneSnapshots';
import { restoreSnapshot } from './restoreSnapshot';

const DATA = createAppData({
  people: [buildPerson({ id: 'ana', name: 'Ana', notes: 'Two\nlines 🎉', photoUri: 'ana.jpg' })],
  moments: [buildMoment({ personId: 'ana' }), buildMoment({ personId: 'ana' })],
  trips: [buildTrip()],
});

async function startWithData() {
  const services = await createSeededServices(DATA);
  return { services, store: await startPersistentStore(services) };
}

async function startWithSnapshot() {
  const { services, store } = await startWithData();
  await createSnapshot(store, 'beforeImport');
  return { services, store };
}

async function restoreOldestSnapshot(store: Store): Promise<void> {
  const snapshot = (await listSnapshots(store)).at(-1);
  if (!snapshot) throw new Error('There is no snapshot to restore');
  await restoreSnapshot(store, snapshot);
}

async function addPersonOn(store: Store, date: string): Promise<void> {
  store.state.today = date;
  addPerson(store, { name: date });
  await advanceTime(DAILY_SNAPSHOT_DELAY_MS);
}

beforeEach(() => jest.useFakeTimers());

describe('a daily snapshot', () => {
  test('is not written on a day without a change', async () => {
    const { services, store } = await startWithData();

    services.appLifecycle.emitState('background');
    await advanceTime(DAILY_SNAPSHOT_DELAY_MS);

    expect(await listSnapshots(store)).toEqual([]);
  });

  test('is written after the first change of a day, with its counts', async () => {
    const { store } = await startWithData();

    await addPersonOn(store, '2027-01-11');

    expect(await listSnapshots(store)).toMatchObject([
      { reason: 'daily', date: '2027-01-11', personCount: 2, momentCount: 2 },
    ]);
  });

  test('is replaced with the latest data when the app moves to the background', async () => {
    const { services, store } = await startWithData();
    await addPersonOn(store, '2027-01-11');
    await addPersonOn(store, '2027-01-11');

    services.appLifecycle.emitState('background');

    expect(await listSnapshots(store)).toMatchObject([{ date: '2027-01-11', personCount: 3 }]);
  });

  test('is written after a restart when the process ended before it', async () => {
    const { services, store } = await startWithData();
    addPerson(store, { name: 'Ben' });
    await advanceTime();

    const restartedStore = await restartStore(services);
    await advanceTime(DAILY_SNAPSHOT_DELAY_MS);

    expect(await listSnapshots(restartedStore)).toMatchObject([{ personCount: 2 }]);
  });

  test('is not replaced by one without people or trips', async () => {
    const services = createFakeServices();
    const store = await startPersistentStore(services);
    await addPersonOn(store, '2027-01-11');

    deletePeople(store, [...store.state.data.people.keys()]);
    services.appLifecycle.emitState('background');

    expect(await listSnapshots(store)).toMatchObject([{ personCount: 1 }]);
  });

  test('is kept for the last 7 days with a change', async () => {
    const { store } = await startWithData();

    for (let day = 11; day <= 19; day += 1) await addPersonOn(store, `2027-01-${day}`);

    const days = (await listSnapshots(store)).map(({ date }) => date.slice(8));
    expect(days).toEqual(['19', '18', '17', '16', '15', '14', '13']);
  });

  test('is not displaced by snapshots before imports', async () => {
    const { store } = await startWithData();
    await addPersonOn(store, '2027-01-11');

    for (let count = 0; count < 10; count += 1) await createSnapshot(store, 'beforeImport');

    expect((await listSnapshots(store)).at(-1)?.reason).toBe('daily');
  });
});

test('a photo in the snapshot directory is deleted with the last snapshot that needs it', async () => {
  const { store } = await startWithSnapshot();
  deletePeople(store, ['ana']);
  await advanceTime(UNDO_TIMEOUT_MS);

  for (let count = 0; count < MAX_SAFETY_SNAPSHOT_COUNT; count += 1) {
    await createSnapshot(store, 'beforeImport');
  }

  expect(await listFiles(store, 'snapshots')).not.toContain('ana.jpg');
});

test.each(['1.records.jsonl', '1.summary.json'])(
  'listSnapshots omits a snapshot whose %s is truncated',
  async (name) => {
    const { services, store } = await startWithSnapshot();
    const file = { directory: 'snapshots', name } as const;
    const bytes = await services.fileStorage.readBytes(file);

    await services.fileStorage.writeBytes(file, bytes.subarray(0, -1));

    expect(await listSnapshots(store)).toEqual([]);
  },
);

test('createSnapshot rejects and leaves no file when a write fails', async () => {
  const { services, store } = await startWithData();
  jest.spyOn(services.fileStorage, 'writeText').mockRejectedValue(new Error('Disk full'));

  await expect(createSnapshot(store, 'beforeImport')).rejects.toThrow('Disk full');

  expect(await listFiles(store, 'snapshots')).toEqual([]);
});

describe('restoreSnapshot', () => {
  test('persists every record and the photo of a deleted person', async () => {
    const { services, store } = await startWithSnapshot();
    deletePeople(store, ['ana']);
    await advanceTime(UNDO_TIMEOUT_MS);

    await restoreOldestSnapshot(store);

    const restartedStore = await restartStore(services);
    expect(restartedStore.state.data).toEqual(DATA);
    expect(await listFiles(restartedStore, 'photos')).toEqual(['ana.jpg']);
  });

  test('first saves the current data as a snapshot', async () => {
    const { store } = await startWithSnapshot();
    addPerson(store, { name: 'Ben' });

    await restoreOldestSnapshot(store);

    expect((await listSnapshots(store))[0]).toMatchObject({
      reason: 'beforeRestore',
      personCount: 2,
    });
  });

  test('changes nothing when the current data cannot be saved first', async () => {
    const { services, store } = await startWithSnapshot();
    addPerson(store, { name: 'Ben' });
    jest.spyOn(services.fileStorage, 'openWriter').mockRejectedValue(new Error('Disk full'));

    await expect(restoreOldestSnapshot(store)).rejects.toThrow('Disk full');

    expect(listPersonNames(store)).toEqual(['Ana', 'Ben']);
  });

  test('restores the photo of the snapshot that its own safety snapshot displaces', async () => {
    const { store } = await startWithSnapshot();
    deletePeople(store, ['ana']);
    await advanceTime(UNDO_TIMEOUT_MS);
    for (let count = 1; count < MAX_SAFETY_SNAPSHOT_COUNT; count += 1) {
      await createSnapshot(store, 'beforeImport');
    }

    await restoreOldestSnapshot(store);

    expect(await listFiles(store, 'photos')).toEqual(['ana.jpg']);
  });

  test('clears photoUri when the photo file is lost', async () => {
    const { services, store } = await startWithSnapshot();
    services.fileStorage.files.delete('photos/ana.jpg');

    await restoreOldestSnapshot(store);

    expect(store.state.data.people.get('ana')?.photoUri).toBeNull();
  });
});
