import { ref } from 'valtio';

import type { AppData } from '../../domain/data/appData';
import { putPeople } from '../../domain/data/mutations';
import { applyChange } from '../changes';
import { flushWrites } from '../persistence/flushWrites';
import { replaceUnreadableData } from '../persistence/replaceUnreadableData';
import { getPhotoLocation } from '../photos/savePhoto';
import type { Store } from '../store';
import { pruneSnapshots } from './pruneSnapshots';
import { getSnapshotFile, type Snapshot } from './snapshot';
import { readSnapshotRecords } from './snapshotRecords';
import { writeSnapshot } from './writeSnapshot';

/**
 * Replaces all data with the content of `snapshot`, after saving loaded data as another snapshot.
 * It also works from the recovery screen. A rejection leaves the current data unchanged.
 */
export function restoreSnapshot(store: Store, snapshot: Snapshot): Promise<void> {
  const { state, persistence, services } = store;
  return persistence.fileQueue.runTask(async () => {
    const records = await readSnapshotRecords(services.fileStorage, snapshot);
    if (state.loadStatus !== 'ready') {
      await replaceUnreadableData(store, await restorePhotos(store, records));
      return;
    }
    await writeSnapshot(store, 'beforeRestore');
    const data = await restorePhotos(store, records);
    // An Undo of an earlier change does not apply to the restored data.
    state.toasts = ref([]);
    applyChange(store, data);
    // Pruning can delete `snapshot` itself, so it waits until the restored data is persisted.
    if (await flushWrites(store)) await pruneSnapshots(services.fileStorage);
  });
}

/** Moves the photos of `data` to the photo directory. Returns `data` without any lost photo. */
async function restorePhotos({ services, persistence }: Store, data: AppData): Promise<AppData> {
  const { fileStorage } = services;
  const availableNames = new Set(await fileStorage.listFileNames('photos'));
  const snapshotFileNames = new Set(await fileStorage.listFileNames('snapshots'));
  for (const { photoUri } of data.people.values()) {
    if (!photoUri || availableNames.has(photoUri) || !snapshotFileNames.has(photoUri)) continue;
    // If the restore fails later, clean-up moves the file back.
    persistence.photoCleanupCandidates.add(photoUri);
    await fileStorage.moveFile(getSnapshotFile(photoUri), getPhotoLocation(photoUri));
    availableNames.add(photoUri);
  }
  const peopleWithLostPhoto = [...data.people.values()]
    .filter(({ photoUri }) => photoUri !== null && !availableNames.has(photoUri))
    .map((person) => ({ ...person, photoUri: null }));
  return putPeople(data, peopleWithLostPhoto);
}
