import type { ReactElement } from 'react';

import { DeleteButton } from '../../components/DeleteButton';
import type { Ingredient } from '../../domain/entities/ingredient';
import { useDeleteIngredient } from '../../hooks/ledger/useIngredients';

interface DeleteIngredientButtonProps {
  ingredient: Ingredient;
  onDeleted: () => void;
}

export function DeleteIngredientButton({
  ingredient,
  onDeleted,
}: DeleteIngredientButtonProps): ReactElement {
  const effect = ingredient.catalogId
    ? 'It leaves your list, with any changes you made, but stays in search.'
    : 'You will no longer find it in search.';
  return (
    <DeleteButton
      label="Delete ingredient"
      question={{
        title: `Delete ${ingredient.name}?`,
        message: `${effect} Pots you have already saved keep it, with the same figures.`,
        confirmLabel: 'Delete',
      }}
      rowId={ingredient.id}
      deletion={useDeleteIngredient()}
      onDeleted={onDeleted}
    />
  );
}
