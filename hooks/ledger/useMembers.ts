import { useSuspenseQuery, type UseSuspenseQueryOptions } from '@tanstack/react-query';

import { useLedgerStore } from '../../contexts/LedgerContext';
import { createMember, deleteMember, listMembers, updateMember } from '../../db/members';
import type { LedgerStore } from '../../db/store';
import type { Member, MemberFields } from '../../domain/entities/member';
import { cacheKeys } from '../cacheKeys';
import { useLedgerMutation, type LedgerMutation } from './useLedgerMutation';

export function createMembersQuery(store: LedgerStore): UseSuspenseQueryOptions<Member[]> {
  return {
    queryKey: cacheKeys.members,
    queryFn: () => listMembers(store.database),
    gcTime: Infinity,
  };
}

function selectActiveMembers(members: Member[]): Member[] {
  return members.filter(member => member.deletedAt === null);
}

/** Includes removed members. Never suspends, because `useOpenLedger` has loaded the query. */
export function useAllMembers(): Member[] {
  return useSuspenseQuery(createMembersQuery(useLedgerStore())).data;
}

export function useActiveMembers(): Member[] {
  const query = createMembersQuery(useLedgerStore());
  return useSuspenseQuery({ ...query, select: selectActiveMembers }).data;
}

export function useCreateMember(): LedgerMutation<MemberFields, string> {
  return useLedgerMutation(createMember);
}

export function useUpdateMember(): LedgerMutation<{ memberId: string; fields: MemberFields }> {
  return useLedgerMutation(updateMember);
}

export function useDeleteMember(): LedgerMutation<string> {
  return useLedgerMutation(deleteMember);
}
