import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../services/keyValueStorage';

/** `multiSet` and `multiRemove` reject with an array that holds one error per failed key. */
function throwFirstError(rejection: unknown): never {
  throw Array.isArray(rejection) ? rejection[0] : rejection;
}

/** Each method returns early for an empty batch, which AsyncStorage treats as an error. */
export const deviceKeyValueStorage: KeyValueStorage = {
  listKeys: () => AsyncStorage.getAllKeys(),
  async getItems(keys) {
    if (keys.length === 0) return [];
    const entries = await AsyncStorage.multiGet(keys);
    return entries.map(([, value]) => value ?? null);
  },
  async setItems(entries) {
    if (entries.length === 0) return;
    await AsyncStorage.multiSet(entries).catch(throwFirstError);
  },
  async removeItems(keys) {
    if (keys.length === 0) return;
    await AsyncStorage.multiRemove(keys).catch(throwFirstError);
  },
};
