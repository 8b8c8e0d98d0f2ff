import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

import { useSession } from '../../contexts/SessionContext';
import type { Session } from '../../services/session/session';

export type SessionMutation<Variables = void, Result = void> = UseMutationResult<
  Result,
  Error,
  Variables
>;

/**
 * Runs a session's action. The caller shows its `error` with `describeRequestError`. A call during
 * the action joins it, so a double tap never sends two codes or starts two payments.
 */
export function useSessionMutation<Variables = void, Result = void>(
  runAction: (session: Session, variables: Variables) => Promise<Result>,
): SessionMutation<Variables, Result> {
  const session = useSession();
  const runningAction = useRef<Promise<Result> | null>(null);
  return useMutation({
    mutationFn: variables =>
      (runningAction.current ??= runAction(session, variables).finally(() => {
        runningAction.current = null;
      })),
    onError: error => session.reportUnexpectedError(error),
  });
}
