import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { RemainingBar } from '../../components/RemainingBar';
import { Typography } from '../../components/Typography';
import { YieldNotice } from '../../components/YieldNotice';
import type { StoredBatch } from '../../domain/entities/batch';
import { getRemainingKatoris, getServedKatoris } from '../../domain/portions';
import { useFormats } from '../../hooks/useFormats';

const REMAINDER_LABELS = { open: 'left', finished: 'not logged', discarded: 'discarded' };

export function RemainderCard({ batch }: { batch: StoredBatch }): ReactElement {
  const { formatDecimal, formatPortions } = useFormats();
  const remainingKatoris = getRemainingKatoris(batch);
  const servedKatoris = getServedKatoris(batch);
  const remainderLabel = REMAINDER_LABELS[remainingKatoris > 0 ? batch.status : 'open'];
  const sizeText = batch.portionUnit === 'katori' ? ` · ${batch.katoriMl} ml each` : '';

  return (
    <>
      <Card className="gap-3">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Typography variant="heading" className="shrink">
            {`${formatPortions(remainingKatoris, batch.portionUnit)} ${remainderLabel}`}
          </Typography>
          <Typography variant="secondary" color="foreground-muted">
            {`of ${formatDecimal(batch.yieldKatori)}${sizeText}`}
          </Typography>
        </View>
        {batch.status === 'open' && <RemainingBar batch={batch} size="large" />}
      </Card>
      {servedKatoris > batch.yieldKatori && (
        <YieldNotice
          batch={batch}
          tone="warning"
          requiredYield={servedKatoris}
          message={`${formatPortions(servedKatoris, batch.portionUnit)} served from a pot of ${formatDecimal(batch.yieldKatori)}. Check for a serving logged on two phones.`}
        />
      )}
    </>
  );
}
