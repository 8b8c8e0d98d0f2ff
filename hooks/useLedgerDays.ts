import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useLedgerStore } from '../contexts/LedgerContext';
import { listLedgerPage, type LedgerFilter, type LedgerPage } from '../db/ledgerPages';
import { getDayRange, type DayKey } from '../domain/days';
import { groupByDay, type LedgerDay } from '../domain/ledgerDays';
import { limits } from '../domain/limits';
import { cacheKeys } from './cacheKeys';

function selectDays({ pages }: InfiniteData<LedgerPage>): LedgerDay[] {
  return groupByDay({
    batches: pages.flatMap(page => page.batches),
    servings: pages.flatMap(page => page.servings),
  });
}

/** Pages back through the ledger from `lastDayKey`, or from its newest entry. */
export function useLedgerDays(
  filter: LedgerFilter,
  lastDayKey: DayKey | null,
): UseInfiniteQueryResult<LedgerDay[]> {
  const { database } = useLedgerStore();
  const end: number = lastDayKey ? getDayRange(lastDayKey).end : limits.timestamp;
  return useInfiniteQuery({
    queryKey: cacheKeys.ledgerPages(filter, end),
    queryFn: ({ pageParam }) => listLedgerPage(database, filter, pageParam),
    initialPageParam: end,
    getNextPageParam: page => page.nextEnd,
    select: selectDays,
    placeholderData: keepPreviousData,
    // A write refetches every loaded page, so a hidden tab waits until it is shown again.
    subscribed: useIsFocused(),
  });
}
