import { type ReactElement, useState } from 'react';

import type { StoredBatch } from '../domain/entities/batch';
import { limits } from '../domain/limits';
import { getPortionNutrients } from '../domain/nutrition';
import {
  getServedKatoris,
  hasOutdatedServings,
  PORTION_STEP,
  roundYield,
} from '../domain/portions';
import { useUpdateBatch } from '../hooks/ledger/useBatches';
import { useFormats } from '../hooks/useFormats';
import { describeWriteError } from '../services/messages/writeErrors';
import { Button } from './Button';
import { DividedList } from './DividedList';
import { FieldError } from './FieldError';
import { ListRow } from './ListRow';
import { MedicalNotice } from './MedicalNotice';
import { PortionStepper } from './PortionStepper';
import { Sheet } from './Sheet';
import { ToggleSwitch } from './ToggleSwitch';
import { Typography } from './Typography';

interface YieldCorrectionSheetProps {
  batch: StoredBatch;
  suggestedYield: number;
  onClose: () => void;
}

/** Changes only a batch's yield, without leaving the screen. It is open while it is mounted. */
export function YieldCorrectionSheet({
  batch,
  suggestedYield,
  onClose,
}: YieldCorrectionSheetProps): ReactElement {
  const formats = useFormats();
  const update = useUpdateBatch();
  const [typedYield, setTypedYield] = useState<number | null>(suggestedYield);
  const [shouldRecomputeServings, setShouldRecomputeServings] = useState(true);

  const isValid = typedYield !== null && typedYield > 0 && typedYield <= limits.yieldKatori;
  const fields = { ...batch, yieldKatori: isValid ? roundYield(typedYield) : batch.yieldKatori };
  const formatPortions = (count: number): string =>
    formats.formatPortions(count, batch.portionUnit);
  const formatPortionKcal = (source: StoredBatch): string =>
    formats.formatInteger(getPortionNutrients(source).kcal);
  const rangeError = `Enter a number from ${formats.formatDecimal(PORTION_STEP)} to ${limits.yieldKatori}.`;
  const writeError = update.error && describeWriteError(update.error, formats);

  return (
    <Sheet
      isOpen
      title="How much did it make?"
      onClose={onClose}
      footer={
        <>
          <FieldError message={isValid ? writeError : rangeError} />
          <Button
            label={`Save as ${formatPortions(fields.yieldKatori)}`}
            isDisabled={!isValid}
            isPending={update.isPending}
            onPress={() =>
              update.mutate(
                { batchId: batch.id, fields, shouldRecomputeServings },
                { onSuccess: onClose },
              )
            }
          />
          <MedicalNotice />
        </>
      }
    >
      <Typography color="foreground-muted">
        {`${batch.dishName} is saved as ${formatPortions(batch.yieldKatori)}, with ${formats.formatDecimal(getServedKatoris(batch))} served.`}
      </Typography>
      <DividedList>
        <ListRow
          title="Whole pot"
          subtitle={`${formatPortionKcal(fields)} kcal a ${batch.portionUnit}`}
          control={
            <PortionStepper
              label="Whole pot"
              unit={batch.portionUnit}
              value={typedYield}
              min={PORTION_STEP}
              onChange={setTypedYield}
            />
          }
        />
        {hasOutdatedServings(batch, fields) && (
          <ListRow
            title="Update earlier servings"
            subtitle={`From ${formatPortionKcal(batch)} to ${formatPortionKcal(fields)} kcal a ${batch.portionUnit}`}
            control={
              <ToggleSwitch
                label="Update earlier servings"
                isOn={shouldRecomputeServings}
                onChange={setShouldRecomputeServings}
              />
            }
          />
        )}
      </DividedList>
    </Sheet>
  );
}
