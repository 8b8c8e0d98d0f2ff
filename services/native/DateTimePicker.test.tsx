import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { NativeModules } = require('react-native');
  for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
    NativeModules[`RNC${name}`] = {};
  }
  return jest.requireActual('@react-native-community/datetimepicker');
});

const initialValue = new Date(2027, 0, 10, 13, 0);
const pickedValue = new Date(2027, 0, 9, 13, 0);

const androidDriver = {
  confirm: value => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, value),
  cancel: () => DateTimePickerAndroid.open.mock.lastCall[0].onDismiss(),
};

const iosDriver = {
  async confirm(value) {
    await fireEvent(screen.getByTestId('system-picker'), 'change', {
      nativeEvent: { timestamp: value.getTime() },
    });
    await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  },
  cancel: () => fireEvent.press(screen.getByRole('button', { name: 'Close' })),
};

const driver = Platform.select({ android: androidDriver, ios: iosDriver });

function createPicker(props) {
  return (
    <NativeDateTimePicker
      mode="date"
      value={initialValue}
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
      {...props}
    />
  );
}

beforeEach(() => {
  jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  jest.spyOn(DateTimePickerAndroid, 'dismiss').mockImplementation();
});

test('confirms the picked value', async () => {
  const onConfirm = jest.fn();
  await render(createPicker({ onConfirm }));
  await driver.confirm(pickedValue);
  expect(onConfirm.mock.calls).toEqual([[pickedValue]]);
});

test('cancels when dismissed', async () => {
  const onCancel = jest.fn();
  await render(createPicker({ onCancel }));
  await driver.cancel();
  await waitFor(() => expect(onCancel).toHaveBeenCalledTimes(1));
});

test('calls the latest callback after the parent renders again', async () => {
  const onConfirm = jest.fn();
  await render(createPicker());
  await screen.rerender(createPicker({ onConfirm }));
  await driver.confirm(pickedValue);
  expect(onConfirm).toHaveBeenCalledTimes(1);
});
