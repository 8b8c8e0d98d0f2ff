import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ChoiceChipProps {
  label: string;
  onPress: () => void;
  /** Omit it for a chip that only starts an action. */
  isSelected?: boolean;
  /** Announces the chip as a checkbox instead of a radio button. */
  isMultiple?: boolean;
  /** An avatar or artwork of 24 to 28 points. */
  leading?: ReactNode;
  accessibilityLabel?: string;
}

export function ChoiceChip({
  label,
  onPress,
  isSelected,
  isMultiple = false,
  leading,
  accessibilityLabel = label,
}: ChoiceChipProps): ReactElement {
  const selectionRole = isMultiple ? 'checkbox' : 'radio';
  return (
    <Touchable
      label={accessibilityLabel}
      role={isSelected === undefined ? 'button' : selectionRole}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="max-w-full justify-center py-1"
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center justify-center gap-2 rounded-full border py-1 pr-3.5',
          leading ? 'pl-1.5' : 'pl-3.5',
          isSelected ? 'border-foreground bg-foreground' : 'border-border bg-surface',
        )}
      >
        {leading}
        <Typography
          variant="secondaryStrong"
          color={isSelected ? 'background' : 'foreground'}
          className="shrink"
          numberOfLines={1}
        >
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}
