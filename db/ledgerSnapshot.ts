import { isNull } from 'drizzle-orm';

import type { Ingredient } from '../domain/entities/ingredient';
import type { Member } from '../domain/entities/member';
import type { Reminder } from '../domain/entities/reminder';
import type { Settings } from '../domain/entities/settings';
import type { LedgerRows } from '../domain/ledger/ledgerDays';
import { listIngredients } from './ingredients';
import { listMembers } from './members';
import { listReminders } from './reminders';
import { batches } from './schema';
import { listServingsWhere } from './servingQueries';
import { getSettings } from './settings';
import type { LedgerStore } from './store';

export interface LedgerSnapshot extends LedgerRows {
  settings: Settings;
  members: Member[];
  ingredients: Ingredient[];
  reminders: Reminder[];
}

/** Reads the whole ledger at one moment. Removed members are the only deleted rows in it. */
export function readLedgerSnapshot(store: LedgerStore): Promise<LedgerSnapshot> {
  return store.runTransaction(async transaction => ({
    settings: await getSettings(store),
    members: await listMembers(transaction),
    ingredients: await listIngredients(transaction),
    batches: await transaction
      .select()
      .from(batches)
      .where(isNull(batches.deletedAt))
      .orderBy(batches.cookedAt),
    servings: await listServingsWhere(transaction, undefined),
    reminders: await listReminders(transaction),
  }));
}
