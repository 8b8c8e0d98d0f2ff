import { sumBy } from '../collections';
import type { PortionUnit } from '../entities/batch';
import type { Serving } from '../entities/serving';
import { PORTION_STEP } from '../portions';

/** Portion counts by member ID. */
export type MemberPortions = Record<string, number>;

export interface PortionSuggestion {
  portions: MemberPortions;
  /** Whether the usual portions were lowered to fit the remainder. */
  isLowered: boolean;
}

/** Servings within this time of the last one, such as second helpings, are the same meal. */
const MEAL_DURATION_MS = 90 * 60_000;

/** Rotis and idlis are served whole. Half of one can still be typed. */
export function getPortionStep(unit: PortionUnit): number {
  return unit === 'piece' ? 1 : PORTION_STEP;
}

/** Sums what each of `memberIds` took at the last meal that any of them had among `servings`. */
export function getLastMealPortions(
  servings: readonly Pick<Serving, 'memberId' | 'katoris' | 'servedAt'>[],
  memberIds: readonly string[],
): MemberPortions {
  const memberServings = servings.filter(({ memberId }) => memberIds.some(id => id === memberId));
  const mealEnd = Math.max(...memberServings.map(serving => serving.servedAt));
  const meal = memberServings.filter(serving => mealEnd - serving.servedAt <= MEAL_DURATION_MS);
  const sumKatoris = (memberId: string): number =>
    sumBy(meal, serving => (serving.memberId === memberId ? serving.katoris : 0));
  return Object.fromEntries(
    memberIds.filter(id => sumKatoris(id) > 0).map(id => [id, sumKatoris(id)]),
  );
}

/** Lowers the largest count, one step at a time. Of equal counts, the last member's goes first. */
function lowerToFit(portions: MemberPortions, maxTotal: number, step: number): MemberPortions {
  const entries = Object.entries(portions).map(([memberId, count]) => ({ memberId, count }));
  let excess = sumBy(entries, entry => entry.count) - maxTotal;
  while (excess > 0) {
    const largest = entries.reduce((max, entry) => (entry.count >= max.count ? entry : max));
    const reduction = Math.min(step, excess, largest.count);
    largest.count -= reduction;
    excess -= reduction;
  }
  return Object.fromEntries(entries.map(({ memberId, count }) => [memberId, count]));
}

interface SuggestionInput {
  lastMealPortions: MemberPortions;
  /** Gets 1 if `lastMealPortions` is empty. */
  defaultMemberId: string;
  remainingKatoris: number;
  portionUnit: PortionUnit;
}

export function suggestPortions({
  lastMealPortions,
  defaultMemberId,
  remainingKatoris,
  portionUnit,
}: SuggestionInput): PortionSuggestion {
  const usualTotal = sumBy(Object.values(lastMealPortions), count => count);
  const usualPortions = usualTotal > 0 ? lastMealPortions : { [defaultMemberId]: 1 };
  return {
    portions: lowerToFit(usualPortions, remainingKatoris, getPortionStep(portionUnit)),
    isLowered: usualTotal > remainingKatoris,
  };
}
