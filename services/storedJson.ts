import type { KeyValueStore } from './keyValueStore';

/** Returns null if `key` has no value. The caller validates the result. */
export async function readJson(keyValueStore: KeyValueStore, key: string): Promise<unknown> {
  const json = await keyValueStore.getItem(key);
  return json === null ? null : JSON.parse(json);
}

export function writeJson(keyValueStore: KeyValueStore, key: string, value: object): Promise<void> {
  return keyValueStore.setMany({ [key]: JSON.stringify(value) });
}
