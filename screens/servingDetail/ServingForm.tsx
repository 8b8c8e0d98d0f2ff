import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { Card } from '../../components/Card';
import { DateTimeRow } from '../../components/DateTimeRow';
import { DishHeading } from '../../components/DishHeading';
import { EarlyServingSheet } from '../../components/EarlyServingSheet';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { PortionStepper } from '../../components/PortionStepper';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { UnsavedChangesSheet } from '../../components/UnsavedChangesSheet';
import type { StoredBatch } from '../../domain/entities/batch';
import type { Serving } from '../../domain/entities/serving';
import { isPortionCount } from '../../domain/meals/mealDraft';
import { PORTION_STEP } from '../../domain/portions';
import { useFormats } from '../../hooks/useFormats';
import { describeInvalidCount } from '../../services/messages/writeErrors';
import { BatchLink } from './BatchLink';
import { FoodLink } from './FoodLink';
import { MemberSelect } from './MemberSelect';
import { ServingFooter } from './ServingFooter';
import { useServingForm } from './useServingForm';

interface ServingFormProps {
  serving: Serving;
  batch: StoredBatch;
}

export function ServingForm({ serving, batch }: ServingFormProps): ReactElement {
  const formats = useFormats();
  const form = useServingForm(serving, batch);
  const [isAskingToMove, setIsAskingToMove] = useState(false);
  const { memberId, katoris, servedAt } = form.values;
  const isCooked = batch.batchType === 'cooked';
  const countLabel = isCooked
    ? { katori: 'Katoris', piece: 'Pieces', cup: 'Cups' }[batch.portionUnit]
    : 'Portions';
  const portionKcalText = `${formats.formatInteger(serving.kcal / serving.katoris)} kcal a ${isCooked ? batch.portionUnit : 'portion'}`;

  return (
    <Screen
      header={
        <TitleBar
          title="Serving"
          trailing={<IconButton icon={Trash} label="Delete serving" onPress={form.deleteServing} />}
        />
      }
      footer={
        <ServingFooter
          serving={serving}
          batch={batch}
          katoris={katoris}
          hasChanges={form.hasChanges}
          isPending={form.isPending}
          onSubmit={() =>
            form.isBeforeCookedAt
              ? setIsAskingToMove(true)
              : form.saveServing({ shouldMoveCookedAt: false })
          }
        />
      }
    >
      <DishHeading dish={batch} caption={portionKcalText} />
      <MemberSelect
        value={memberId}
        savedMemberId={serving.memberId}
        onChange={value => form.changeValues({ memberId: value })}
      />
      <Card isFlush className="py-1">
        <ListRow
          title={countLabel}
          control={
            <PortionStepper
              label={countLabel}
              unit={batch.portionUnit}
              value={katoris}
              min={PORTION_STEP}
              onChange={value => form.changeValues({ katoris: value })}
            />
          }
        />
      </Card>
      {!isPortionCount(katoris) && <FieldError message={describeInvalidCount(katoris, formats)} />}
      <DateTimeRow
        label="When"
        value={servedAt}
        onChange={value => form.changeValues({ servedAt: value })}
      />
      {isCooked ? <BatchLink batch={batch} /> : <FoodLink servingId={serving.id} batch={batch} />}
      <EarlyServingSheet
        isOpen={isAskingToMove}
        batches={[batch]}
        servedAt={servedAt}
        onConfirm={() => form.saveServing({ shouldMoveCookedAt: true })}
        onClose={() => setIsAskingToMove(false)}
      />
      <UnsavedChangesSheet guard={form.guard} />
    </Screen>
  );
}
