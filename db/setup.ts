import type { MemberFields } from '../domain/entities/member';
import { NO_TARGETS } from '../domain/targets';
import { buildMemberRow } from './members';
import { buildSettingsRow, type SettingsChanges } from './settings';
import type { LedgerStore } from './store';
import { writeLedger } from './writeLedger';

const DEFAULT_MEMBER: MemberFields = { name: 'Me', ...NO_TARGETS };

/** What the user entered in Setup. Whatever was skipped is absent. */
export interface SetupValues {
  settings?: SettingsChanges;
  member?: MemberFields;
}

/**
 * Setup is complete once the ledger has a member, so a restored ledger skips it. The default
 * member has version 0, like everything else that the user did not enter.
 */
export async function completeSetup(
  store: LedgerStore,
  { settings = {}, member }: SetupValues,
): Promise<void> {
  await writeLedger(store, async (transaction, now) => {
    const row = await buildMemberRow(
      transaction,
      store.generateId(),
      member ?? DEFAULT_MEMBER,
      now,
    );
    return {
      settings: [await buildSettingsRow(store, settings, now)],
      member: [member ? row : { ...row, updatedAt: 0 }],
    };
  });
}
