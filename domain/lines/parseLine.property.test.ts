import fc from 'fast-check';

import { buildParseContext } from '../../test/parseContext';
import { batchIngredientSchema } from '../entities/batch';
import { createBatchIngredient } from './batchIngredient';
import { parseLine } from './parseLine';

const RUN_OPTIONS = { seed: 2027, numRuns: 400 };
const LINE_ID = '00000000-0000-4000-8000-000000000000';

const FRAGMENTS = [
  ...'0 1 2 -3 1/2 1/0 0/0 ½ 2½ 1,5 1,000 .5 1e9 1e-9 0.0000001 ३ aadha dozen x to or'.split(' '),
  ...'g kg cup katori tsp pinch cloves can slices large each'.split(' '),
  ...'rice salt onion dal दाल boiled taste ( ) , - : / + __proto__'.split(' '),
  '9'.repeat(200),
];

const lineArbitrary = fc.oneof(
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  {
    weight: 5,
    arbitrary: fc
      .tuple(
        fc.array(fc.constantFrom(...FRAGMENTS), { maxLength: 7 }),
        fc.constantFrom(' ', ' ', ''),
      )
      .map(([fragments, separator]) => fragments.join(separator)),
  },
);

const context = buildParseContext();

test('the parser never throws, and never returns a negative or non-finite amount', () => {
  fc.assert(
    fc.property(lineArbitrary, text => {
      const { quantity, grams, gramsPerUnit } = parseLine(text, context);
      return [quantity, grams, gramsPerUnit].every(
        value => value === null || (Number.isFinite(value) && value >= 0),
      );
    }),
    RUN_OPTIONS,
  );
});

test('a line that needs no review saves as a valid line of the same weight', () => {
  fc.assert(
    fc.property(lineArbitrary, fc.constantFrom(' rice', ' onion', ' salt'), (text, name) => {
      const line = parseLine(text + name, context);
      if (!line.needsReview) {
        const saved = createBatchIngredient({ ...line, id: LINE_ID }, context.measures);
        expect(batchIngredientSchema.parse(saved).grams).toBeCloseTo(line.grams);
      }
    }),
    RUN_OPTIONS,
  );
});
