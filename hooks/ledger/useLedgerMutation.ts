import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showToast } from '../../components/toast';
import { useLedgerStore } from '../../contexts/LedgerContext';
import { useServices } from '../../contexts/ServicesContext';
import type { LedgerStore } from '../../db/store';
import { RuleViolationError } from '../../domain/ledger/ledgerRules';
import { describeWriteError } from '../../services/messages/writeErrors';
import { useFormats } from '../useFormats';

export type LedgerMutation<Variables, Result = void> = UseMutationResult<Result, Error, Variables>;

/** Runs a repository's write. `onSuccess` and the failure toast outlive the caller's unmount. */
export function useLedgerMutation<Variables, Result>(
  write: (store: LedgerStore, variables: Variables) => Promise<Result>,
  onSuccess?: (result: Result, variables: Variables) => void,
): LedgerMutation<Variables, Result> {
  const store = useLedgerStore();
  const formats = useFormats();
  const { crashReporter } = useServices();
  return useMutation({
    mutationFn: variables => write(store, variables),
    onSuccess,
    onError: error => {
      showToast({ tone: 'danger', message: describeWriteError(error, formats) });
      if (!(error instanceof RuleViolationError)) {
        crashReporter.reportError(error);
      }
    },
  });
}
