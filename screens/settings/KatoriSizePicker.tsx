import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { KatoriArtwork } from '../../components/artwork/KatoriArtwork';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { Stepper } from '../../components/Stepper';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { settingsSchema } from '../../domain/entities/settings';
import { limits } from '../../domain/limits';

const { min: MIN_ML, max: MAX_ML } = limits.katoriMl;
const STEP_ML = 10;
const MAX_ARTWORK_WIDTH = 240;

const COMMON_SIZES = [
  { name: 'Small', katoriMl: 100 },
  { name: 'Medium', katoriMl: 150 },
  { name: 'Large', katoriMl: 200 },
];

export function isValidKatoriMl(value: number | null): value is number {
  return settingsSchema.shape.katoriMl.safeParse(value).success;
}

interface KatoriSizePickerProps {
  value: number | null;
  onChange: (value: number | null) => void;
}

export function KatoriSizePicker({ value, onChange }: KatoriSizePickerProps): ReactElement {
  const isValid = isValidKatoriMl(value);
  // A bowl's width grows with the cube root of its volume.
  const artworkWidth = MAX_ARTWORK_WIDTH * Math.cbrt((isValid ? value : MIN_ML) / MAX_ML);

  return (
    <View className="gap-3">
      <Card className="items-center gap-3">
        <View className="h-36 justify-end">
          <KatoriArtwork width={artworkWidth} />
        </View>
        <Stepper
          label="Katori size in ml"
          size="large"
          suffix="ml"
          value={value}
          onChange={onChange}
          step={STEP_ML}
          min={MIN_ML}
          max={MAX_ML}
        />
        <FieldError
          message={isValid ? null : `Enter a whole number from ${MIN_ML} to ${MAX_ML}.`}
        />
      </Card>
      <View role="radiogroup" aria-label="Common sizes" className="flex-row flex-wrap gap-2">
        {COMMON_SIZES.map(({ name, katoriMl }) => (
          <Touchable
            key={name}
            role="radio"
            label={`${name}, ${katoriMl} ml`}
            aria-checked={value === katoriMl}
            onPress={() => onChange(katoriMl)}
            className={clsx(
              'grow items-center rounded-card border-2 px-2 py-3',
              value === katoriMl ? 'border-primary bg-primary-muted' : 'border-surface bg-surface',
            )}
          >
            <Typography variant="bodyBold" className="min-w-16 text-center">
              {name}
            </Typography>
            <Typography variant="secondary" color="foreground-muted">
              {`${katoriMl} ml`}
            </Typography>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
