import type { CalendarDate } from '../../domain/dates/calendarDate';
import { SCHEMA_VERSION } from '../../domain/settings/settings';
import { getTimestamp } from '../changes';
import { finishErase } from '../persistence/finishErase';
import { listPhotoNames } from '../photos/listPhotoNames';
import type { Store } from '../store';
import { readSnapshots } from './listSnapshots';
import { getRecordsFile, getSummaryFile, type Snapshot, type SnapshotReason } from './snapshot';
import { writeSnapshotRecords } from './snapshotRecords';

/**
 * Writes the current data as a snapshot, unless it has no people and no trips: such a snapshot would
 * only displace a useful one. The caller must be a task of `fileQueue`.
 */
export async function writeSnapshot(
  store: Store,
  reason: SnapshotReason,
  date: CalendarDate = store.state.today,
): Promise<void> {
  const { data } = store.state;
  const { fileStorage } = store.services;
  if (data.people.size === 0 && data.trips.length === 0) return;
  // A pending erase would delete this snapshot at the next start.
  await finishErase(store);

  const [newestSnapshot] = await readSnapshots(fileStorage);
  const id = (newestSnapshot?.id ?? 0) + 1;
  // An earlier, failed attempt may have left a summary with this id.
  await fileStorage.deleteFile(getSummaryFile(id));
  try {
    const snapshot: Snapshot = {
      id,
      schemaVersion: SCHEMA_VERSION,
      reason,
      date,
      createdAt: getTimestamp(store),
      personCount: data.people.size,
      momentCount: [...data.momentsByPersonId.values()].reduce(
        (sum, { length }) => sum + length,
        0,
      ),
      photoNames: listPhotoNames(data),
      recordsByteCount: await writeSnapshotRecords(fileStorage, id, data),
    };
    // The summary comes last, and a partly written one is not valid JSON.
    await fileStorage.writeText(getSummaryFile(id), JSON.stringify(snapshot));
  } catch (error) {
    // On a full disk, the records need the space that the partial file takes.
    await fileStorage.deleteFile(getRecordsFile(id));
    throw error;
  }
}
