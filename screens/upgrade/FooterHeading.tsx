import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from '../../components/Typography';

interface FooterHeadingProps {
  title: string;
  /** Muted text on the title's baseline, such as "a year". */
  suffix?: string;
  children: ReactNode;
}

export function FooterHeading({ title, suffix, children }: FooterHeadingProps): ReactElement {
  return (
    <View role="status" aria-live="polite" className="gap-0.5 pb-1">
      <Typography variant={suffix ? 'figure' : 'heading'} className="text-center">
        {title}
        {suffix && (
          <Typography variant="secondary" color="foreground-muted">{`  ${suffix}`}</Typography>
        )}
      </Typography>
      <Typography variant="caption" color="foreground-muted" className="text-center">
        {children}
      </Typography>
    </View>
  );
}
