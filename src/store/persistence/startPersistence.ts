import { subscribe } from 'valtio';

import type { Store } from '../store';
import { flushWrites } from './flushWrites';
import { loadData } from './loadData';

/** Loads the data, then persists every change. Returns a stop function. */
export function startPersistence(store: Store): () => void {
  const { state } = store;
  let { data, deviceState } = state;
  void loadData(store);
  return subscribe(state, () => {
    if (state.data === data && state.deviceState === deviceState) return;
    ({ data, deviceState } = state);
    void flushWrites(store);
  });
}
