import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE } from '../theme/typography';
import { Typography } from './Typography';

interface TabTitleProps {
  title: string;
  trailing?: ReactNode;
}

export function TabTitle({ title, trailing }: TabTitleProps): ReactElement {
  return (
    <View className="min-h-16 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-page pb-1 pt-3">
      <Typography role="heading" variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {title}
      </Typography>
      {trailing}
    </View>
  );
}
