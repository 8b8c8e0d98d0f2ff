import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../contexts/ServicesContext';
import { openLedgerStore, type LedgerStore } from '../../db/store';
import { Session } from '../../services/session/session';
import { cacheKeys } from '../cacheKeys';
import { createMembersQuery } from './useMembers';
import { createSettingsQuery } from './useSettings';

/** Opens and migrates the ledger, and loads what every screen reads without waiting. */
export function useOpenLedger(): UseQueryResult<{ store: LedgerStore; session: Session }> {
  const services = useServices();
  return useQuery({
    queryKey: cacheKeys.ledgerStore,
    queryFn: async ({ client }) => {
      const store = await openLedgerStore(services);
      const session = new Session(store, services);
      // This can finish an interrupted erase, so it runs before anything is read.
      await session.loadState();
      await client.fetchQuery(createSettingsQuery(store));
      await client.fetchQuery(createMembersQuery(store));
      store.subscribeToChanges(() => client.invalidateQueries({ queryKey: cacheKeys.ledger }));
      return { store, session };
    },
    gcTime: Infinity,
  });
}
