import { ref } from 'valtio';

import { EMPTY_APP_DATA } from '../../domain/data/appData';
import { DEFAULT_DEVICE_STATE } from '../../domain/settings/deviceState';
import { applyChange, updateDeviceState } from '../changes';
import { cleanUpFiles } from '../persistence/cleanUpFiles';
import { flushWrites } from '../persistence/flushWrites';
import { trackExistingPhotos } from '../photos/cleanUpPhotos';
import { updatePendingWork } from '../persistence/persistenceState';
import type { Store } from '../store';

/**
 * Erases every record, photo, snapshot, draft and cached file, without Undo. Resolves to `false`
 * when a write or a deletion failed; the erase then continues after the next successful write.
 */
export async function eraseAllData(store: Store): Promise<boolean> {
  store.state.toasts = ref([]);
  applyChange(store, EMPTY_APP_DATA);
  updateDeviceState(store, DEFAULT_DEVICE_STATE);
  // One commit holds the empty data and this flag, so a restart finishes an interrupted erase.
  updatePendingWork(store.persistence, { isErasePending: true, snapshotDueDate: null });
  await trackExistingPhotos(store);
  return (await flushWrites(store)) && cleanUpFiles(store);
}
