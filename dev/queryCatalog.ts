/**
 * Runs the app's parser and search on JSON from standard input:
 *   echo '{"lines": ["2 tbsp ghee"], "queries": ["arhar"]}' | npm run --silent catalog:query
 */
import { readFileSync } from 'node:fs';

import { z } from 'zod';

import type { ParseContext } from '../domain/lines/parsedLine';
import { parseLine } from '../domain/lines/parseLine';
import { bundledIngredientSource } from '../services/ingredientSource';

const STDIN_DESCRIPTOR = 0;

const requestSchema = z.object({
  lines: z.array(z.string()).default([]),
  queries: z.array(z.string()).default([]),
});

const context: ParseContext = {
  index: bundledIngredientSource.createIndex([]),
  locale: 'en-IN',
  measures: { region: 'IN', katoriMl: 150 },
  corrections: {},
  usage: 'pot',
};

const request = requestSchema.parse(JSON.parse(readFileSync(STDIN_DESCRIPTOR, 'utf8')));

const lines = request.lines.map(text => {
  const { quantity, unit, ingredient, grams, needsReview } = parseLine(text, context);
  const name = ingredient?.name ?? null;
  return { quantity, unit, name, grams, kcalPer100: ingredient?.kcalPer100 ?? null, needsReview };
});

const queries = request.queries.map(query =>
  context.index.search(query).map(({ ingredient: { name, kcalPer100 } }) => ({ name, kcalPer100 })),
);

console.log(JSON.stringify({ lines, queries }));
