import { InvalidBackupError } from '../../domain/backup/backupErrors';
import { BACKUP_LIMITS } from '../../domain/backup/backupLimits';
import type { BackupWarning } from '../../domain/backup/backupWarning';
import { formatByteCount } from '../../domain/backup/formatByteCount';
import type { AppRecords } from '../../domain/data/appData';
import type { Timestamp } from '../../domain/dates/calendarDate';
import { createTaskRunner, type TaskOptions } from '../../domain/tasks/taskRunner';
import type { EmbeddedPhoto } from '../../formats/backup/createBackupParser';
import type { ValidBackup } from '../../formats/backup/validateBackup';
import type { PickedFile } from '../../services/filePicker';
import { createPhotoName } from '../photos/savePhoto';
import type { Store } from '../store';
import { checkFreeSpace } from './checkFreeSpace';
import { deleteUnusedFiles } from '../files/deleteUnusedFiles';
import { type BackupFile, readBackupFile } from './readBackupFile';
import { getStagedPhotoLocation, stagePhoto } from './stagePhoto';

/** A valid backup whose photos are in the cache. Pass it to `importBackup` or discard it. */
export interface StagedBackup {
  exportedAt: Timestamp;
  /** Each `photoUri` is the generated name of a staged photo, or `null`. */
  records: AppRecords;
  warnings: BackupWarning[];
}

/** Returns `null` when the user cancels. Throws `InvalidBackupError` for an oversized file. */
export async function pickBackupFile({ services }: Store): Promise<PickedFile | null> {
  const result = await services.filePicker.pickFile(BACKUP_LIMITS.fileByteCount);
  if (result.status === 'tooLarge') {
    const limit = formatByteCount(BACKUP_LIMITS.fileByteCount);
    throw new InvalidBackupError(`It’s larger than ${limit}.`);
  }
  return result.status === 'picked' ? result : null;
}

/**
 * Validates the whole file without changing any data, and deletes it. A failure or a cancellation
 * also deletes the photos staged so far.
 */
export async function stageBackup(
  store: Store,
  backupFile: BackupFile,
  options: TaskOptions = {},
): Promise<StagedBackup> {
  const createdFileNames: string[] = [];
  // By person index. `null` marks an undecodable photo.
  const photoFileNames = new Map<number, string | null>();

  async function stageEmbeddedPhoto({ personIndex, base64 }: EmbeddedPhoto): Promise<void> {
    const fileName = createPhotoName(store);
    createdFileNames.push(fileName);
    const isImage = await stagePhoto(store, base64, fileName);
    photoFileNames.set(personIndex, isImage ? fileName : null);
    if (!isImage) await deleteStagedPhotos(store, [fileName]);
  }

  try {
    await checkFreeSpace(store, backupFile.byteCount);
    const runner = createTaskRunner(options);
    const backup = await readBackupFile(store, backupFile, stageEmbeddedPhoto, runner);
    return attachPhotos(backup, photoFileNames);
  } catch (error) {
    await deleteStagedPhotos(store, createdFileNames);
    throw error;
  } finally {
    await deleteUnusedFiles(store, [backupFile.file]);
  }
}

/** Deletes the photos that are still in the cache. Never rejects. */
export async function discardStagedBackup(store: Store, backup: StagedBackup): Promise<void> {
  await deleteStagedPhotos(store, listStagedPhotoNames(backup));
}

export function listStagedPhotoNames(backup: StagedBackup): string[] {
  return backup.records.people.flatMap(({ photoUri }) => photoUri ?? []);
}

function deleteStagedPhotos(store: Store, fileNames: readonly string[]): Promise<void> {
  return deleteUnusedFiles(store, fileNames.map(getStagedPhotoLocation));
}

function attachPhotos(
  backup: ValidBackup,
  photoFileNames: ReadonlyMap<number, string | null>,
): StagedBackup {
  const warnings = [...backup.warnings];
  const people = backup.records.people.map((person, personIndex) => {
    const fileName = photoFileNames.get(personIndex);
    if (fileName === null) {
      warnings.push({ kind: 'undecodablePhoto', personName: person.name });
    } else if (fileName === undefined && person.photoUri) {
      warnings.push({ kind: 'missingPhoto', personName: person.name });
    }
    return { ...person, photoUri: fileName ?? null };
  });
  return { exportedAt: backup.exportedAt, records: { ...backup.records, people }, warnings };
}
