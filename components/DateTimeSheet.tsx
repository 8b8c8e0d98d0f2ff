import { set } from 'date-fns/set';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { getDayKey, moveToDay } from '../domain/days';
import { useFormats } from '../hooks/useFormats';
import { useTodayKey } from '../hooks/useTodayKey';
import { Button } from './Button';
import { DividedList } from './DividedList';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

interface DateTimeSheetProps {
  isOpen: boolean;
  title: string;
  /** Unix time in milliseconds. */
  value: number;
  onChange: (value: number) => void;
  onClose: () => void;
}

/** Edits the day and the time separately, since Android has no combined picker. */
export function DateTimeSheet({
  value,
  onChange,
  ...sheetProps
}: DateTimeSheetProps): ReactElement {
  const { DateTimePicker } = useServices();
  const { formatRelativeDay, formatTime } = useFormats();
  const todayKey = useTodayKey();
  const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null);

  function applyPickedValue(picked: Date): void {
    const time = {
      hours: picked.getHours(),
      minutes: picked.getMinutes(),
      seconds: 0,
      milliseconds: 0,
    };
    onChange(
      pickerMode === 'date' ? moveToDay(value, getDayKey(picked)) : set(value, time).getTime(),
    );
    setPickerMode(null);
  }

  return (
    <Sheet {...sheetProps} footer={<Button label="Done" onPress={sheetProps.onClose} />}>
      <DividedList>
        <ListRow
          title="Day"
          value={formatRelativeDay(getDayKey(value), todayKey)}
          leading={<IconTile icon={Calendar} />}
          hasChevron
          onPress={() => setPickerMode('date')}
        />
        <ListRow
          title="Time"
          value={formatTime(value)}
          leading={<IconTile icon={Clock} />}
          hasChevron
          onPress={() => setPickerMode('time')}
        />
      </DividedList>
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          value={new Date(value)}
          maximumDate={pickerMode === 'date' ? new Date() : undefined}
          onConfirm={applyPickedValue}
          onCancel={() => setPickerMode(null)}
        />
      )}
    </Sheet>
  );
}
