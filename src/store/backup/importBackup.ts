import { getImportedRecords, type ImportMode } from '../../domain/backup/importMode';
import { createAppData, toAppRecords } from '../../domain/data/appData';
import { createTaskRunner, type TaskOptions, type TaskRunner } from '../../domain/tasks/taskRunner';
import { applyChange, updateDeviceState } from '../changes';
import { flushWrites } from '../persistence/flushWrites';
import { getPhotoLocation } from '../photos/savePhoto';
import { createSnapshot } from '../snapshots/createSnapshot';
import type { Store } from '../store';
import { deleteUnusedFiles } from '../files/deleteUnusedFiles';
import { discardStagedBackup, listStagedPhotoNames, type StagedBackup } from './stageBackup';
import { getStagedPhotoLocation } from './stagePhoto';

/** The fraction of the progress that moving the photos takes. */
const MOVE_FRACTION = 0.8;

/**
 * Applies `backup` as one change, and consumes it whatever the outcome. A rejection means that no
 * data changed. Resolves to whether the change is persisted: `false` leaves it in memory, where
 * the usual retry of a failed write applies.
 */
export async function importBackup(
  store: Store,
  backup: StagedBackup,
  mode: ImportMode,
  options: TaskOptions = {},
): Promise<boolean> {
  const runner = createTaskRunner(options);
  const photoNames = listStagedPhotoNames(backup);
  try {
    await movePhotos(store, photoNames, runner);
    await createSnapshot(store, 'beforeImport');
    // Once the progress is 1, a cancellation has no effect.
    await runner.yieldNow(1);
  } catch (error) {
    await discardStagedBackup(store, backup);
    await deletePhotos(store, photoNames);
    throw error;
  }

  const records = getImportedRecords(toAppRecords(store.state.data), backup.records, mode);
  applyChange(store, createAppData(records));
  // After a replacement, the imported file holds everything that the device does.
  if (mode === 'replace') updateDeviceState(store, { firstUnexportedChangeAt: null });
  const isPersisted = await flushWrites(store);

  const usedPhotoNames = new Set(records.people.map(({ photoUri }) => photoUri));
  await deletePhotos(
    store,
    photoNames.filter((name) => !usedPhotoNames.has(name)),
  );
  return isPersisted;
}

async function movePhotos(
  { services }: Store,
  fileNames: readonly string[],
  runner: TaskRunner,
): Promise<void> {
  for (const [index, name] of fileNames.entries()) {
    await services.fileStorage.moveFile(getStagedPhotoLocation(name), getPhotoLocation(name));
    if (runner.isYieldDue()) await runner.yieldNow((index / fileNames.length) * MOVE_FRACTION);
  }
  await runner.yieldNow(MOVE_FRACTION);
}

function deletePhotos(store: Store, fileNames: readonly string[]): Promise<void> {
  return deleteUnusedFiles(store, fileNames.map(getPhotoLocation));
}
