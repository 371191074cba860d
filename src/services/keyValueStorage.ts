export interface KeyValueStorage {
  listKeys(): Promise<readonly string[]>;
  /** Returns the values in the order of `keys`, with `null` for a missing key. */
  getItems(keys: readonly string[]): Promise<(string | null)[]>;
  /** Atomic for one entry only. After a rejection, any subset of `entries` may have been written. */
  setItems(entries: readonly (readonly [key: string, value: string])[]): Promise<void>;
  /** After a rejection, any subset of `keys` may have been removed. */
  removeItems(keys: readonly string[]): Promise<void>;
}
