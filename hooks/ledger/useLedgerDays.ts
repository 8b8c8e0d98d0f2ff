import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useLedgerStore } from '../../contexts/LedgerContext';
import { listLedgerPage, type LedgerFilter, type LedgerPage } from '../../db/ledgerPages';
import type { Database } from '../../db/store';
import { getDayRange, type DayKey } from '../../domain/days';
import { groupByDay, mergeDays, type LedgerDay } from '../../domain/ledger/ledgerDays';
import { limits } from '../../domain/limits';
import { cacheKeys } from '../cacheKeys';

interface DayPage extends Pick<LedgerPage, 'nextEnd'> {
  days: LedgerDay[];
}

/** Grouping here, once for each page, keeps a long scroll from regrouping all earlier pages. */
async function readDayPage(
  database: Database,
  filter: LedgerFilter,
  end: number,
): Promise<DayPage> {
  const page = await listLedgerPage(database, filter, end);
  return { days: groupByDay(page), nextEnd: page.nextEnd };
}

function selectDays({ pages }: InfiniteData<DayPage>): LedgerDay[] {
  return mergeDays(pages.flatMap(page => page.days));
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
    queryFn: ({ pageParam }) => readDayPage(database, filter, pageParam),
    initialPageParam: end,
    getNextPageParam: page => page.nextEnd,
    select: selectDays,
    placeholderData: keepPreviousData,
    // A write refetches every loaded page, so a hidden tab waits until it is shown again.
    subscribed: useIsFocused(),
  });
}
