import type { AppRecords } from '../data/appData';
import type { TaskRunner } from '../tasks/taskRunner';

export interface ChangeCounts {
  addedCount: number;
  updatedCount: number;
  removedCount: number;
}

export interface RecordChanges {
  people: ChangeCounts;
  moments: ChangeCounts;
  circles: ChangeCounts;
  trips: ChangeCounts;
  areSettingsChanged: boolean;
}

export async function countRecordChanges(
  before: AppRecords,
  after: AppRecords,
  runner: TaskRunner,
): Promise<RecordChanges> {
  return {
    people: await countChanges(before.people, after.people, runner),
    moments: await countChanges(before.moments, after.moments, runner),
    circles: await countChanges(before.circles, after.circles, runner),
    trips: await countChanges(before.trips, after.trips, runner),
    areSettingsChanged: !hasSameContent(before.settings, after.settings),
  };
}

async function countChanges(
  before: readonly { id: string }[],
  after: readonly { id: string }[],
  runner: TaskRunner,
): Promise<ChangeCounts> {
  const beforeById = new Map<string, object>();
  for (const record of before) {
    beforeById.set(record.id, record);
    if (runner.isYieldDue()) await runner.yieldNow();
  }

  let addedCount = 0;
  let updatedCount = 0;
  for (const record of after) {
    const beforeRecord = beforeById.get(record.id);
    if (!beforeRecord) addedCount += 1;
    else if (!hasSameContent(beforeRecord, record)) updatedCount += 1;
    if (runner.isYieldDue()) await runner.yieldNow();
  }
  return { addedCount, updatedCount, removedCount: before.length + addedCount - after.length };
}

/** Deep equality. An import renames every photo, so `photoUri` is compared by presence only. */
function hasSameContent(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  if (!isObject(first) || !isObject(second)) return false;
  const keys = Object.keys(first);
  if (keys.length !== Object.keys(second).length) return false;
  return keys.every((key) =>
    key === 'photoUri'
      ? (first[key] === null) === (second[key] === null)
      : hasSameContent(first[key], second[key]),
  );
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}
