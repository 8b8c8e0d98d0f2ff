import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { type ColorName, usePalette } from '../theme/colors';

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ glyph: Glyph, size = 20, color = 'foreground' }: IconProps): ReactElement {
  const palette = usePalette();
  return <Glyph size={size} color={palette[color]} />;
}
