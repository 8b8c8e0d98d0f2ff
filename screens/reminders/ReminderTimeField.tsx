import { useState, type ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useServices } from '../../contexts/ServicesContext';
import { getClockTime, setClockTime } from '../../domain/reminderSchedule';
import { useFormats } from '../../hooks/useFormats';

interface ReminderTimeFieldProps {
  /** HH:mm */
  value: string;
  onChange: (value: string) => void;
}

export function ReminderTimeField({ value, onChange }: ReminderTimeFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = setClockTime(new Date(), value);
  const timeText = useFormats().formatTime(date);

  function confirmTime(pickedDate: Date): void {
    setIsPickerOpen(false);
    onChange(getClockTime(pickedDate));
  }

  return (
    <Card isTinted isFlush>
      <Touchable
        label={`Time, ${timeText}`}
        onPress={() => setIsPickerOpen(true)}
        className="items-center gap-1 py-7"
      >
        <Typography variant="display" className="text-center">
          {timeText}
        </Typography>
        <Typography variant="secondaryBold" color="primary">
          Change time
        </Typography>
      </Touchable>
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          value={date}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
