import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { StoredBatch } from '../domain/entities/batch';
import { getRemainingKatoris } from '../domain/portions';
import { useFormats } from '../hooks/useFormats';
import tokens from '../theme/tokens.json';
import { KatoriGlyph } from './artwork/KatoriGlyph';
import { ProgressBar } from './ProgressBar';
import { useAnimatedFraction } from './useAnimatedFraction';

const MAX_GLYPH_COUNT = 8;
const CARD_PADDING = 16;
const GLYPH_GAP = 2;
const SMALL_GLYPH_WIDTH = 15;
const MAX_LARGE_GLYPH_WIDTH = 52;

interface RemainingBarProps {
  batch: Pick<StoredBatch, 'yieldKatori' | 'remainingKatoris' | 'portionUnit'>;
  /** `small` sits in a list row. `large` fills its parent's width. */
  size?: 'small' | 'large';
}

export function RemainingBar({ batch, size = 'small' }: RemainingBarProps): ReactElement {
  const { formatDecimal, formatPortions } = useFormats();
  // The estimate lets the first frame show the glyphs, so the card does not jump once measured.
  const estimatedWidth = useWindowDimensions().width - 2 * (tokens.sizes.page + CARD_PADDING);
  const [availableWidth, setAvailableWidth] = useState(estimatedWidth);
  const { yieldKatori, portionUnit } = batch;
  const remainingKatoris = getRemainingKatoris(batch);
  const fraction = remainingKatoris / yieldKatori;
  const animatedFraction = useAnimatedFraction(fraction);

  const isLarge = size === 'large';
  const glyphCount = Math.ceil(yieldKatori);
  const hasGlyphs = portionUnit === 'katori' && glyphCount <= MAX_GLYPH_COUNT;
  const fittedWidth = Math.max((availableWidth + GLYPH_GAP) / glyphCount - GLYPH_GAP, 0);
  const glyphWidth = isLarge ? Math.min(fittedWidth, MAX_LARGE_GLYPH_WIDTH) : SMALL_GLYPH_WIDTH;

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatDecimal(remainingKatoris)} of ${formatPortions(yieldKatori, portionUnit)} left`}
      className={clsx('flex-row items-center', isLarge ? 'w-full' : !hasGlyphs && 'w-24')}
      style={{ gap: GLYPH_GAP }}
      onLayout={isLarge ? event => setAvailableWidth(event.nativeEvent.layout.width) : undefined}
    >
      {hasGlyphs ? (
        Array.from({ length: glyphCount }, (_, index) => (
          <KatoriGlyph
            key={index}
            index={index}
            width={glyphWidth}
            yieldKatori={yieldKatori}
            remainingFraction={animatedFraction}
          />
        ))
      ) : (
        <ProgressBar fraction={fraction} isThick={isLarge} />
      )}
    </View>
  );
}
