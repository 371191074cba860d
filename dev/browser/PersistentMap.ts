import { createStore, del, entries, set, type UseStore } from 'idb-keyval';

/** A `Map` that mirrors its entries to IndexedDB, so that they survive a reload. */
export class PersistentMap<Value> extends Map<string, Value> {
  private constructor(private readonly database: UseStore) {
    super();
  }

  static async open<Value>(databaseName: string): Promise<PersistentMap<Value>> {
    const map = new PersistentMap<Value>(createStore(databaseName, 'entries'));
    for (const [key, value] of await entries<string, Value>(map.database)) {
      Map.prototype.set.call(map, key, value);
    }
    return map;
  }

  override set(key: string, value: Value): this {
    // Nothing reads a cached file after a reload.
    if (!key.startsWith('cache/')) void set(key, value, this.database);
    return super.set(key, value);
  }

  override delete(key: string): boolean {
    void del(key, this.database);
    return super.delete(key);
  }
}
