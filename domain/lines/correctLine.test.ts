import { buildParseContext, getCatalogIngredient } from '../../test/parseContext';
import { correctLine } from './correctLine';
import { parseLine } from './parseLine';

const context = buildParseContext();
const moongDal = getCatalogIngredient('moong-dal');

function correctText(text, change) {
  return correctLine(parseLine(text, context), change, context);
}

function rememberCorrection(text, catalogId, usage = context.usage) {
  const { phrase } = parseLine(text, { ...context, usage });
  return buildParseContext({ corrections: { [phrase]: getCatalogIngredient(catalogId).id } });
}

test('choosing the food settles the line', () => {
  expect(correctText('1 cup dal', { ingredient: moongDal })).toMatchObject({
    ingredient: moongDal,
    grams: 170,
    needsReview: false,
  });
});

test('choosing the unit settles the line', () => {
  expect(correctText('2 spoons sugar', { unit: 'tbsp' })).toMatchObject({
    grams: 25.5,
    needsReview: false,
  });
});

test('choosing the amount settles the line', () => {
  const line = parseLine('oil as required', context);

  expect(correctLine(line, line.unsure.amount[0], context).needsReview).toBe(false);
});

test('giving the weight of a unit settles the line', () => {
  expect(correctText('2 packets paneer', { gramsPerUnit: 200 })).toMatchObject({
    grams: 400,
    needsReview: false,
  });
});

test('choosing the food leaves a missing amount unsure', () => {
  expect(Object.keys(correctText('dal', { ingredient: moongDal }).unsure)).toEqual(['amount']);
});

test('choosing the amount leaves an ambiguous food unsure', () => {
  expect(Object.keys(correctText('dal', { quantity: 1, unit: 'cup' }).unsure)).toEqual(['food']);
});

describe('a remembered correction', () => {
  test('applies to the same name with another amount', () => {
    const line = parseLine('200g DAL, washed', rememberCorrection('1 cup dal', 'moong-dal'));

    expect(line).toMatchObject({ ingredient: moongDal, needsReview: false });
  });

  test('is ignored once its ingredient is gone', () => {
    const staleContext = buildParseContext({ corrections: { dal: 'deleted-id' } });

    expect(parseLine('1 cup dal', staleContext).unsure).toHaveProperty('food');
  });

  test('for boiled rajma does not apply to dry rajma', () => {
    const line = parseLine(
      '1 cup rajma',
      rememberCorrection('1 cup rajma, boiled', 'boiled-rajma'),
    );

    expect(line.ingredient.name).toBe('Rajma');
  });

  test('for an eaten food does not apply in a pot', () => {
    const line = parseLine('1 cup dalia', rememberCorrection('1 cup dalia', 'upma', 'eaten'));

    expect(line.ingredient.name).toBe('Dalia');
  });
});
