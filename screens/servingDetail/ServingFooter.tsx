import type { ReactElement } from 'react';

import { NutritionFooter } from '../../components/NutritionFooter';
import { YieldNotice } from '../../components/YieldNotice';
import type { StoredBatch } from '../../domain/entities/batch';
import type { Serving } from '../../domain/entities/serving';
import { isPortionCount } from '../../domain/meals/mealDraft';
import { scaleNutrients } from '../../domain/nutrition';
import { getRemainingKatoris, getServedKatoris } from '../../domain/portions';
import { useFormats } from '../../hooks/useFormats';
import { describeRemainder } from '../../services/messages/writeErrors';

interface ServingFooterProps {
  serving: Serving;
  batch: StoredBatch;
  /** The count in the form. */
  katoris: number | null;
  hasChanges: boolean;
  isPending: boolean;
  onSubmit: () => void;
}

export function ServingFooter({
  serving,
  batch,
  katoris,
  hasChanges,
  isPending,
  onSubmit,
}: ServingFooterProps): ReactElement {
  const formats = useFormats();
  const isValid = isPortionCount(katoris);
  const shownKatoris = isValid ? katoris : serving.katoris;
  const availableKatoris = getRemainingKatoris(batch) + serving.katoris;

  return (
    <NutritionFooter
      nutrients={scaleNutrients(serving, shownKatoris / serving.katoris)}
      caption="in this serving"
      action={{
        label: 'Save changes',
        isDisabled: !hasChanges || !isValid,
        isPending,
        onPress: onSubmit,
      }}
    >
      {batch.batchType === 'cooked' && shownKatoris > availableKatoris && (
        <YieldNotice
          batch={batch}
          message={describeRemainder(availableKatoris, batch.portionUnit, formats)}
          requiredYield={getServedKatoris(batch) - serving.katoris + shownKatoris}
        />
      )}
    </NutritionFooter>
  );
}
