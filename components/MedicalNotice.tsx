import type { ReactElement } from 'react';

import { COMPACT_FONT_SCALE } from '../theme/typography';
import { Typography } from './Typography';

/** Required on every screen and sheet that shows kcal. */
export function MedicalNotice(): ReactElement {
  return (
    <Typography
      variant="caption"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      color="foreground-muted"
      className="text-center"
    >
      For food tracking only. Not medical advice.
    </Typography>
  );
}
