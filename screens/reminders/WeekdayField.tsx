import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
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
    <View className="gap-1.5">
      <Typography variant="secondaryBold">Repeat on</Typography>
      <View className="flex-row flex-wrap justify-between">
        {WEEKDAYS.map(({ weekday, name, shortName }) => {
          const isSelected = value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              label={name}
              aria-checked={isSelected}
              onPress={() => toggleWeekday(weekday)}
              className={clsx(
                'items-center justify-center rounded-full border',
                isSelected ? 'border-foreground bg-foreground' : 'border-border bg-surface',
              )}
            >
              <Typography
                variant="captionBold"
                color={isSelected ? 'background' : 'foreground'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {shortName}
              </Typography>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={error} />
    </View>
  );
}
