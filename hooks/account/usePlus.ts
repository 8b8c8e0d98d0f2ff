import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import { type EntitlementStatus, PLUS_PRODUCT_ID } from '../../domain/entitlement';
import type { Product } from '../../services/billing';
import type { PurchaseOutcome } from '../../services/session/entitlementManager';
import { type Account, getPlusStatus } from '../../services/session/sessionState';
import { cacheKeys } from '../cacheKeys';
import { useIsOnline } from '../device/useIsOnline';
import { useAccount, useSessionState } from './useAccount';
import { type SessionMutation, useSessionMutation } from './useSessionMutation';

/** The cached status, which needs no network. */
export function usePlusStatus(): EntitlementStatus {
  return useSessionState(state => getPlusStatus(state, Date.now()));
}

/** Asks the server when the caller mounts. The answer arrives through `usePlusStatus`. */
export function useEntitlementCheck(): UseQueryResult<EntitlementStatus> {
  const { entitlements } = useSession();
  const account = useAccount();
  return useQuery({
    queryKey: cacheKeys.entitlementCheck(account?.id),
    queryFn: async () => {
      await entitlements.refreshEntitlement();
      return entitlements.getStatus();
    },
    gcTime: 0,
  });
}

/** The data is null if the store does not sell Plus on this phone. */
export function usePlusProduct(): UseQueryResult<Product | null> {
  const { billing } = useServices();
  return useQuery({
    queryKey: cacheKeys.plusProduct,
    queryFn: () => billing.getProduct(PLUS_PRODUCT_ID),
    enabled: useIsOnline(),
    staleTime: 0,
  });
}

export function usePurchasePlus(): SessionMutation<Account, PurchaseOutcome> {
  return useSessionMutation((session, account) => session.entitlements.purchasePlus(account));
}

export function useRestorePlus(): SessionMutation<Account, EntitlementStatus> {
  return useSessionMutation((session, account) => session.entitlements.restorePlus(account));
}

export function useClearUpgradePrompt(): SessionMutation {
  return useSessionMutation(session =>
    session.store.updateState(() => ({ isUpgradePromptPending: false })),
  );
}
