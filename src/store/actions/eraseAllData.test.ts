import { buildCircle, buildPerson } from '../../../test/fixtures/records';
import {
  advanceTime,
  createSeededServices,
  restartStore,
  startPersistentStore,
} from '../../../test/support/persistentStore';
import { BUILT_IN_CIRCLES } from '../../domain/circles/circle';
import { createAppData, EMPTY_APP_DATA } from '../../domain/data/appData';
import { flushWrites } from '../persistence/flushWrites';
import { savePhoto } from '../photos/savePhoto';
import { createSnapshot } from '../snapshots/createSnapshot';
import { listSnapshots } from '../snapshots/listSnapshots';
import { eraseAllData } from './eraseAllData';
import { addPerson, deletePeople } from './people';

async function startPopulatedStore() {
  const people = [buildPerson({ id: 'ana', photoUri: 'ana.jpg' }), buildPerson({ id: 'ben' })];
  const circles = [...BUILT_IN_CIRCLES, buildCircle()];
  const services = await createSeededServices(createAppData({ people, circles }));
  const store = await startPersistentStore(services);
  await createSnapshot(store, 'beforeImport');
  await savePhoto(store, 'file:///gallery/abandoned.heic');
  await services.fileStorage.writeText({ directory: 'drafts', name: 'person.json' }, '{}');
  await services.fileStorage.writeText({ directory: 'cache', name: 'backup.json' }, '{}');
  return { services, store };
}

beforeEach(() => jest.useFakeTimers());

test('eraseAllData leaves only the built-in circles after a restart', async () => {
  const { services, store } = await startPopulatedStore();

  await eraseAllData(store);

  expect((await restartStore(services)).state.data).toEqual(EMPTY_APP_DATA);
});

test('eraseAllData deletes every photo, snapshot, draft and cached file', async () => {
  const { services, store } = await startPopulatedStore();

  await eraseAllData(store);

  expect([...services.fileStorage.files.keys()]).toEqual([]);
});

test('eraseAllData leaves no erased name in the storage', async () => {
  const { services, store } = await startPopulatedStore();

  await eraseAllData(store);

  expect([...services.keyValueStorage.values.values()].join()).not.toContain('Mara');
});

test('eraseAllData ends a pending Undo', async () => {
  const { store } = await startPopulatedStore();
  deletePeople(store, ['ana']);

  await eraseAllData(store);

  expect(store.state.toasts).toEqual([]);
});

test('eraseAllData clears delivered notifications', async () => {
  const { services, store } = await startPopulatedStore();
  const clearDelivered = jest.spyOn(services.notificationScheduler, 'clearDelivered');

  await eraseAllData(store);

  expect(clearDelivered).toHaveBeenCalled();
});

test('eraseAllData deletes a snapshot that was being written when it started', async () => {
  const { services, store } = await startPopulatedStore();

  await Promise.all([
    createSnapshot(store, 'beforeImport'),
    Promise.resolve(store).then(eraseAllData),
  ]);

  expect([...services.fileStorage.files.keys()]).toEqual([]);
});

test('an erase whose write failed finishes after Retry', async () => {
  const { services, store } = await startPopulatedStore();
  services.keyValueStorage.maxTotalByteCount = 0;
  expect(await eraseAllData(store)).toBe(false);

  services.keyValueStorage.maxTotalByteCount = Infinity;
  await flushWrites(store);
  await advanceTime();

  expect([...services.fileStorage.files.keys()]).toEqual([]);
});

test('an erase whose file deletion failed offers no snapshot', async () => {
  const { services, store } = await startPopulatedStore();
  jest.spyOn(services.fileStorage, 'clearDirectory').mockRejectedValue(new Error('Busy'));

  await eraseAllData(store);

  expect(await listSnapshots(store)).toEqual([]);
});

test('a snapshot made after an erase survives a restart', async () => {
  const { services, store } = await startPopulatedStore();
  await eraseAllData(store);

  addPerson(store, { name: 'Cleo' });
  await createSnapshot(store, 'beforeImport');

  expect(await listSnapshots(await restartStore(services))).toMatchObject([{ personCount: 1 }]);
});
