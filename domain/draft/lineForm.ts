import { z } from 'zod';

import type { BatchIngredient } from '../entities/batch';
import { nutrientsPer100Schema, type Ingredient } from '../entities/ingredient';
import type { Formats } from '../formats';
import { limits } from '../limits';
import { getLineUnitGrams, isHouseholdUnit, lineUnits } from '../lines/amount';
import { createBatchIngredient, type LineInput } from '../lines/batchIngredient';
import { getEnteredAmount } from '../lines/formatAmount';
import { parseNumber } from '../numbers';
import type { IngredientIndex } from '../search/ingredientIndex';
import type { HouseholdUnit, KitchenMeasures } from '../units';

export const LINE_WEIGHT_MESSAGE = `Use at most ${limits.lineGrams / 1000} kg.`;

const valuesSchema = z.object({
  quantity: z.string(),
  unit: z.enum([...lineUnits, 'unmeasured']),
  gramsPerUnit: z.string(),
});

export type LineFormValues = z.infer<typeof valuesSchema>;
export type LineFormUnit = LineFormValues['unit'];

/** What the line editor opens on. */
export interface LineSubject extends Omit<LineInput, 'unit'> {
  unit: LineFormUnit;
  phrase?: string;
}

/** Keeps the name and figures that `line` was saved with, even if its ingredient has changed. */
export function toLineSubject(line: BatchIngredient, index: IngredientIndex): LineSubject {
  const amount = getEnteredAmount(line);
  const current = index.findOption(line.ingredientId)?.ingredient;
  const ingredient: Ingredient = {
    id: line.ingredientId,
    updatedAt: 0,
    deletedAt: null,
    source: 'manual',
    fdcId: null,
    catalogId: null,
    isApproximate: false,
    gPerMl: 1,
    unitGrams: {},
    ...current,
    ...nutrientsPer100Schema.parse(line),
    ...(amount?.unit === 'ml' && { gPerMl: line.grams / amount.quantity }),
    name: line.name,
  };
  return {
    id: line.id,
    ingredient,
    quantity: amount?.quantity ?? null,
    unit: amount?.unit ?? 'unmeasured',
    gramsPerUnit: amount && line.grams / amount.quantity,
  };
}

export function hasUnitWeight(unit: LineFormUnit): unit is HouseholdUnit {
  return unit !== 'unmeasured' && isHouseholdUnit(unit);
}

/** Returns the text of the weight field for `unit`: blank if `ingredient` has no such weight. */
export function formatDefaultUnitGrams(
  unit: LineFormUnit,
  ingredient: Ingredient,
  { measures, formats }: { measures: KitchenMeasures; formats: Formats },
): string {
  const grams = hasUnitWeight(unit) ? getLineUnitGrams(unit, ingredient, measures) : null;
  return grams === null ? '' : formats.formatInputNumber(grams);
}

export function toLineFormValues(subject: LineSubject, formats: Formats): LineFormValues {
  const formatValue = (value?: number | null): string =>
    value ? formats.formatInputNumber(value) : '';
  return {
    quantity: formatValue(subject.quantity),
    unit: subject.unit,
    gramsPerUnit: formatValue(subject.gramsPerUnit),
  };
}

export function createLineFormSchema(
  subject: LineSubject,
  { locale, measures, formats }: { locale: string; measures: KitchenMeasures; formats: Formats },
): z.ZodType<BatchIngredient, LineFormValues> {
  const { id, ingredient } = subject;
  /** An untouched field keeps its exact value: a third of a cup must not become 0.33. */
  const parseField = (text: string, exactValue?: number | null): number | null =>
    exactValue && text === formats.formatInputNumber(exactValue)
      ? exactValue
      : parseNumber(text, locale);

  return valuesSchema.transform(({ unit, ...texts }, context) => {
    const rejectField = (field: keyof LineFormValues, message: string): never => {
      context.addIssue({ code: 'custom', path: [field], message });
      return z.NEVER;
    };
    if (unit === 'unmeasured') {
      return createBatchIngredient({ id, ingredient, quantity: null, unit: null }, measures);
    }
    const quantity = parseField(texts.quantity, subject.quantity);
    const gramsPerUnit = parseField(texts.gramsPerUnit, subject.gramsPerUnit);
    if (!quantity) {
      return rejectField('quantity', 'Enter a number above 0.');
    }
    if (hasUnitWeight(unit) && !gramsPerUnit) {
      return rejectField('gramsPerUnit', 'Enter a weight above 0.');
    }
    if (hasUnitWeight(unit) && gramsPerUnit && gramsPerUnit > limits.lineGrams) {
      return rejectField('gramsPerUnit', LINE_WEIGHT_MESSAGE);
    }
    const line = createBatchIngredient({ id, ingredient, quantity, unit, gramsPerUnit }, measures);
    const isOversized = line.grams > limits.lineGrams || quantity > limits.lineQuantity;
    return isOversized ? rejectField('quantity', LINE_WEIGHT_MESSAGE) : line;
  });
}
