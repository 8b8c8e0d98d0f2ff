import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { FooterPanel } from '../../components/FooterPanel';
import { LinkButton } from '../../components/LinkButton';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { showToast } from '../../components/toast';
import { Typography } from '../../components/Typography';
import { CODE_LENGTH } from '../../domain/signInInput';
import { useSignIn } from '../../hooks/useAccount';
import { useAllMembers } from '../../hooks/useMembers';
import type { StackRouteProps } from '../../navigation/routes';
import { type FailureCode, getFailureCode } from '../../services/api/requestFailure';
import { describeRequestError } from '../../services/requestMessages';
import { BackupPlanNote } from './BackupPlanNote';
import { CodeField } from './CodeField';
import { PageIntro } from './PageIntro';
import { ResendCodeLink } from './ResendCodeLink';

/** This screen and the email screen under it. */
const SIGN_IN_SCREEN_COUNT = 2;

function isSpentCodeFailure(failureCode: FailureCode | null): boolean {
  return failureCode === 'code_expired' || failureCode === 'code_attempts_exhausted';
}

export function SignInCodeScreen({
  navigation,
  route,
}: StackRouteProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const signIn = useSignIn();
  const isFirstRun = useAllMembers().length === 0;

  function handleSuccess(): void {
    // On a first run, the root navigator moves on by itself.
    if (!isFirstRun) {
      showToast({ message: 'Signed in' });
      navigation.pop(SIGN_IN_SCREEN_COUNT);
    }
  }

  /** Keeps the digits after a network failure, when the same code can be sent again. */
  function handleError(error: Error): void {
    const failureCode = getFailureCode(error);
    if (failureCode === 'wrong_code' || isSpentCodeFailure(failureCode)) {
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
        We sent a 6-digit code to <Typography variant="bodyBold">{email}</Typography>. It works for
        10 minutes.
      </PageIntro>
      <CodeField
        code={code}
        error={signIn.isError ? describeRequestError(signIn.error) : undefined}
        onChange={changeCode}
        onSubmit={() => submitCode(code)}
      />
      <ResendCodeLink
        email={email}
        isCodeSpent={isSpentCodeFailure(getFailureCode(signIn.error))}
        onResent={() => {
          setCode('');
          signIn.reset();
        }}
      />
      <BackupPlanNote />
    </Screen>
  );
}
