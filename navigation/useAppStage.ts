import { useAccount, useSessionState } from '../hooks/account/useAccount';
import { useAllMembers } from '../hooks/ledger/useMembers';

export type AppStage = 'welcome' | 'restore' | 'setup' | 'ledger';

/** Picks the set of screens. A restored ledger has members, so it skips Setup. */
export function useAppStage(): AppStage {
  const isRestorePending = useSessionState(state => state.isRestorePending);
  const hasMembers = useAllMembers().length > 0;
  const isSignedIn = useAccount() !== null;

  if (isRestorePending) {
    return 'restore';
  }
  if (hasMembers) {
    return 'ledger';
  }
  return isSignedIn ? 'setup' : 'welcome';
}
