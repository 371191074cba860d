import { cleanUpPhotos } from '../photos/cleanUpPhotos';
import type { Store } from '../store';
import { finishErase } from './finishErase';

/**
 * Finishes a pending erase and removes unused photos. It never rejects: it resolves to `false` when
 * work remains for a later call.
 */
export function cleanUpFiles(store: Store): Promise<boolean> {
  return store.persistence.fileQueue.runTask(async () => {
    if (store.state.loadStatus !== 'ready' || store.state.hasWriteFailed) return false;
    try {
      await finishErase(store);
      await cleanUpPhotos(store);
      return true;
    } catch {
      return false;
    }
  });
}
