import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { splitIntoChunks } from '../../domain/collections';
import type { KeyValueStore } from '../keyValueStore';

/**
 * AsyncStorage binds one SQL variable for each key of a call, and the SQLite of Android 11 and
 * older allows 999. A first backup queues a key for every row.
 */
const KEYS_PER_CALL = 900;

export function createNativeKeyValueStore(): KeyValueStore {
  const storage = createAsyncStorage('degchi');
  return {
    getItem: key => storage.getItem(key),
    getAllKeys: () => storage.getAllKeys(),
    async setMany(entries) {
      for (const chunk of splitIntoChunks(Object.entries(entries), KEYS_PER_CALL)) {
        await storage.setMany(Object.fromEntries(chunk));
      }
    },
    async removeMany(keys) {
      for (const chunk of splitIntoChunks(keys, KEYS_PER_CALL)) {
        await storage.removeMany(chunk);
      }
    },
  };
}
