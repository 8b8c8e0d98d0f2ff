import type { ReactElement } from 'react';

import type { Batch } from '../domain/entities/batch';
import { useTodayKey } from '../hooks/device/useTodayKey';
import { useFormats } from '../hooks/useFormats';
import { ConfirmationSheet } from './ConfirmationSheet';
import { DividedList } from './DividedList';
import { ListRow } from './ListRow';

interface EarlyServingSheetProps {
  isOpen: boolean;
  /** The batches that were cooked after `servedAt`. */
  batches: Batch[];
  servedAt: number;
  /** Called after `onClose`. */
  onConfirm: () => void;
  onClose: () => void;
}

/** Offers to move the cooking time back to a serving that precedes it. */
export function EarlyServingSheet({
  batches,
  servedAt,
  onConfirm,
  ...sheetProps
}: EarlyServingSheetProps): ReactElement {
  const { formatDayAndTime } = useFormats();
  const todayKey = useTodayKey();
  return (
    <ConfirmationSheet
      {...sheetProps}
      title="Was it cooked earlier?"
      message={`${formatDayAndTime(servedAt, todayKey)} is before the cooking time. You can move the cooking time back to match.`}
      confirmLabel="Move it and save"
      cancelLabel="Keep editing"
      onConfirm={() => {
        sheetProps.onClose();
        onConfirm();
      }}
    >
      <DividedList>
        {batches.map(batch => (
          <ListRow
            key={batch.id}
            title={batch.dishName}
            titleVariant="itemTitle"
            value={formatDayAndTime(batch.cookedAt, todayKey)}
          />
        ))}
      </DividedList>
    </ConfirmationSheet>
  );
}
