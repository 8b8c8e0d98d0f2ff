import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-field bg-surface-muted px-1"
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="shrink grow py-1"
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-tile px-3.5 py-1',
                isSelected && 'bg-surface',
              )}
            >
              <Typography
                variant="secondaryStrong"
                color={isSelected ? 'foreground' : 'foreground-muted'}
                className="text-center"
              >
                {option.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
