import { ref } from 'valtio';

import { EMPTY_APP_DATA } from '../../domain/data/appData';
import { NewerSchemaVersionError } from '../../domain/data/migrations';
import { DEFAULT_DEVICE_STATE } from '../../domain/settings/deviceState';
import { trackExistingPhotos } from '../photos/cleanUpPhotos';
import { readSnapshots } from '../snapshots/listSnapshots';
import type { Store } from '../store';
import { deleteErasedFiles } from './finishErase';
import { NO_PENDING_WORK } from './manifest';
import { readStoredState } from './readStoredState';
import { removeUnreferencedPages } from './storageIndex';
import type { StoredState } from './storedState';

const FIRST_START_STATE: StoredState = {
  data: EMPTY_APP_DATA,
  deviceState: DEFAULT_DEVICE_STATE,
  pendingWork: NO_PENDING_WORK,
};

/** Reads the stored data and sets `loadStatus`. It never rejects, and does nothing once `ready`. */
export function loadData(store: Store): Promise<void> {
  const { state, persistence } = store;
  return persistence.storageQueue.runTask(async () => {
    if (state.loadStatus === 'ready') return;
    try {
      await readAndOpenData(store);
    } catch (error) {
      persistence.index = null;
      state.loadStatus = error instanceof NewerSchemaVersionError ? 'newerVersion' : 'failed';
    }
  });
}

export function openStoredState({ state, persistence }: Store, storedState: StoredState): void {
  persistence.committedState = storedState;
  persistence.pendingWork = storedState.pendingWork;
  state.data = ref(storedState.data);
  state.deviceState = ref(storedState.deviceState);
  state.loadStatus = 'ready';
}

async function readAndOpenData(store: Store): Promise<void> {
  const { state, services, persistence } = store;
  const [{ storedState, index }] = await Promise.all([
    readStoredState(services.keyValueStorage),
    // Before the first screen, no editor or import can have saved a photo.
    trackExistingPhotos(store),
  ]);
  persistence.index = index;

  // Android deletes a database that it cannot open, so empty storage does not prove a first start.
  if (!storedState && (await readSnapshots(services.fileStorage)).length > 0) {
    state.loadStatus = 'missing';
    return;
  }
  if (storedState?.pendingWork.isErasePending) {
    // An erased draft must be gone before a screen can offer it. `finishErase` retries a failure.
    await deleteErasedFiles(services).catch(() => undefined);
  }
  openStoredState(store, storedState ?? FIRST_START_STATE);
  await removeUnreferencedPages(services.keyValueStorage, index);
}
