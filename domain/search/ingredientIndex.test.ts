import { bundledIngredientSource } from '../../services/ingredientSource';
import { buildManualIngredient, getCatalogIngredient } from '../../test/parseContext';

function searchNames(query, ownIngredients = []) {
  const options = bundledIngredientSource.createIndex(ownIngredients).search(query);
  return options.map(({ ingredient }) => ingredient.name);
}

describe('the catalog', () => {
  test.each([
    ['rice', 'Rice', 'Rice flour'],
    ['milk', 'Milk', 'Coconut milk'],
  ])('%p ranks %s first, above %s', (query, plainName, compoundName) => {
    const names = searchNames(query);

    expect(names[0]).toBe(plainName);
    expect(names).toContain(compoundName);
  });

  test('"milk" ranks milk before buttermilk', () => {
    expect(searchNames('milk').filter(name => /^(butter)?milk$/i.test(name))[0]).toBe('Milk');
  });

  test.each(['arhar', 'toor', 'tuvar', 'thuvaram paruppu', 'अरहर', 'TOORDAL'])(
    '%p finds toor dal',
    query => {
      expect(searchNames(query)[0]).toBe('Toor dal');
    },
  );

  test.each([
    ['p', 'Paneer'],
    ['spin', 'Spinach'],
    ['mustard o', 'Mustard oil'],
  ])('the prefix %p finds %s', (query, expectedName) => {
    expect(searchNames(query)).toContain(expectedName);
  });

  test.each([
    ['spinich', 'Spinach'],
    ['mlik', 'Milk'],
    ['corainder leaves', 'Coriander leaves'],
    ['daal makhani', 'Toor dal'],
  ])('the misspelt or unknown name %p finds %s', (query, expectedName) => {
    expect(searchNames(query).slice(0, 3)).toContain(expectedName);
  });

  test('an ambiguous name lists its meanings in order', () => {
    expect(searchNames('dhania').slice(0, 3)).toEqual([
      'Coriander leaves',
      'Coriander powder',
      'Coriander seeds',
    ]);
  });

  test('दिल does not find दाल', () => {
    expect(searchNames('दिल')).toEqual([]);
  });

  test.each(['?!', 'zzzzqq', 'x'.repeat(10_000)])('query %# with no match finds nothing', query => {
    expect(searchNames(query)).toEqual([]);
  });
});

describe('the user’s own ingredients', () => {
  test('come before the catalog', () => {
    const ownIngredients = [buildManualIngredient({ name: 'Amma’s rice mix' })];

    expect(searchNames('rice', ownIngredients).slice(0, 2)).toEqual(['Amma’s rice mix', 'Rice']);
  });

  test('are listed in the given order before any typing', () => {
    const ownIngredients = ['Tofu', 'Atta'].map(name => buildManualIngredient({ name }));

    expect(searchNames(' ', ownIngredients)).toEqual(['Tofu', 'Atta']);
  });

  test('match without their Latin accents', () => {
    expect(searchNames('puree', [buildManualIngredient({ name: 'Apple purée' })])[0]).toBe(
      'Apple purée',
    );
  });

  test('are left out once deleted', () => {
    expect(searchNames('protein', [buildManualIngredient({ deletedAt: 1 })])).toEqual([]);
  });
});

describe('a saved catalog food', () => {
  const savedDal = { ...getCatalogIngredient('toor-dal'), name: 'Our dal', kcalPer100: 330 };

  test('keeps its aliases and carries the user’s edits', () => {
    const [option] = bundledIngredientSource.createIndex([savedDal]).search('arhar');

    expect(option).toMatchObject({ ingredient: savedDal, isOwn: true });
  });

  test('is listed once', () => {
    const options = bundledIngredientSource.createIndex([savedDal]).search('dal');

    expect(options.filter(({ ingredient }) => ingredient.id === savedDal.id)).toHaveLength(1);
  });

  test('comes first when only an alias matches', () => {
    expect(searchNames('dhania', [getCatalogIngredient('coriander-seeds')])[0]).toBe(
      'Coriander seeds',
    );
  });

  test('returns to the catalog’s figures once deleted', () => {
    expect(searchNames('arhar', [{ ...savedDal, deletedAt: 1 }])[0]).toBe('Toor dal');
  });
});
