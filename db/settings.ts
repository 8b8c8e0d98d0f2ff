import { createDefaultSettings, getRegionLocale, type Settings } from '../domain/entities/settings';
import { reviseRow } from '../domain/ledger/rowVersions';
import type { LedgerStore } from './store';
import { readStoredSettings } from './storedSettings';
import { writeLedger } from './writeLedger';

export type SettingsChanges = Partial<Pick<Settings, 'region' | 'katoriMl'>>;

export async function getSettings(store: LedgerStore): Promise<Settings> {
  const settings = await readStoredSettings(store.keyValueStore);
  return settings ?? createDefaultSettings(store.getDeviceRegion());
}

/** Settings that `changes` leaves as they are keep their version, and defaults keep version 0. */
export async function buildSettingsRow(
  store: LedgerStore,
  changes: SettingsChanges,
  now: number,
): Promise<Settings> {
  const settings = await getSettings(store);
  const { region = settings.region, katoriMl = settings.katoriMl } = changes;
  return region === settings.region && katoriMl === settings.katoriMl
    ? settings
    : reviseRow(settings, { region, katoriMl, locale: getRegionLocale(region) }, now);
}

export async function updateSettings(store: LedgerStore, changes: SettingsChanges): Promise<void> {
  await writeLedger(store, async (_transaction, now) => ({
    settings: [await buildSettingsRow(store, changes, now)],
  }));
}
