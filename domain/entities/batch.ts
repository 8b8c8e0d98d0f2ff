import { z } from 'zod';

import { limits } from '../limits';
import { householdUnits } from '../units';
import {
  createTextSchema,
  idSchema,
  nutrientTotalSchema,
  syncedRowSchema,
  timestampSchema,
} from './fields';
import { ingredientSchema, nutrientsPer100Schema } from './ingredient';
import { settingsSchema } from './settings';

export const portionUnits = ['katori', 'piece', 'cup'] as const;

/** A count of portions: a yield or a serving. */
export const portionCountSchema = z.number().min(0.5).max(limits.yieldKatori).multipleOf(0.5);

/** Holds a copy of the ingredient's name and nutrients, so later edits leave the batch alone. */
export const batchIngredientSchema = z.object({
  id: idSchema,
  ingredientId: idSchema,
  name: ingredientSchema.shape.name,
  ...nutrientsPer100Schema.shape,
  quantity: z.number().min(0).max(limits.lineQuantity),
  unit: z.enum(['g', 'ml']),
  /** 0 for an unmeasured line, such as "salt to taste". */
  grams: z.number().min(0).max(limits.lineGrams),
  householdUnit: z.enum(householdUnits).nullable(),
  householdQuantity: z.number().positive().max(limits.lineQuantity).nullable(),
});

export const batchSchema = syncedRowSchema.extend({
  dishName: createTextSchema(limits.dishNameLength, 'Name the dish.'),
  /** A standalone batch is food eaten without a pot. It counts as eaten, never as cooked. */
  batchType: z.enum(['cooked', 'standalone']),
  cookedAt: timestampSchema,
  /** Counted in `portionUnit`. */
  yieldKatori: portionCountSchema,
  portionUnit: z.enum(portionUnits),
  katoriMl: settingsSchema.shape.katoriMl,
  note: createTextSchema(limits.noteLength, 'Enter a note.').nullable(),
  /** Only a manual close is stored. `getBatchStatus` gives the status that users see. */
  status: z.enum(['open', 'finished', 'discarded']),
  totalKcal: nutrientTotalSchema,
  totalProtein: nutrientTotalSchema,
  totalCarbs: nutrientTotalSchema,
  totalFat: nutrientTotalSchema,
  lines: z.array(batchIngredientSchema).max(limits.lineCount),
});

export type BatchIngredient = z.infer<typeof batchIngredientSchema>;
export type Batch = z.infer<typeof batchSchema>;
export type BatchStatus = Batch['status'];
export type ClosedStatus = Exclude<BatchStatus, 'open'>;
export type PortionUnit = Batch['portionUnit'];

/** The fields of a batch that the editor supplies. */
export type BatchFields = Pick<
  Batch,
  'dishName' | 'cookedAt' | 'yieldKatori' | 'portionUnit' | 'katoriMl' | 'note' | 'lines'
>;

/** A batch with the columns that the write path derives on the device. */
export interface StoredBatch extends Batch {
  /** Negative if two offline phones together served more than the yield. */
  remainingKatoris: number;
  /** The normalised `dishName`, equal for every batch of one dish. */
  dishKey: string;
}
