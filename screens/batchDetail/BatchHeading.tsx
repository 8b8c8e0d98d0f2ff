import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { DishHeading } from '../../components/DishHeading';
import { getAgeInDays } from '../../domain/days';
import type { StoredBatch } from '../../domain/entities/batch';
import { getBatchStatus } from '../../domain/portions';
import { useTodayKey } from '../../hooks/device/useTodayKey';
import { useFormats } from '../../hooks/useFormats';

const STATUS_BADGES = {
  open: { label: 'Open', tone: 'success' },
  finished: { label: 'Finished', tone: 'neutral' },
  discarded: { label: 'Discarded', tone: 'danger' },
} as const;

export function BatchHeading({ batch }: { batch: StoredBatch }): ReactElement {
  const todayKey = useTodayKey();
  const cookedText = useFormats().formatDayAndTime(batch.cookedAt, todayKey);
  // "Today" and "Yesterday" are lower case inside a sentence; weekdays and months are not.
  const isNamedDay = [0, 1].includes(getAgeInDays(batch.cookedAt, todayKey));
  return (
    <DishHeading
      dish={batch}
      caption={`Cooked ${isNamedDay ? cookedText.toLowerCase() : cookedText}`}
    >
      <Badge {...STATUS_BADGES[getBatchStatus(batch)]} />
    </DishHeading>
  );
}
