import { useRef } from 'react';

import type { LedgerMutation } from './useLedgerMutation';

/**
 * For a form that closes after saving. Ignores further calls unless the save fails: `isPending`
 * misses a second tap in the same frame, and one during the screen's exit.
 */
export function useSingleSave<Variables, Result>(
  mutation: LedgerMutation<Variables, Result>,
  onSaved?: (variables: Variables, result: Result) => void,
): (variables: Variables) => void {
  const isStarted = useRef(false);
  return variables => {
    if (isStarted.current) {
      return;
    }
    isStarted.current = true;
    mutation.mutate(variables, {
      onSuccess: result => onSaved?.(variables, result),
      onError: () => {
        isStarted.current = false;
      },
    });
  };
}
