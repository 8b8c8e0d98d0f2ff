import { useMemo } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import type { IngredientIndex } from '../../domain/search/ingredientIndex';
import { useIngredients } from './useIngredients';

/** Covers the catalog alone until the user's own ingredients have loaded. */
export function useIngredientIndex(): IngredientIndex {
  const { ingredientSource } = useServices();
  const { data: ownIngredients } = useIngredients();
  return useMemo(
    () => ingredientSource.createIndex(ownIngredients ?? []),
    [ingredientSource, ownIngredients],
  );
}
