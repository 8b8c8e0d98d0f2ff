import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { PageIntro } from '../../components/PageIntro';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import type { StackRouteProps } from '../../navigation/routes';
import { BackupPlanNote } from './BackupPlanNote';
import { EmailForm } from './EmailForm';

export function SignInScreen({ navigation, route }: StackRouteProps<'SignIn'>): ReactElement {
  return (
    <Screen header={<TitleBar />}>
      <PageIntro title="Sign in">
        We’ll email you a code, so there is no password. Your ledger stays on this phone.
      </PageIntro>
      <EmailForm initialEmail={route.params?.email} autoFocus />
      <Button label="Continue as guest" variant="secondary" onPress={navigation.goBack} />
      <BackupPlanNote />
    </Screen>
  );
}
