import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { FooterPanel } from '../../components/FooterPanel';
import { NoticeBanner } from '../../components/NoticeBanner';
import { PageIntro } from '../../components/PageIntro';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { TitleBar } from '../../components/TitleBar';
import { useAccount, useDeleteAccount } from '../../hooks/account/useAccount';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { describeRequestError } from '../../services/messages/requestErrors';
import { DeletionSummary } from './DeletionSummary';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen(): ReactElement {
  const account = useAccount();
  const isOnline = useIsOnline();
  const deletion = useDeleteAccount();
  const [confirmation, setConfirmation] = useState('');
  const isConfirmed = confirmation.trim().toUpperCase() === CONFIRMATION_WORD;
  const needsConnection = account !== null && !isOnline;

  return (
    <Screen
      header={<TitleBar />}
      footer={
        <FooterPanel isPlain>
          {needsConnection && (
            <NoticeBanner
              icon={WifiOff}
              message="You’re offline. Connect to delete your account."
            />
          )}
          <FieldError message={deletion.error && describeRequestError(deletion.error)} />
          <Button
            label={account ? 'Delete my account' : 'Erase this phone’s ledger'}
            variant="danger"
            isDisabled={!isConfirmed || needsConnection}
            isPending={deletion.isPending}
            onPress={deletion.mutate}
          />
        </FooterPanel>
      }
    >
      <PageIntro title="Delete account">This can’t be undone. It erases:</PageIntro>
      <DeletionSummary />
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        className="pt-2"
        value={confirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={setConfirmation}
      />
    </Screen>
  );
}
