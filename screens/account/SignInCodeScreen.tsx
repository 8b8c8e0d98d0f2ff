import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { FooterPanel } from '../../components/FooterPanel';
import { LinkButton } from '../../components/LinkButton';
import { NoticeBanner } from '../../components/NoticeBanner';
import { PageIntro } from '../../components/PageIntro';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { Typography } from '../../components/Typography';
import { CODE_LENGTH } from '../../domain/forms/signInInput';
import { useSignIn } from '../../hooks/account/useAccount';
import { useAllMembers } from '../../hooks/ledger/useMembers';
import type { StackRouteProps } from '../../navigation/routes';
import { type FailureCode, getFailureCode } from '../../services/api/requestFailure';
import { describeRequestError } from '../../services/messages/requestErrors';
import { BackupPlanNote } from './BackupPlanNote';
import { CodeField } from './CodeField';
import { ResendCodeLink } from './ResendCodeLink';

/** This screen and the email screen under it. */
const SIGN_IN_SCREEN_COUNT = 2;

function isSpentCodeFailure(failureCode: FailureCode | null): boolean {
  return failureCode === 'code_expired' || failureCode === 'code_attempts_exhausted';
}

function isRefusedCodeFailure(failureCode: FailureCode | null): boolean {
  return failureCode === 'wrong_code' || isSpentCodeFailure(failureCode);
}

export function SignInCodeScreen({
  navigation,
  route,
}: StackRouteProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const signIn = useSignIn();
  const isFirstRun = useAllMembers().length === 0;
  const failureCode = getFailureCode(signIn.error);
  const errorMessage = signIn.isError ? describeRequestError(signIn.error) : undefined;
  const isCodeRefused = isRefusedCodeFailure(failureCode);

  function handleSuccess(): void {
    // On a first run, the root navigator moves on by itself.
    if (!isFirstRun) {
      navigation.pop(SIGN_IN_SCREEN_COUNT);
    }
  }

  /** Keeps the digits after a network failure, when the same code can be sent again. */
  function handleError(error: Error): void {
    if (isRefusedCodeFailure(getFailureCode(error))) {
      setCode('');
    }
  }

  function submitCode(enteredCode: string): void {
    if (enteredCode.length === CODE_LENGTH && !signIn.isPending) {
      signIn.mutate(
        { email, code: enteredCode },
        { onSuccess: handleSuccess, onError: handleError },
      );
    }
  }

  function changeCode(newCode: string): void {
    if (newCode !== code && !signIn.isPending) {
      setCode(newCode);
      signIn.reset();
      submitCode(newCode);
    }
  }

  function continueAsGuest(): void {
    if (isFirstRun) {
      navigation.replace('Setup');
    } else {
      navigation.pop(SIGN_IN_SCREEN_COUNT);
    }
  }

  return (
    <Screen
      header={<TitleBar />}
      footer={
        <FooterPanel isPlain>
          <Button
            label="Sign in"
            isPending={signIn.isPending}
            isDisabled={code.length < CODE_LENGTH}
            onPress={() => submitCode(code)}
          />
          <LinkButton label="Continue as guest" className="-mt-2" onPress={continueAsGuest} />
        </FooterPanel>
      }
    >
      <PageIntro title="Check your email">
        Enter the 6-digit code that we sent to <Typography variant="bodyBold">{email}</Typography>
      </PageIntro>
      <CodeField
        code={code}
        error={isCodeRefused ? errorMessage : undefined}
        onChange={changeCode}
        onSubmit={() => submitCode(code)}
      />
      {errorMessage && !isCodeRefused && <NoticeBanner tone="danger" message={errorMessage} />}
      <ResendCodeLink
        email={email}
        isCodeSpent={isSpentCodeFailure(failureCode)}
        onResent={() => {
          setCode('');
          signIn.reset();
        }}
      />
      <BackupPlanNote />
    </Screen>
  );
}
