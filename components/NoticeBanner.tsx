import { clsx } from 'clsx';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';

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
  useVoiceOverAnnouncement(tone === 'danger' ? message : null);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={clsx('flex-row items-center gap-2.5 rounded-field px-3.5', surfaceClass)}
    >
      <Icon glyph={icon} color={color} size={18} />
      <Typography variant="secondary" color={color} className="flex-1 py-2.5">
        {message}
      </Typography>
      {action && <LinkButton {...action} color={color} className="max-w-32" />}
    </View>
  );
}
