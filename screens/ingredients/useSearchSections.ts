import { useDeferredValue, useMemo } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import type { DishTemplate } from '../../domain/catalog/dishTemplate';
import type { IngredientIndex, IngredientOption } from '../../domain/search/ingredientIndex';
import { useIngredientIndex } from '../../hooks/ledger/useIngredientIndex';
import type { IngredientSection } from './IngredientList';

const BLANK_QUERY_RESULT_COUNT = 10;

/** The first line of a template is its main ingredient, which makes it a staple. */
function listStaples(templates: DishTemplate[], index: IngredientIndex): IngredientOption[] {
  return [...new Set(templates.flatMap(({ lines }) => lines[0]?.catalogId ?? []))]
    .map(catalogId => index.getCatalogOption(catalogId))
    .filter(option => !option.isOwn)
    .slice(0, BLANK_QUERY_RESULT_COUNT);
}

export function useSearchSections(typedQuery: string): IngredientSection[] {
  const { ingredientSource } = useServices();
  const index = useIngredientIndex();
  const query = useDeferredValue(typedQuery.trim());

  return useMemo(() => {
    if (query === '') {
      return [
        { title: 'Recent', options: index.search('', BLANK_QUERY_RESULT_COUNT) },
        {
          title: 'Common ingredients',
          options: listStaples(ingredientSource.listTemplates(), index),
        },
      ];
    }
    const options = index.search(query);
    return [
      { title: 'Yours', options: options.filter(option => option.isOwn) },
      { title: 'Common ingredients', options: options.filter(option => !option.isOwn) },
    ];
  }, [index, ingredientSource, query]);
}
