import type { Store } from '../store';
import { commitStoredState } from './commitStoredState';
import { readStorageIndex } from './storageIndex';
import { isSameStoredState, type StoredState } from './storedState';

/**
 * Resolves to `true` when the current state is persisted, and to `false` when the write failed or
 * the data is not loaded. It never rejects. Calling it after a failure retries the write.
 */
export function flushWrites(store: Store): Promise<boolean> {
  return store.persistence.storageQueue.runTask(async () => {
    if (store.state.loadStatus !== 'ready') return false;
    if (isStatePersisted(store)) return true;
    try {
      await commitToStore(store, getCurrentState(store));
      store.state.hasWriteFailed = false;
    } catch {
      store.state.hasWriteFailed = true;
    }
    return !store.state.hasWriteFailed;
  });
}

function isStatePersisted(store: Store): boolean {
  const { committedState } = store.persistence;
  return committedState !== null && isSameStoredState(committedState, getCurrentState(store));
}

/** Commits `storedState` to the store's storage. The caller must be a task of `storageQueue`. */
export async function commitToStore(store: Store, storedState: StoredState): Promise<void> {
  const { persistence, services } = store;
  persistence.committedState = null;
  persistence.index ??= await readStorageIndex(services.keyValueStorage);
  await commitStoredState(services.keyValueStorage, persistence.index, storedState);
  persistence.committedState = storedState;
}

function getCurrentState({ state, persistence }: Store): StoredState {
  return { data: state.data, deviceState: state.deviceState, pendingWork: persistence.pendingWork };
}
