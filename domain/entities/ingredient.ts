import { z } from 'zod';

import { limits } from '../limits';
import { householdUnits } from '../units';
import { createTextSchema, syncedRowSchema } from './fields';

const macroPer100Schema = z.number().min(0).max(limits.macroPer100);

export const nutrientsPer100Schema = z.object({
  kcalPer100: z.number().min(0).max(limits.kcalPer100),
  proteinPer100: macroPer100Schema,
  carbsPer100: macroPer100Schema,
  fatPer100: macroPer100Schema,
});

export const ingredientSchema = syncedRowSchema.extend({
  name: createTextSchema(limits.ingredientNameLength, 'Enter a name.'),
  source: z.enum(['manual', 'fdc', 'cofid']),
  fdcId: z.int32().positive().nullable(),
  catalogId: z
    .string()
    .regex(/^[a-z0-9-]{1,60}$/)
    .nullable(),
  isApproximate: z.boolean(),
  ...nutrientsPer100Schema.shape,
  gPerMl: z.number().min(limits.gPerMl.min).max(limits.gPerMl.max),
  unitGrams: z.partialRecord(z.enum(householdUnits), z.number().positive().max(limits.lineGrams)),
});

export type NutrientsPer100 = z.infer<typeof nutrientsPer100Schema>;
export type Ingredient = z.infer<typeof ingredientSchema>;
