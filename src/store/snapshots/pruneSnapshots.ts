import type { FileStorage } from '../../services/fileStorage';
import { readSnapshots } from './listSnapshots';
import {
  getRecordsFile,
  getSnapshotFile,
  getSummaryFile,
  isSummaryFileName,
  type Snapshot,
} from './snapshot';

export const MAX_DAILY_SNAPSHOT_COUNT = 7;

/** Snapshots before an import or a restore have their own limit, so they displace no daily one. */
export const MAX_SAFETY_SNAPSHOT_COUNT = 5;

/**
 * Deletes every file that no retained snapshot needs. It never rejects: what remains only takes
 * space until the next call. The caller must be a task of `fileQueue`.
 */
export async function pruneSnapshots(fileStorage: FileStorage): Promise<void> {
  try {
    const retainedSnapshots = selectRetainedSnapshots(await readSnapshots(fileStorage));
    const neededNames = new Set(retainedSnapshots.flatMap(listSnapshotFileNames));
    const fileNames = await fileStorage.listFileNames('snapshots');
    const unneededNames = fileNames.filter((name) => !neededNames.has(name));
    // Summaries come first, so that an interruption leaves no snapshot without its photos.
    const orderedNames = new Set([...unneededNames.filter(isSummaryFileName), ...unneededNames]);
    for (const name of orderedNames) await fileStorage.deleteFile(getSnapshotFile(name));
  } catch {
    // The snapshot that preceded this call is complete, so its caller has not failed.
  }
}

/** `snapshots` is ordered newest first. */
function selectRetainedSnapshots(snapshots: readonly Snapshot[]): Snapshot[] {
  const dailySnapshotsByDate = new Map<string, Snapshot>();
  const safetySnapshots: Snapshot[] = [];
  for (const snapshot of snapshots) {
    if (snapshot.reason !== 'daily') safetySnapshots.push(snapshot);
    else if (!dailySnapshotsByDate.has(snapshot.date)) {
      dailySnapshotsByDate.set(snapshot.date, snapshot);
    }
  }
  return [
    ...[...dailySnapshotsByDate.values()].slice(0, MAX_DAILY_SNAPSHOT_COUNT),
    ...safetySnapshots.slice(0, MAX_SAFETY_SNAPSHOT_COUNT),
  ];
}

function listSnapshotFileNames({ id, photoNames }: Snapshot): string[] {
  return [getSummaryFile(id).name, getRecordsFile(id).name, ...photoNames];
}
