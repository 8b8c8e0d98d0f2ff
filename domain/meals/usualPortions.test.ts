import { getLastMealPortions, suggestPortions } from './usualPortions';

const MEMBER_IDS = ['asha', 'ravi', 'meera'];

function buildServing(memberId, katoris, hour, minute = 0) {
  return { memberId, katoris, servedAt: new Date(2027, 0, 9, hour, minute).getTime() };
}

function suggestCounts(lastMealPortions, remainingKatoris, portionUnit = 'katori') {
  return suggestPortions({
    lastMealPortions,
    remainingKatoris,
    portionUnit,
    defaultMemberId: 'ravi',
  });
}

describe('getLastMealPortions', () => {
  test('ignores an earlier meal', () => {
    const servings = [buildServing('asha', 2, 13), buildServing('ravi', 1, 20)];
    expect(getLastMealPortions(servings, MEMBER_IDS)).toEqual({ ravi: 1 });
  });

  test('adds a second helping to its meal', () => {
    const servings = [
      buildServing('asha', 1, 20),
      buildServing('ravi', 1.5, 20),
      buildServing('ravi', 0.5, 20, 25),
    ];
    expect(getLastMealPortions(servings, MEMBER_IDS)).toEqual({ asha: 1, ravi: 2 });
  });

  test.each([
    ['visitors', null],
    ['a removed member', 'dadi'],
  ])('skips a later meal of only %s', (_label, memberId) => {
    const servings = [buildServing('asha', 1, 13), buildServing(memberId, 3, 20)];
    expect(getLastMealPortions(servings, MEMBER_IDS)).toEqual({ asha: 1 });
  });
});

describe('suggestPortions', () => {
  test('keeps usual portions that fit exactly', () => {
    expect(suggestCounts({ asha: 1, ravi: 2 }, 3)).toEqual({
      portions: { asha: 1, ravi: 2 },
      isLowered: false,
    });
  });

  test('lowers the largest counts first', () => {
    expect(suggestCounts({ asha: 1.5, ravi: 2.5, meera: 0.5 }, 3)).toEqual({
      portions: { asha: 1.5, ravi: 1, meera: 0.5 },
      isLowered: true,
    });
  });

  test('offers 0.5 when 0.5 is left and the usual portion is 1', () => {
    expect(suggestCounts({ asha: 1 }, 0.5).portions).toEqual({ asha: 0.5 });
  });

  test('keeps pieces whole', () => {
    expect(suggestCounts({ asha: 3, ravi: 4 }, 5, 'piece').portions).toEqual({ asha: 3, ravi: 2 });
  });

  test('gives 1 to the default member if the dish has no history', () => {
    expect(suggestCounts({}, 4)).toEqual({ portions: { ravi: 1 }, isLowered: false });
  });
});
