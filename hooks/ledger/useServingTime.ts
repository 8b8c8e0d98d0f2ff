import { useState } from 'react';

import { getDayKey, type DayKey } from '../../domain/days';
import type { Batch } from '../../domain/entities/batch';
import { getDefaultServedAt } from '../../domain/meals/servingTime';

export interface ServingTime {
  /** Follows the clock until a time is picked, so call it again when saving. */
  getServedAt: () => number;
  pickTime: (time: number) => void;
  isPicked: boolean;
}

/** The time of new servings from `batches`. It starts on `viewedDayKey`, or today without one. */
export function useServingTime(
  viewedDayKey: DayKey | undefined,
  batches: Batch[] = [],
): ServingTime {
  // A form that was opened for today moves on to the next day at midnight.
  const [pastDayKey] = useState(() =>
    viewedDayKey === getDayKey(Date.now()) ? undefined : viewedDayKey,
  );
  const [pickedTime, setPickedTime] = useState<number | null>(null);
  return {
    getServedAt: () =>
      pickedTime ?? getDefaultServedAt(Date.now(), pastDayKey ?? getDayKey(Date.now()), batches),
    pickTime: setPickedTime,
    isPicked: pickedTime !== null,
  };
}
