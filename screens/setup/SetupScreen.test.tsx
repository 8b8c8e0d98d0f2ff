import { screen } from '@testing-library/react-native';

import { listMembers } from '../../db/members';
import { getSettings } from '../../db/settings';
import { renderApp } from '../../test/renderApp';
import { findButton, pressButton, pressRadio } from '../../test/screenActions';

async function openSetup(stepIndex = 0) {
  const app = await renderApp();
  await pressButton('Continue as guest');
  for (let index = 0; index < stepIndex; index += 1) {
    await pressButton('Continue');
  }
  return app;
}

async function finishSetup(buttonName: string) {
  await pressButton(buttonName);
  await findButton('Cook a pot');
}

test('the region starts as that of the device', async () => {
  await openSetup();

  expect(screen.getByRole('button', { name: 'Region, India' })).toBeOnTheScreen();
});

test('skipping creates the member "Me" without targets', async () => {
  const { store } = await openSetup();

  await finishSetup('Skip');

  expect(await listMembers(store.database)).toMatchObject([{ name: 'Me', kcalTarget: 0 }]);
});

test('skipping keeps the katori size that was already chosen', async () => {
  const { store } = await openSetup(1);
  await pressRadio('Large, 200 ml');

  await finishSetup('Skip');

  expect(await getSettings(store)).toMatchObject({ katoriMl: 200 });
});

test('a katori size out of range cannot be continued with', async () => {
  const { user } = await openSetup(1);

  await user.paste(screen.getByLabelText('Katori size in ml'), '20');

  expect(screen.getByText('Enter a whole number from 50 to 400.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('the last step saves the member with their targets', async () => {
  const { user, store } = await openSetup(2);
  await user.paste(screen.getByLabelText('Name'), 'Asha');
  await user.paste(screen.getByLabelText('Calories'), '1,800');

  await finishSetup('Start cooking');

  expect(await listMembers(store.database)).toMatchObject([{ name: 'Asha', kcalTarget: 1800 }]);
});

test('a typed name survives going back a step', async () => {
  const { user } = await openSetup(2);
  await user.paste(screen.getByLabelText('Name'), 'Asha');

  await pressButton('Back');
  await pressButton('Continue');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Asha');
});

test('a completed setup is not shown after a restart', async () => {
  const { restartApp } = await openSetup();
  await finishSetup('Skip');

  await restartApp();

  expect(await findButton('Cook a pot')).toBeOnTheScreen();
});
