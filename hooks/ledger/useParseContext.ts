import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useLedgerStore } from '../../contexts/LedgerContext';
import { readCorrections, saveCorrection, type Correction } from '../../db/corrections';
import type { ParseContext } from '../../domain/lines/parsedLine';
import { cacheKeys } from '../cacheKeys';
import { useIngredientIndex } from './useIngredientIndex';
import { useIngredients } from './useIngredients';
import { useLedgerMutation, type LedgerMutation } from './useLedgerMutation';
import { useSettings } from './useSettings';

interface ParseContextQuery {
  /** Undefined until the user's ingredients and corrections have loaded. */
  data: ParseContext | undefined;
  isError: boolean;
  refetch: () => Promise<unknown>;
}

/** Loads what `parseLine` needs. `batchKatoriMl` replaces the katori size of the settings. */
export function useParseContext(
  usage: ParseContext['usage'],
  batchKatoriMl?: number,
): ParseContextQuery {
  const store = useLedgerStore();
  const { locale, region, katoriMl: defaultKatoriMl } = useSettings();
  const katoriMl = batchKatoriMl ?? defaultKatoriMl;
  const index = useIngredientIndex();
  const ingredientsQuery = useIngredients();
  const correctionsQuery = useQuery({
    queryKey: cacheKeys.corrections,
    queryFn: () => readCorrections(store),
  });
  const corrections = ingredientsQuery.data && correctionsQuery.data;

  return {
    data: useMemo(
      () => corrections && { index, locale, measures: { region, katoriMl }, corrections, usage },
      [corrections, index, katoriMl, locale, region, usage],
    ),
    isError: ingredientsQuery.isError || correctionsQuery.isError,
    refetch: () => Promise.all([ingredientsQuery.refetch(), correctionsQuery.refetch()]),
  };
}

export function useSaveCorrection(): LedgerMutation<Correction> {
  return useLedgerMutation(saveCorrection);
}
