import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE, useIsLargeText } from '../theme/typography';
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
  const isLargeText = useIsLargeText();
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
                'grow items-center justify-center rounded-tile py-1',
                isLargeText ? 'px-1.5' : 'px-3.5',
                isSelected && 'bg-surface',
              )}
            >
              <Typography
                variant="secondaryStrong"
                color={isSelected ? 'foreground' : 'foreground-muted'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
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
