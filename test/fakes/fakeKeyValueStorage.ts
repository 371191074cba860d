import type { KeyValueStorage } from '../../src/services/keyValueStorage';

/** Android accepts a larger value, and then fails to read it. */
export const ANDROID_MAX_READABLE_BYTE_COUNT = 2 * 1024 ** 2;

export interface FakeKeyValueStorage extends KeyValueStorage {
  readonly values: Map<string, string>;
  /** The cap on the total size of all values. 0 fails every write. */
  maxTotalByteCount: number;
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function createFakeKeyValueStorage(values = new Map<string, string>()): FakeKeyValueStorage {
  function readValue(key: string): string | null {
    const value = values.get(key) ?? null;
    // A UTF-16 code unit takes at most 3 bytes, so most values need no encoding.
    const mayBeTooLarge = value !== null && value.length * 3 > ANDROID_MAX_READABLE_BYTE_COUNT;
    if (mayBeTooLarge && countUtf8Bytes(value) > ANDROID_MAX_READABLE_BYTE_COUNT) {
      throw new Error(`Row too big to fit into CursorWindow: key "${key}"`);
    }
    return value;
  }

  function exceedsCap(entries: readonly (readonly [string, string])[]): boolean {
    if (storage.maxTotalByteCount === Infinity) return false;
    const texts = [...new Map([...values, ...entries]).values()];
    return texts.reduce((sum, text) => sum + countUtf8Bytes(text), 0) > storage.maxTotalByteCount;
  }

  const storage: FakeKeyValueStorage = {
    values,
    maxTotalByteCount: Infinity,
    listKeys: async () => [...values.keys()],
    getItems: async (keys) => keys.map(readValue),
    async setItems(entries) {
      if (exceedsCap(entries)) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      for (const [key, value] of entries) values.set(key, value);
    },
    async removeItems(keys) {
      for (const key of keys) values.delete(key);
    },
  };
  return storage;
}
