import type { FileStorage } from '../../src/services/fileStorage';
import type { KeyValueStorage } from '../../src/services/keyValueStorage';
import { createFakeFileStorage, getFakePath } from '../../test/fakes/fakeFileStorage';

export function createBrowserKeyValueStorage(values: Map<string, string>): KeyValueStorage {
  return {
    listKeys: async () => [...values.keys()],
    getItems: async (keys) => keys.map((key) => values.get(key) ?? null),
    setItems: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    removeItems: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

export function createBrowserFileStorage(files: Map<string, Uint8Array>): FileStorage {
  const objectUrls = new WeakMap<Uint8Array, string>();
  return {
    ...createFakeFileStorage(files),
    getUri(file) {
      const bytes = files.get(getFakePath(file));
      if (!bytes) return 'data:,';
      const url = objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
      objectUrls.set(bytes, url);
      return url;
    },
  };
}
