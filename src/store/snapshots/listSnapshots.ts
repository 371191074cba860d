import * as v from 'valibot';

import type { FileStorage } from '../../services/fileStorage';
import type { Store } from '../store';
import {
  getRecordsFile,
  getSnapshotFile,
  isSummaryFileName,
  type Snapshot,
  snapshotSchema,
} from './snapshot';

const summaryTextSchema = v.pipe(v.string(), v.parseJson(), snapshotSchema);

/** Returns the snapshots that the user can restore, newest first. */
export function listSnapshots({ persistence, services }: Store): Promise<Snapshot[]> {
  return persistence.fileQueue.runTask(async () =>
    persistence.pendingWork.isErasePending ? [] : readSnapshots(services.fileStorage),
  );
}

/**
 * Returns the complete snapshots, newest first. A file that cannot be read rejects the call, so
 * that no caller takes a read failure for a missing snapshot.
 */
export async function readSnapshots(fileStorage: FileStorage): Promise<Snapshot[]> {
  const fileNames = await fileStorage.listFileNames('snapshots');
  const snapshots: Snapshot[] = [];
  for (const name of fileNames.filter(isSummaryFileName)) {
    const result = v.safeParse(
      summaryTextSchema,
      await fileStorage.readText(getSnapshotFile(name)),
    );
    if (!result.success) continue;
    const byteCount = await fileStorage.getSize(getRecordsFile(result.output.id));
    if (byteCount === result.output.recordsByteCount) snapshots.push(result.output);
  }
  return snapshots.sort((first, second) => second.id - first.id);
}
