import { fireEvent, screen, userEvent } from '@testing-library/react-native';

type Name = string | RegExp;

export function findButton(name: Name) {
  return screen.findByRole('button', { name });
}

/** Presses each button in turn, as soon as it is on screen. */
export async function pressButton(...names: Name[]) {
  for (const name of names) {
    await userEvent.press(await findButton(name));
  }
}

export async function pressRadio(name: Name) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export async function openTab(name: string) {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

/** Replaces the whole text of each input, by its label. */
export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}
