import { type AppRecords, createAppData } from '../../src/domain/data/appData';
import { applyChange } from '../../src/store/changes';
import { createStore } from '../../src/store/createStore';
import { loadData } from '../../src/store/persistence/loadData';
import type { Store } from '../../src/store/store';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';

interface TestStore extends Store {
  readonly services: FakeServices;
}

/** Returns a loaded store over fake services, without background subscriptions. */
export async function createTestStore(records: Partial<AppRecords> = {}): Promise<TestStore> {
  const services = createFakeServices();
  const store = { ...createStore(services), services };
  await loadData(store);
  applyChange(store, createAppData(records));
  return store;
}
