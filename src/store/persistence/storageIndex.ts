import type { KeyValueStorage } from '../../services/keyValueStorage';
import { type ByCollection, mapCollections } from './collections';
import { getPageNumber, isPageKey, MANIFEST_KEY } from './manifest';
import type { Page } from './pages';

/** What this process knows about the content of the key-value storage. Each write updates it. */
export interface StorageIndex {
  hasManifest: boolean;
  /** Completely written pages, which the next write can reuse. */
  pages: ByCollection<readonly Page[]>;
  /** Every page key that may exist, referenced or not. */
  readonly pageKeys: Set<string>;
  /** Only increases: iOS caches the value of a failed write, so a key is never written twice. */
  lastPageNumber: number;
}

/** Returns an index without reusable pages. */
export async function readStorageIndex(storage: KeyValueStorage): Promise<StorageIndex> {
  const keys = await storage.listKeys();
  const pageKeys = keys.filter(isPageKey);
  return {
    hasManifest: keys.includes(MANIFEST_KEY),
    pages: mapCollections(() => []),
    pageKeys: new Set(pageKeys),
    lastPageNumber: pageKeys.reduce((maximum, key) => Math.max(maximum, getPageNumber(key)), 0),
  };
}

export function isStorageEmpty(index: StorageIndex): boolean {
  return !index.hasManifest && index.pageKeys.size === 0;
}

/** Never rejects. Keys that could not be removed stay in `index`, and a later commit retries. */
export async function removePages(
  storage: KeyValueStorage,
  index: StorageIndex,
  keys: readonly string[],
): Promise<void> {
  if (keys.length === 0) return;
  try {
    await storage.removeItems(keys);
    for (const key of keys) index.pageKeys.delete(key);
  } catch {
    // An unreferenced page only takes space.
  }
}

/** Call it only while the stored manifest is known to reference exactly `index.pages`. */
export function removeUnreferencedPages(
  storage: KeyValueStorage,
  index: StorageIndex,
): Promise<void> {
  const unreferencedKeys = new Set(index.pageKeys);
  for (const pages of Object.values(index.pages)) {
    for (const { key } of pages) unreferencedKeys.delete(key);
  }
  return removePages(storage, index, [...unreferencedKeys]);
}
