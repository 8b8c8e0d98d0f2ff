import { parseCatalog } from '../../domain/catalog/catalog';
import { regionalLanguages } from '../../domain/catalog/foodSchema';
import { ingredientSchema } from '../../domain/entities/ingredient';
import { parseLine } from '../../domain/lines/parseLine';
import { createCatalogIndex } from '../../domain/search/ingredientIndex';
import { listFoodNames } from '../../domain/search/nameEntries';
import { buildParseContext } from '../../test/parseContext';
import { catalogFiles } from './catalogFiles';

const catalog = parseCatalog(catalogFiles);
const foods = [...catalog.foods.values()];

/** Their energy is in alcohol or acid, which the macros do not count. */
const NON_MACRO_ENERGY_IDS = ['vanilla-extract', 'vinegar'];

/** Much of their carbohydrate is fibre, which gives little energy. */
const HIGH_FIBRE_GROUPS = ['spices', 'herbs'];
const HIGH_FIBRE_IDS = ['wheat-bran', 'cocoa-powder'];

function hasConsistentEnergy({ catalogId, group, per100g }) {
  const { kcal, protein, carbs, fat } = per100g;
  const macroKcal = 4 * protein + 4 * carbs + 9 * fat;
  const isHighFibre = HIGH_FIBRE_GROUPS.includes(group) || HIGH_FIBRE_IDS.includes(catalogId);
  const minKcal = macroKcal * (isHighFibre ? 0.45 : 0.88) - 10;
  return kcal >= minKcal && kcal <= macroKcal * 1.1 + 5;
}

function listIds(items) {
  return items.map(({ catalogId }) => catalogId);
}

test('no two entries have the same catalogId', () => {
  expect(foods).toHaveLength(Object.values(catalogFiles.foods).flat().length);
});

test('each entry’s kcal agrees with its macros', () => {
  const inconsistentFoods = foods.filter(food => !hasConsistentEnergy(food));

  expect(listIds(inconsistentFoods).sort()).toEqual(NON_MACRO_ENERGY_IDS);
});

test('each entry converts to a valid ingredient', () => {
  const invalidFoods = foods.filter(food => !ingredientSchema.safeParse(food.ingredient).success);

  expect(listIds(invalidFoods)).toEqual([]);
});

test('an entry computed from a share of a row, or from several rows, is marked approximate', () => {
  const derivedFoods = foods.filter(({ sourceRows }) => sourceRows.some(row => row.share));

  expect(listIds(derivedFoods.filter(food => !food.isApproximate))).toEqual([]);
});

test('no name or alias means two foods, in any spelling that matches it', () => {
  const conflicts = [...createCatalogIndex(catalog).getTable()].filter(([, rows]) =>
    rows.some(first =>
      rows.some(
        second =>
          first.qualifiers.join() === second.qualifiers.join() &&
          JSON.stringify(first.value) !== JSON.stringify(second.value),
      ),
    ),
  );

  expect(conflicts.map(([name]) => name)).toEqual([]);
});

test('each name and alias, typed in a line, is read as its own food without a question', () => {
  const context = buildParseContext();

  const misreadNames = foods.flatMap(listFoodNames).filter(({ name, ingredientId }) => {
    const line = parseLine(`100 g ${name}`, context);
    return line.needsReview || line.ingredient.id !== ingredientId;
  });

  expect(misreadNames.map(({ name }) => name)).toEqual([]);
});

test('each reference to another food exists', () => {
  const referencedIds = [
    ...foods.flatMap(({ eatenAs }) => eatenAs ?? []),
    ...catalog.ambiguousNames.flatMap(({ choices, hints }) => [...choices, ...listIds(hints)]),
  ];

  expect(referencedIds.filter(catalogId => !catalog.foods.has(catalogId))).toEqual([]);
});

test('each entry has a Devanagari name', () => {
  expect(listIds(foods.filter(({ aliases }) => !aliases.devanagari))).toEqual([]);
});

test.each(['toor-dal', 'moong-dal', 'rice', 'atta', 'onion', 'potato', 'curd', 'oil', 'jaggery'])(
  'the staple %s has a name in each regional language',
  catalogId => {
    const { aliases } = catalog.foods.get(catalogId);

    expect(regionalLanguages.filter(language => !aliases[language])).toEqual([]);
  },
);
