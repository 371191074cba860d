import type { KeyValueStorage } from '../../services/keyValueStorage';
import { COLLECTION_NAMES, fromCollections, mapCollections } from './collections';
import { MANIFEST_KEY, parseManifest } from './manifest';
import { joinPageItems, type Page, parsePageItems } from './pages';
import { isStorageEmpty, readStorageIndex, type StorageIndex } from './storageIndex';
import type { StoredState } from './storedState';

interface ReadResult {
  /** `null` when no data was ever committed. */
  storedState: StoredState | null;
  index: StorageIndex;
}

/** Rejects unless the storage is either empty or completely readable. It writes nothing. */
export async function readStoredState(storage: KeyValueStorage): Promise<ReadResult> {
  // Only the key list shows that storage is empty: after one failed read, iOS returns null.
  const index = await readStorageIndex(storage);
  if (isStorageEmpty(index)) return { storedState: null, index };

  const [manifestText] = await storage.getItems([MANIFEST_KEY]);
  const { schemaVersion, pageKeys, deviceState, pendingWork } = parseManifest(
    requireValue(MANIFEST_KEY, manifestText),
  );
  const isInitialManifest = COLLECTION_NAMES.every((name) => pageKeys[name].length === 0);
  if (isInitialManifest) return { storedState: null, index };

  await Promise.all(
    COLLECTION_NAMES.map(async (name) => {
      index.pages[name] = await readPages(storage, pageKeys[name]);
    }),
  );
  const collections = mapCollections((name) =>
    joinPageItems(index.pages[name].map(({ items }) => items)),
  );
  const data = fromCollections(collections, schemaVersion);
  return { storedState: { data, deviceState, pendingWork }, index };
}

async function readPages(storage: KeyValueStorage, keys: readonly string[]): Promise<Page[]> {
  if (keys.length === 0) return [];
  const values = await storage.getItems(keys);
  return keys.map((key, index) => {
    const text = requireValue(key, values[index]);
    return { key, items: parsePageItems(text), textLength: text.length };
  });
}

function requireValue(key: string, value: string | null | undefined): string {
  if (typeof value !== 'string') throw new Error(`The storage has no value for key "${key}"`);
  return value;
}
