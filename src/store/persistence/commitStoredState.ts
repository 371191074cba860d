import { SCHEMA_VERSION } from '../../domain/settings/settings';
import { createTaskRunner } from '../../domain/tasks/taskRunner';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import { COLLECTION_NAMES, type Collections, mapCollections, toCollections } from './collections';
import { createPageKey, INITIAL_MANIFEST, type Manifest, MANIFEST_KEY } from './manifest';
import { type Page, paginateItems } from './pages';
import {
  isStorageEmpty,
  removePages,
  removeUnreferencedPages,
  type StorageIndex,
} from './storageIndex';
import type { StoredState } from './storedState';

/** Bounds the serialized text that waits in memory during a bulk write. */
const MAX_PAGES_PER_BATCH = 8;

/**
 * Writes changed pages to new keys, then the manifest, then removes unreferenced pages. Wherever it
 * stops, the storage holds either the previous state or `storedState`. Calls must not overlap.
 */
export async function commitStoredState(
  storage: KeyValueStorage,
  index: StorageIndex,
  { data, deviceState, pendingWork }: StoredState,
): Promise<void> {
  if (isStorageEmpty(index)) await writeManifest(storage, index, INITIAL_MANIFEST);
  await writePages(storage, index, toCollections(data));
  // A rejected manifest write may still have been applied, so a rejection removes no page.
  await writeManifest(storage, index, {
    schemaVersion: SCHEMA_VERSION,
    pageKeys: mapCollections((name) => index.pages[name].map(({ key }) => key)),
    deviceState,
    pendingWork,
  });
  await removeUnreferencedPages(storage, index);
}

async function writeManifest(
  storage: KeyValueStorage,
  index: StorageIndex,
  manifest: Manifest,
): Promise<void> {
  await storage.setItems([[MANIFEST_KEY, JSON.stringify(manifest)]]);
  index.hasManifest = true;
}

async function writePages(
  storage: KeyValueStorage,
  index: StorageIndex,
  collections: Collections,
): Promise<void> {
  const runner = createTaskRunner();
  const pages = mapCollections((): Page[] => []);
  const newKeys: string[] = [];
  const batch: [key: string, text: string][] = [];
  try {
    for (const name of COLLECTION_NAMES) {
      for (const page of paginateItems(collections[name], index.pages[name])) {
        if ('key' in page) {
          pages[name].push(page);
          continue;
        }
        index.lastPageNumber += 1;
        const key = createPageKey(name, index.lastPageNumber);
        index.pageKeys.add(key);
        newKeys.push(key);
        pages[name].push({ key, items: page.items, textLength: page.text.length });
        batch.push([key, page.text]);
        if (batch.length === MAX_PAGES_PER_BATCH) await storage.setItems(batch.splice(0));
        if (runner.isYieldDue()) await runner.yieldNow();
      }
    }
    if (batch.length > 0) await storage.setItems(batch);
  } catch (error) {
    // No manifest references these pages, and on a full disk they would block every later write.
    await removePages(storage, index, newKeys);
    throw error;
  }
  index.pages = pages;
}
