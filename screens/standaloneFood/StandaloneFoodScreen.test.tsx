import { fireEvent, screen } from '@testing-library/react-native';

import { setBatchStatus } from '../../db/batches';
import { listOpenBatches } from '../../db/batchQueries';
import { logStandaloneMeal } from '../../db/standaloneFoods';
import { addDalHousehold } from '../../test/ledger/households';
import { renderApp } from '../../test/renderApp';
import { fillInput, pressButtons } from '../../test/screenQueries';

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
  await pressButtons(app.user, firstButtonName, 'Something not from a pot');
  await screen.findByLabelText(LINE_FIELD);
  return app;
}

function findRow(name) {
  return screen.findByRole('button', { name });
}

describe('a typed line', () => {
  test('is logged for everyone', async () => {
    const { user } = await openForm();

    await fillInput(LINE_FIELD, '1 banana');
    await pressButtons(user, 'Everyone', 'Log 2 servings');

    expect(await findRow(/^Banana, Asha/)).toBeOnTheScreen();
    expect(await findRow(/^Banana, Ravi/)).toBeOnTheScreen();
  });

  test('reads "rice" as cooked', async () => {
    await openForm();

    await fillInput(LINE_FIELD, '100 g rice');

    expect(screen.getByText(/cooked/i)).toBeOnTheScreen();
  });

  test('without an amount offers likely ones', async () => {
    const { user } = await openForm();

    await fillInput(LINE_FIELD, 'apple');
    await pressButtons(user, '1 piece', 'Log 1 serving');

    expect(await findRow(/^Apple, Asha/)).toBeOnTheScreen();
  });

  test('that cannot be read is not logged', async () => {
    const { user } = await openForm();

    await fillInput(LINE_FIELD, '2 qwzx');
    await pressButtons(user, 'Log 1 serving');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose below, or change what you typed.');
  });

  test('that cannot be read takes its food from Ingredient search', async () => {
    const { user } = await openForm();
    await fillInput(LINE_FIELD, '2 qwzx');

    await pressButtons(user, 'Search…');
    await fireEvent.changeText(await screen.findByDisplayValue('qwzx'), 'guava');
    await pressButtons(user, /^Guava/);

    expect(await screen.findByText(/^2 pieces/)).toBeOnTheScreen();
  });

  test('is not discarded without a question', async () => {
    const { user } = await openForm();

    await fillInput(LINE_FIELD, '1 banana');
    await pressButtons(user, 'Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a name and kcal', () => {
  async function typeName() {
    const app = await openForm();
    await app.user.press(screen.getByRole('radio', { name: 'Name and kcal' }));
    await fillInput('Name', 'Wedding dinner');
    return app;
  }

  test('are logged without macros', async () => {
    const { user } = await typeName();

    await fillInput(KCAL_FIELD, '1,200');
    await pressButtons(user, 'Log 1 serving');

    expect(await findRow(/^Wedding dinner, Asha, .*1,200 kcal/)).toBeOnTheScreen();
  });

  test('need the kcal', async () => {
    const { user } = await typeName();

    await pressButtons(user, 'Log 1 serving');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a number.');
  });
});

test('a recent food is repeated for the member who had it', async () => {
  const { user } = await openForm();

  await pressButtons(user, 'Thali');

  expect(screen.getByLabelText(KCAL_FIELD)).toHaveDisplayValue('650');
  expect(screen.getByRole('checkbox', { name: 'Ravi' })).toBeChecked();
});

describe('during an unsaved meal', () => {
  test('saving returns to that meal', async () => {
    const { user } = await openForm('Serve Dal');

    await pressButtons(user, 'Thali', 'Log 1 serving');

    expect(await screen.findByText('Who had Dal?')).toBeOnTheScreen();
  });

  test('the meal names a batch that was closed in the meantime', async () => {
    const { user, store } = await openForm('Serve Dal');
    const [batch] = await listOpenBatches(store.database);
    await setBatchStatus(store, { batchId: batch.id, status: 'finished' });

    await pressButtons(user, 'Thali', 'Log 1 serving');

    expect(await screen.findByText(/^Dal is no longer in the kitchen/)).toBeOnTheScreen();
  });
});

describe('a saved serving', () => {
  test('can be doubled', async () => {
    const { user } = await renderApp({ seedLedger: addThaliHousehold });

    await pressButtons(user, /^Thali, Ravi/, 'Increase Portions', 'Save changes');

    expect(await findRow(/^Thali, Ravi, .*1,300 kcal/)).toBeOnTheScreen();
  });

  test('can have its kcal corrected', async () => {
    const { user } = await renderApp({ seedLedger: addThaliHousehold });
    await pressButtons(user, /^Thali, Ravi/, /^Change the food/);

    await fillInput(KCAL_FIELD, '800');
    await pressButtons(user, 'Save food');

    expect(await screen.findByText('800 kcal a portion')).toBeOnTheScreen();
  });
});
