import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createMemoryKeyValueStore } from '../../test/ledger/memoryKeyValueStore';
import { createNativeKeyValueStore } from './keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));

const ANDROID_11_VARIABLE_LIMIT = 999;
const keys = Array.from({ length: 2_500 }, (_, index) => `key:${index}`);
const entries = Object.fromEntries(keys.map(key => [key, '1']));

function assertWithinLimit(keyCount) {
  if (keyCount > ANDROID_11_VARIABLE_LIMIT) {
    throw new Error('too many SQL variables');
  }
}

/** As the library does, binds one SQL variable for each key of a call. */
function createStore(storedEntries = {}) {
  const storage = createMemoryKeyValueStore(new Map(Object.entries(storedEntries)));
  createAsyncStorage.mockReturnValue({
    ...storage,
    async setMany(newEntries) {
      assertWithinLimit(Object.keys(newEntries).length);
      await storage.setMany(newEntries);
    },
    async removeMany(removedKeys) {
      assertWithinLimit(removedKeys.length);
      await storage.removeMany(removedKeys);
    },
  });
  return createNativeKeyValueStore();
}

test('stores more keys than SQLite binds in one statement', async () => {
  const store = createStore();

  await store.setMany(entries);

  expect(await store.getAllKeys()).toEqual(keys);
});

test('removes more keys than SQLite binds in one statement', async () => {
  const store = createStore({ ...entries, session: '{}' });

  await store.removeMany(keys);

  expect(await store.getAllKeys()).toEqual(['session']);
});

test('reads a stored value', async () => {
  expect(await createStore({ session: '{}' }).getItem('session')).toBe('{}');
});
