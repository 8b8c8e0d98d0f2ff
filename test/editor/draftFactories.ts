import { randomUUID } from 'node:crypto';

import { appendTypedText } from '../../domain/draft/appendLines';
import { type BatchDraft, createBlankDraft } from '../../domain/draft/batchDraft';
import type { ParseContext } from '../../domain/lines/parsedLine';
import { createFakeIngredientSource } from '../fakes/fakeIngredientSource';
import { TEST_NOW } from '../ledger/testStore';
import { buildParseContext } from '../parseContext';

const ingredientSource = createFakeIngredientSource();

export function buildContext({ katoriMl = 150, ownIngredients = [] } = {}): ParseContext {
  return buildParseContext({
    index: ingredientSource.createIndex(ownIngredients),
    measures: { region: 'IN', katoriMl },
  });
}

/** A valid draft of Dal in 4 katoris, with `typedLines` entered through the line field. */
export function buildDraft(overrides: Partial<BatchDraft> = {}, typedLines = ['200 g lentils']) {
  const draft = typedLines.reduce(
    (current, lineText) => appendTypedText({ ...current, lineText }, buildContext(), randomUUID),
    { ...createBlankDraft(TEST_NOW), dishName: 'Dal', yieldCount: 4 },
  );
  return { ...draft, ...overrides };
}
