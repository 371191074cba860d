import type { Store } from '../store';
import { pruneSnapshots } from './pruneSnapshots';
import type { SnapshotReason } from './snapshot';
import { writeSnapshot } from './writeSnapshot';

/** Saves the current data, if there is any. Rejects when the snapshot could not be written. */
export function createSnapshot(store: Store, reason: SnapshotReason): Promise<void> {
  return store.persistence.fileQueue.runTask(async () => {
    await writeSnapshot(store, reason);
    await pruneSnapshots(store.services.fileStorage);
  });
}
