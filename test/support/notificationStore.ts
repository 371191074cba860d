import { type AppRecords, createAppData } from '../../src/domain/data/appData';
import { applyChange } from '../../src/store/changes';
import { createStore } from '../../src/store/createStore';
import type { Store } from '../../src/store/store';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';

export function createPermittedServices(): FakeServices {
  const services = createFakeServices();
  services.notificationScheduler.permission = 'granted';
  return services;
}

/** Returns a loaded store without persistence. */
export function createLoadedStore(services: FakeServices, records: Partial<AppRecords>): Store {
  const store = createStore(services);
  applyChange(store, createAppData(records));
  store.state.loadStatus = 'ready';
  return store;
}

export function listScheduledTitles({ notificationScheduler }: FakeServices): string[] {
  return [...notificationScheduler.scheduled.values()]
    .sort((first, second) => first.triggerTime - second.triggerTime)
    .map(({ title }) => title);
}

/** Moves the clock to `now`, and removes and returns what the system would have delivered. */
export function deliverNotifications({ clock, notificationScheduler }: FakeServices, now: Date) {
  clock.now = now;
  const dueNotifications = [...notificationScheduler.scheduled.values()].filter(
    ({ triggerTime }) => triggerTime <= now.getTime(),
  );
  for (const { id } of dueNotifications) notificationScheduler.scheduled.delete(id);
  return dueNotifications;
}
