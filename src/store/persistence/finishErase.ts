import type { Services } from '../../services/services';
import type { Store } from '../store';
import { flushWrites } from './flushWrites';
import { updatePendingWork } from './persistenceState';

/**
 * If an erase is pending, persists it, deletes its files and records that it is complete. After a
 * rejection it is still pending. The caller must be a task of `fileQueue`.
 */
export async function finishErase(store: Store): Promise<void> {
  const { persistence, services } = store;
  if (!persistence.pendingWork.isErasePending) return;
  if (!(await flushWrites(store))) throw new Error('Could not persist the erased data');
  await deleteErasedFiles(services);

  updatePendingWork(persistence, { isErasePending: false });
  if (await flushWrites(store)) return;
  updatePendingWork(persistence, { isErasePending: true });
  throw new Error('Could not persist isErasePending = false');
}

/** Photos are not included: without records, snapshots and drafts, photo clean-up deletes them. */
export async function deleteErasedFiles(services: Services): Promise<void> {
  await services.fileStorage.clearDirectory('snapshots');
  await services.fileStorage.clearDirectory('drafts');
  await services.fileStorage.clearDirectory('cache');
  // A notification that cannot be cleared must not keep the erase pending, which blocks snapshots.
  await services.notificationScheduler.clearDelivered().catch(() => undefined);
}
