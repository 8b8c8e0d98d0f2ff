import type { ReactElement } from 'react';

import { useFormats } from '../hooks/useFormats';
import { Typography } from './Typography';

/** "261 kcal", at the end of a row. */
export function KcalAmount({ kcal }: { kcal: number }): ReactElement {
  const { formatInteger } = useFormats();
  return (
    <Typography variant="secondary" color="foreground-muted">
      <Typography variant="secondaryBold">{formatInteger(kcal)}</Typography> kcal
    </Typography>
  );
}
