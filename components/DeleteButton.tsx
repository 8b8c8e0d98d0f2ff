import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import type { LedgerMutation } from '../hooks/ledger/useLedgerMutation';
import { useFormats } from '../hooks/useFormats';
import { describeWriteError } from '../services/messages/writeErrors';
import { ConfirmationSheet } from './ConfirmationSheet';
import { LinkButton } from './LinkButton';

interface DeleteButtonProps {
  label: string;
  question: { title: string; message: string; confirmLabel: string };
  rowId: string;
  deletion: LedgerMutation<string>;
  onDeleted: () => void;
}

/** Deletes one row after asking. */
export function DeleteButton({
  label,
  question,
  rowId,
  deletion,
  onDeleted,
}: DeleteButtonProps): ReactElement {
  const formats = useFormats();
  const [isAsking, setIsAsking] = useState(false);

  function finishDeletion(): void {
    setIsAsking(false);
    onDeleted();
  }

  return (
    <>
      <LinkButton label={label} icon={Trash} color="danger" onPress={() => setIsAsking(true)} />
      <ConfirmationSheet
        {...question}
        isOpen={isAsking}
        isDestructive
        isPending={deletion.isPending}
        error={deletion.error && describeWriteError(deletion.error, formats)}
        onConfirm={() => deletion.mutate(rowId, { onSuccess: finishDeletion })}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
