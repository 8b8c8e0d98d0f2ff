import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useDateTimePicker } from '../../components/useDateTimePicker';
import { getClockTime, setClockTime } from '../../domain/days';
import { useFormats } from '../../hooks/useFormats';

interface ReminderTimeFieldProps {
  /** HH:mm */
  value: string;
  onChange: (value: string) => void;
}

export function ReminderTimeField({ value, onChange }: ReminderTimeFieldProps): ReactElement {
  const date = setClockTime(new Date(), value);
  const timeText = useFormats().formatTime(date);

  const { openPicker, pickerElement } = useDateTimePicker({
    mode: 'time',
    value: date,
    onConfirm: pickedDate => onChange(getClockTime(pickedDate)),
  });

  return (
    <Card isTinted isFlush>
      <Touchable
        label={`Time, ${timeText}`}
        onPress={openPicker}
        className="items-center gap-1 py-7"
      >
        <Typography variant="display" className="text-center">
          {timeText}
        </Typography>
        <Typography variant="secondaryBold" color="primary">
          Change time
        </Typography>
      </Touchable>
      {pickerElement}
    </Card>
  );
}
