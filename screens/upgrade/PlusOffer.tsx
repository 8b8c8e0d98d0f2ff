import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useAccount } from '../../hooks/account/useAccount';
import { usePlusProduct, usePlusStatus } from '../../hooks/account/usePlus';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { FooterHeading } from './FooterHeading';
import type { UpgradeActions } from './useUpgradeActions';

/** The store's price with the purchase button, or the reason why Plus cannot be bought now. */
export function PlusOffer({ actions }: { actions: UpgradeActions }): ReactElement {
  const account = useAccount();
  const isOnline = useIsOnline();
  const { data: product, isError, refetch } = usePlusProduct();
  const signedInLabel = usePlusStatus() === 'expired' ? 'Renew Plus' : 'Get Plus';
  const label = account ? signedInLabel : 'Sign in to get Plus';

  if (!isOnline) {
    return (
      <>
        <FooterHeading title="You’re offline">Connect to the internet to get Plus.</FooterHeading>
        <Button label={label} isDisabled onPress={actions.purchasePlus} />
      </>
    );
  }
  if (product === null) {
    return (
      <FooterHeading title="Purchases aren’t available">
        Plus can’t be bought on this phone right now. If your account has it, it works here too.
      </FooterHeading>
    );
  }
  if (product === undefined) {
    return (
      <>
        <FooterHeading title={isError ? 'The price didn’t load' : 'Getting the price…'}>
          It comes from your app store.
        </FooterHeading>
        <Button label={isError ? 'Try again' : label} isDisabled={!isError} onPress={refetch} />
      </>
    );
  }
  return (
    <>
      <FooterHeading title={product.displayPrice} suffix={`a ${product.billingPeriod}`}>
        {`Renews ${product.billingPeriod}ly. Cancel any time in your app store.`}
      </FooterHeading>
      <Button
        label={label}
        isPending={actions.runningAction === 'purchase'}
        isDisabled={actions.runningAction === 'restore'}
        onPress={actions.purchasePlus}
      />
    </>
  );
}
