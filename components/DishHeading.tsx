import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { type DishDescription, getDishKind } from '../domain/dishKind';
import { useIsLargeText } from '../theme/typography';
import { DishArtwork } from './artwork/DishArtwork';
import { Typography } from './Typography';

/** A longer name would take more than three lines in the title size. */
const MAX_TITLE_LENGTH = 24;

interface DishHeadingProps {
  dish: DishDescription;
  caption: string;
  children?: ReactNode;
}

export function DishHeading({ dish, caption, children }: DishHeadingProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className={clsx('gap-4 pb-1', !isLargeText && 'flex-row items-center')}>
      <DishArtwork kind={getDishKind(dish)} size={104} />
      <View className={clsx('items-start gap-1', !isLargeText && 'flex-1')}>
        <Typography
          role="heading"
          variant={dish.dishName.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          className="max-w-full"
        >
          {dish.dishName}
        </Typography>
        <Typography variant="secondary" color="foreground-muted">
          {caption}
        </Typography>
        {children}
      </View>
    </View>
  );
}
