import { z } from 'zod';

import { ingredientSchema } from '../entities/ingredient';

export const foodGroups = [
  'pulses',
  'grains',
  'flours',
  'vegetables',
  'greens',
  'herbs',
  'spices',
  'fruits',
  'nuts',
  'dairy',
  'oils',
  'eggs',
  'meat',
  'fish',
  'sweeteners',
  'condiments',
  'breads',
  'dishes',
  'snacks',
  'drinks',
] as const;

export const commonLanguages = ['english', 'hinglish', 'devanagari'] as const;

/** Aliases in these languages are romanised. */
export const regionalLanguages = [
  'tamil',
  'telugu',
  'kannada',
  'malayalam',
  'bengali',
  'marathi',
  'gujarati',
] as const;

export const catalogIdSchema = ingredientSchema.shape.catalogId.unwrap();

const sourceRowSchema = z.strictObject({
  table: z.enum(['fdc', 'cofid']),
  /** Null for a row that is known by its description alone. */
  id: z.string().min(1).nullable(),
  description: z.string().min(1),
  /** Grams of the row's food in one gram of this food. Omitted when it is 1. */
  share: z.number().positive().max(1).optional(),
});

/** One entry of a file in assets/catalog/foods/. docs/data.md explains each field. */
export const foodEntrySchema = z.strictObject({
  catalogId: catalogIdSchema,
  name: ingredientSchema.shape.name,
  state: z.enum(['raw', 'dry', 'cooked']),
  isStaple: z.boolean().default(false),
  isApproximate: z.boolean().default(false),
  /** The food that this name means when it is eaten without a pot. */
  eatenAs: catalogIdSchema.optional(),
  sourceRows: z.tuple([sourceRowSchema], sourceRowSchema),
  per100g: z.strictObject({
    kcal: ingredientSchema.shape.kcalPer100,
    protein: ingredientSchema.shape.proteinPer100,
    carbs: ingredientSchema.shape.carbsPer100,
    fat: ingredientSchema.shape.fatPer100,
  }),
  gPerMl: ingredientSchema.shape.gPerMl,
  unitGrams: ingredientSchema.shape.unitGrams.default({}),
  aliases: z.partialRecord(
    z.enum([...commonLanguages, ...regionalLanguages]),
    z.array(z.string().min(1)).min(1),
  ),
});

export type FoodGroup = (typeof foodGroups)[number];
export type FoodEntry = z.infer<typeof foodEntrySchema>;
export type FoodState = FoodEntry['state'];
