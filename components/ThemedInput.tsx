import { clsx } from 'clsx';
import { type ComponentRef, type ReactElement, type Ref, useContext } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { usePalette } from '../theme/colors';
import { inputTextStyles } from '../theme/typography';
import { FocusedFieldContext } from './FormScrollView';

export type InputHandle = ComponentRef<typeof TextInput>;

export interface ThemedInputProps extends TextInputProps {
  label: string;
  variant?: keyof typeof inputTextStyles;
  isMuted?: boolean;
  className?: string;
  ref?: Ref<InputHandle>;
}

/** A text input without a frame. Forms use `TextField`. */
export function ThemedInput({
  label,
  variant = 'body',
  isMuted = false,
  className,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: ThemedInputProps): ReactElement {
  const palette = usePalette();
  const focusedFieldRef = useContext(FocusedFieldContext);

  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette['foreground-muted']}
      cursorColor={palette.primary}
      // iOS takes the caret's colour from this. Android would hide the selected text behind it.
      selectionColor={Platform.select({ ios: palette.primary })}
      className={clsx(
        'min-h-touch px-0',
        isMuted ? 'text-foreground-muted' : 'text-foreground',
        className,
      )}
      style={[inputTextStyles[variant], style]}
      onFocus={event => {
        focusedFieldRef.current = event.target;
        onFocus?.(event);
      }}
      onBlur={event => {
        if (focusedFieldRef.current === event.target) {
          focusedFieldRef.current = null;
        }
        onBlur?.(event);
      }}
      {...inputProps}
    />
  );
}
