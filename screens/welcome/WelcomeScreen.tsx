import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { MedicalNotice } from '../../components/MedicalNotice';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import type { StackRouteProps } from '../../navigation/routes';
import { EmailForm } from '../account/EmailForm';
import { WelcomeHero } from './WelcomeHero';

export function WelcomeScreen({ navigation }: StackRouteProps<'Welcome'>): ReactElement {
  return (
    <Screen isUnderStatusBar>
      <WelcomeHero />
      <View className="items-center gap-1 py-2">
        <Typography role="heading" variant="display">
          Degchi
        </Typography>
        <Typography color="foreground-muted" className="max-w-72 text-center">
          Cook once, serve by the katori, and know what everyone at home ate.
        </Typography>
      </View>
      <EmailForm />
      <Button
        label="Continue as guest"
        variant="secondary"
        onPress={() => navigation.navigate('Setup')}
      />
      <MedicalNotice />
    </Screen>
  );
}
