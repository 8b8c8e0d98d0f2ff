import type { UseQueryResult } from '@tanstack/react-query';

import {
  createIngredient,
  deleteIngredient,
  listIngredientsByLastUse,
  saveCatalogPicks,
  saveUnitWeight,
  updateIngredient,
  type IngredientFields,
  type UnitWeight,
  type UsedIngredient,
} from '../../db/ingredients';
import type { Ingredient } from '../../domain/entities/ingredient';
import { cacheKeys } from '../cacheKeys';
import { useLedgerMutation, type LedgerMutation } from './useLedgerMutation';
import { useLedgerQuery } from './useLedgerQuery';

export function useIngredients(): UseQueryResult<UsedIngredient[]> {
  return useLedgerQuery(cacheKeys.ingredients, listIngredientsByLastUse);
}

export function useSaveCatalogPicks(): LedgerMutation<Ingredient[]> {
  return useLedgerMutation(saveCatalogPicks);
}

export function useCreateIngredient(): LedgerMutation<IngredientFields, Ingredient> {
  return useLedgerMutation(createIngredient);
}

export function useUpdateIngredient(): LedgerMutation<{
  ingredientId: string;
  fields: Partial<IngredientFields>;
}> {
  return useLedgerMutation(updateIngredient);
}

export function useSaveUnitWeight(): LedgerMutation<UnitWeight> {
  return useLedgerMutation(saveUnitWeight);
}

export function useDeleteIngredient(): LedgerMutation<string> {
  return useLedgerMutation(deleteIngredient);
}
