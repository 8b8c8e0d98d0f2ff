import type { ReactElement, ReactNode } from 'react';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Sheet } from '../../components/Sheet';
import { useSignOut } from '../../hooks/account/useAccount';
import { describeRequestError } from '../../services/messages/requestErrors';
import type { LedgerChoice } from '../../services/session/accountManager';

interface LedgerChoiceSheetProps {
  isOpen: boolean;
  title: string;
  /** Also called after either choice has been carried out. */
  onClose: () => void;
  children: ReactNode;
}

/** Leaves the account, and asks whether this phone keeps its ledger. */
export function LedgerChoiceSheet({
  children,
  ...sheetProps
}: LedgerChoiceSheetProps): ReactElement {
  const signOut = useSignOut();

  function getChoiceProps(choice: LedgerChoice): { isPending: boolean; onPress: () => void } {
    return {
      isPending: signOut.isPending && signOut.variables === choice,
      onPress: () => signOut.mutate(choice, { onSuccess: sheetProps.onClose }),
    };
  }

  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <FieldError message={signOut.error && describeRequestError(signOut.error)} />
          <Button label="Keep the ledger on this phone" {...getChoiceProps('keep')} />
          <Button
            label="Remove it from this phone"
            variant="danger"
            {...getChoiceProps('remove')}
          />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
