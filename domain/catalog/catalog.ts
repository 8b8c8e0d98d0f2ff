import { z } from 'zod';

import { type AmbiguousName, ambiguousNameSchema } from './ambiguousName';
import { type CatalogFood, createCatalogFood } from './catalogFood';
import { foodEntrySchema, type FoodGroup, foodGroups } from './foodSchema';

export interface Catalog {
  /** Keyed by `catalogId`. */
  foods: ReadonlyMap<string, CatalogFood>;
  ambiguousNames: AmbiguousName[];
}

export interface CatalogFiles {
  foods: Partial<Record<FoodGroup, unknown[]>>;
  ambiguousNames: unknown[];
}

/** Throws a `ZodError` that names the group, index and field of an invalid entry. */
export function parseCatalog(files: CatalogFiles): Catalog {
  const entriesByGroup = z
    .partialRecord(z.enum(foodGroups), z.array(foodEntrySchema))
    .parse(files.foods);
  const foods = foodGroups.flatMap(group =>
    (entriesByGroup[group] ?? []).map(entry => createCatalogFood(entry, group)),
  );
  return {
    foods: new Map(foods.map(food => [food.catalogId, food])),
    ambiguousNames: z.array(ambiguousNameSchema).parse(files.ambiguousNames),
  };
}
