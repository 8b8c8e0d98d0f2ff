import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { ToggleSwitch } from '../../components/ToggleSwitch';
import { setClockTime } from '../../domain/days';
import type { Reminder } from '../../domain/entities/reminder';
import { useSwitchReminder } from '../../hooks/ledger/useReminders';
import { useFormats } from '../../hooks/useFormats';
import { describeWeekdays } from './weekdays';

export function ReminderRow({ reminder }: { reminder: Reminder }): ReactElement {
  const navigation = useNavigation();
  const { formatTime } = useFormats();
  const { mutate: switchReminder } = useSwitchReminder();
  const reminderId = reminder.id;

  return (
    <ListRow
      title={formatTime(setClockTime(new Date(), reminder.time))}
      titleVariant="figure"
      titleColor={reminder.enabled ? 'foreground' : 'foreground-muted'}
      subtitle={`${reminder.label} · ${describeWeekdays(reminder.weekdays)}`}
      onPress={() => navigation.navigate('ReminderEditor', { reminderId })}
      control={
        <ToggleSwitch
          label={`${reminder.label} reminder`}
          isOn={reminder.enabled}
          onChange={enabled => switchReminder({ reminderId, enabled })}
        />
      }
    />
  );
}
