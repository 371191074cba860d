import type { KeyValueStorage } from '../../src/services/keyValueStorage';

export interface FakeKeyValueStorage extends KeyValueStorage {
  readonly values: Map<string, string>;
}

export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  const values = new Map<string, string>();
  return {
    values,
    listKeys: async () => [...values.keys()],
    getItems: async (keys) => keys.map((key) => values.get(key) ?? null),
    async setItems(entries) {
      for (const [key, value] of entries) values.set(key, value);
    },
    async removeItems(keys) {
      for (const key of keys) values.delete(key);
    },
  };
}
