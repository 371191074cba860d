import type { AppData } from '../../domain/data/appData';
import { DEFAULT_DEVICE_STATE } from '../../domain/settings/deviceState';
import type { Store } from '../store';
import { commitToStore } from './flushWrites';
import { openStoredState } from './loadData';
import { NO_PENDING_WORK } from './manifest';

/**
 * Overwrites stored data that is unreadable or missing, then opens the app with `data`. Call it only
 * after the user has confirmed. After a rejection, `loadStatus` is unchanged.
 */
export function replaceUnreadableData(store: Store, data: AppData): Promise<void> {
  return store.persistence.storageQueue.runTask(async () => {
    const { loadStatus } = store.state;
    if (loadStatus !== 'failed' && loadStatus !== 'missing') {
      throw new Error(`loadStatus must be "failed" or "missing", but is "${loadStatus}"`);
    }
    const storedState = { data, deviceState: DEFAULT_DEVICE_STATE, pendingWork: NO_PENDING_WORK };
    await commitToStore(store, storedState);
    openStoredState(store, storedState);
  });
}
