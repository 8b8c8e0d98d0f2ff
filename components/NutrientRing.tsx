import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getNutrientUnit, nutrientLabels } from '../domain/labels';
import type { NutrientName } from '../domain/nutrition';
import { useFormats } from '../hooks/useFormats';
import { ProgressRing } from './ProgressRing';
import { CompactText, Typography } from './Typography';

const KCAL_RING = { size: 98, strokeWidth: 9, color: 'primary' } as const;
const MACRO_RING = { size: 50, strokeWidth: 5.5 };

/** Figures have a ring around them, which does not grow with the font size. */
const FIGURE_PROPS = { maxFontSizeMultiplier: 1.1, numberOfLines: 1, adjustsFontSizeToFit: true };

interface NutrientRingProps {
  nutrient: NutrientName;
  value: number;
  /** 0 hides the ring and leaves the total. */
  target: number;
  /** Prefixes the accessible label, such as a member's name. */
  ownerName: string;
}

export function NutrientRing({
  nutrient,
  value,
  target,
  ownerName,
}: NutrientRingProps): ReactElement {
  const { formatInteger } = useFormats();
  const hasTarget = target > 0;
  const unit = getNutrientUnit(nutrient);
  const valueText = formatInteger(value);
  const targetText = `of ${formatInteger(target)}`;
  const isKcal = nutrient === 'kcal';
  const ring = isKcal ? KCAL_RING : { ...MACRO_RING, color: nutrient };
  const amountText = hasTarget ? `${valueText} ${targetText} ${unit}` : `${valueText} ${unit}`;

  const figure = isKcal ? (
    <>
      <Typography variant="figure" {...FIGURE_PROPS}>
        {valueText}
      </Typography>
      <Typography variant="caption" color="foreground-muted" {...FIGURE_PROPS}>
        {hasTarget ? targetText : unit}
      </Typography>
    </>
  ) : (
    <Typography variant={hasTarget ? 'secondaryBold' : 'bodyBold'} {...FIGURE_PROPS}>
      {hasTarget ? valueText : amountText}
    </Typography>
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`${ownerName}, ${nutrientLabels[nutrient]}: ${amountText}`}
      className="items-center"
    >
      {hasTarget ? (
        <ProgressRing {...ring} fraction={value / target}>
          {figure}
        </ProgressRing>
      ) : (
        <View
          className="items-center justify-center"
          style={{ width: ring.size, height: ring.size }}
        >
          {figure}
        </View>
      )}
      {!isKcal && (
        <CompactText>
          <Typography variant="captionStrong" className="pt-1">
            {nutrientLabels[nutrient]}
          </Typography>
          {hasTarget && (
            <Typography
              variant="caption"
              color="foreground-muted"
            >{`${targetText} ${unit}`}</Typography>
          )}
        </CompactText>
      )}
    </View>
  );
}
