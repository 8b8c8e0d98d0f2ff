import { z } from 'zod';

import { catalogFiles, templateFile } from '../assets/catalog/catalogFiles';
import { type CatalogFiles, parseCatalog } from '../domain/catalog/catalog';
import { type DishTemplate, dishTemplateSchema } from '../domain/catalog/dishTemplate';
import type { Ingredient } from '../domain/entities/ingredient';
import { createLazyValue } from '../domain/lazyValue';
import {
  createCatalogIndex,
  createIngredientIndex,
  type IngredientIndex,
} from '../domain/search/ingredientIndex';

export interface IngredientSource {
  /** `ownIngredients` are the user's saved rows, most recently used first. */
  createIndex(ownIngredients: readonly Ingredient[]): IngredientIndex;
  listTemplates(): DishTemplate[];
}

/** Validates and indexes the files on first use, never at start-up. */
export function createIngredientSource(
  files: CatalogFiles,
  templates: unknown[],
): IngredientSource {
  const getCatalogIndex = createLazyValue(() => createCatalogIndex(parseCatalog(files)));
  return {
    createIndex: ownIngredients => createIngredientIndex(getCatalogIndex, ownIngredients),
    listTemplates: createLazyValue(() => z.array(dishTemplateSchema).parse(templates)),
  };
}

export const bundledIngredientSource = createIngredientSource(catalogFiles, templateFile);
