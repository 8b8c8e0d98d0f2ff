import { settingsSchema, type Settings } from '../domain/entities/settings';
import type { KeyValueStore } from '../services/keyValueStore';

const SETTINGS_KEY = 'ledger:settings';

export async function readStoredSettings(keyValueStore: KeyValueStore): Promise<Settings | null> {
  const json = await keyValueStore.getItem(SETTINGS_KEY);
  return json === null ? null : settingsSchema.parse(JSON.parse(json));
}

export function storeSettings(keyValueStore: KeyValueStore, settings: Settings): Promise<void> {
  return keyValueStore.setMany({ [SETTINGS_KEY]: JSON.stringify(settings) });
}
