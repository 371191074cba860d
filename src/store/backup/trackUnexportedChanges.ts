import { subscribe } from 'valtio';

import { getTimestamp, updateDeviceState } from '../changes';
import type { Store } from '../store';

/** Maintains `deviceState.firstUnexportedChangeAt`. Returns a stop function. */
export function trackUnexportedChanges(store: Store): () => void {
  const { state } = store;
  let previousData = state.data;

  function recordChange(): void {
    const { data, deviceState, loadStatus } = state;
    const isChanged = data !== previousData;
    previousData = data;
    if (!isChanged || loadStatus !== 'ready') return;

    const hasRecords = data.people.size > 0 || data.trips.length > 0;
    const firstUnexportedChangeAt = hasRecords
      ? (deviceState.firstUnexportedChangeAt ?? getTimestamp(store))
      : null;
    if (firstUnexportedChangeAt !== deviceState.firstUnexportedChangeAt) {
      updateDeviceState(store, { firstUnexportedChangeAt });
    }
  }

  // Synchronous, so that the data assigned during loading is not mistaken for a change.
  return subscribe(state, recordChange, true);
}
