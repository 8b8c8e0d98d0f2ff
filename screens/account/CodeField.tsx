import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { ThemedInput } from '../../components/ThemedInput';
import { Typography } from '../../components/Typography';
import { CODE_LENGTH, extractCode } from '../../domain/forms/signInInput';
import { COMPACT_FONT_SCALE } from '../../theme/typography';

const DIGIT_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

interface CodeFieldProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

/** Six boxes cover one real input, so touches, paste, autofill and screen readers reach one field. */
export function CodeField({ code, error, onChange, onSubmit }: CodeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const caretIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : null;

  return (
    <View className="gap-2">
      <View>
        <ThemedInput
          label="6-digit code"
          accessibilityHint={error}
          value={code}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          submitBehavior="submit"
          style={StyleSheet.absoluteFill}
          onChangeText={text => onChange(extractCode(text))}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        <View aria-hidden className="pointer-events-none flex-row gap-2 bg-background">
          {DIGIT_INDEXES.map(index => (
            <View
              key={index}
              className={clsx(
                'min-h-16 flex-1 items-center justify-center rounded-field bg-surface',
                index === caretIndex ? 'border-2' : 'border',
                error && 'border-danger',
                !error && (index === caretIndex ? 'border-primary' : 'border-border-strong'),
              )}
            >
              <Typography variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {code[index]}
              </Typography>
            </View>
          ))}
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}
