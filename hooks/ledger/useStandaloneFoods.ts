import type { UseQueryResult } from '@tanstack/react-query';

import {
  listRecentFoods,
  logStandaloneMeal,
  replaceStandaloneFood,
  type FoodChoice,
  type RecentFood,
  type StandaloneMeal,
} from '../../db/standaloneFoods';
import { cacheKeys } from '../cacheKeys';
import { useLedgerMutation, type LedgerMutation } from './useLedgerMutation';
import { useLedgerQuery } from './useLedgerQuery';
import { useLoggedToast } from './useServings';

export function useRecentFoods(): UseQueryResult<RecentFood[]> {
  return useLedgerQuery(cacheKeys.recentFoods, database => listRecentFoods(database, Date.now()));
}

export function useLogStandaloneMeal(): LedgerMutation<StandaloneMeal, string[]> {
  return useLedgerMutation(logStandaloneMeal, useLoggedToast());
}

export function useReplaceStandaloneFood(): LedgerMutation<FoodChoice & { servingId: string }> {
  return useLedgerMutation(replaceStandaloneFood);
}
