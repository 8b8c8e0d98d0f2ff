import fc from 'fast-check';

import { listServings } from '../../db/servingQueries';
import { setTimeZone } from '../../test/clock';
import { addBatch, addServing } from '../../test/ledger/factories';
import { createTestStore } from '../../test/ledger/testStore';
import { averageCompletedDays, rankDishes, sumIntakeByDay } from './intakeInsights';
import { getPeriod, getPeriodRange } from './periods';

const HALF_HOUR_MS = 30 * 60 * 1000;

const buildNutrients = kcal => ({ kcal, protein: kcal / 10, carbs: 0, fat: 0 });
const buildDay = (dayKey, kcal, servingCount = 1) => ({
  dayKey,
  nutrients: buildNutrients(kcal),
  servingCount,
});

// Britain's clocks change on the last Sunday of March and October: 28 March and 31 October 2027.
test.each([
  ['week', '2027-03-28', '2027-03-22', 7],
  ['month', '2027-03-28', '2027-03-01', 31],
  ['week', '2027-03-31', '2027-03-29', 7],
  ['month', '2027-10-31', '2027-10-01', 31],
])(
  'daily sums of the %s of %s match independent sums',
  async (unit, dayKey, firstDay, dayCount) => {
    setTimeZone('Europe/London');
    const middle = Date.parse(dayKey);
    const store = await createTestStore(() => Date.parse('2028-01-01'));
    const batchId = await addBatch(store, { cookedAt: Date.parse('2027-01-01'), yieldKatori: 340 });
    const offsets = fc.sample(fc.noBias(fc.integer({ min: -250, max: 250 })), {
      seed: 7,
      numRuns: 150,
    });
    const nearMidnightOffsets = [-3, -2, -1, 0, 1, 45, 46, 47, 48, 49];
    const londonDate = new Intl.DateTimeFormat('en-CA', { timeZone: 'Europe/London' });
    const expectedKcal = {};
    for (const offset of [...offsets, ...nearMidnightOffsets]) {
      const servedAt = middle + offset * HALF_HOUR_MS;
      await addServing(store, batchId, { servedAt });
      expectedKcal[londonDate.format(servedAt)] =
        (expectedKcal[londonDate.format(servedAt)] ?? 0) + 2;
    }
    const period = getPeriod(unit, dayKey, 0);

    const days = sumIntakeByDay(await listServings(store.database, getPeriodRange(period)), period);

    expect([days[0].dayKey, days.length]).toEqual([firstDay, dayCount]);
    expect(days.map(day => day.nutrients.kcal)).toEqual(
      days.map(day => expectedKcal[day.dayKey] ?? 0),
    );
  },
);

test('the average leaves out today and days without entries', () => {
  const days = [
    buildDay('2027-01-07', 1800),
    buildDay('2027-01-08', 0, 0),
    buildDay('2027-01-09', 2000),
    buildDay('2027-01-10', 300),
  ];

  expect(averageCompletedDays(days, '2027-01-10')).toEqual({
    nutrients: buildNutrients(1900),
    dayCount: 2,
  });
});

test('there is no average before a day with entries is complete', () => {
  expect(averageCompletedDays([buildDay('2027-01-10', 300)], '2027-01-10')).toBeNull();
});

test('dishes rank by their total of the nutrient, whatever the letter case', () => {
  const servings = [
    { dishName: 'dal', ...buildNutrients(200) },
    { dishName: 'Roti', ...buildNutrients(300) },
    { dishName: 'Dal', ...buildNutrients(200) },
  ];

  expect(rankDishes(servings, 'protein')).toMatchObject([
    { serving: { dishName: 'Dal' }, amount: 40 },
    { serving: { dishName: 'Roti' }, amount: 30 },
  ]);
});
