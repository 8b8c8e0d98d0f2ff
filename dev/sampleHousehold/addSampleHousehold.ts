import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import { createBatch, type NewBatch, setBatchStatus } from '../../db/batches';
import { createMember } from '../../db/members';
import { logMeal } from '../../db/servings';
import type { LedgerStore } from '../../db/store';
import { sumBy } from '../../domain/collections';
import { DEFAULT_KATORI_ML } from '../../domain/entities/settings';
import { createBatchIngredient } from '../../domain/lines/batchIngredient';
import { bundledIngredientSource } from '../../services/ingredientSource';
import { type DishName, recipes } from './recipes';

const PAST_DAY_COUNT = 20;
const COOKING_TIME_MS = 35 * 60_000;

const measures = { region: 'IN', katoriMl: DEFAULT_KATORI_ML };
const catalogIndex = bundledIngredientSource.createIndex([]);

const members = [
  { name: 'Asha', kcalTarget: 1800, proteinG: 60, carbsG: 230, fatG: 55 },
  { name: 'Ravi', kcalTarget: 2300, proteinG: 80, carbsG: 320, fatG: 70 },
  { name: 'Meera', kcalTarget: 1500, proteinG: 45, carbsG: 210, fatG: 50 },
  { name: 'Dadi', kcalTarget: 1500, proteinG: 50, carbsG: 200, fatG: 45 },
];

const breakfasts: DishName[] = ['Poha', 'Upma', 'Besan chilla'];
const lunches: DishName[] = ['Dal tadka', 'Chole', 'Rajma', 'Dal tadka', 'Palak paneer'];
const dinners: DishName[] = ['Bhindi masala', 'Aloo gobi', 'Palak paneer', 'Chole'];

interface SampleMeal {
  daysAgo: number;
  time: { hours: number; minutes: number };
  dishName: DishName;
  /** Replaces the recipe's usual portions. */
  portions?: number[];
}

const mealTimes = {
  breakfast: { hours: 8, minutes: 30 },
  lunch: { hours: 13, minutes: 15 },
  dinner: { hours: 20, minutes: 20 },
};

function listMeals(daysAgo: number): SampleMeal[] {
  const pickDish = (dishNames: DishName[]): DishName =>
    dishNames[daysAgo % dishNames.length] ?? 'Roti';
  const { breakfast, lunch, dinner } = mealTimes;
  const breakfastMeals: SampleMeal[] = [
    { daysAgo, time: breakfast, dishName: 'Chai' },
    { daysAgo, time: breakfast, dishName: pickDish(breakfasts) },
  ];
  if (daysAgo === 0) {
    return [
      ...breakfastMeals,
      { daysAgo, time: lunch, dishName: 'Roti', portions: [3, 4] },
      { daysAgo, time: lunch, dishName: 'Dal tadka', portions: [1, 1.5] },
    ];
  }
  return [
    ...breakfastMeals,
    { daysAgo, time: lunch, dishName: pickDish(lunches) },
    { daysAgo, time: lunch, dishName: 'Jeera rice' },
    { daysAgo, time: dinner, dishName: pickDish(dinners) },
    { daysAgo, time: dinner, dishName: 'Roti' },
  ];
}

function buildBatch(store: LedgerStore, dishName: DishName, cookedAt: number): NewBatch {
  const { portionUnit, yieldKatori, lines: recipeLines } = recipes[dishName];
  const entries = recipeLines.map(([catalogId, quantity, unit]) => ({
    id: store.generateId(),
    ingredient: catalogIndex.getCatalogOption(catalogId).ingredient,
    quantity,
    unit,
  }));
  const lines = entries.map(entry => createBatchIngredient(entry, measures));
  const { katoriMl } = measures;
  return {
    fields: { dishName, cookedAt, yieldKatori, portionUnit, katoriMl, note: null, lines },
    ingredients: entries.map(entry => entry.ingredient),
  };
}

async function addMeal(store: LedgerStore, memberIds: string[], meal: SampleMeal): Promise<void> {
  const { daysAgo, time, dishName } = meal;
  const { yieldKatori, portions: usualPortions } = recipes[dishName];
  const mealTime = set(subDays(store.getNow(), daysAgo), { ...time, seconds: 0, milliseconds: 0 });
  // Today's meals are never in the future, at whatever hour the sample is loaded.
  const servedAt = Math.min(mealTime.getTime(), store.getNow());
  const batchId = await createBatch(store, buildBatch(store, dishName, servedAt - COOKING_TIME_MS));

  const portions = memberIds
    .map((memberId, index) => ({
      batchId,
      memberId,
      katoris: (meal.portions ?? usualPortions)[index] ?? 0,
    }))
    .filter(({ katoris }) => katoris > 0);
  await logMeal(store, { servedAt, portions });

  const servedKatoris = sumBy(portions, portion => portion.katoris);
  const isStillInKitchen = daysAgo === 0 || (daysAgo === 2 && dishName === 'Rajma');
  if (servedKatoris < yieldKatori && !isStillInKitchen) {
    await setBatchStatus(store, { batchId, status: daysAgo % 2 ? 'discarded' : 'finished' });
  }
}

/** Adds four members and three weeks of meals, ending with today's lunch half served. */
export async function addSampleHousehold(store: LedgerStore): Promise<void> {
  const memberIds = [];
  for (const member of members) {
    memberIds.push(await createMember(store, member));
  }
  for (let daysAgo = PAST_DAY_COUNT; daysAgo >= 0; daysAgo -= 1) {
    for (const meal of listMeals(daysAgo)) {
      await addMeal(store, memberIds, meal);
    }
  }
}
