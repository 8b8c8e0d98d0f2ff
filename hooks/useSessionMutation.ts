import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '../contexts/SessionContext';
import type { Session } from '../services/session/session';

export type SessionMutation<Variables = void, Result = void> = UseMutationResult<
  Result,
  Error,
  Variables
>;

/** Runs a session's action. The caller shows its `error` with `describeRequestError`. */
export function useSessionMutation<Variables = void, Result = void>(
  runAction: (session: Session, variables: Variables) => Promise<Result>,
): SessionMutation<Variables, Result> {
  const session = useSession();
  return useMutation({
    mutationFn: variables => runAction(session, variables),
    onError: error => session.reportUnexpectedError(error),
  });
}
