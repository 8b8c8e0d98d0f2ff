import type { z } from 'zod';

import { portionCountSchema, type StoredBatch } from './batch';
import { idSchema, nutrientTotalSchema, syncedRowSchema, timestampSchema } from './fields';

export const servingSchema = syncedRowSchema.extend({
  batchId: idSchema,
  /** Null for visitors. */
  memberId: idSchema.nullable(),
  /** Counted in the batch's `portionUnit`. */
  katoris: portionCountSchema,
  servedAt: timestampSchema,
  kcal: nutrientTotalSchema,
  protein: nutrientTotalSchema,
  carbs: nutrientTotalSchema,
  fat: nutrientTotalSchema,
});

export type Serving = z.infer<typeof servingSchema>;

export type Portion = Pick<Serving, 'batchId' | 'memberId' | 'katoris'>;

export interface ServingWithDish
  extends Serving, Pick<StoredBatch, 'dishName' | 'portionUnit' | 'batchType'> {}
