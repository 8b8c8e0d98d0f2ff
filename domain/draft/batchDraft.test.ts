import { randomUUID } from 'node:crypto';

import { buildContext, buildDraft } from '../../test/editor/draftFactories';
import { buildLine } from '../../test/ledger/factories';
import { appendTypedText } from './appendLines';
import { createDishFromBatch } from './batchDraft';
import { restoreDraft, storedDraftSchema, toStoredDraft } from './storedDraft';

const context = buildContext();

function buildBatch(overrides = {}) {
  const fields = { dishName: 'Dal', yieldKatori: 4, portionUnit: 'katori', katoriMl: 150 };
  return { ...fields, lines: [buildLine()], ...overrides };
}

describe('cooking again', () => {
  test('uses the current figures of an edited ingredient', () => {
    const ingredient = { ...context.index.getCatalogOption('lentils').ingredient, kcalPer100: 300 };
    const batch = buildBatch({ lines: [buildLine({ ingredientId: ingredient.id })] });

    const dish = createDishFromBatch(
      batch,
      buildContext({ ownIngredients: [ingredient] }),
      randomUUID,
    );

    expect(dish.lines).toMatchObject([{ kcalPer100: 300, grams: 200 }]);
  });

  test('keeps the saved figures of a deleted ingredient', () => {
    expect(createDishFromBatch(buildBatch(), context, randomUUID).lines).toMatchObject([
      { name: 'Toor dal', kcalPer100: 340 },
    ]);
  });

  test('counts the same amounts in a new katori size', () => {
    const batch = buildBatch({
      lines: [buildLine({ householdUnit: 'katori', householdQuantity: 2 })],
    });

    expect(createDishFromBatch(batch, buildContext({ katoriMl: 200 }), randomUUID)).toMatchObject({
      yieldKatori: 3,
      lines: [{ householdQuantity: 1.5, grams: 200 }],
    });
  });
});

describe('typed text', () => {
  test('can hold several ingredients', () => {
    expect(buildDraft({}, ['2 onions, 100 g rice']).lines).toMatchObject([
      { grams: 200 },
      { grams: 100 },
    ]);
  });

  test('that looks like a heading is flagged, not dropped', () => {
    expect(buildDraft({}, ['for the tadka:']).lines).toMatchObject([{ needsReview: true }]);
  });

  test('stays in the field when the draft has 100 lines', () => {
    const draft = buildDraft({
      lines: Array.from({ length: 100 }, () => buildLine()),
      lineText: '1 onion',
    });

    expect(appendTypedText(draft, context, randomUUID)).toBe(draft);
  });
});

test('a stored draft is restored with its resolved and flagged lines', () => {
  const draft = buildDraft({ lineText: '1 oni', note: 'Mild' }, ['200 g lentils', 'rice', 'qqq']);
  const storedDraft = storedDraftSchema.parse(JSON.parse(JSON.stringify(toStoredDraft(draft))));

  expect(restoreDraft(storedDraft, context)).toEqual(draft);
});
