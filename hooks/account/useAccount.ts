import { useSyncExternalStore } from 'react';

import { showToast } from '../../components/toast';
import { useSession } from '../../contexts/SessionContext';
import type { LedgerChoice } from '../../services/session/accountManager';
import type { Account, SessionState } from '../../services/session/sessionState';
import { type SessionMutation, useSessionMutation } from './useSessionMutation';

/** `select` must return a part of the state or a primitive, never a new object. */
export function useSessionState<Value>(select: (state: SessionState) => Value): Value {
  const { store } = useSession();
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}

/** Returns null for a guest. */
export function useAccount(): Account | null {
  return useSessionState(state => state.account);
}

export function useRequestCode(): SessionMutation<string> {
  return useSessionMutation((session, email) => session.accounts.requestCode(email));
}

export function useSignIn(): SessionMutation<{ email: string; code: string }> {
  return useSessionMutation((session, { email, code }) => session.accounts.signIn(email, code));
}

export function useSignOut(): SessionMutation<LedgerChoice> {
  return useSessionMutation((session, ledgerChoice) => session.accounts.signOut(ledgerChoice));
}

export function useDeleteAccount(): SessionMutation {
  return useSessionMutation(async session => {
    await session.accounts.deleteAccount();
    // The erase unmounts the calling screen, so it cannot confirm this itself.
    showToast({ message: 'Your data has been deleted' });
  });
}

export function useFinishErase(): SessionMutation {
  return useSessionMutation(session => session.accounts.finishErase());
}

export function useDismissNotice(): SessionMutation {
  return useSessionMutation(session => session.store.updateState(() => ({ notice: null })));
}
