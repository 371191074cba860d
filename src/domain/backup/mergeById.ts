import type { Timestamp } from '../dates/calendarDate';

/** Keeps the record with the newer `updatedAt` for each id. A tie keeps the local record. */
export function mergeById<Item extends { id: string; updatedAt: Timestamp }>(
  localRecords: readonly Item[],
  backupRecords: readonly Item[],
): Item[] {
  const recordsById = new Map<string, Item>();
  for (const record of localRecords) recordsById.set(record.id, record);
  for (const record of backupRecords) {
    const localRecord = recordsById.get(record.id);
    if (!localRecord || record.updatedAt > localRecord.updatedAt) {
      recordsById.set(record.id, record);
    }
  }
  return [...recordsById.values()];
}
