import { groupByDay, mergeDays } from './ledgerDays';

function buildPage(...dayAndHourPairs: [number, number][]) {
  const servings = dayAndHourPairs.map(([day, hour]) => ({
    servedAt: new Date(2027, 0, day, hour).getTime(),
    kcal: 100,
    protein: 0,
    carbs: 0,
    fat: 0,
  }));
  return { batches: [], servings };
}

test('a serving at 00:30 in India is listed under the local date', () => {
  const [serving] = buildPage([11, 0]).servings;
  const servedAt = Date.parse('2027-01-11T00:30:00+05:30');

  const days = groupByDay({ batches: [], servings: [{ ...serving, servedAt }] });

  expect(days).toMatchObject([{ dayKey: '2027-01-11' }]);
});

test('merging pages that share a day equals grouping all their rows at once', () => {
  const firstPage = buildPage([10, 13], [8, 13]);
  const secondPage = buildPage([10, 20], [9, 8], [7, 13]);

  const days = mergeDays([firstPage, secondPage].flatMap(groupByDay));

  const servings = [...firstPage.servings, ...secondPage.servings];
  expect(days).toEqual(groupByDay({ batches: [], servings }));
});

test('a day on one page keeps its identity, so its rows do not render again', () => {
  const [day] = groupByDay(buildPage([10, 13]));

  expect(mergeDays([day])[0]).toBe(day);
});
