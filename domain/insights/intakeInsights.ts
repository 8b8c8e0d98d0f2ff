import { groupBy, sumBy } from '../collections';
import { getDayKey, type DayKey } from '../days';
import type { ServingWithDish } from '../entities/serving';
import { scaleNutrients, sumNutrients, type NutrientName, type Nutrients } from '../nutrition';
import { normalizeText } from '../text';
import { listPeriodDayKeys, type Period } from './periods';

export interface DayIntake {
  dayKey: DayKey;
  nutrients: Nutrients;
  servingCount: number;
}

export interface AverageIntake {
  nutrients: Nutrients;
  dayCount: number;
}

export interface DishContribution {
  /** The dish's latest serving, which supplies its name and drawing. */
  serving: ServingWithDish;
  amount: number;
}

export function sumIntakeByDay(servings: ServingWithDish[], period: Period): DayIntake[] {
  const servingsByDay = groupBy(servings, serving => getDayKey(serving.servedAt));
  return listPeriodDayKeys(period).map(dayKey => {
    const dayServings = servingsByDay.get(dayKey) ?? [];
    return { dayKey, nutrients: sumNutrients(dayServings), servingCount: dayServings.length };
  });
}

/** Today and days without entries would lower the average, so they are left out. */
export function averageCompletedDays(days: DayIntake[], todayKey: DayKey): AverageIntake | null {
  const completedDays = days.filter(day => day.dayKey < todayKey && day.servingCount > 0);
  if (completedDays.length === 0) {
    return null;
  }
  const total = sumNutrients(completedDays.map(day => day.nutrients));
  const dayCount = completedDays.length;
  return { nutrients: scaleNutrients(total, 1 / dayCount), dayCount };
}

/** Lists the dishes that gave any of `nutrient`, largest first. `servings` is in time order. */
export function rankDishes(
  servings: ServingWithDish[],
  nutrient: NutrientName,
): DishContribution[] {
  const servingsByDish = groupBy(servings, serving => normalizeText(serving.dishName));
  return [...servingsByDish.values()]
    .flatMap(dishServings => {
      const serving = dishServings.at(-1);
      const amount = sumBy(dishServings, dishServing => dishServing[nutrient]);
      return serving && amount > 0 ? [{ serving, amount }] : [];
    })
    .sort((first, second) => second.amount - first.amount);
}
