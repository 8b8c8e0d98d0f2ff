import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { LinkButton } from '../../components/LinkButton';
import { showToast } from '../../components/toast';
import { Typography } from '../../components/Typography';
import { useRequestCode } from '../../hooks/account/useAccount';
import { useNow } from '../../hooks/device/useNow';
import { describeRequestError } from '../../services/messages/requestErrors';

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeLinkProps {
  email: string;
  /** Skips the countdown, because the last code can no longer be used. */
  isCodeSpent: boolean;
  onResent: () => void;
}

export function ResendCodeLink({
  email,
  isCodeSpent,
  onResent,
}: ResendCodeLinkProps): ReactElement {
  const codeRequest = useRequestCode();
  const [sentAt, setSentAt] = useState(Date.now);
  const elapsedSeconds = Math.max(Math.floor((useNow(1000) - sentAt) / 1000), 0);
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;

  function handleResent(): void {
    setSentAt(Date.now());
    showToast({ message: 'New code sent' });
    onResent();
  }

  return (
    <View>
      <View className="min-h-touch flex-row flex-wrap items-center gap-x-1.5">
        <Typography variant="secondary" color="foreground-muted">
          {isCodeSpent ? 'Need another code?' : 'No email? Check spam.'}
        </Typography>
        {remainingSeconds > 0 && !isCodeSpent ? (
          <Typography variant="secondaryStrong" color="foreground-muted">
            {`Resend in ${remainingSeconds} s`}
          </Typography>
        ) : (
          <LinkButton
            label={codeRequest.isPending ? 'Sending…' : 'Send a new code'}
            isDisabled={codeRequest.isPending}
            onPress={() => codeRequest.mutate(email, { onSuccess: handleResent })}
          />
        )}
      </View>
      <FieldError message={codeRequest.error && describeRequestError(codeRequest.error)} />
    </View>
  );
}
