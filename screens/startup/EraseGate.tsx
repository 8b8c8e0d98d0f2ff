import { type ReactNode, useEffect } from 'react';

import { useSession } from '../../contexts/SessionContext';
import { useFinishErase, useSessionState } from '../../hooks/account/useAccount';
import { FailureScreen } from './FailureScreen';

/** Replaces the app after a failed erase: the next launch finishes it, with any newer entries. */
export function EraseGate({ children }: { children: ReactNode }): ReactNode {
  const { accounts, reportUnexpectedError } = useSession();
  const isErasePending = useSessionState(state => state.pendingErase === 'ledger');
  const { mutate: finishErase, isError } = useFinishErase();

  useEffect(() => {
    if (isErasePending) {
      finishErase();
    }
  }, [finishErase, isErasePending]);

  return isErasePending && isError ? (
    <FailureScreen
      title="Your ledger isn’t erased yet"
      message="Check that your phone has free storage, then try again."
      // Not the mutation, which would clear `isError` and show the app while it runs.
      onRetry={() => accounts.finishErase().catch(reportUnexpectedError)}
    />
  ) : (
    children
  );
}
