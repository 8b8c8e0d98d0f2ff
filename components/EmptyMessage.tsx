import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { DishArtwork } from './artwork/DishArtwork';
import type { IconGlyph } from './Icon';
import { IconTile } from './IconTile';
import { Typography } from './Typography';

interface EmptyMessageProps {
  title: string;
  message?: string;
  /** Replaces the drawing of an empty pot. */
  icon?: IconGlyph;
  /** The way forward, usually a `Button`. */
  children?: ReactNode;
}

export function EmptyMessage({ title, message, icon, children }: EmptyMessageProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-3 py-5">
      {icon ? (
        <IconTile icon={icon} tone="primary" size="large" />
      ) : (
        <DishArtwork kind="empty" size={116} />
      )}
      <View className="max-w-72 gap-1.5">
        <Typography role="heading" variant="heading" className="text-center">
          {title}
        </Typography>
        {message !== undefined && (
          <Typography variant="secondary" color="foreground-muted" className="text-center">
            {message}
          </Typography>
        )}
      </View>
      {children && <View className="min-w-44 pt-1">{children}</View>}
    </View>
  );
}
