import { z } from 'zod';

import type { Corrections } from '../domain/lines/parsedLine';
import { readJson, writeJson } from '../services/storedJson';
import type { LedgerStore } from './store';

const CORRECTIONS_KEY = 'ledger:corrections';
const MAX_CORRECTION_COUNT = 500;

/** Pairs of phrase and ingredient ID, oldest first. */
const entriesSchema = z.array(z.tuple([z.string(), z.string()]));

export interface Correction {
  phrase: string;
  ingredientId: string;
}

async function readEntries({ keyValueStore }: LedgerStore): Promise<[string, string][]> {
  return entriesSchema.parse((await readJson(keyValueStore, CORRECTIONS_KEY)) ?? []);
}

export async function readCorrections(store: LedgerStore): Promise<Corrections> {
  return Object.fromEntries(await readEntries(store));
}

/** Corrections stay on this phone. Past the limit, the oldest one is dropped. */
export async function saveCorrection(
  store: LedgerStore,
  { phrase, ingredientId }: Correction,
): Promise<void> {
  if (phrase === '') {
    return;
  }
  // The transaction's lock keeps two saves from overwriting each other.
  await store.runTransaction(async () => {
    const otherEntries = (await readEntries(store)).filter(([key]) => key !== phrase);
    const entries = [...otherEntries, [phrase, ingredientId]].slice(-MAX_CORRECTION_COUNT);
    await writeJson(store.keyValueStore, CORRECTIONS_KEY, entries);
  });
  store.notifyChange('local');
}
