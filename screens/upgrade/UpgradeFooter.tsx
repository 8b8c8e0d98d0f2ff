import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FooterPanel } from '../../components/FooterPanel';
import { LinkButton } from '../../components/LinkButton';
import { NoticeBanner } from '../../components/NoticeBanner';
import { usePlusStatus } from '../../hooks/account/usePlus';
import { useWebLinks } from '../../hooks/account/useWebLinks';
import { FooterHeading } from './FooterHeading';
import { PendingPurchase } from './PendingPurchase';
import { PlusOffer } from './PlusOffer';
import { usePlusEndDate } from './usePlusEndDate';
import { useUpgradeActions } from './useUpgradeActions';

function ActivePlan(): ReactElement {
  const navigation = useNavigation();
  const endDate = usePlusEndDate();
  return (
    <>
      <FooterHeading title="Plus is active">
        {`Paid until ${endDate}. It renews unless you cancel in your app store.`}
      </FooterHeading>
      <Button label="Done" onPress={navigation.goBack} />
    </>
  );
}

export function UpgradeFooter(): ReactElement {
  const status = usePlusStatus();
  const actions = useUpgradeActions();
  const { openSubscriptions, openTerms, openPrivacyPolicy } = useWebLinks();
  const { feedback, runningAction } = actions;
  const isActive = status === 'active';
  // A purchase is stored as pending before the store's own sheet opens over the offer.
  const isPending = status === 'pending' && runningAction !== 'purchase';

  return (
    <FooterPanel>
      {feedback && !isActive && <NoticeBanner {...feedback} />}
      {isActive && <ActivePlan />}
      {isPending && <PendingPurchase actions={actions} />}
      {!isActive && !isPending && <PlusOffer actions={actions} />}
      <View className="-mt-1.5 flex-row flex-wrap justify-center gap-x-5">
        {isActive ? (
          <LinkButton label="Manage subscription" onPress={openSubscriptions} />
        ) : (
          <LinkButton
            label={runningAction === 'restore' ? 'Restoring…' : 'Restore purchase'}
            isDisabled={runningAction !== null}
            onPress={actions.restorePlus}
          />
        )}
        {status === 'expired' && <LinkButton label="Manage" onPress={openSubscriptions} />}
        <LinkButton label="Terms" onPress={openTerms} />
        <LinkButton label="Privacy" onPress={openPrivacyPolicy} />
      </View>
    </FooterPanel>
  );
}
