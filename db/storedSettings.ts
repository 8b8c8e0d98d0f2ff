import { settingsSchema, type Settings } from '../domain/entities/settings';
import type { KeyValueStore } from '../services/keyValueStore';
import { readJson, writeJson } from '../services/storedJson';

const SETTINGS_KEY = 'ledger:settings';

export async function readStoredSettings(keyValueStore: KeyValueStore): Promise<Settings | null> {
  return settingsSchema.nullable().parse(await readJson(keyValueStore, SETTINGS_KEY));
}

export function storeSettings(keyValueStore: KeyValueStore, settings: Settings): Promise<void> {
  return writeJson(keyValueStore, SETTINGS_KEY, settings);
}
