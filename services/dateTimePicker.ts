import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** The platform's modal picker. It is open while it is mounted. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
