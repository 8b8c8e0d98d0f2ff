import { fireEvent, screen } from '@testing-library/react-native';

import { listOpenBatches } from '../../db/batchQueries';
import { createFakeIngredientSource } from '../fakes/fakeIngredientSource';
import { addMember } from '../ledger/factories';
import { renderApp } from '../renderApp';
import { fillFields, pressButton } from '../screenActions';

export async function typeLines(...lines: string[]) {
  for (const line of lines) {
    await fillFields({ 'Add an ingredient': line });
    await fireEvent(screen.getByLabelText('Add an ingredient'), 'submitEditing');
  }
}

/** Opens Today with one member and the fake catalog: lentils, rice and onion. */
export function renderKitchen({ seedLedger = async _store => {}, services = {} } = {}) {
  return renderApp({
    services: { ingredientSource: createFakeIngredientSource(), ...services },
    seedLedger: async store => {
      await addMember(store);
      await seedLedger(store);
    },
  });
}

export async function openEditor(options = {}) {
  const app = await renderKitchen(options);
  await pressButton('Cook a pot');
  await screen.findByLabelText('Dish name');
  return app;
}

/** Leaves the editor ready to save Dal: 680 kcal in 4 katoris. */
export async function enterDal(options = {}) {
  const app = await openEditor(options);
  await fillFields({ 'Dish name': 'Dal', 'Amount made': '4' });
  await typeLines('200 g lentils');
  return app;
}

/** Saves, waits for Batch detail and returns the open batches, newest first. */
export async function savePot(store, label = 'Save pot') {
  await pressButton(label);
  await screen.findByText(/^Whole pot:/);
  return listOpenBatches(store.database);
}
