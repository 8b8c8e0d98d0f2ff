import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, View } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { usePalette } from '../../theme/colors';
import type { DateTimePickerComponent, DateTimePickerProps } from '../dateTimePicker';

const MONDAY = 1;

/** Opens the dialog once. The library's component would reset it on each render of the parent. */
function AndroidPicker({
  mode,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, pickedValue) => handleConfirm(pickedValue),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

/** iOS has no picker dialog, only an inline control. */
function IosPicker({
  mode,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const palette = usePalette();
  const [pickedValue, setPickedValue] = useState(value);

  return (
    <Sheet
      isOpen
      title={mode === 'date' ? 'Pick a day' : 'Pick a time'}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(pickedValue)} />}
    >
      <View className="items-center">
        <SystemPicker
          testID="system-picker"
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={pickedValue}
          maximumDate={maximumDate}
          accentColor={palette.primary}
          onValueChange={(_event, newValue) => setPickedValue(newValue)}
        />
      </View>
    </Sheet>
  );
}

export const NativeDateTimePicker: DateTimePickerComponent =
  Platform.OS === 'android' ? AndroidPicker : IosPicker;
