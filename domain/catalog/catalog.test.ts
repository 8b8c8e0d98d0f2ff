import { catalogFiles } from '../../assets/catalog/catalogFiles';
import { parseCatalog } from './catalog';
import { describeFood } from './catalogFood';

const { foods } = parseCatalog(catalogFiles);

test('an ingredient ID depends on the catalogId alone, so two phones agree', () => {
  expect(foods.get('rice').ingredient).toMatchObject({
    id: '437cb7f7-c1aa-5643-a4ca-bd27748e18cb',
    updatedAt: 0,
  });
});

test('a USDA food keeps its FoodData Central ID', () => {
  expect(foods.get('rice').ingredient).toMatchObject({ source: 'fdc', fdcId: 169756 });
});

test('a CoFID food has no FoodData Central ID', () => {
  expect(foods.get('paneer').ingredient).toMatchObject({ source: 'cofid', fdcId: null });
});

test('a subtitle has the state and two other names', () => {
  expect(describeFood(foods.get('moong-dal'))).toBe('Dry · मूंग दाल · pasi paruppu');
});

test('a subtitle omits the state where cooking does not change the food', () => {
  expect(describeFood(foods.get('salt'))).toBe('नमक · uppu');
});

test('a misspelt field in an entry is rejected by name', () => {
  const entry = { ...(catalogFiles.foods.pulses[0] as object), unitGram: { piece: 1 } };

  expect(() => parseCatalog({ foods: { pulses: [entry] }, ambiguousNames: [] })).toThrow(
    'unitGram',
  );
});
