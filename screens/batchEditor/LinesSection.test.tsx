import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listOpenBatches } from '../../db/batchQueries';
import { listIngredients } from '../../db/ingredients';
import * as amountFormats from '../../domain/lines/formatAmount';
import { enterDal, openEditor, typeLines } from '../../test/editor/editorActions';
import { fillFields, findButton, pressButton, pressRadio } from '../../test/screenActions';

describe('the line field', () => {
  test('shows what it understood while the user types', async () => {
    await openEditor();
    await fillFields({ 'Add an ingredient': '1 cup masoor' });

    expect(await screen.findByText('Lentils · 160 g')).toBeOnTheScreen();
  });

  test('typing does not render the existing lines again', async () => {
    const formatLineAmount = jest.spyOn(amountFormats, 'formatLineAmount');
    await enterDal();
    expect(formatLineAmount).toHaveBeenCalled();
    formatLineAmount.mockClear();

    await fillFields({
      'Add an ingredient': '2 onions',
      'Dish name': 'Dal fry',
      'Amount made': '6',
    });

    expect(formatLineAmount).not.toHaveBeenCalled();
  });
});

describe('a flagged line', () => {
  test('blocks saving, also if it was still in the line field', async () => {
    const { store } = await enterDal();
    await fillFields({ 'Add an ingredient': '2 cups qqq' });
    await pressButton('Save pot');

    expect(await screen.findByText('Check the marked ingredient before saving.')).toBeOnTheScreen();
    expect(await listOpenBatches(store.database)).toEqual([]);
  });

  test('is named as missing from the totals', async () => {
    await enterDal();
    await typeLines('rice');

    expect(screen.getByText('1 ingredient not counted yet')).toBeOnTheScreen();
  });

  test('takes a likely amount in one tap', async () => {
    await openEditor();
    await typeLines('rice');
    await pressButton('1 cup');

    expect(await findButton('Rice, 1 cup · 160 g, 576 kcal')).toBeOnTheScreen();
  });

  test('takes another amount in the line editor', async () => {
    await openEditor();
    await typeLines('rice');
    await pressButton('Other amount');
    await fillFields({ Amount: '50' });
    await pressButton('Done');

    expect(await findButton('Rice, 50 g, 180 kcal')).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await openEditor();
    await typeLines('qqq');
    await pressButton('Remove qqq');

    expect(screen.queryByText('qqq')).toBeNull();
  });

  test('remembers the food that was chosen for it', async () => {
    const { restartApp } = await openEditor();
    await typeLines('100 g qqq');
    await pressButton('Search…');
    await fillFields({ 'Ingredient name': 'lentils' });
    await pressButton(/^Lentils,/);
    await findButton('Lentils, 100 g, 340 kcal');
    await restartApp();
    await pressButton('Cook a pot');
    await typeLines('50 g qqq');

    expect(await findButton('Lentils, 50 g, 170 kcal')).toBeOnTheScreen();
  });
});

describe('a pasted list', () => {
  test('adds its ingredients and skips headings and blank lines', async () => {
    await openEditor();
    await pressButton('Paste a list');
    await fillFields({ 'Ingredient list': 'For the dal:\n\n1. 200 g lentils\r\n• 2 onions' });
    await pressButton('Add to pot');

    expect(screen.getAllByRole('button', { name: / kcal$/ })).toHaveLength(2);
  });

  test('that was closed without adding blocks saving', async () => {
    await enterDal();
    await pressButton('Paste a list');
    await fillFields({ 'Ingredient list': '2 onions' });
    await fireEvent(screen.getByLabelText('Ingredient list'), 'requestClose');
    await pressButton('Save pot');

    expect(await screen.findByText(/^Your pasted list isn’t in the pot yet/)).toBeOnTheScreen();
  });

  test.each([
    ['1 onion\n'.repeat(101), 'A pot can have at most 100 ingredients.'],
    ['a'.repeat(10_001), 'That is too long. Use at most 10,000 characters.'],
    ['\n', 'Paste or type at least one ingredient.'],
  ])('is refused and kept, case %#', async (text, message) => {
    await openEditor();
    await pressButton('Paste a list');
    await fillFields({ 'Ingredient list': text });
    await pressButton('Add to pot');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Ingredient list').props.value).toBe(text);
  });
});

describe('the line editor', () => {
  test('changes the amount and unit', async () => {
    await enterDal();
    await pressButton(/^Lentils,/);
    await fillFields({ Amount: '2' });
    await pressButton('Unit, g');
    await pressRadio('katoris');
    await pressButton('Done');

    expect(await findButton('Lentils, 2 katoris · 240 g, 816 kcal')).toBeOnTheScreen();
  });

  test('remembers the typed weight of a household unit', async () => {
    const { store } = await openEditor();
    await typeLines('1 onion');
    await pressButton(/^Onion,/);
    await fillFields({ 'Weight of 1 piece': '150' });
    await pressButton('Done');

    await waitFor(async () =>
      expect(await listIngredients(store.database)).toMatchObject([{ unitGrams: { piece: 150 } }]),
    );
  });

  test('changes the food, keeps the typed amount and uses the new food’s weight', async () => {
    await openEditor();
    await typeLines('1 cup lentils');
    await pressButton(/^Lentils,/);
    await fillFields({ Amount: '2', 'Weight of 1 cup': '999' });
    await pressButton('Change food');
    await fillFields({ 'Ingredient name': 'rice' });
    await pressButton(/^Rice,/);
    await pressButton('Done');

    expect(await findButton('Rice, 2 cups · 320 g, 1,152 kcal')).toBeOnTheScreen();
  });

  test('keeps an edited amount if the user closes it and then chooses Keep editing', async () => {
    await enterDal();
    await pressButton(/^Lentils,/);
    await fillFields({ Amount: '300' });
    await fireEvent(screen.getByLabelText('Edit ingredient'), 'requestClose');
    await pressButton('Keep editing');
    await pressButton('Done');

    expect(await findButton(/^Lentils, 300 g/)).toBeOnTheScreen();
  });

  test('closes without a question if nothing was edited', async () => {
    await enterDal();
    await pressButton(/^Lentils,/);
    await fireEvent(screen.getByLabelText('Edit ingredient'), 'requestClose');
    await waitFor(() => expect(screen.queryByText('Edit ingredient')).toBeNull());

    expect(screen.queryByText('Discard this change?')).toBeNull();
  });

  test('removes the line', async () => {
    await enterDal();
    await pressButton(/^Lentils,/);
    await pressButton('Remove');

    expect(screen.queryByText('Lentils')).toBeNull();
  });
});
