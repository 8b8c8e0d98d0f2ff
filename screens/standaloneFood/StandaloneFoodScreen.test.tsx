import { fireEvent, screen } from '@testing-library/react-native';

import { setBatchStatus } from '../../db/batches';
import { listOpenBatches } from '../../db/batchQueries';
import { logStandaloneMeal } from '../../db/standaloneFoods';
import { addDalHousehold } from '../../test/ledger/households';
import { renderApp } from '../../test/renderApp';
import { fillFields, findButton, pressButton, pressRadio } from '../../test/screenActions';

const LINE_FIELD = 'What did each person have?';
const KCAL_FIELD = 'Calories for each person';

async function addThaliHousehold(store) {
  const { raviId } = await addDalHousehold(store);
  const food = {
    name: 'Thali',
    line: null,
    nutrients: { kcal: 650, protein: 0, carbs: 0, fat: 0 },
  };
  await logStandaloneMeal(store, { food, memberIds: [raviId], servedAt: store.getNow() });
}

async function openForm(firstButtonName = 'Log serving') {
  const app = await renderApp({ seedLedger: addThaliHousehold });
  await pressButton(firstButtonName, 'Something not from a pot');
  await screen.findByLabelText(LINE_FIELD);
  return app;
}

describe('a typed line', () => {
  test('is logged for everyone', async () => {
    await openForm();

    await fillFields({ [LINE_FIELD]: '1 banana' });
    await pressButton('Everyone', 'Log 2 servings');

    expect(await findButton(/^Banana, Asha/)).toBeOnTheScreen();
    expect(await findButton(/^Banana, Ravi/)).toBeOnTheScreen();
  });

  test('reads "rice" as cooked', async () => {
    await openForm();

    await fillFields({ [LINE_FIELD]: '100 g rice' });

    expect(screen.getByText(/cooked/i)).toBeOnTheScreen();
  });

  test('without an amount offers likely ones', async () => {
    await openForm();

    await fillFields({ [LINE_FIELD]: 'apple' });
    await pressButton('1 piece', 'Log 1 serving');

    expect(await findButton(/^Apple, Asha/)).toBeOnTheScreen();
  });

  test('that cannot be read is not logged', async () => {
    await openForm();

    await fillFields({ [LINE_FIELD]: '2 qwzx' });
    await pressButton('Log 1 serving');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose below, or change what you typed.');
  });

  test('that cannot be read takes its food from Ingredient search', async () => {
    await openForm();
    await fillFields({ [LINE_FIELD]: '2 qwzx' });

    await pressButton('Search…');
    await fireEvent.changeText(await screen.findByDisplayValue('qwzx'), 'guava');
    await pressButton(/^Guava/);

    expect(await screen.findByText(/^2 pieces/)).toBeOnTheScreen();
  });

  test('uses the food that was chosen for the same name before', async () => {
    await openForm();
    await fillFields({ [LINE_FIELD]: '2 qwzx' });
    await pressButton('Search…');
    await fillFields({ 'Ingredient name': 'guava' });
    await pressButton(/^Guava/, 'Log 1 serving', 'Log serving', 'Something not from a pot');

    await fillFields({ [LINE_FIELD]: '3 qwzx' });

    expect(await screen.findByText(/^3 pieces/)).toBeOnTheScreen();
  });

  test('is not discarded without a question', async () => {
    await openForm();

    await fillFields({ [LINE_FIELD]: '1 banana' });
    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a name and kcal', () => {
  async function typeName() {
    const app = await openForm();
    await pressRadio('Name and kcal');
    await fillFields({ Name: 'Wedding dinner' });
    return app;
  }

  test('are logged without macros', async () => {
    await typeName();

    await fillFields({ [KCAL_FIELD]: '1,200' });
    await pressButton('Log 1 serving');

    expect(await findButton(/^Wedding dinner, Asha, .*1,200 kcal/)).toBeOnTheScreen();
  });

  test('need the kcal', async () => {
    await typeName();

    await pressButton('Log 1 serving');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a number.');
  });
});

test('a recent food is repeated for the member who had it', async () => {
  await openForm();

  await pressButton('Thali');

  expect(screen.getByLabelText(KCAL_FIELD)).toHaveDisplayValue('650');
  expect(screen.getByRole('checkbox', { name: 'Ravi' })).toBeChecked();
});

describe('during an unsaved meal', () => {
  test('saving returns to that meal', async () => {
    await openForm('Serve Dal');

    await pressButton('Thali', 'Log 1 serving');

    expect(await screen.findByText('Who had Dal?')).toBeOnTheScreen();
  });

  test('the meal names a batch that was closed in the meantime', async () => {
    const { store } = await openForm('Serve Dal');
    const [batch] = await listOpenBatches(store.database);
    await setBatchStatus(store, { batchId: batch.id, status: 'finished' });

    await pressButton('Thali', 'Log 1 serving');

    expect(await screen.findByText(/^Dal is no longer in the kitchen/)).toBeOnTheScreen();
  });
});

describe('a saved serving', () => {
  test('can be doubled', async () => {
    await renderApp({ seedLedger: addThaliHousehold });

    await pressButton(/^Thali, Ravi/, 'Increase Portions', 'Save changes');

    expect(await findButton(/^Thali, Ravi, .*1,300 kcal/)).toBeOnTheScreen();
  });

  test('can have its kcal corrected', async () => {
    await renderApp({ seedLedger: addThaliHousehold });
    await pressButton(/^Thali, Ravi/, /^Change the food/);

    await fillFields({ [KCAL_FIELD]: '800' });
    await pressButton('Save food');

    expect(await screen.findByText('800 kcal a portion')).toBeOnTheScreen();
  });
});
