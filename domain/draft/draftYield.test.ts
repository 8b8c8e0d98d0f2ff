import { buildContext, buildDraft } from '../../test/editor/draftFactories';
import { getDraftYield, scaleDraft, toggleYieldMode } from './draftYield';

const context = buildContext({ katoriMl: 200 });

function buildRepeatedDraft(yieldCount: number) {
  return buildDraft({ yieldCount, scale: { factor: 1, baseYield: yieldCount } });
}

test.each([
  [{ yieldCount: 4.3 }, 4.5],
  [{ yieldCount: 0 }, null],
  [{ yieldMode: 'volume', volumeText: '900' }, 4.5],
  [{ yieldMode: 'volume', volumeText: '1,000' }, 5],
  [{ yieldMode: 'volume', volumeText: 'lots' }, null],
])('the yield of %j is %p', (fields, expectedYield) => {
  expect(getDraftYield(buildDraft(fields), context)).toBe(expectedYield);
});

test('a volume in cups uses the cup of the region', () => {
  const draft = buildDraft({ yieldMode: 'volume', volumeText: '600', portionUnit: 'cup' });

  expect(getDraftYield(draft, buildContext({ katoriMl: 100 }))).toBe(3);
});

test('leaving the volume mode keeps the converted yield', () => {
  const draft = buildDraft({ yieldMode: 'volume', volumeText: '900' });

  expect(toggleYieldMode(draft, context)).toMatchObject({ yieldMode: 'count', yieldCount: 4.5 });
});

test('entering the volume mode changes pieces to katoris', () => {
  expect(toggleYieldMode(buildDraft({ portionUnit: 'piece' }), context).portionUnit).toBe('katori');
});

test.each([
  [0.5, 100, 2],
  [1.5, 300, 6],
  [2, 400, 8],
])('factor %p gives %p g and a yield of %p', (factor, grams, yieldCount) => {
  expect(scaleDraft(buildRepeatedDraft(4), factor, context)).toMatchObject({
    lines: [{ grams, quantity: grams }],
    yieldCount,
  });
});

test('scaling there and back restores a yield that was rounded on the way', () => {
  const halvedDraft = scaleDraft(buildRepeatedDraft(4.5), 0.5, context);

  expect(scaleDraft(halvedDraft, 1, context).yieldCount).toBe(4.5);
});

test('scaling starts from a yield that the user has edited', () => {
  const draft = { ...buildRepeatedDraft(4), yieldCount: 5 };

  expect(scaleDraft(draft, 2, context).yieldCount).toBe(10);
});
