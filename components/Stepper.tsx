import { clsx } from 'clsx';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type Ref, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { parseNumber } from '../domain/numbers';
import { useSettings } from '../hooks/ledger/useSettings';
import { useFormats } from '../hooks/useFormats';
import { COMPACT_FONT_SCALE } from '../theme/typography';
import { Icon, type IconGlyph } from './Icon';
import { type InputHandle, ThemedInput } from './ThemedInput';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const SIZES = {
  regular: { variant: 'heading', characterWidth: 12, buttonClass: 'size-10 bg-surface' },
  large: { variant: 'display', characterWidth: 28, buttonClass: 'size-touch bg-surface-muted' },
} as const;

const MIN_CHARACTER_COUNT = 3.5;
const MAX_CHARACTER_COUNT = 6;

interface StepButtonProps {
  icon: IconGlyph;
  label: string;
  surfaceClass: string;
  isDisabled: boolean;
  onPress: () => void;
}

function StepButton({ icon, surfaceClass, ...touchableProps }: StepButtonProps): ReactElement {
  return (
    <Touchable {...touchableProps} className="items-center justify-center">
      <View className={clsx('items-center justify-center rounded-full', surfaceClass)}>
        <Icon glyph={icon} size={18} />
      </View>
    </Touchable>
  );
}

interface StepperProps {
  /** Labels the input. The buttons are "Decrease <label>" and "Increase <label>". */
  label: string;
  /** Null while the text is not a number. */
  value: number | null;
  /** A typed number arrives as it is. The caller validates it, and rounds it only on use. */
  onChange: (value: number | null) => void;
  step: number;
  min: number;
  max: number;
  size?: keyof typeof SIZES;
  suffix?: string;
  placeholder?: string;
  inputRef?: Ref<InputHandle>;
  inputMode?: 'numeric' | 'decimal';
}

export function Stepper({
  label,
  value,
  onChange,
  step,
  min,
  max,
  size = 'regular',
  suffix,
  placeholder,
  inputRef,
  inputMode = Number.isInteger(step) ? 'numeric' : 'decimal',
}: StepperProps): ReactElement {
  const { locale } = useSettings();
  const { formatInputNumber } = useFormats();
  const fontScale = Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE);
  const [typedText, setTypedText] = useState<string | null>(null);
  const { variant, characterWidth, buttonClass } = SIZES[size];

  // Text such as "1." stays as typed, unless the value has since been changed from outside.
  const isTypedTextCurrent = typedText !== null && parseNumber(typedText, locale) === value;
  const valueText = value === null ? '' : formatInputNumber(value);
  const text = isTypedTextCurrent ? typedText : valueText;
  const stepCount = (value ?? 0) / step;

  function stepTo(nextStepCount: number): void {
    setTypedText(null);
    onChange(Math.min(Math.max(nextStepCount * step, min), max));
  }

  return (
    <View
      className={clsx(
        'flex-row items-center',
        size === 'large' ? 'gap-4' : 'rounded-full bg-surface-muted px-px py-px',
      )}
    >
      <StepButton
        icon={Minus}
        label={`Decrease ${label}`}
        surfaceClass={buttonClass}
        isDisabled={value !== null && value <= min}
        onPress={() => stepTo(Math.ceil(stepCount) - 1)}
      />
      <View className="flex-row items-baseline">
        <ThemedInput
          ref={inputRef}
          placeholder={placeholder}
          label={label}
          variant={variant}
          value={text}
          isMuted={value === 0}
          inputMode={inputMode}
          returnKeyType="done"
          selectTextOnFocus
          maxLength={MAX_CHARACTER_COUNT}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="min-w-touch py-0 text-center"
          style={{ width: Math.max(text.length, MIN_CHARACTER_COUNT) * characterWidth * fontScale }}
          onChangeText={nextText => {
            setTypedText(nextText);
            onChange(parseNumber(nextText, locale));
          }}
          onBlur={() => value !== null && setTypedText(null)}
        />
        {suffix !== undefined && <Typography color="foreground-muted">{suffix}</Typography>}
      </View>
      <StepButton
        icon={Plus}
        label={`Increase ${label}`}
        surfaceClass={buttonClass}
        isDisabled={value !== null && value >= max}
        onPress={() => stepTo(Math.floor(stepCount) + 1)}
      />
    </View>
  );
}
