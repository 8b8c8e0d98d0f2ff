import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FooterPanel } from '../../components/FooterPanel';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { useLeaveRestore, useSyncNow, useSyncStatus } from '../../hooks/account/useBackup';
import { useEntitlementCheck, usePlusStatus } from '../../hooks/account/usePlus';
import { useAllMembers } from '../../hooks/ledger/useMembers';
import type { StackRouteProps } from '../../navigation/routes';
import { DishTrio } from '../upgrade/DishTrio';
import { RestoreProgress } from './RestoreProgress';

const TEXTS = {
  restoring: {
    title: 'Bringing your ledger back',
    message: 'If you close Degchi, it carries on from here next time.',
  },
  interrupted: {
    title: 'Couldn’t reach your backup',
    message: 'Nothing is lost. Check your connection, and it carries on from where it stopped.',
  },
  expired: {
    title: 'Your Plus has ended',
    message: 'Your backup is still here. Renew Plus to bring it to this phone.',
  },
};

export function RestoreBackupScreen({
  navigation,
}: StackRouteProps<'RestoreBackup'>): ReactElement {
  const plusStatus = usePlusStatus();
  const entitlementCheck = useEntitlementCheck();
  const { phase, restoreProgress } = useSyncStatus();
  const { mutate: syncNow } = useSyncNow();
  const { mutate: leaveRestore } = useLeaveRestore();
  const hasMembers = useAllMembers().length > 0;

  function getStep(): keyof typeof TEXTS {
    if (plusStatus === 'active') {
      return phase === 'offline' || phase === 'failed' ? 'interrupted' : 'restoring';
    }
    if (plusStatus === 'none') {
      return entitlementCheck.isFetching ? 'restoring' : 'interrupted';
    }
    return 'expired';
  }
  const step = getStep();

  return (
    <Screen
      footer={
        <FooterPanel isPlain>
          {step === 'expired' && (
            <Button label="Renew Plus" onPress={() => navigation.navigate('Upgrade')} />
          )}
          {step === 'interrupted' && (
            <Button
              label="Try again"
              onPress={plusStatus === 'active' ? syncNow : entitlementCheck.refetch}
            />
          )}
          <Button
            label={hasMembers ? 'Finish in the background' : 'Skip for now'}
            variant="secondary"
            onPress={leaveRestore}
          />
        </FooterPanel>
      }
    >
      <View className="grow items-center justify-center gap-6">
        <DishTrio />
        <View role="status" aria-live="polite" className="max-w-80 gap-2">
          <Typography role="heading" variant="title" className="text-center">
            {TEXTS[step].title}
          </Typography>
          <Typography color="foreground-muted" className="text-center">
            {TEXTS[step].message}
          </Typography>
        </View>
        {(step === 'restoring' || restoreProgress) && (
          <RestoreProgress progress={restoreProgress} />
        )}
      </View>
    </Screen>
  );
}
