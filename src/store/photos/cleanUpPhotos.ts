import type { DataChange } from '../../domain/data/revertChange';
import type { FileStorage } from '../../services/fileStorage';
import { listDraftPhotoNames } from '../drafts/listDraftPhotoNames';
import { flushWrites } from '../persistence/flushWrites';
import { readSnapshots } from '../snapshots/listSnapshots';
import { getSnapshotFile } from '../snapshots/snapshot';
import type { Store } from '../store';
import { listPhotoNames } from './listPhotoNames';
import { getPhotoLocation } from './savePhoto';

/** Makes every photo file a candidate for clean-up. No editor or import may be in progress. */
export async function trackExistingPhotos({ services, persistence }: Store): Promise<void> {
  // Without the list, orphaned photos remain until the next start.
  const names = await services.fileStorage.listFileNames('photos').catch(() => []);
  for (const name of names) persistence.photoCleanupCandidates.add(name);
}

/** Makes each photo that a person lost in `change` a candidate for clean-up. */
export function trackReleasedPhotos(store: Store, { before, after }: DataChange): void {
  if (before.people === after.people) return;
  for (const { id, photoUri } of before.people.values()) {
    if (photoUri && after.people.get(id)?.photoUri !== photoUri) {
      store.persistence.photoCleanupCandidates.add(photoUri);
    }
  }
}

/**
 * Removes each candidate that neither the persisted data, an Undo toast nor the draft references.
 * The caller must be a task of `fileQueue`.
 */
export async function cleanUpPhotos(store: Store): Promise<void> {
  const { photoCleanupCandidates } = store.persistence;
  const { fileStorage } = store.services;
  if (photoCleanupCandidates.size === 0) return;

  for (const name of listPhotoNames(store.state.data)) photoCleanupCandidates.delete(name);
  const undoPhotoNames = new Set(
    store.state.toasts.flatMap(({ change }) => (change ? listPhotoNames(change.before) : [])),
  );
  const unusedNames = [...photoCleanupCandidates].filter((name) => !undoPhotoNames.has(name));
  if (unusedNames.length === 0 || !(await flushWrites(store))) return;

  const draftPhotoNames = new Set(await listDraftPhotoNames(store));
  const snapshots = await readSnapshots(fileStorage);
  const snapshotPhotoNames = new Set(snapshots.flatMap(({ photoNames }) => photoNames));
  for (const name of unusedNames) {
    // The editor owns a draft's photo, so that file only stops being a candidate.
    if (!draftPhotoNames.has(name)) {
      if (snapshotPhotoNames.has(name)) await movePhotoToSnapshots(fileStorage, name);
      else await fileStorage.deleteFile(getPhotoLocation(name));
    }
    photoCleanupCandidates.delete(name);
  }
}

async function movePhotoToSnapshots(fileStorage: FileStorage, name: string): Promise<void> {
  const source = getPhotoLocation(name);
  if ((await fileStorage.getSize(source)) === null) return;
  await fileStorage.deleteFile(getSnapshotFile(name));
  await fileStorage.moveFile(source, getSnapshotFile(name));
}
