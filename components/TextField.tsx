import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { usePalette } from '../theme/colors';
import { COMPACT_FONT_SCALE } from '../theme/typography';
import { FieldError } from './FieldError';
import { Icon, type IconGlyph } from './Icon';
import { ThemedInput, type ThemedInputProps } from './ThemedInput';
import { Typography } from './Typography';

export interface TextFieldProps extends ThemedInputProps {
  /** Keeps the label for screen readers only, where an icon and a placeholder explain the field. */
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  icon?: IconGlyph;
  /** A unit, such as "g". */
  suffix?: string;
  /** A control at the end of the field, such as a plain `IconButton`. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  suffix,
  trailing,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? palette.primary : palette['border-strong'];
  const borderColor = error ? palette.danger : validBorderColor;

  return (
    <View className={clsx('gap-1.5', className)}>
      {!isLabelHidden && (
        <Typography aria-hidden variant="secondaryBold">
          {label}
        </Typography>
      )}
      <View
        className={clsx(
          'min-h-control flex-row items-center gap-2.5 rounded-field border bg-surface pl-3.5',
          trailing ? 'pr-1' : 'pr-3.5',
        )}
        // A shadow thickens the border on focus without moving the content.
        style={[{ borderColor }, isFocused && { boxShadow: `0 0 0 1px ${borderColor}` }]}
      >
        {icon && <Icon glyph={icon} color="foreground-muted" />}
        <ThemedInput
          label={label}
          accessibilityHint={error ?? hint}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={clsx('w-0 grow self-stretch', inputProps.multiline ? 'h-28 py-3' : 'py-0')}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix !== undefined && (
          <Typography
            variant="secondary"
            color="foreground-muted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {suffix}
          </Typography>
        )}
        {trailing}
      </View>
      <FieldError message={error} />
      {!error && hint !== undefined && (
        <Typography variant="caption" color="foreground-muted">
          {hint}
        </Typography>
      )}
    </View>
  );
}
