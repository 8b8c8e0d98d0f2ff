import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useLedgerStore } from '../../contexts/LedgerContext';
import type { Database } from '../../db/store';

export function useLedgerQuery<Result>(
  queryKey: QueryKey,
  readResult: (database: Database) => Promise<Result>,
  options: Pick<UseQueryOptions<Result>, 'gcTime' | 'placeholderData' | 'subscribed'> = {},
): UseQueryResult<Result> {
  const { database } = useLedgerStore();
  return useQuery({ queryKey, queryFn: () => readResult(database), ...options });
}
