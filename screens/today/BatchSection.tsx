import type { ReactElement } from 'react';

import { DividedList } from '../../components/DividedList';
import { Section } from '../../components/Section';
import { showToast } from '../../components/toast';
import type { DayKey } from '../../domain/days';
import type { StoredBatch } from '../../domain/entities/batch';
import { getBatchStatus } from '../../domain/portions';
import { useSetBatchStatus } from '../../hooks/useBatches';
import { KitchenBatchRow } from './KitchenBatchRow';
import type { ClosedStatus } from './StaleBatchActions';

interface BatchSectionProps {
  batches: StoredBatch[];
  dayKey: DayKey;
  todayKey: DayKey;
}

export function BatchSection({
  batches,
  dayKey,
  todayKey,
}: BatchSectionProps): ReactElement | null {
  const { mutate: setBatchStatus } = useSetBatchStatus();
  const openBatches = batches.filter(batch => getBatchStatus(batch) === 'open');
  const closedBatches = batches.filter(batch => getBatchStatus(batch) !== 'open');

  function closeBatch({ id: batchId, dishName }: StoredBatch, status: ClosedStatus): void {
    const action = { label: 'Undo', onPress: () => setBatchStatus({ batchId, status: 'open' }) };
    setBatchStatus(
      { batchId, status },
      { onSuccess: () => showToast({ message: `${dishName} marked ${status}`, action }) },
    );
  }

  // The section stays mounted when empty, so that closing the last batch still shows its toast.
  if (batches.length === 0) {
    return null;
  }
  return (
    <Section title="In the kitchen">
      <DividedList>
        {[...openBatches, ...closedBatches].map(batch => (
          <KitchenBatchRow
            key={batch.id}
            batch={batch}
            dayKey={dayKey}
            todayKey={todayKey}
            onClose={status => closeBatch(batch, status)}
          />
        ))}
      </DividedList>
    </Section>
  );
}
