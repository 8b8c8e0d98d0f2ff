import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { useSessionState } from '../../hooks/account/useAccount';
import { FooterHeading } from './FooterHeading';
import type { UpgradeActions } from './useUpgradeActions';

export function PendingPurchase({ actions }: { actions: UpgradeActions }): ReactElement {
  // Without a receipt, the user may never have paid, so a second attempt must stay possible.
  const isUnanswered = useSessionState(
    state => state.pendingPurchase?.receipt === null && state.entitlement.status !== 'pending',
  );

  return (
    <>
      <FooterHeading title="Purchase pending">
        {isUnanswered
          ? 'Degchi closed during the payment. If you paid, Plus starts as soon as the store confirms it.'
          : 'Plus starts as soon as the store confirms your payment. There is no need to pay again.'}
      </FooterHeading>
      <View className="flex-row gap-2.5">
        {isUnanswered && (
          <Button
            label="Pay now"
            variant="secondary"
            className="flex-1"
            onPress={actions.purchasePlus}
          />
        )}
        <Button
          label="Check again"
          className="flex-1"
          isPending={actions.runningAction === 'check'}
          onPress={actions.checkPurchase}
        />
      </View>
    </>
  );
}
