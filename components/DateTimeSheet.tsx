import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { getClockTime, getDayKey, moveToDay, setClockTime } from '../domain/days';
import { useTodayKey } from '../hooks/device/useTodayKey';
import { useFormats } from '../hooks/useFormats';
import { Button } from './Button';
import { DividedList } from './DividedList';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { useDateTimePicker } from './useDateTimePicker';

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
  const { formatRelativeDay, formatTime } = useFormats();
  const todayKey = useTodayKey();
  const dayPicker = useDateTimePicker({
    mode: 'date',
    value: new Date(value),
    onConfirm: picked => onChange(moveToDay(value, getDayKey(picked))),
  });
  const timePicker = useDateTimePicker({
    mode: 'time',
    value: new Date(value),
    onConfirm: picked => onChange(setClockTime(value, getClockTime(picked)).getTime()),
  });

  return (
    <Sheet {...sheetProps} footer={dismissSheet => <Button label="Done" onPress={dismissSheet} />}>
      <DividedList>
        <ListRow
          title="Day"
          value={formatRelativeDay(getDayKey(value), todayKey)}
          leading={<IconTile icon={Calendar} />}
          hasChevron
          onPress={dayPicker.openPicker}
        />
        <ListRow
          title="Time"
          value={formatTime(value)}
          leading={<IconTile icon={Clock} />}
          hasChevron
          onPress={timePicker.openPicker}
        />
      </DividedList>
      {dayPicker.pickerElement}
      {timePicker.pickerElement}
    </Sheet>
  );
}
