import { useNavigation } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { DividedList } from '../../components/DividedList';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useAccount } from '../../hooks/account/useAccount';
import { useSyncNow, useSyncStatus } from '../../hooks/account/useBackup';
import { usePlusStatus } from '../../hooks/account/usePlus';
import { useBackupDescription } from '../backup/useBackupDescription';
import { SignOutSheet } from './SignOutSheet';

function SyncNowRow(): ReactElement {
  const { mutate: syncNow } = useSyncNow();
  return (
    <ListRow
      title="Sync now"
      subtitle={useBackupDescription().summary}
      leading={<IconTile icon={RefreshCw} />}
      onPress={syncNow}
    />
  );
}

export function AccountSection(): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const hasPlus = usePlusStatus() === 'active';
  const { mergeQuestion } = useSyncStatus();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <Section title="Account">
      <DividedList>
        {hasPlus && !mergeQuestion && <SyncNowRow />}
        {account ? (
          <ListRow
            title="Sign out"
            subtitle={account.email}
            leading={<IconTile icon={LogOut} />}
            onPress={() => setIsSignOutOpen(true)}
          />
        ) : (
          <ListRow
            title="Sign in"
            subtitle="You’re using Degchi as a guest"
            leading={<IconTile icon={LogIn} />}
            hasChevron
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        <ListRow
          title="Delete account"
          titleColor="danger"
          subtitle={account ? 'Erases your ledger and its backup' : 'Erases your ledger'}
          leading={<IconTile icon={Trash} tone="danger" />}
          hasChevron
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </DividedList>
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </Section>
  );
}
