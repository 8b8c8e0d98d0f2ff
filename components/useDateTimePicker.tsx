import { useState, type ReactNode } from 'react';

import { useServices } from '../contexts/ServicesContext';
import type { DateTimePickerProps } from '../services/dateTimePicker';

interface PickerControl {
  openPicker: () => void;
  /** Render it anywhere. It is empty while the picker is closed. */
  pickerElement: ReactNode;
}

/** Controls the platform's picker. A date picker offers no day after today. */
export function useDateTimePicker({
  mode,
  value,
  onConfirm,
}: Pick<DateTimePickerProps, 'mode' | 'value' | 'onConfirm'>): PickerControl {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  return {
    openPicker: () => setIsOpen(true),
    pickerElement: isOpen && (
      <DateTimePicker
        mode={mode}
        value={value}
        maximumDate={mode === 'date' ? new Date() : undefined}
        onConfirm={pickedValue => {
          setIsOpen(false);
          onConfirm(pickedValue);
        }}
        onCancel={() => setIsOpen(false)}
      />
    ),
  };
}
