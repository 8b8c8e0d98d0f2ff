import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { DividedList } from '../../components/DividedList';
import { ListRow } from '../../components/ListRow';
import { MedicalNotice } from '../../components/MedicalNotice';
import { Sheet } from '../../components/Sheet';
import { Typography } from '../../components/Typography';
import type { StoredBatch } from '../../domain/entities/batch';
import { describeServedPortions } from '../../domain/labels';
import { getPortionNutrients, sumLineNutrients } from '../../domain/nutrition';
import { getServedKatoris } from '../../domain/portions';
import { useFormats } from '../../hooks/useFormats';
import type { BatchSave } from './useSaveBatch';

interface RecomputeSheetProps {
  batch: StoredBatch;
  save: BatchSave;
}

export function RecomputeSheet({ batch, save }: RecomputeSheetProps): ReactElement | null {
  const formats = useFormats();
  const fields = save.pendingFields;
  if (!fields) {
    return null;
  }
  const oldKcal = getPortionNutrients(batch).kcal;
  const newKcal = sumLineNutrients(fields.lines).kcal / fields.yieldKatori;
  const servedText = describeServedPortions(getServedKatoris(batch), batch.portionUnit, formats);

  return (
    <Sheet
      isOpen
      title="Update past servings too?"
      onClose={save.cancelRecompute}
      footer={
        <>
          <Button label="Update servings" onPress={() => save.answerRecompute(true)} />
          <Button
            label="Keep as logged"
            variant="secondary"
            onPress={() => save.answerRecompute(false)}
          />
          <MedicalNotice />
        </>
      }
    >
      <Typography color="foreground-muted">
        {`This pot has ${servedText}. Update them to the new figures, or keep what was logged.`}
      </Typography>
      <DividedList>
        <ListRow
          title="Before"
          value={`${formats.formatInteger(oldKcal)} kcal a ${batch.portionUnit}`}
        />
        <ListRow
          title="Now"
          value={`${formats.formatInteger(newKcal)} kcal a ${fields.portionUnit}`}
        />
      </DividedList>
    </Sheet>
  );
}
