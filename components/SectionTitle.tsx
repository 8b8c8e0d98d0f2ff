import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../theme/typography';
import { LinkButton } from './LinkButton';
import { Typography } from './Typography';

interface SectionTitleProps {
  title: string;
  /** Muted text at the end of the line, such as a total. */
  detail?: string;
  action?: { label: string; onPress: () => void; accessibilityLabel?: string };
}

export function SectionTitle({ title, detail, action }: SectionTitleProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View
      className={clsx(
        'min-h-touch flex-row items-center justify-between gap-x-3',
        isLargeText && 'flex-wrap pb-1',
      )}
    >
      <Typography role="heading" variant="heading" className="shrink py-2.5">
        {title}
      </Typography>
      {detail !== undefined && (
        <Typography variant="secondary" color="foreground-muted">
          {detail}
        </Typography>
      )}
      {action && <LinkButton {...action} className="!justify-end" />}
    </View>
  );
}
