import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { DateTimePickerProps } from '../../services/dateTimePicker';

const TEST_ID = 'date-time-picker';

export function FakeDateTimePicker(props: DateTimePickerProps) {
  return <View testID={TEST_ID} {...props} />;
}

/** Waits for the picker to open, then confirms it with `value`. */
export async function pickDateTime(value: Date) {
  const picker = await screen.findByTestId(TEST_ID, { includeHiddenElements: true });
  await fireEvent(picker, 'confirm', value);
}
