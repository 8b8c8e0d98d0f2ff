import { useNavigation } from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { DividedList } from '../../components/DividedList';
import { IconTile } from '../../components/IconTile';
import { LinkButton } from '../../components/LinkButton';
import { ListRow } from '../../components/ListRow';
import { NoticeBanner } from '../../components/NoticeBanner';
import { useAccount } from '../../hooks/account/useAccount';
import { useWebLinks } from '../../hooks/account/useWebLinks';

/** Names what a deletion erases, and what it leaves. */
export function DeletionSummary(): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const { openSubscriptions } = useWebLinks();

  return (
    <>
      <DividedList>
        {account && (
          <ListRow
            title="Your account and its backup"
            subtitle={account.email}
            leading={<IconTile icon={Cloud} tone="danger" />}
          />
        )}
        <ListRow
          title="The ledger on this phone"
          subtitle="Every pot, serving, member, ingredient and reminder"
          leading={<IconTile icon={Smartphone} tone="danger" />}
          control={
            <LinkButton
              label="Export"
              accessibilityLabel="Export a copy first"
              onPress={() => navigation.navigate('Export')}
            />
          }
        />
      </DividedList>
      {account ? (
        <NoticeBanner
          icon={CreditCard}
          message="Plus is not refunded or cancelled. If you have it, cancel it in your app store, or billing continues."
          action={{ label: 'Open store', onPress: openSubscriptions }}
        />
      ) : (
        <NoticeBanner
          tone="neutral"
          message="You’re not signed in. If you also have an account, sign in first to delete it too."
          action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
        />
      )}
    </>
  );
}
