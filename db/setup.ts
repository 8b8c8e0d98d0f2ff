import type { MemberFields } from '../domain/entities/member';
import { NO_TARGETS } from '../domain/targets';
import { buildMemberRow } from './members';
import { buildSettingsRow, type SettingsChanges } from './settings';
import type { LedgerStore } from './store';
import { writeLedger } from './writeLedger';

export const DEFAULT_MEMBER: MemberFields = { name: 'Me', ...NO_TARGETS };

/** What the user entered in Setup. Whatever was skipped is absent. */
export interface SetupValues {
  settings?: SettingsChanges;
  member?: MemberFields;
}

/** Setup is complete once the ledger has a member, so a restored ledger skips it. */
export async function completeSetup(
  store: LedgerStore,
  { settings = {}, member = DEFAULT_MEMBER }: SetupValues,
): Promise<void> {
  await writeLedger(store, async (transaction, now) => ({
    settings: [await buildSettingsRow(store, settings, now)],
    member: [await buildMemberRow(transaction, store.generateId(), member, now)],
  }));
}
