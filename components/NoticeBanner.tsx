import { clsx } from 'clsx';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../theme/typography';
import { Icon, type IconGlyph } from './Icon';
import { LinkButton } from './LinkButton';
import { type Tone, TONES } from './tones';
import { Typography } from './Typography';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

interface NoticeBannerProps {
  message: string;
  tone?: Tone;
  icon?: IconGlyph;
  action?: { label: string; onPress: () => void };
}

export function NoticeBanner({
  message,
  tone = 'warning',
  icon = Info,
  action,
}: NoticeBannerProps): ReactElement {
  const { surfaceClass, color } = TONES[tone];
  const isLargeText = useIsLargeText();
  useVoiceOverAnnouncement(tone === 'danger' ? message : null);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={clsx(
        'flex-row flex-wrap items-center justify-end gap-x-2.5 rounded-field px-3.5',
        surfaceClass,
      )}
    >
      <Icon glyph={icon} color={color} size={18} />
      <Typography
        variant="secondary"
        color={color}
        className={clsx('py-2.5', isLargeText ? 'grow basis-4/5' : 'flex-1')}
      >
        {message}
      </Typography>
      {action && (
        <LinkButton {...action} color={color} className={isLargeText ? 'max-w-full' : 'max-w-32'} />
      )}
    </View>
  );
}
