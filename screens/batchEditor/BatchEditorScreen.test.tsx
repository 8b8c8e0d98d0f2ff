import { act, screen, waitFor } from '@testing-library/react-native';

import { listOpenBatches } from '../../db/batchQueries';
import { listIngredients } from '../../db/ingredients';
import { getDayKey } from '../../domain/days';
import { showKeyboard } from '../../test/device';
import {
  enterDal,
  openEditor,
  renderKitchen,
  savePot,
  typeLines,
} from '../../test/editor/editorActions';
import { pickDateTime } from '../../test/fakes/FakeDateTimePicker';
import { addBatch } from '../../test/ledger/factories';
import { fillFields, findButton, pressButton, pressRadio } from '../../test/screenActions';

describe('saving', () => {
  test('stores the name, lines, yield and note', async () => {
    const { store } = await enterDal();
    await pressButton('Add a note');
    await fillFields({ Note: 'Mild' });

    expect(await savePot(store)).toMatchObject([
      { dishName: 'Dal', totalKcal: 680, yieldKatori: 4, katoriMl: 150, note: 'Mild' },
    ]);
  });

  test('copies a typed catalog food into the user’s ingredients', async () => {
    const { store } = await enterDal();
    await savePot(store);

    expect(await listIngredients(store.database)).toMatchObject([{ catalogId: 'lentils' }]);
  });

  test('includes text that is left in the line field', async () => {
    const { store } = await enterDal();
    await fillFields({ 'Add an ingredient': '1 onion' });

    expect(await savePot(store)).toMatchObject([{ totalKcal: 720 }]);
  });

  test('a blank form names each missing part', async () => {
    await openEditor();
    await pressButton('Save pot');

    expect(screen.getAllByRole('alert').map(alert => alert.props.children)).toEqual([
      'Name the dish.',
      'Add at least one ingredient.',
      'Enter how much it made, as a number above 0.',
    ]);
  });

  test('two taps in one frame save one batch', async () => {
    const { store } = await enterDal();
    const { onClick } = (await findButton('Save pot')).props;
    await act(() => [1, 2].forEach(() => onClick({ nativeEvent: {} })));
    await screen.findByText(/^Whole pot:/);

    expect(await listOpenBatches(store.database)).toHaveLength(1);
  });

  test('a failed write says so and keeps the form for another try', async () => {
    const crashReporter = { reportError: jest.fn() };
    const { store, services } = await enterDal({ services: { crashReporter } });
    jest
      .spyOn(await services.openSqlExecutor(), 'execute')
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await pressButton('Save pot');

    expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(await savePot(store)).toMatchObject([{ dishName: 'Dal', totalKcal: 680 }]);
  });

  test('a pot starts on the viewed date', async () => {
    const { store } = await renderKitchen();
    await pressButton(/^Pick a date/);
    await pickDateTime(new Date(2027, 0, 8));
    await pressButton('Cook a pot');
    await pressButton('Plain dal, Everyday dish');
    const [batch] = await savePot(store);

    expect(getDayKey(batch.cookedAt)).toBe('2027-01-08');
  });

  test('a pot that is moved to a past day is served on that day', async () => {
    await enterDal();
    await pressButton(/^Cooked, Today/);
    await pressButton(/^Day,/);
    await pickDateTime(new Date(2027, 0, 9));
    await pressButton('Done');
    await pressButton('Save pot');
    await screen.findByText(/^Whole pot/);
    await pressButton('Log serving');

    expect(await findButton(/^When, Yesterday/)).toBeOnTheScreen();
  });
});

describe('yield', () => {
  test('the totals follow it', async () => {
    await enterDal();

    expect(screen.getByText('170 kcal')).toBeOnTheScreen();
    expect(screen.getByText('a katori · 680 in the pot')).toBeOnTheScreen();
  });

  test('4.3 is shown as 4.5 before saving', async () => {
    await enterDal();
    await fillFields({ 'Amount made': '4.3' });

    expect(screen.getByText('Rounded to 4.5 katoris')).toBeOnTheScreen();
  });

  test('it can be counted in pieces', async () => {
    const { store } = await enterDal();
    await pressButton('Served in, Katoris');
    await pressRadio('Pieces');

    expect(await savePot(store)).toMatchObject([{ portionUnit: 'piece' }]);
  });
});

describe('repeating', () => {
  test('a typed name suggests earlier dishes, then templates', async () => {
    const seedLedger = async store => {
      await addBatch(store, { dishName: 'Moong dal' });
      await addBatch(store, { dishName: 'Rajma' });
    };
    await openEditor({ seedLedger });
    await findButton('Rajma, Today');
    await fillFields({ 'Dish name': 'dal' });

    await waitFor(() =>
      expect(
        screen
          .getAllByRole('button', { name: /, (Today|Everyday dish)$/ })
          .map(button => button.props.accessibilityLabel),
      ).toEqual(['Moong dal, Today', 'Plain dal, Everyday dish']),
    );
  });

  test('Cook again doubles the lines and the yield', async () => {
    const seedLedger = store => addBatch(store, { cookedAt: store.getNow() - 60_000 });
    const { store } = await renderKitchen({ seedLedger });
    await pressButton(/^Dal, .* left$/);
    await pressButton('Cook again');
    await pressRadio('Double');

    expect(await savePot(store)).toMatchObject([
      { totalKcal: 1360, yieldKatori: 8 },
      { totalKcal: 680, yieldKatori: 4 },
    ]);
  });

  test('a template on the empty Today fills the editor', async () => {
    const { store } = await renderKitchen();
    await pressButton(/Plain dal/);

    expect(await savePot(store)).toMatchObject([{ dishName: 'Plain dal', totalKcal: 720 }]);
  });
});

describe('draft', () => {
  test('five lines and half-typed text are restored after a kill', async () => {
    const { restartApp } = await openEditor();
    await typeLines('10 g rice', '20 g rice', '30 g rice', '1 onion', '200 g lentils');
    await fillFields({ 'Add an ingredient': '2 oni' });
    await restartApp();
    await pressButton('Cook a pot');

    expect(await screen.findAllByRole('button', { name: / kcal$/ })).toHaveLength(5);
    expect(screen.getByLabelText('Add an ingredient')).toHaveDisplayValue('2 oni');
  });

  test('Start over clears a restored draft', async () => {
    const { restartApp } = await enterDal();
    await restartApp();
    await pressButton('Cook a pot');
    await pressButton('Start over');

    expect(screen.getByLabelText('Dish name')).toHaveDisplayValue('');
  });

  test('a saved pot leaves no draft', async () => {
    const { store, restartApp } = await enterDal();
    await savePot(store);
    await restartApp();
    await pressButton('Cook a pot');

    expect(await screen.findByLabelText('Dish name')).toHaveDisplayValue('');
  });

  test('leaving with changes asks, and Keep editing keeps them', async () => {
    await enterDal();
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Dish name')).toHaveDisplayValue('Dal');
  });

  test('Discard deletes the draft', async () => {
    await enterDal();
    await pressButton('Close');
    await pressButton('Discard');
    await pressButton('Cook a pot');

    expect(await screen.findByLabelText('Dish name')).toHaveDisplayValue('');
  });

  test('leaving an untouched form does not ask', async () => {
    await openEditor();
    await pressButton('Close');

    expect(screen.queryByLabelText('Dish name')).toBeNull();
  });
});

test('the footer drops the macros while the keyboard is open', async () => {
  await enterDal();
  expect(screen.getByText('Protein')).toBeOnTheScreen();

  await showKeyboard();

  expect(screen.queryByText('Protein')).toBeNull();
  expect(screen.getByText('170 kcal')).toBeOnTheScreen();
});
