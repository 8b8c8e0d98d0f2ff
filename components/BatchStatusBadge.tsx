import type { ReactElement } from 'react';

import type { StoredBatch } from '../domain/entities/batch';
import type { Formats } from '../domain/formats';
import { getBatchStatus, getRemainingKatoris } from '../domain/portions';
import { useFormats } from '../hooks/useFormats';
import { Badge } from './Badge';

type BatchState = Pick<StoredBatch, 'status' | 'remainingKatoris'>;

const STATUS_TONES = { open: 'primary', finished: 'success', discarded: 'danger' } as const;

/** "3.5 left", "Finished" or "1 discarded". */
export function describeBatchStatus(batch: BatchState, formats: Formats): string {
  const remainingKatoris = getRemainingKatoris(batch);
  const countText = formats.formatDecimal(remainingKatoris);
  return {
    open: `${countText} left`,
    finished: 'Finished',
    discarded: remainingKatoris > 0 ? `${countText} discarded` : 'Discarded',
  }[getBatchStatus(batch)];
}

export function BatchStatusBadge({ batch }: { batch: BatchState }): ReactElement {
  const label = describeBatchStatus(batch, useFormats());
  return <Badge label={label} tone={STATUS_TONES[getBatchStatus(batch)]} />;
}
