import { useSuspenseQuery, type UseSuspenseQueryOptions } from '@tanstack/react-query';

import { useLedgerStore } from '../../contexts/LedgerContext';
import { getSettings } from '../../db/settings';
import type { LedgerStore } from '../../db/store';
import type { Settings } from '../../domain/entities/settings';
import { cacheKeys } from '../cacheKeys';

export function createSettingsQuery(store: LedgerStore): UseSuspenseQueryOptions<Settings> {
  return { queryKey: cacheKeys.settings, queryFn: () => getSettings(store), gcTime: Infinity };
}

/** Never suspends, because `useOpenLedger` has loaded the query. */
export function useSettings(): Settings {
  return useSuspenseQuery(createSettingsQuery(useLedgerStore())).data;
}
