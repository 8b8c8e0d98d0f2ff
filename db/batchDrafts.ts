import { Mutex } from 'async-mutex';

import { storedDraftSchema, type StoredDraft } from '../domain/draft/storedDraft';
import type { KeyValueStore } from '../services/keyValueStore';
import { readJson, writeJson } from '../services/storedJson';

const DRAFT_KEY_PREFIX = 'ledger:batchDraft:';

/** A draft is written on every keystroke, and the key-value store does not order its calls. */
const lock = new Mutex();

/** There is one draft for a new batch, and one for each edited batch. */
function getDraftKey(batchId: string | undefined): string {
  return `${DRAFT_KEY_PREFIX}${batchId ?? 'new'}`;
}

export async function hasBatchDraft(keyValueStore: KeyValueStore): Promise<boolean> {
  const keys = await lock.runExclusive(() => keyValueStore.getAllKeys());
  return keys.some(key => key.startsWith(DRAFT_KEY_PREFIX));
}

/** Returns null also for a draft in another app version's format, which must not block the editor. */
export async function readBatchDraft(
  keyValueStore: KeyValueStore,
  batchId: string | undefined,
): Promise<StoredDraft | null> {
  const draft = await lock.runExclusive(() => readJson(keyValueStore, getDraftKey(batchId)));
  return storedDraftSchema.safeParse(draft).data ?? null;
}

/** A null `draft` deletes the stored one. */
export function writeBatchDraft(
  keyValueStore: KeyValueStore,
  batchId: string | undefined,
  draft: StoredDraft | null,
): Promise<void> {
  const key = getDraftKey(batchId);
  return lock.runExclusive(() =>
    draft ? writeJson(keyValueStore, key, draft) : keyValueStore.removeMany([key]),
  );
}
