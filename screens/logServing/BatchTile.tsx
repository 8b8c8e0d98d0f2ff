import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DishArtwork } from '../../components/artwork/DishArtwork';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { getDayKey } from '../../domain/days';
import { getDishKind } from '../../domain/dishKind';
import {
  hasInvalidCount,
  isOverRemainder,
  type MealDish,
  sumDishKatoris,
} from '../../domain/meals/mealDraft';
import { useTodayKey } from '../../hooks/device/useTodayKey';
import { useFormats } from '../../hooks/useFormats';
import { COMPACT_FONT_SCALE } from '../../theme/typography';

interface BatchTileProps {
  dish: MealDish;
  width: number;
  /** Puts the drawing beside the text instead of above it. */
  isWide: boolean;
  isFocused: boolean;
  onPress: () => void;
}

export function BatchTile({
  dish,
  width,
  isWide,
  isFocused,
  onPress,
}: BatchTileProps): ReactElement {
  const { formatDecimal, formatPortions, formatShortDate } = useFormats();
  const { batch } = dish;
  const katoris = sumDishKatoris(dish);
  const hasError = isOverRemainder(dish) || hasInvalidCount(dish);
  const cookedDayKey = getDayKey(batch.cookedAt);
  // The date tells leftovers from a fresh batch of the same dish.
  const dateText = cookedDayKey !== useTodayKey() && formatShortDate(cookedDayKey);
  const details = [`${formatDecimal(batch.remainingKatoris)} left`, dateText].filter(Boolean);
  const chosenText = katoris > 0 && `serving ${formatPortions(katoris, batch.portionUnit)}`;
  const alignmentClass = isWide ? 'text-left' : 'text-center';

  return (
    <Touchable
      role="radio"
      label={[batch.dishName, ...details, chosenText].filter(Boolean).join(', ')}
      aria-checked={isFocused}
      onPress={onPress}
      className={clsx(
        'items-center rounded-card border-2 py-2',
        isWide ? 'flex-row gap-3 pl-3 pr-14' : 'px-1',
        isFocused ? 'border-primary bg-primary-muted' : 'border-surface bg-surface',
      )}
      style={{ width }}
    >
      <DishArtwork kind={getDishKind(batch)} size={54} />
      <View className="max-w-full shrink">
        <Typography variant="itemTitle" numberOfLines={2} className={alignmentClass}>
          {batch.dishName}
        </Typography>
        <Typography variant="caption" color="foreground-muted" className={alignmentClass}>
          {details.join(' · ')}
        </Typography>
      </View>
      {(katoris > 0 || hasError) && (
        <View
          className={clsx(
            'absolute min-h-6 min-w-6 items-center justify-center rounded-full px-1.5',
            isWide ? 'right-3' : 'right-1 top-1',
            hasError ? 'bg-danger' : 'bg-primary',
          )}
        >
          <Typography
            variant="captionBold"
            color="on-primary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {hasError ? '!' : formatDecimal(katoris)}
          </Typography>
        </View>
      )}
    </Touchable>
  );
}
