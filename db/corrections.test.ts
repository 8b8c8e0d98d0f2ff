import { createTestStore } from '../test/ledger/testStore';
import { readCorrections, saveCorrection } from './corrections';

test('concurrent corrections are both kept', async () => {
  const store = await createTestStore();
  await Promise.all([
    saveCorrection(store, { phrase: 'dal', ingredientId: 'a' }),
    saveCorrection(store, { phrase: 'chana', ingredientId: 'b' }),
  ]);

  expect(await readCorrections(store)).toEqual({ dal: 'a', chana: 'b' });
});

test('a line without a food name leaves no correction', async () => {
  const store = await createTestStore();
  await saveCorrection(store, { phrase: '', ingredientId: 'a' });

  expect(await readCorrections(store)).toEqual({});
});

test('the 501st correction replaces the oldest', async () => {
  const store = await createTestStore();
  const phrases = Array.from({ length: 501 }, (_, index) => `phrase ${index}`);
  for (const phrase of phrases) {
    await saveCorrection(store, { phrase, ingredientId: 'a' });
  }

  expect(Object.keys(await readCorrections(store))).toEqual(phrases.slice(1));
});
