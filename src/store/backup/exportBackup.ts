import { type BackupContents, countBackupContents } from '../../domain/backup/backupContents';
import type { BackupWarning } from '../../domain/backup/backupWarning';
import { type AppData, type AppRecords, toAppRecords } from '../../domain/data/appData';
import type { Timestamp } from '../../domain/dates/calendarDate';
import type { Person } from '../../domain/people/person';
import { createPhaseRunner } from '../../domain/tasks/taskPhases';
import type { TaskOptions, TaskRunner } from '../../domain/tasks/taskRunner';
import { RECORD_LIST_NAMES } from '../../formats/backup/backupFormat';
import { writeBackup } from '../../formats/backup/writeBackup';
import type { FileLocation } from '../../services/fileStorage';
import { getTimestamp } from '../changes';
import { writeTextFile } from '../files/writeTextFile';
import { getPhotoLocation } from '../photos/savePhoto';
import type { Store } from '../store';
import { checkFreeSpace } from './checkFreeSpace';
import { deleteUnusedFiles } from '../files/deleteUnusedFiles';
import { type BackupFile, readBackupFile } from './readBackupFile';

const FILE_NAME_PREFIX = 'keeper-backup-';
const ESTIMATED_RECORD_BYTE_COUNT = 1000;
const BASE64_SIZE_RATIO = 4 / 3;

/** A verified file in the cache directory. */
export interface ExportedBackup extends BackupFile {
  exportedAt: Timestamp;
  /** The data from which the file was written. */
  data: AppData;
  contents: BackupContents;
  warnings: BackupWarning[];
}

/** Writes all data to a file and reads it back. A failure or a cancellation leaves no file. */
export async function exportBackup(
  store: Store,
  options: TaskOptions = {},
): Promise<ExportedBackup> {
  const { data, today } = store.state;
  const exportedAt = getTimestamp(store);
  const file: FileLocation = { directory: 'cache', name: `${FILE_NAME_PREFIX}${today}.json` };

  await deletePreviousExports(store);
  const photoRunner = createPhaseRunner(options, 0, 0.05);
  const { people, photoByteCount, warnings } = await inspectPhotos(store, data, photoRunner);
  const records = { ...toAppRecords(data), people };
  const textByteCount = (people.length + records.moments.length) * ESTIMATED_RECORD_BYTE_COUNT;
  await checkFreeSpace(store, textByteCount + Math.ceil(photoByteCount * BASE64_SIZE_RATIO));

  try {
    const writeRunner = createPhaseRunner(options, 0.05, 0.25);
    const byteCount = await writeFile(store, file, records, exportedAt, writeRunner);
    const verifyRunner = createPhaseRunner(options, 0.25, 1);
    await verifyFile(store, { file, byteCount }, records, verifyRunner);
    const contents = countBackupContents(records);
    return { file, byteCount, exportedAt, data, contents, warnings };
  } catch (error) {
    await deleteUnusedFiles(store, [file]);
    throw error;
  }
}

async function deletePreviousExports(store: Store): Promise<void> {
  const fileNames = await store.services.fileStorage.listFileNames('cache');
  const files = fileNames
    .filter((name) => name.startsWith(FILE_NAME_PREFIX))
    .map((name): FileLocation => ({ directory: 'cache', name }));
  await deleteUnusedFiles(store, files);
}

/** Returns the people with `photoUri` cleared where the photo file is missing or empty. */
async function inspectPhotos(
  { services }: Store,
  data: AppData,
  runner: TaskRunner,
): Promise<{ people: Person[]; photoByteCount: number; warnings: BackupWarning[] }> {
  const people: Person[] = [];
  const warnings: BackupWarning[] = [];
  let photoByteCount = 0;
  for (const person of data.people.values()) {
    const { photoUri } = person;
    const byteCount = photoUri ? await services.fileStorage.getSize(getPhotoLocation(photoUri)) : 0;
    if (photoUri && !byteCount) warnings.push({ kind: 'missingPhoto', personName: person.name });
    people.push(byteCount ? person : { ...person, photoUri: null });
    photoByteCount += byteCount ?? 0;
    if (runner.isYieldDue()) await runner.yieldNow(people.length / data.people.size);
  }
  return { people, photoByteCount, warnings };
}

/** Returns the number of bytes written. */
function writeFile(
  { services: { fileStorage } }: Store,
  file: FileLocation,
  records: AppRecords,
  exportedAt: Timestamp,
  runner: TaskRunner,
): Promise<number> {
  const readPhotoBase64 = (fileName: string): Promise<string> =>
    fileStorage.readBase64(getPhotoLocation(fileName));
  return writeTextFile(fileStorage, file, (writeText) =>
    writeBackup(records, exportedAt, { readPhotoBase64, writeText }, runner),
  );
}

/** Reads the file as an import would, and throws unless it holds what `expected` does. */
async function verifyFile(
  store: Store,
  backupFile: BackupFile,
  expected: AppRecords,
  runner: TaskRunner,
): Promise<void> {
  let photoCount = 0;
  const countPhoto = (): void => {
    photoCount += 1;
  };
  const { records } = await readBackupFile(store, backupFile, countPhoto, runner);
  const storedByteCount = await store.services.fileStorage.getSize(backupFile.file);

  checkCount('bytes', storedByteCount, backupFile.byteCount);
  checkCount('photos', photoCount, countBackupContents(expected).photoCount);
  for (const name of RECORD_LIST_NAMES) {
    checkCount(name, records[name].length, expected[name].length);
  }
}

function checkCount(label: string, count: number | null, expectedCount: number): void {
  if (count !== expectedCount) {
    throw new Error(`The exported file has ${count} ${label}, expected ${expectedCount}`);
  }
}
