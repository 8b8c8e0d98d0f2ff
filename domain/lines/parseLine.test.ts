import { bundledIngredientSource } from '../../services/ingredientSource';
import {
  buildManualIngredient,
  buildParseContext,
  getCatalogIngredient,
} from '../../test/parseContext';
import { parseLine } from './parseLine';

const potContext = buildParseContext();
const eatenContext = buildParseContext({ usage: 'eaten' });

function withOwnIngredients(...ownIngredients) {
  return buildParseContext({ index: bundledIngredientSource.createIndex(ownIngredients) });
}

describe('a clear line', () => {
  test.each([
    ['2 katori toor dal', 2, 'katori', 'Toor dal'],
    ['aadha kilo aloo', 0.5, 'kg', 'Potato'],
    ['paneer 250g', 250, 'g', 'Paneer'],
    ['1-1/2 cups atta, sifted', 1.5, 'cup', 'Atta'],
    ['1/3 cup rice', 1 / 3, 'cup', 'Rice'],
    ['2½ tbsp ghee', 2.5, 'tbsp', 'Ghee'],
    ['डेढ़ कटोरी बेसन', 1.5, 'katori', 'Besan'],
    ['Carrot - 3 nos, grated', 3, 'piece', 'Carrot'],
    ['Curd (200 ml)', 200, 'ml', 'Curd'],
    ['2 tbsp - mustard oil', 2, 'tbsp', 'Mustard oil'],
    ['a dozen eggs', 12, 'piece', 'Egg'],
    ['6 cloves', 6, 'piece', 'Cloves'],
    ['6 cloves of garlic', 6, 'clove', 'Garlic'],
    ['3 garlic cloves', 3, 'clove', 'Garlic'],
    ['Garlic cloves - 8', 8, 'clove', 'Garlic'],
    ['1 bottle gourd', 1, 'piece', 'Bottle gourd'],
    ['char magaz 2 tbsp', 2, 'tbsp', 'Melon seeds'],
    ['1 papaya (raw)', 1, 'piece', 'Raw papaya'],
    ['1 cup boiled kala chana', 1, 'cup', 'Boiled chickpeas'],
    ['1 tin (400 g) rajma', 1, 'piece', 'Boiled rajma'],
    ['juice of half a lemon', 0.5, 'piece', 'Lemon juice'],
    ['2 potatoes cut into 1 inch cubes', 2, 'piece', 'Potato'],
    ['1 tsp methi', 1, 'tsp', 'Methi seeds'],
    ['1 bunch methi', 1, 'bunch', 'Methi leaves'],
  ])('%p is %p %s of %s', (text, quantity, unit, name) => {
    expect(parseLine(text, potContext)).toMatchObject({
      quantity: expect.closeTo(quantity),
      unit,
      ingredient: { name },
      needsReview: false,
    });
  });

  test.each([
    ['2 katori rice', 255],
    ['2 onions', 180],
    ['2 large onions', 252],
    ['2 onions, cut in large pieces', 180],
    ['2 onions, 120 g each', 240],
    ['1 cup rice (190 g)', 190],
    ['1 lb chicken', 453.6],
  ])('%p weighs %p g', (text, grams) => {
    expect(parseLine(text, potContext).grams).toBeCloseTo(grams, 1);
  });

  test.each(['Salt to taste', 'water', 'coriander leaves, for garnish'])(
    '%p needs no amount',
    text => {
      expect(parseLine(text, potContext)).toMatchObject({ grams: 0, needsReview: false });
    },
  );
});

describe('an unclear line', () => {
  test.each([
    ['oil as required', 'amount'],
    ['sugar to taste', 'amount'],
    ['jeera', 'amount'],
    ['0 g rice', 'amount'],
    ['51 kg rice', 'amount'],
    ['Oil - 2 tbsp + 1 tsp', 'amount'],
    ['2 spoons ghee', 'unit'],
    ['1 packet paneer', 'unit'],
    ['250 paneer', 'unit'],
    ['3 slices onion', 'unit'],
    ['3 onion rings', 'unit'],
    ['2 rice', 'unit'],
    ['1 cup dal', 'food'],
    ['2 cups spinich', 'food'],
    ['1 cup chocolate milk', 'food'],
    ['1 banana leaf', 'food'],
    ['1 cup dried tomato', 'food'],
    ['1 cup cooked dalia', 'food'],
    ['1 cup rajma, boiled', 'food'],
    ['2 onions, 3 tomatoes', 'food'],
  ])('%p asks about the %s, with choices', (text, part) => {
    const { unsure } = parseLine(text, potContext);

    expect(Object.keys(unsure)).toEqual([part]);
    expect(unsure[part].length).toBeGreaterThan(0);
  });

  test.each(['', '???', 'qwzx vbnk', 'constructor'])('%p is flagged, never counted as 0', text => {
    expect(parseLine(text, potContext)).toMatchObject({ grams: null, needsReview: true });
  });

  test('an unknown food keeps its amount and typed name', () => {
    expect(parseLine('2 tbsp Qwzx', potContext)).toMatchObject({
      quantity: 2,
      unit: 'tbsp',
      typedName: 'qwzx',
      ingredient: null,
    });
  });
});

describe('a food eaten without a pot', () => {
  test.each([
    ['1 katori rice', 'Cooked rice'],
    ['1 katori dal', 'Cooked dal'],
    ['1 banana', 'Banana'],
    ['2 roti', 'Roti'],
    ['1 cup chai', 'Chai'],
    ['1 raw egg', 'Egg'],
  ])('%p is %s', (text, name) => {
    expect(parseLine(text, eatenContext)).toMatchObject({
      ingredient: { name },
      needsReview: false,
    });
  });

  test('a dry grain with no cooked form is flagged', () => {
    expect(parseLine('1 katori dalia', eatenContext).unsure).toHaveProperty('food');
  });

  test('a second food is not dropped', () => {
    expect(parseLine('2 roti with ghee', eatenContext).unsure).toHaveProperty('food');
  });
});

describe('the user’s own ingredients', () => {
  test('win over a catalog food of the same name', () => {
    const ingredient = buildManualIngredient({ name: 'Paneer' });

    expect(parseLine('100 g paneer', withOwnIngredients(ingredient)).ingredient).toBe(ingredient);
  });

  test('can have a number in their name', () => {
    const context = withOwnIngredients(buildManualIngredient({ name: 'Chicken 65' }));

    expect(parseLine('200 g chicken 65', context)).toMatchObject({
      grams: 200,
      needsReview: false,
    });
  });

  test('apply their edits when a catalog alias is typed', () => {
    const context = withOwnIngredients({
      ...getCatalogIngredient('onion'),
      unitGrams: { piece: 60 },
    });

    expect(parseLine('2 pyaz', context).grams).toBe(120);
  });
});
