import { max } from 'drizzle-orm';

import { getDayKey } from '../domain/days';
import type { Member, MemberFields } from '../domain/entities/member';
import { requireRow } from '../domain/ledger/ledgerRules';
import { createRow, markDeleted, reviseRow } from '../domain/ledger/rowVersions';
import { archiveTargets } from '../domain/targets';
import { isUndeletedRow } from './conditions';
import { members } from './schema';
import type { Database, LedgerStore } from './store';
import { writeLedger } from './writeLedger';

/** Includes removed members, whose past servings stay in the ledger. */
export function listMembers(database: Database): Promise<Member[]> {
  return database.select().from(members).orderBy(members.sortOrder, members.id);
}

async function requireMember(database: Database, memberId: string): Promise<Member> {
  const isMatch = isUndeletedRow(members, memberId);
  return requireRow(await database.select().from(members).where(isMatch).get());
}

export async function buildMemberRow(
  transaction: Database,
  memberId: string,
  fields: MemberFields,
  now: number,
): Promise<Member> {
  const last = await transaction
    .select({ sortOrder: max(members.sortOrder) })
    .from(members)
    .get();
  const sortOrder = (last?.sortOrder ?? -1) + 1;
  return createRow(memberId, { ...fields, sortOrder, previousTargets: [] }, now);
}

/** Returns the new member's ID. */
export async function createMember(store: LedgerStore, fields: MemberFields): Promise<string> {
  const memberId = store.generateId();
  await writeLedger(store, async (transaction, now) => ({
    member: [await buildMemberRow(transaction, memberId, fields, now)],
  }));
  return memberId;
}

export async function updateMember(
  store: LedgerStore,
  { memberId, fields }: { memberId: string; fields: MemberFields },
): Promise<void> {
  await writeLedger(store, async (transaction, now) => {
    const member = await requireMember(transaction, memberId);
    const previousTargets = archiveTargets(member, fields, getDayKey(now));
    return { member: [reviseRow(member, { ...fields, previousTargets }, now)] };
  });
}

export async function deleteMember(store: LedgerStore, memberId: string): Promise<void> {
  await writeLedger(store, async (transaction, now) => ({
    member: [markDeleted(await requireMember(transaction, memberId), now)],
  }));
}
