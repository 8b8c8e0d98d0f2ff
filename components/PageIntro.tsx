import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from './Typography';

interface PageIntroProps {
  title: string;
  /** Text, which can contain nested `Typography`. */
  children: ReactNode;
}

export function PageIntro({ title, children }: PageIntroProps): ReactElement {
  return (
    <View className="gap-2 py-2">
      <Typography role="heading" aria-live="polite" variant="title">
        {title}
      </Typography>
      <Typography color="foreground-muted">{children}</Typography>
    </View>
  );
}
