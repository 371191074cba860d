import { buildPerson } from '../../../test/fixtures/records';
import {
  createLoadedStore,
  createPermittedServices,
  listScheduledTitles,
} from '../../../test/support/notificationStore';
import { addPerson } from '../actions/people';
import { showToast } from '../toasts';
import { startNotificationSync, SYNC_DELAY_MS } from './startNotificationSync';

jest.useFakeTimers();

async function startSync() {
  const services = createPermittedServices();
  const store = createLoadedStore(services, {});
  const stopSync = startNotificationSync(store);
  await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);
  const listScheduled = jest.spyOn(services.notificationScheduler, 'listScheduled');
  return { services, store, stopSync, listScheduled };
}

test('the first synchronization follows start-up after the delay', async () => {
  const services = createPermittedServices();
  startNotificationSync(createLoadedStore(services, { people: [buildPerson()] }));
  await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS - 1);
  expect(listScheduledTitles(services)).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);
  expect(listScheduledTitles(services)).toEqual(['Time to catch up with Mara Test']);
});

test('changes in quick succession cause one synchronization', async () => {
  const { store, listScheduled } = await startSync();
  addPerson(store, { name: 'Ana' });
  await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS - 1);
  addPerson(store, { name: 'Ben' });
  await jest.advanceTimersByTimeAsync(2 * SYNC_DELAY_MS);
  expect(listScheduled).toHaveBeenCalledTimes(1);
});

test('going to the background applies a change without the delay', async () => {
  const { services, store } = await startSync();
  addPerson(store, { name: 'Ana' });
  services.appLifecycle.emitState('background');
  await jest.advanceTimersByTimeAsync(0);
  expect(listScheduledTitles(services)).toEqual(['Time to catch up with Ana']);
});

test('returning to the foreground synchronizes', async () => {
  const { services, listScheduled } = await startSync();
  services.appLifecycle.emitState('foreground');
  await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);
  expect(listScheduled).toHaveBeenCalledTimes(1);
});

test('a time zone change synchronizes', async () => {
  const { store, listScheduled } = await startSync();
  store.state.timeZone = 'Asia/Tokyo';
  await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);
  expect(listScheduled).toHaveBeenCalledTimes(1);
});

test('a toast does not synchronize', async () => {
  const { store, listScheduled } = await startSync();
  showToast(store, 'Saved');
  await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);
  expect(listScheduled).not.toHaveBeenCalled();
});

test('the stop function ends synchronization', async () => {
  const { store, stopSync, listScheduled } = await startSync();
  stopSync();
  addPerson(store, { name: 'Ana' });
  await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);
  expect(listScheduled).not.toHaveBeenCalled();
});
