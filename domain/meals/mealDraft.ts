import { sumBy } from '../collections';
import { portionCountSchema, portionUnits, type StoredBatch } from '../entities/batch';
import type { Portion, Serving } from '../entities/serving';
import type { Formats } from '../formats';
import { getPortionNutrients, sumNutrients, type Nutrients } from '../nutrition';

/** Stands for the null `memberId` wherever a string is needed. */
export const VISITORS_KEY = 'visitors';

/** Counts by member ID or `VISITORS_KEY`. Null is text that is not a number; a missing key is 0. */
export type PortionCounts = Record<string, number | null>;

/** A batch with the counts entered for it. */
export interface MealDish {
  batch: StoredBatch;
  counts: PortionCounts;
}

export function toMemberId(memberKey: string): Serving['memberId'] {
  return memberKey === VISITORS_KEY ? null : memberKey;
}

export function isPortionCount(count: number | null): count is number {
  return portionCountSchema.safeParse(count).success;
}

export function hasInvalidCount({ counts }: MealDish): boolean {
  return Object.values(counts).some(count => count !== 0 && !isPortionCount(count));
}

/** Leaves out counts that are 0 or invalid. */
export function listDishPortions({ batch, counts }: MealDish): Portion[] {
  return Object.entries(counts).flatMap(([memberKey, katoris]) =>
    isPortionCount(katoris)
      ? [{ batchId: batch.id, memberId: toMemberId(memberKey), katoris }]
      : [],
  );
}

export function sumDishKatoris(dish: MealDish): number {
  return sumBy(listDishPortions(dish), portion => portion.katoris);
}

export function isOverRemainder(dish: MealDish): boolean {
  return sumDishKatoris(dish) > dish.batch.remainingKatoris;
}

export function sumMealNutrients(dishes: readonly MealDish[]): Nutrients {
  return sumNutrients(dishes.map(dish => getPortionNutrients(dish.batch, sumDishKatoris(dish))));
}

/** "3 katoris, 5 pieces and 2 cups", or an empty string. */
export function formatMealPortions(dishes: readonly MealDish[], formats: Formats): string {
  const texts = portionUnits.flatMap(unit => {
    const total = sumBy(
      dishes.filter(dish => dish.batch.portionUnit === unit),
      sumDishKatoris,
    );
    return total > 0 ? [formats.formatPortions(total, unit)] : [];
  });
  const lastText = texts.pop() ?? '';
  return texts.length > 0 ? `${texts.join(', ')} and ${lastText}` : lastText;
}
