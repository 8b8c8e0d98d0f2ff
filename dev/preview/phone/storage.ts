import * as idb from 'idb-keyval';

import type { Keychain } from '../../../services/keychain';
import type { KeyValueStore } from '../../../services/keyValueStore';
import type { AppSnapshot } from '../../appSnapshot';

export const NOTIFICATION_STATE_KEY = 'notifications';
const DATABASE_KEY = 'sqlite';
const SECRET_KEY = 'secret';

const fileStore = idb.createStore('degchi-files', 'files');
const itemStore = idb.createStore('degchi-items', 'items');
const keychainStore = idb.createStore('degchi-keychain', 'secrets');

export function readDatabaseFile(): Promise<Uint8Array | undefined> {
  return idb.get(DATABASE_KEY, fileStore);
}

export function writeDatabaseFile(bytes: Uint8Array): Promise<void> {
  return idb.set(DATABASE_KEY, bytes, fileStore);
}

export const browserKeyValueStore: KeyValueStore = {
  getItem: async key => (await idb.get<string>(key, itemStore)) ?? null,
  getAllKeys: () => idb.keys<string>(itemStore),
  setMany: entries => idb.setMany(Object.entries(entries), itemStore),
  removeMany: keys => idb.delMany(keys, itemStore),
};

export const browserKeychain: Keychain = {
  readSecret: async () => (await idb.get<string>(SECRET_KEY, keychainStore)) ?? null,
  writeSecret: secret => idb.set(SECRET_KEY, secret, keychainStore),
  deleteSecret: () => idb.del(SECRET_KEY, keychainStore),
};

/** Erases the stopped app's data and restores `snapshot`. The keychain stays, as it does on iOS. */
export async function installApp(snapshot?: AppSnapshot): Promise<void> {
  localStorage.removeItem(NOTIFICATION_STATE_KEY);
  await Promise.all([idb.clear(fileStore), idb.clear(itemStore)]);
  if (snapshot) {
    await writeDatabaseFile(snapshot.database);
    await browserKeyValueStore.setMany(snapshot.items);
  }
}
