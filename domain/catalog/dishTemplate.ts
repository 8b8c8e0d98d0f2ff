import { z } from 'zod';

import {
  type Batch,
  type BatchIngredient,
  batchSchema,
  portionCountSchema,
} from '../entities/batch';
import type { Ingredient } from '../entities/ingredient';
import { lineUnits } from '../lines/amount';
import { createBatchIngredient } from '../lines/batchIngredient';
import { convertVolumeToYield } from '../portions';
import type { IngredientIndex } from '../search/ingredientIndex';
import { foldSpelling, splitWords } from '../search/spelling';
import { getUnitMl, type KitchenMeasures } from '../units';
import { catalogIdSchema } from './foodSchema';

/** The katori and cup in which a template's `yieldCount` is written. */
const TEMPLATE_MEASURES: KitchenMeasures = { region: 'IN', katoriMl: 150 };

export const dishTemplateSchema = z.strictObject({
  id: catalogIdSchema,
  name: batchSchema.shape.dishName,
  aliases: z.array(z.string().min(1)),
  portionUnit: batchSchema.shape.portionUnit,
  yieldCount: portionCountSchema,
  lines: z
    .array(
      z.strictObject({
        quantity: z.number().positive(),
        unit: z.enum(lineUnits),
        catalogId: catalogIdSchema,
      }),
    )
    .min(1),
});

export type DishTemplate = z.infer<typeof dishTemplateSchema>;

export interface TemplateDish extends Pick<Batch, 'dishName' | 'portionUnit' | 'yieldKatori'> {
  lines: BatchIngredient[];
  /** The ingredient of each line, in the same order. */
  ingredients: Ingredient[];
}

interface TemplateContext {
  index: IngredientIndex;
  measures: KitchenMeasures;
  generateId: () => string;
}

function convertYield(
  { portionUnit, yieldCount }: DishTemplate,
  measures: KitchenMeasures,
): number {
  if (portionUnit === 'piece') {
    return yieldCount;
  }
  const yieldMl = yieldCount * getUnitMl(portionUnit, TEMPLATE_MEASURES);
  return convertVolumeToYield(yieldMl, getUnitMl(portionUnit, measures));
}

/** Computes the lines of `template`, with the user's edits to its foods and the user's katori. */
export function createDishFromTemplate(
  template: DishTemplate,
  { index, measures, generateId }: TemplateContext,
): TemplateDish {
  const entries = template.lines.map(({ catalogId, quantity, unit }) => {
    const { ingredient, food } = index.getCatalogOption(catalogId);
    // An edited ingredient may have lost the unit weight that the template relies on.
    const unitGrams = { ...food.ingredient.unitGrams, ...ingredient.unitGrams };
    const line = createBatchIngredient(
      { id: generateId(), ingredient: { ...ingredient, unitGrams }, quantity, unit },
      measures,
    );
    return { ingredient, line };
  });
  return {
    dishName: template.name,
    portionUnit: template.portionUnit,
    yieldKatori: convertYield(template, measures),
    lines: entries.map(({ line }) => line),
    ingredients: entries.map(({ ingredient }) => ingredient),
  };
}

function hasWordPrefixes(name: string, prefixes: string[]): boolean {
  const words = splitWords(name);
  return prefixes.every(prefix =>
    words.some(word => word.startsWith(prefix) || foldSpelling(word) === foldSpelling(prefix)),
  );
}

/** Returns the templates that match `typedName`: by name first, then by alias. */
export function findTemplates(
  templates: readonly DishTemplate[],
  typedName: string,
): DishTemplate[] {
  const prefixes = splitWords(typedName);
  const nameMatches = templates.filter(({ name }) => hasWordPrefixes(name, prefixes));
  const aliasMatches = templates.filter(({ aliases }) =>
    aliases.some(alias => hasWordPrefixes(alias, prefixes)),
  );
  return [...new Set([...nameMatches, ...aliasMatches])];
}
