import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../theme/typography';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { type TextColor, type TextVariant, Typography } from './Typography';

interface ListRowProps {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: TextColor;
  subtitle?: string;
  /** Muted text at the end of the row, such as a setting's current value. */
  value?: string;
  leading?: ReactNode;
  /** A badge or figure. It is part of the row's press target. */
  trailing?: ReactNode;
  /** An icon that stays at the end of the row, also with large text. */
  accessory?: ReactNode;
  /** A switch, stepper or button. It sits beside the press target, so each stays reachable. */
  control?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  /** Defaults to `title`, `subtitle` and `value`. Pass it if `trailing` holds information. */
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  titleVariant = 'bodyStrong',
  titleColor,
  subtitle,
  value,
  leading,
  trailing,
  accessory,
  control,
  hasChevron = false,
  onPress,
  accessibilityLabel = [title, subtitle, value].filter(Boolean).join(', '),
}: ListRowProps): ReactElement {
  // Large text needs the row's whole width, so details and a wide control move below the title.
  const isStacked = useIsLargeText();
  const contentClass = clsx(
    'flex-row items-center gap-3 self-stretch py-2.5',
    isStacked ? 'grow basis-2/3' : 'flex-1',
  );
  const details = (
    <>
      {value !== undefined && (
        <Typography
          variant="secondary"
          color="foreground-muted"
          className={isStacked ? undefined : 'max-w-40 text-right'}
        >
          {value}
        </Typography>
      )}
      {trailing}
    </>
  );
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Typography variant={titleVariant} color={titleColor}>
          {title}
        </Typography>
        {subtitle !== undefined && (
          <Typography variant="caption" color="foreground-muted">
            {subtitle}
          </Typography>
        )}
        {isStacked && <View className="items-start">{details}</View>}
      </View>
      {!isStacked && details}
      {accessory}
      {hasChevron && !isStacked && <Icon glyph={ChevronRight} color="foreground-muted" size={18} />}
    </>
  );

  return (
    <View
      className={clsx(
        'min-h-control flex-row items-center gap-x-3',
        isStacked && 'flex-wrap justify-end',
      )}
    >
      {onPress ? (
        <Touchable label={accessibilityLabel} onPress={() => onPress()} className={contentClass}>
          {content}
        </Touchable>
      ) : (
        <View className={contentClass}>{content}</View>
      )}
      {control && <View className={isStacked ? 'py-1.5' : undefined}>{control}</View>}
    </View>
  );
}
