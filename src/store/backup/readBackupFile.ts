import type { TaskRunner } from '../../domain/tasks/taskRunner';
import type { RawBackup } from '../../formats/backup/backupFormat';
import { checkFileEnds } from '../../formats/backup/checkFileEnds';
import { createBackupParser, type EmbeddedPhoto } from '../../formats/backup/createBackupParser';
import { validateBackup, type ValidBackup } from '../../formats/backup/validateBackup';
import type { FileLocation, FileReader } from '../../services/fileStorage';
import type { Store } from '../store';

const READ_BYTE_COUNT = 256 * 1024;
/** Small enough to parse within one time slice on an engine without a JIT compiler. */
const PARSE_BYTE_COUNT = 8 * 1024;
/** The fraction of the progress that parsing takes. Validation takes the rest. */
const PARSE_FRACTION = 0.95;

export interface BackupFile {
  file: FileLocation;
  byteCount: number;
}

type PhotoListener = (photo: EmbeddedPhoto) => Promise<void> | void;

/** Streams and validates the file. Each photo is passed to `onPhoto`, and then released. */
export async function readBackupFile(
  store: Store,
  { file, byteCount }: BackupFile,
  onPhoto: PhotoListener,
  runner: TaskRunner,
): Promise<ValidBackup> {
  await runWithReader(store, file, (reader) =>
    checkFileEnds(async () => {
      if (runner.isYieldDue()) await runner.yieldNow();
      return reader.read(READ_BYTE_COUNT);
    }),
  );
  const rawBackup = await runWithReader(store, file, (reader) =>
    parseFile(reader, byteCount, onPhoto, runner),
  );
  const backup = await validateBackup(rawBackup, store.state.today, runner);
  await runner.yieldNow(1);
  return backup;
}

async function parseFile(
  reader: FileReader,
  byteCount: number,
  onPhoto: PhotoListener,
  runner: TaskRunner,
): Promise<RawBackup> {
  const parser = createBackupParser();
  let parsedByteCount = 0;
  let chunk = await reader.read(READ_BYTE_COUNT);
  while (chunk.length > 0) {
    for (let offset = 0; offset < chunk.length; offset += PARSE_BYTE_COUNT) {
      const bytes = chunk.subarray(offset, offset + PARSE_BYTE_COUNT);
      for (const photo of parser.write(bytes)) await onPhoto(photo);
      parsedByteCount += bytes.length;
      if (runner.isYieldDue()) {
        await runner.yieldNow((parsedByteCount / byteCount) * PARSE_FRACTION);
      }
    }
    chunk = await reader.read(READ_BYTE_COUNT);
  }
  return parser.end();
}

async function runWithReader<Result>(
  { services }: Store,
  file: FileLocation,
  readFile: (reader: FileReader) => Promise<Result>,
): Promise<Result> {
  const reader = await services.fileStorage.openReader(file);
  try {
    return await readFile(reader);
  } finally {
    await reader.close();
  }
}
