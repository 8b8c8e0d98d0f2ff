import { type ReactElement, type ReactNode, useEffect } from 'react';

import { PendingIndicator } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { LedgerContext } from '../../contexts/LedgerContext';
import { useServices } from '../../contexts/ServicesContext';
import { NewerDatabaseError } from '../../db/migrate';
import { useOpenLedger } from '../../hooks/ledger/useOpenLedger';
import { FailureScreen } from './FailureScreen';
import { SessionProvider } from './SessionProvider';

const NEWER_VERSION_TEXT = {
  title: 'Update Degchi to continue',
  message:
    'Your ledger was saved by a newer version of the app. Nothing has been erased. Update Degchi from your app store to open it.',
};

const OPEN_FAILURE_TEXT = {
  title: 'Your ledger didn’t open',
  message:
    'Nothing has been erased. Check that your phone has free storage, then try again. Don’t uninstall Degchi: that removes the ledger from this phone.',
};

/** Renders `children` once the ledger is open. A ledger that fails to open is left untouched. */
export function LedgerProvider({ children }: { children: ReactNode }): ReactElement {
  const { crashReporter } = useServices();
  const { data: ledger, error, refetch } = useOpenLedger();

  useEffect(() => {
    if (error) {
      crashReporter.reportError(error);
    }
  }, [crashReporter, error]);

  if (ledger) {
    return (
      <LedgerContext value={ledger.store}>
        <SessionProvider session={ledger.session}>{children}</SessionProvider>
      </LedgerContext>
    );
  }
  if (error) {
    const text = error instanceof NewerDatabaseError ? NEWER_VERSION_TEXT : OPEN_FAILURE_TEXT;
    return <FailureScreen {...text} onRetry={refetch} />;
  }
  return (
    <Screen>
      <PendingIndicator />
    </Screen>
  );
}
