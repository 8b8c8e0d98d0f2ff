import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { NoticeBanner } from '../../components/NoticeBanner';
import { emailSchema } from '../../domain/forms/signInInput';
import { useRequestCode } from '../../hooks/account/useAccount';
import { getFailureCode } from '../../services/api/requestFailure';
import { describeRequestError } from '../../services/messages/requestErrors';

const formSchema = z.object({ email: emailSchema });

interface EmailFormProps {
  initialEmail?: string;
  autoFocus?: boolean;
}

export function EmailForm({ initialEmail = '', autoFocus }: EmailFormProps): ReactElement {
  const navigation = useNavigation();
  const codeRequest = useRequestCode();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });

  function handleError(error: Error): void {
    const code = getFailureCode(error);
    if (code === 'invalid_request' || code === 'email_undeliverable') {
      setError('email', { message: 'We can’t send mail to that address. Check it for typos.' });
      codeRequest.reset();
    }
  }

  const openCodeScreen = (email: string): void => navigation.navigate('SignInCode', { email });
  const submitEmail = handleSubmit(({ email }) => {
    if (!codeRequest.isPending) {
      codeRequest.mutate(email, { onSuccess: () => openCodeScreen(email), onError: handleError });
    }
  });

  // After these two failures, a usable code can still be in the inbox.
  const failureCode = getFailureCode(codeRequest.error);
  const canHaveCode = failureCode === 'rate_limited' || failureCode === 'timeout';

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label="Your email"
        isLabelHidden
        placeholder="Your email"
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="send"
        onSubmitEditing={() => submitEmail()}
      />
      {codeRequest.isError && (
        <NoticeBanner
          tone="danger"
          message={describeRequestError(codeRequest.error)}
          action={
            canHaveCode
              ? { label: 'I have a code', onPress: () => openCodeScreen(codeRequest.variables) }
              : undefined
          }
        />
      )}
      <Button label="Email me a code" isPending={codeRequest.isPending} onPress={submitEmail} />
    </>
  );
}
