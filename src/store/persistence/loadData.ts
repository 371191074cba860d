import { ref } from 'valtio';

import type { Store } from '../store';
import { readStoredState } from './readStoredState';

export async function loadData({ state, services, persistence }: Store): Promise<void> {
  try {
    const { storedState, index } = await readStoredState(services.keyValueStorage);
    persistence.index = index;
    persistence.committedState = storedState;
    if (storedState) {
      state.data = ref(storedState.data);
      state.deviceState = ref(storedState.deviceState);
    }
    state.loadStatus = 'ready';
  } catch {
    state.loadStatus = 'failed';
  }
}
