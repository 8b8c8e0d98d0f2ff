import Sparkles from 'lucide-react-native/icons/sparkles';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/DividedList';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { Typography } from '../../components/Typography';
import { useAccount } from '../../hooks/account/useAccount';
import { useSyncNow, useSyncStatus } from '../../hooks/account/useBackup';
import { usePlusStatus } from '../../hooks/account/usePlus';
import type { StackRouteProps } from '../../navigation/routes';
import { usePlusEndDate } from '../upgrade/usePlusEndDate';
import { MergeSheet } from './MergeSheet';
import { RestoreProgress } from './RestoreProgress';
import { useBackupDescription } from './useBackupDescription';

function BackupAction({ onRenew }: { onRenew: () => void }): ReactElement {
  const { phase, mergeQuestion, restoreProgress } = useSyncStatus();
  const { mutate: syncNow } = useSyncNow();
  const [isMergeOpen, setIsMergeOpen] = useState(false);

  if (usePlusStatus() !== 'active') {
    return <Button label="Renew Plus" onPress={onRenew} />;
  }
  if (phase === 'restoring') {
    return <RestoreProgress progress={restoreProgress} />;
  }
  if (mergeQuestion) {
    return (
      <>
        <Button label="Choose what to keep" onPress={() => setIsMergeOpen(true)} />
        <MergeSheet isOpen={isMergeOpen} onClose={() => setIsMergeOpen(false)} />
      </>
    );
  }
  return (
    <Button label="Sync now" variant="tonal" isPending={phase === 'syncing'} onPress={syncNow} />
  );
}

export function BackupScreen({ navigation }: StackRouteProps<'Backup'>): ReactElement {
  const account = useAccount();
  const hasPlus = usePlusStatus() === 'active';
  const endDate = usePlusEndDate();
  const { icon, tone, summary, explanation } = useBackupDescription();
  const openUpgrade = (): void => navigation.navigate('Upgrade');

  return (
    <Screen header={<TitleBar title="Backup and sync" />}>
      <Card className="gap-5">
        <View role="status" aria-live="polite" className="items-center gap-1.5 pt-3">
          <IconTile icon={icon} tone={tone} size="large" />
          <Typography variant="heading" className="pt-2 text-center">
            {summary}
          </Typography>
          <Typography variant="secondary" color="foreground-muted" className="max-w-72 text-center">
            {explanation}
          </Typography>
        </View>
        <BackupAction onRenew={openUpgrade} />
      </Card>
      <DividedList>
        <ListRow
          title="Degchi Plus"
          subtitle={hasPlus ? `Paid until ${endDate}` : 'Not active'}
          leading={<IconTile icon={Sparkles} />}
          hasChevron
          onPress={openUpgrade}
        />
        {hasPlus && account && (
          <ListRow
            title="Add another phone"
            subtitle={`Install Degchi on it and sign in as ${account.email}`}
            leading={<IconTile icon={Smartphone} />}
          />
        )}
      </DividedList>
    </Screen>
  );
}
