import type { Batch, BatchIngredient } from '../entities/batch';
import { RuleViolationError } from '../ledger/ledgerRules';
import { limits } from '../limits';
import { scaleLine } from '../lines/scaleLine';
import {
  getPortionNutrients,
  scaleNutrients,
  toBatchTotals,
  type BatchTotals,
  type Nutrients,
} from '../nutrition';

/** One person's portion of something that was not served from a cooked batch. */
export interface StandaloneFood {
  name: string;
  nutrients: Nutrients;
  /** Null if the nutrients were typed. */
  line: BatchIngredient | null;
}

type FoodFields = Pick<Batch, 'dishName' | 'yieldKatori' | 'lines'> & BatchTotals;

/** Returns the fields of a standalone batch that holds `portionCount` portions of `food`. */
export function toFoodFields(food: StandaloneFood, portionCount: number): FoodFields {
  const lines = food.line ? [scaleLine(food.line, portionCount)] : [];
  const totals = toBatchTotals(scaleNutrients(food.nutrients, portionCount));
  if (portionCount > limits.yieldKatori || lines.some(line => line.grams > limits.lineGrams)) {
    throw new RuleViolationError({ code: 'amountTooLarge' });
  }
  return { dishName: food.name, yieldKatori: portionCount, lines, ...totals };
}

/** The inverse of `toFoodFields`. */
export function getStandaloneFood(batch: FoodFields): StandaloneFood {
  const [line] = batch.lines;
  return {
    name: batch.dishName,
    nutrients: getPortionNutrients(batch),
    line: line ? scaleLine(line, 1 / batch.yieldKatori) : null,
  };
}
