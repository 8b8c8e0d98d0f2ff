/** The limits of stored rows. The server's schemas enforce the same values. */
export const limits = {
  katoriMl: { min: 50, max: 400 },
  memberNameLength: 40,
  kcalTarget: 10_000,
  macroTargetGrams: 1_000,
  previousTargetCount: 4_000,
  ingredientNameLength: 80,
  kcalPer100: 950,
  macroPer100: 100,
  gPerMl: { min: 0.01, max: 5 },
  lineGrams: 50_000,
  lineQuantity: 5_000_000,
  lineCount: 100,
  dishNameLength: 60,
  noteLength: 1_000,
  yieldKatori: 500,
  /** The most kcal, or grams of a macro, in a batch or a serving. */
  nutrientTotal: 50_000_000,
  reminderLabelLength: 40,
  /** 2200-01-01 in Unix milliseconds. */
  timestamp: 7_258_118_400_000,
} as const;
