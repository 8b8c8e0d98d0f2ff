import { fireEvent, screen } from '@testing-library/react-native';

/** Presses each button in turn, as soon as it is on screen. */
export async function pressButtons(user, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await user.press(await screen.findByRole('button', { name }));
  }
}

/** Replaces the whole text of the input that is labelled `label`. */
export async function fillInput(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
