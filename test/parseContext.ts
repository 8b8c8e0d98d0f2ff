import { randomUUID } from 'node:crypto';

import type { Ingredient } from '../domain/entities/ingredient';
import type { ParseContext } from '../domain/lines/parsedLine';
import { bundledIngredientSource } from '../services/ingredientSource';

/** A pot in India with a 150 ml katori, the bundled catalog and no ingredients of the user's. */
export function buildParseContext(overrides: Partial<ParseContext> = {}): ParseContext {
  return {
    index: bundledIngredientSource.createIndex([]),
    locale: 'en-IN',
    measures: { region: 'IN', katoriMl: 150 },
    corrections: {},
    usage: 'pot',
    ...overrides,
  };
}

export function getCatalogIngredient(catalogId: string): Ingredient {
  return bundledIngredientSource.createIndex([]).getCatalogOption(catalogId).ingredient;
}

export function buildManualIngredient(overrides: Partial<Ingredient> = {}): Ingredient {
  return {
    id: randomUUID(),
    updatedAt: 1,
    deletedAt: null,
    name: 'Protein mix',
    source: 'manual',
    fdcId: null,
    catalogId: null,
    isApproximate: false,
    kcalPer100: 400,
    proteinPer100: 50,
    carbsPer100: 50,
    fatPer100: 0,
    gPerMl: 1,
    unitGrams: {},
    ...overrides,
  };
}
