import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { useLedgerStore } from '../contexts/LedgerContext';
import type { Database } from '../db/store';

export function useLedgerQuery<Result>(
  queryKey: QueryKey,
  readResult: (database: Database) => Promise<Result>,
): UseQueryResult<Result> {
  const { database } = useLedgerStore();
  return useQuery({ queryKey, queryFn: () => readResult(database) });
}
