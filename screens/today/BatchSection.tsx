import type { ReactElement } from 'react';

import { DividedList } from '../../components/DividedList';
import { Section } from '../../components/Section';
import type { DayKey } from '../../domain/days';
import type { StoredBatch } from '../../domain/entities/batch';
import { getBatchStatus } from '../../domain/portions';
import { useCloseBatch } from '../../hooks/ledger/useBatchActions';
import { KitchenBatchRow } from './KitchenBatchRow';

interface BatchSectionProps {
  batches: StoredBatch[];
  dayKey: DayKey;
  todayKey: DayKey;
  memberId?: string;
}

export function BatchSection({
  batches,
  dayKey,
  todayKey,
  memberId,
}: BatchSectionProps): ReactElement | null {
  const closeBatch = useCloseBatch();
  const openBatches = batches.filter(batch => getBatchStatus(batch) === 'open');
  const closedBatches = batches.filter(batch => getBatchStatus(batch) !== 'open');

  if (batches.length === 0) {
    return null;
  }
  return (
    <Section title={dayKey === todayKey ? 'In the kitchen' : 'Pots that day'}>
      <DividedList>
        {[...openBatches, ...closedBatches].map(batch => (
          <KitchenBatchRow
            key={batch.id}
            batch={batch}
            dayKey={dayKey}
            todayKey={todayKey}
            memberId={memberId}
            onClose={status => closeBatch(batch, status)}
          />
        ))}
      </DividedList>
    </Section>
  );
}
