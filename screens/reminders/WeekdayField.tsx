import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceChip } from '../../components/ChoiceChip';
import { FieldError } from '../../components/FieldError';
import { Typography } from '../../components/Typography';
import { WEEKDAYS } from './weekdays';

interface WeekdayFieldProps {
  value: number[];
  error: string | undefined;
  onChange: (weekdays: number[]) => void;
}

export function WeekdayField({ value, error, onChange }: WeekdayFieldProps): ReactElement {
  function toggleWeekday(weekday: number): void {
    const otherWeekdays = value.filter(selected => selected !== weekday);
    onChange(value.includes(weekday) ? otherWeekdays : [...otherWeekdays, weekday].sort());
  }

  return (
    <View className="gap-0.5">
      <Typography variant="secondaryBold">Repeat on</Typography>
      <View className="flex-row flex-wrap gap-x-2">
        {WEEKDAYS.map(({ weekday, name, shortName }) => (
          <ChoiceChip
            key={weekday}
            label={shortName}
            accessibilityLabel={name}
            isMultiple
            isSelected={value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </View>
      <FieldError message={error} />
    </View>
  );
}
