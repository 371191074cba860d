import type { AppData } from '../../domain/data/appData';
import { createTaskRunner } from '../../domain/tasks/taskRunner';
import type { FileStorage } from '../../services/fileStorage';
import { writeTextFile } from '../files/writeTextFile';
import {
  COLLECTION_NAMES,
  type CollectionName,
  fromCollections,
  mapCollections,
  toCollections,
} from '../persistence/collections';
import { joinPageItems, serializePages } from '../persistence/pages';
import { getRecordsFile, type Snapshot } from './snapshot';

/** A records file has one such JSON object per line, so neither side blocks on the whole file. */
interface RecordsLine {
  collection: CollectionName;
  items: object[];
}

/** Returns the size of the file in bytes. */
export function writeSnapshotRecords(
  fileStorage: FileStorage,
  snapshotId: number,
  data: AppData,
): Promise<number> {
  const collections = toCollections(data);
  const runner = createTaskRunner();
  return writeTextFile(fileStorage, getRecordsFile(snapshotId), async (writeText) => {
    for (const name of COLLECTION_NAMES) {
      for (const { text } of serializePages(collections[name])) {
        await writeText(`{"collection":"${name}","items":${text}}\n`);
        if (runner.isYieldDue()) await runner.yieldNow();
      }
    }
  });
}

export async function readSnapshotRecords(
  fileStorage: FileStorage,
  snapshot: Snapshot,
): Promise<AppData> {
  const text = await fileStorage.readText(getRecordsFile(snapshot.id));
  const itemLists = mapCollections((): object[][] => []);
  const runner = createTaskRunner();
  for (const line of text.trimEnd().split('\n')) {
    const { collection, items } = JSON.parse(line) as RecordsLine;
    itemLists[collection].push(items);
    if (runner.isYieldDue()) await runner.yieldNow();
  }
  const collections = mapCollections((name) => joinPageItems(itemLists[name]));
  return fromCollections(collections, snapshot.schemaVersion);
}
