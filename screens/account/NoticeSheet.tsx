import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Typography } from '../../components/Typography';
import { useDeleteAccount, useDismissNotice } from '../../hooks/account/useAccount';
import { describeRequestError } from '../../services/messages/requestErrors';
import type { SessionNotice } from '../../services/session/sessionState';
import { LedgerChoiceSheet } from './LedgerChoiceSheet';

/** Tells the user what happened to the account. Closing it always keeps the ledger. */
export function NoticeSheet({ notice }: { notice: SessionNotice }): ReactElement {
  const { kind, email } = notice;
  const navigation = useNavigation();
  const deletion = useDeleteAccount();
  const { mutate } = useDismissNotice();
  const dismissNotice = (): void => mutate();

  switch (kind) {
    case 'sessionExpired':
      return (
        <ConfirmationSheet
          isOpen
          title="You’ve been signed out"
          message={`Your ledger is safe on this phone. Sign in again as ${email} to use your account.`}
          confirmLabel="Sign in again"
          cancelLabel="Not now"
          onConfirm={() => {
            dismissNotice();
            navigation.navigate('SignIn', { email });
          }}
          onClose={dismissNotice}
        />
      );
    case 'accountDeleted':
      return (
        <LedgerChoiceSheet isOpen title="Your account was deleted" onClose={dismissNotice}>
          <Typography color="foreground-muted">
            {`${email} and its backup have been deleted, so you are signed out. This phone still has its own copy of the ledger. Once removed, it can’t be brought back.`}
          </Typography>
        </LedgerChoiceSheet>
      );
    case 'deletionInterrupted':
      return (
        <ConfirmationSheet
          isOpen
          isDestructive
          title="Finish deleting your account?"
          message={`Degchi closed while deleting ${email}, and couldn’t finish just now. Nothing on this phone has been erased yet.`}
          confirmLabel="Finish deleting"
          cancelLabel="Not now"
          isPending={deletion.isPending}
          error={deletion.error && describeRequestError(deletion.error)}
          onConfirm={() => deletion.mutate()}
          onClose={dismissNotice}
        />
      );
  }
}
