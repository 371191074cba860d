import { flushWrites } from '../persistence/flushWrites';
import { updatePendingWork } from '../persistence/persistenceState';
import type { Store } from '../store';
import { pruneSnapshots } from './pruneSnapshots';
import { writeSnapshot } from './writeSnapshot';

/**
 * If the data has changed since the last daily snapshot, writes one for the date of that change,
 * which replaces an earlier one of that date. After a rejection the snapshot is still due.
 */
export function createDailySnapshot(store: Store): Promise<void> {
  const { state, persistence, services } = store;
  return persistence.fileQueue.runTask(async () => {
    const { snapshotDueDate } = persistence.pendingWork;
    // While writes fail, the records need any free space more than a snapshot does.
    if (snapshotDueDate === null || state.hasWriteFailed) return;
    const { data } = state;
    await writeSnapshot(store, 'daily', snapshotDueDate);
    await pruneSnapshots(services.fileStorage);
    if (state.data !== data) return;
    updatePendingWork(persistence, { snapshotDueDate: null });
    await flushWrites(store);
  });
}
