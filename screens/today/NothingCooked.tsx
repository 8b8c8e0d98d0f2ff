import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { DishArtwork } from '../../components/artwork/DishArtwork';
import { Typography } from '../../components/Typography';

/** In a shorter window, the large drawing pushes the main actions behind the tab bar. */
const MIN_FULL_SIZE_HEIGHT = 720;

interface NothingCookedProps {
  isToday: boolean;
  /** Leaves room for the leftovers or servings below. */
  isCompact: boolean;
}

export function NothingCooked({ isToday, isCompact }: NothingCookedProps): ReactElement {
  const isShortWindow = useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT;
  const message = isToday
    ? 'Nothing cooked today — add your first pot.'
    : 'Nothing cooked on this day.';

  return isCompact || isShortWindow ? (
    <View className="flex-row items-center gap-3 px-1">
      <DishArtwork kind="empty" size={56} />
      <Typography variant="itemTitle" className="max-w-52 shrink">
        {message}
      </Typography>
    </View>
  ) : (
    <View className="items-center gap-2 py-1">
      <DishArtwork kind="empty" size={116} />
      <Typography variant="heading" className="max-w-60 text-center">
        {message}
      </Typography>
    </View>
  );
}
