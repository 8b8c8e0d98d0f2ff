import { type StackActionType, StackActions } from '@react-navigation/native';

import type { PickerCaller } from '../../navigation/routes';

/** Returns to the screen that called `useIngredientPicker`, with the user's choice. */
export function createPickAction(
  caller: PickerCaller,
  pickedIngredientId: string,
): StackActionType {
  return StackActions.popTo(caller, { pickedIngredientId }, { merge: true });
}
