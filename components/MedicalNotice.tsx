import type { ReactElement } from 'react';

import { Typography } from './Typography';

/** Required on every screen and sheet that shows kcal. */
export function MedicalNotice(): ReactElement {
  return (
    <Typography variant="caption" color="foreground-muted" className="text-center">
      For food tracking only. Not medical advice.
    </Typography>
  );
}
