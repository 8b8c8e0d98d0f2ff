import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Tone } from '../../components/tones';
import { useAccount } from '../../hooks/account/useAccount';
import { useEntitlementCheck, usePurchasePlus, useRestorePlus } from '../../hooks/account/usePlus';
import { describeRequestError } from '../../services/messages/requestErrors';
import type { PurchaseOutcome } from '../../services/session/entitlementManager';
import type { Account } from '../../services/session/sessionState';

export interface Feedback {
  tone: Tone;
  message: string;
}

const STILL_PENDING: Feedback = {
  tone: 'neutral',
  message: 'Not confirmed yet. Check again later.',
};

const PURCHASE_FEEDBACK: Partial<Record<PurchaseOutcome, Feedback>> = {
  cancelled: { tone: 'neutral', message: 'Purchase cancelled. You haven’t been charged.' },
  failed: {
    tone: 'danger',
    message: 'The payment didn’t go through. Try again or pay another way.',
  },
};

const RESTORE_FEEDBACK: Partial<Record<PurchaseOutcome, Feedback>> = {
  none: { tone: 'neutral', message: 'We found no Plus purchase to restore.' },
  expired: { tone: 'neutral', message: 'Your last Plus purchase has ended.' },
};

export interface UpgradeActions {
  runningAction: 'purchase' | 'restore' | 'check' | null;
  /** The result of the last action, if the status does not show it. */
  feedback: Feedback | undefined;
  /** A guest is sent to sign in first, as by `restorePlus`. */
  purchasePlus: () => void;
  restorePlus: () => void;
  checkPurchase: () => void;
}

export function useUpgradeActions(): UpgradeActions {
  const navigation = useNavigation();
  const account = useAccount();
  const purchase = usePurchasePlus();
  const restore = useRestorePlus();
  const entitlementCheck = useEntitlementCheck();
  const [runningAction, setRunningAction] = useState<UpgradeActions['runningAction']>(null);
  const [feedback, setFeedback] = useState<Feedback>();

  async function runAction(
    name: UpgradeActions['runningAction'],
    action: (buyer: Account) => Promise<Feedback | undefined>,
  ): Promise<void> {
    if (!account) {
      return navigation.navigate('SignIn');
    }
    setFeedback(undefined);
    setRunningAction(name);
    try {
      setFeedback(await action(account));
    } catch (error) {
      setFeedback({ tone: 'danger', message: describeRequestError(error) });
    }
    setRunningAction(null);
  }

  return {
    runningAction,
    feedback,
    purchasePlus: () =>
      runAction('purchase', async buyer => PURCHASE_FEEDBACK[await purchase.mutateAsync(buyer)]),
    restorePlus: () =>
      runAction('restore', async buyer => RESTORE_FEEDBACK[await restore.mutateAsync(buyer)]),
    checkPurchase: () =>
      runAction('check', async () => {
        const { data: status } = await entitlementCheck.refetch({ throwOnError: true });
        return status === 'pending' ? STILL_PENDING : undefined;
      }),
  };
}
