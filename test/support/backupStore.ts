import { type AppRecords, createAppData } from '../../src/domain/data/appData';
import type { TaskOptions } from '../../src/domain/tasks/taskRunner';
import { stageBackup, type StagedBackup } from '../../src/store/backup/stageBackup';
import { applyChange } from '../../src/store/changes';
import { createStore } from '../../src/store/createStore';
import { loadData } from '../../src/store/persistence/loadData';
import type { Store } from '../../src/store/store';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';

export interface BackupStore extends Store {
  readonly services: FakeServices;
}

export async function createBackupStore(records: Partial<AppRecords> = {}): Promise<BackupStore> {
  const services = createFakeServices();
  const store = { ...createStore(services), services };
  await loadData(store);
  applyChange(store, createAppData(records));
  return store;
}

/** Stages `content` as if the user had picked a file that holds it. */
export async function stageContent(
  store: Store,
  content: string | Uint8Array,
  options?: TaskOptions,
): Promise<StagedBackup> {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const file = { directory: 'cache', name: 'picked' } as const;
  await store.services.fileStorage.writeBytes(file, bytes);
  return stageBackup(store, { file, byteCount: bytes.length }, options);
}
