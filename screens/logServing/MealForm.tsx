import { StackActions, useNavigation } from '@react-navigation/native';
import Apple from 'lucide-react-native/icons/apple';
import { type ReactElement, useState } from 'react';

import { DateTimeRow } from '../../components/DateTimeRow';
import { EarlyServingSheet } from '../../components/EarlyServingSheet';
import { LinkButton } from '../../components/LinkButton';
import { NoticeBanner } from '../../components/NoticeBanner';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { UnsavedChangesSheet } from '../../components/UnsavedChangesSheet';
import { useUnsavedChangesGuard } from '../../components/useUnsavedChangesGuard';
import type { ServableBatch } from '../../db/overviews';
import { getDayKey } from '../../domain/days';
import { isBeforeCooking } from '../../domain/ledger/ledgerRules';
import {
  hasInvalidCount,
  isOverRemainder,
  listDishPortions,
  sumDishKatoris,
} from '../../domain/meals/mealDraft';
import { useLogMeal } from '../../hooks/ledger/useServings';
import { useServingTime } from '../../hooks/ledger/useServingTime';
import { useSingleSave } from '../../hooks/ledger/useSingleSave';
import type { StackRoutes } from '../../navigation/routes';
import { useReturnToDay } from '../../navigation/useReturnToDay';
import { BatchPicker } from './BatchPicker';
import { DishCounts } from './DishCounts';
import { MealFooter } from './MealFooter';
import { NoOpenBatches } from './NoOpenBatches';
import { useMealDraft } from './useMealDraft';

type MealFormProps = NonNullable<StackRoutes['LogServing']> & { batches: ServableBatch[] };

export function MealForm({ batches, batchId, dayKey, memberId }: MealFormProps): ReactElement {
  const navigation = useNavigation();
  const returnToDay = useReturnToDay();
  const draft = useMealDraft(batches, { batchId, memberId });
  const servedBatches = draft.dishes
    .filter(dish => sumDishKatoris(dish) > 0)
    .map(dish => dish.batch);
  const { getServedAt, pickTime, isPicked } = useServingTime(dayKey, servedBatches);
  const laterBatches = servedBatches.filter(batch =>
    isBeforeCooking(getServedAt(), batch.cookedAt),
  );
  const [isAskingToMove, setIsAskingToMove] = useState(false);
  const hasServings = servedBatches.length > 0;
  const guard = useUnsavedChangesGuard(hasServings && (draft.hasEditedCounts || isPicked));
  const logMeal = useLogMeal();
  const logMealOnce = useSingleSave(logMeal, meal => {
    guard.allowExit();
    returnToDay(meal.servedAt);
  });

  function saveMeal(shouldMoveCookedAt: boolean): void {
    const portions = draft.dishes.flatMap(listDishPortions);
    logMealOnce({ portions, servedAt: getServedAt(), shouldMoveCookedAt });
  }

  function submitForm(): void {
    const invalidDish = draft.dishes.find(hasInvalidCount);
    const shortDish = draft.dishes.find(isOverRemainder);
    if (invalidDish) {
      draft.chooseBatch(invalidDish.batch.id);
    } else if (shortDish) {
      draft.chooseBatch(shortDish.batch.id);
      // The write has the final say on the remainder, and its refusal shows the toast.
      saveMeal(false);
    } else if (laterBatches.length > 0) {
      setIsAskingToMove(true);
    } else {
      saveMeal(false);
    }
  }

  function openStandaloneFood(): void {
    const isPartOfMeal = hasServings && (draft.hasChoice || isPicked);
    navigation.navigate('StandaloneFood', {
      dayKey: getDayKey(getServedAt()),
      memberId,
      isPartOfMeal,
    });
  }

  return (
    <Screen
      header={<TitleBar title="Log serving" exit="close" />}
      footer={
        batches.length > 0 && (
          <MealFooter draft={draft} isPending={logMeal.isPending} onSubmit={submitForm} />
        )
      }
    >
      {!logMeal.isSuccess &&
        draft.closedDishNames.map((dishName, index) => (
          <NoticeBanner
            key={index}
            message={`${dishName} is no longer in the kitchen, so it won’t be logged.`}
          />
        ))}
      {batches.length > 0 ? (
        <>
          <BatchPicker draft={draft} firstBatchId={batchId} />
          <DishCounts draft={draft} />
          <DateTimeRow label="When" value={getServedAt()} onChange={pickTime} />
          <LinkButton
            label="Something not from a pot"
            icon={Apple}
            className="-mt-3"
            onPress={openStandaloneFood}
          />
        </>
      ) : (
        <NoOpenBatches
          onCook={() => navigation.dispatch(StackActions.replace('BatchEditor', { dayKey }))}
          onLogStandalone={openStandaloneFood}
        />
      )}
      <EarlyServingSheet
        isOpen={isAskingToMove}
        batches={laterBatches}
        servedAt={getServedAt()}
        onConfirm={() => saveMeal(true)}
        onClose={() => setIsAskingToMove(false)}
      />
      <UnsavedChangesSheet guard={guard} message="These servings haven’t been logged." />
    </Screen>
  );
}
