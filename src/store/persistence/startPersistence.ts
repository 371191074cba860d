import { subscribe } from 'valtio';

import { trackReleasedPhotos } from '../photos/cleanUpPhotos';
import { createSnapshotScheduler } from '../snapshots/createSnapshotScheduler';
import type { Store } from '../store';
import { cleanUpFiles } from './cleanUpFiles';
import { flushWrites } from './flushWrites';
import { loadData } from './loadData';
import { updatePendingWork } from './persistenceState';

/**
 * Loads the data, then persists every change, writes daily snapshots and cleans up files.
 * Returns a stop function.
 */
export function startPersistence(store: Store): () => void {
  const { state, services, persistence } = store;
  const snapshotScheduler = createSnapshotScheduler(store);
  let observedState = { ...state };

  function handleStateChange(): void {
    const previousState = observedState;
    observedState = { ...state };
    if (state.loadStatus !== 'ready') return;

    const hasDataChanged = state.data !== previousState.data;
    if (hasDataChanged) {
      trackReleasedPhotos(store, { before: previousState.data, after: state.data });
      updatePendingWork(persistence, { snapshotDueDate: state.today });
    }
    if (hasDataChanged || state.deviceState !== previousState.deviceState) void flushWrites(store);
    snapshotScheduler.scheduleSnapshot();
    void cleanUpFiles(store);
  }

  // Synchronous notification tells loaded data, which is set before `ready`, from a change.
  const unsubscribe = subscribe(state, handleStateChange, true);
  // Retries a failed write before the process may end, and after the user has freed some space.
  const unsubscribeFromLifecycle = services.appLifecycle.subscribe(() => void flushWrites(store));
  void loadData(store);
  return () => {
    unsubscribe();
    unsubscribeFromLifecycle();
    snapshotScheduler.stop();
  };
}
