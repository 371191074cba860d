import { createFakeServices } from '../../../test/fakes/fakeServices';
import { buildPerson } from '../../../test/fixtures/records';
import {
  advanceTime,
  createSeededServices,
  listFiles,
  listPersonNames,
  restartStore,
  startPersistentStore,
} from '../../../test/support/persistentStore';
import { createAppData, EMPTY_APP_DATA } from '../../domain/data/appData';
import { addPerson } from '../actions/people';
import { updateDeviceState } from '../changes';
import { createStore } from '../createStore';
import { createSnapshot } from '../snapshots/createSnapshot';
import { flushWrites } from './flushWrites';
import { loadData } from './loadData';
import { replaceUnreadableData } from './replaceUnreadableData';
import { startPersistence } from './startPersistence';

const DATA = createAppData({ people: [buildPerson({ name: 'Ana', photoUri: 'ana.jpg' })] });

beforeEach(() => jest.useFakeTimers());

test('a first start is ready and writes nothing', async () => {
  const services = createFakeServices();

  const store = await startPersistentStore(services);

  expect([store.state.loadStatus, services.keyValueStorage.values.size]).toEqual(['ready', 0]);
});

test('a change of the data survives a restart', async () => {
  const services = await createSeededServices(DATA);
  addPerson(await startPersistentStore(services), { name: 'Ben' });
  await advanceTime();

  expect(listPersonNames(await restartStore(services))).toEqual(['Ana', 'Ben']);
});

test('a change of the device state survives a restart', async () => {
  const services = createFakeServices();
  updateDeviceState(await startPersistentStore(services), { hasOfferedNotifications: true });
  await advanceTime();

  expect((await restartStore(services)).state.deviceState.hasOfferedNotifications).toBe(true);
});

test('changes in one tick share one commit', async () => {
  const services = await createSeededServices(DATA);
  const store = await startPersistentStore(services);
  const setItems = jest.spyOn(services.keyValueStorage, 'setItems');

  for (const name of ['Ben', 'Cleo', 'Dev']) addPerson(store, { name });
  await advanceTime();

  expect(setItems.mock.calls.filter(([entries]) => entries[0]?.[0] === 'manifest')).toHaveLength(1);
});

test('a change after the stop function is not written', async () => {
  const services = await createSeededServices(DATA);
  const store = createStore(services);
  const stop = startPersistence(store);
  await advanceTime();

  stop();
  addPerson(store, { name: 'Ben' });
  await advanceTime();

  expect(listPersonNames(await restartStore(services))).toEqual(['Ana']);
});

describe('when a write fails', () => {
  async function addPersonWithFullStorage() {
    const services = await createSeededServices(DATA);
    const store = await startPersistentStore(services);
    services.keyValueStorage.maxTotalByteCount = 0;
    addPerson(store, { name: 'Ben' });
    await advanceTime();
    return { services, store };
  }

  test('hasWriteFailed is set and the edit stays in memory', async () => {
    const { store } = await addPersonWithFullStorage();

    expect([store.state.hasWriteFailed, listPersonNames(store)]).toEqual([true, ['Ana', 'Ben']]);
  });

  test('flushWrites resolves to false while the storage is full', async () => {
    const { store } = await addPersonWithFullStorage();

    expect(await flushWrites(store)).toBe(false);
  });

  test('a return to the foreground retries the write', async () => {
    const { services, store } = await addPersonWithFullStorage();
    services.keyValueStorage.maxTotalByteCount = Infinity;

    services.appLifecycle.emitState('foreground');
    await advanceTime();

    expect(store.state.hasWriteFailed).toBe(false);
  });

  test('flushWrites persists the edit once there is space', async () => {
    const { services, store } = await addPersonWithFullStorage();
    services.keyValueStorage.maxTotalByteCount = Infinity;

    await flushWrites(store);

    expect(store.state.hasWriteFailed).toBe(false);
    expect(listPersonNames(await restartStore(services))).toEqual(['Ana', 'Ben']);
  });
});

describe.each<[string, (values: Map<string, string>) => unknown]>([
  ['a missing manifest', (values) => values.delete('manifest')],
  ['a truncated manifest', (values) => values.set('manifest', '{"schemaVersion":1,')],
  ['a manifest without pages', (values) => values.set('manifest', '{"schemaVersion":1}')],
  ['a missing page', (values) => values.delete('people:1')],
  ['a truncated page', (values) => values.set('people:1', '[{"id":')],
  ['a page that is not a list', (values) => values.set('people:1', '{}')],
  ['a page of other values', (values) => values.set('people:1', '[1]')],
  ['a page too large for Android', (values) => values.set('people:1', ' '.repeat(3_000_000))],
])('with %s', (_, damageValues) => {
  async function startDamagedStore() {
    const services = await createSeededServices(DATA);
    damageValues(services.keyValueStorage.values);
    const damagedValues = new Map(services.keyValueStorage.values);
    return { services, damagedValues, store: await startPersistentStore(services) };
  }

  test('loadStatus is failed', async () => {
    expect((await startDamagedStore()).store.state.loadStatus).toBe('failed');
  });

  test('no value and no photo is changed', async () => {
    const { services, damagedValues, store } = await startDamagedStore();

    addPerson(store, { name: 'Ben' });
    await flushWrites(store);
    await advanceTime(60_000);

    expect(services.keyValueStorage.values).toEqual(damagedValues);
    expect(await listFiles(store, 'photos')).toEqual(['ana.jpg']);
  });

  test('replaceUnreadableData makes the next start ready', async () => {
    const { services, store } = await startDamagedStore();

    await replaceUnreadableData(store, EMPTY_APP_DATA);

    expect((await restartStore(services)).state.loadStatus).toBe('ready');
  });
});

test('loadData opens the data after a temporary read failure', async () => {
  const services = await createSeededServices(DATA);
  jest.spyOn(services.keyValueStorage, 'getItems').mockRejectedValueOnce(new Error('Locked'));
  const store = await startPersistentStore(services);

  await loadData(store);

  expect([store.state.loadStatus, listPersonNames(store)]).toEqual(['ready', ['Ana']]);
});

test('loadData stays failed when iOS returns null after a failed read', async () => {
  const services = await createSeededServices(DATA);
  const getItems = jest.spyOn(services.keyValueStorage, 'getItems');
  getItems.mockRejectedValueOnce(new Error('Locked')).mockResolvedValue([null]);
  const store = await startPersistentStore(services);

  await loadData(store);

  expect(store.state.loadStatus).toBe('failed');
});

test('loadStatus is missing when the storage is empty and a snapshot exists', async () => {
  const services = await createSeededServices(DATA);
  await createSnapshot(await startPersistentStore(services), 'beforeImport');
  services.keyValueStorage.values.clear();

  expect((await restartStore(services)).state.loadStatus).toBe('missing');
});

describe('with data from a newer release', () => {
  async function startNewerStore() {
    const services = createFakeServices();
    services.keyValueStorage.values.set('manifest', '{"schemaVersion":999}');
    return startPersistentStore(services);
  }

  test('loadStatus is newerVersion', async () => {
    expect((await startNewerStore()).state.loadStatus).toBe('newerVersion');
  });

  test('replaceUnreadableData refuses to overwrite it', async () => {
    const replacement = replaceUnreadableData(await startNewerStore(), EMPTY_APP_DATA);

    await expect(replacement).rejects.toThrow('but is "newerVersion"');
  });
});
