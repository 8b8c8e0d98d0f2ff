import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import type { StoredBatch } from '../../domain/entities/batch';
import { getServedKatoris } from '../../domain/portions';
import { useDeleteBatch } from '../../hooks/ledger/useBatchActions';
import { useFormats } from '../../hooks/useFormats';

interface DeleteBatchSheetProps {
  isOpen: boolean;
  batch: StoredBatch;
  onClose: () => void;
}

export function DeleteBatchSheet({ isOpen, batch, onClose }: DeleteBatchSheetProps): ReactElement {
  const navigation = useNavigation();
  const { formatPortions } = useFormats();
  const { mutate: deleteBatch } = useDeleteBatch();
  const servedKatoris = getServedKatoris(batch);

  // Leaving first keeps the screen from showing its "deleted" state on the way out.
  function leaveAndDelete(): void {
    onClose();
    navigation.goBack();
    deleteBatch(batch);
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      title={`Delete ${batch.dishName}?`}
      message={
        servedKatoris > 0
          ? `This removes the pot and its servings. The ${formatPortions(servedKatoris, batch.portionUnit)} already served will no longer count in anyone’s day.`
          : 'This removes the pot from your ledger. Nothing has been served from it.'
      }
      confirmLabel="Delete pot"
      isDestructive
      onConfirm={leaveAndDelete}
      onClose={onClose}
    />
  );
}
