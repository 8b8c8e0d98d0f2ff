import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { DateTimeRow } from '../../components/DateTimeRow';
import { FieldError } from '../../components/FieldError';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { UnsavedChangesSheet } from '../../components/UnsavedChangesSheet';
import { useUnsavedChangesGuard } from '../../components/useUnsavedChangesGuard';
import type { RecentFood } from '../../db/standaloneFoods';
import { formatLogLabel } from '../../domain/labels';
import type { ParseContext } from '../../domain/lines/parsedLine';
import { useActiveMembers } from '../../hooks/ledger/useMembers';
import { useParseContext } from '../../hooks/ledger/useParseContext';
import { useServingTime } from '../../hooks/ledger/useServingTime';
import { useSingleSave } from '../../hooks/ledger/useSingleSave';
import { useLogStandaloneMeal } from '../../hooks/ledger/useStandaloneFoods';
import type { StackRouteProps, StackRoutes } from '../../navigation/routes';
import { useReturnToDay } from '../../navigation/useReturnToDay';
import { FoodFields } from './FoodFields';
import { FoodFooter } from './FoodFooter';
import { MemberChoices } from './MemberChoices';
import { RecentFoods } from './RecentFoods';
import { useFoodEntry } from './useFoodEntry';

const TITLE = 'Not from a pot';

type StandaloneFormProps = NonNullable<StackRoutes['StandaloneFood']> & { context: ParseContext };

function StandaloneForm({
  context,
  dayKey,
  memberId,
  isPartOfMeal,
}: StandaloneFormProps): ReactElement {
  const navigation = useNavigation();
  const returnToDay = useReturnToDay();
  const entry = useFoodEntry(context);
  const { getServedAt, pickTime } = useServingTime(dayKey);
  const guard = useUnsavedChangesGuard(entry.hasTypedText);

  const availableIds = [...useActiveMembers().map(member => member.id), null];
  const [suggestedIds, setSuggestedIds] = useState([memberId ?? availableIds[0]]);
  const [chosenIds, setChosenIds] = useState<(string | null)[] | null>(null);
  const memberIds = availableIds.filter(id => (chosenIds ?? suggestedIds).includes(id));

  const logMeal = useLogStandaloneMeal();
  const logMealOnce = useSingleSave(logMeal, meal => {
    guard.allowExit();
    if (isPartOfMeal) {
      navigation.goBack();
    } else {
      returnToDay(meal.servedAt);
    }
  });

  function fillRecentFood(recentFood: RecentFood): void {
    entry.fillFood(recentFood.food);
    setSuggestedIds(recentFood.memberIds);
  }

  return (
    <Screen
      header={<TitleBar title={TITLE} />}
      footer={
        <FoodFooter
          food={entry.food}
          label={formatLogLabel(memberIds.length)}
          isDisabled={memberIds.length === 0}
          isPending={logMeal.isPending}
          onPress={() =>
            entry.submitFood(choice =>
              logMealOnce({ ...choice, memberIds, servedAt: getServedAt() }),
            )
          }
        />
      }
    >
      <RecentFoods onChoose={fillRecentFood} />
      <FoodFields entry={entry} />
      <MemberChoices memberIds={memberIds} onChange={setChosenIds} />
      <FieldError message={memberIds.length === 0 ? 'Choose at least one person.' : null} />
      <DateTimeRow label="When" value={getServedAt()} onChange={pickTime} />
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
}

export function StandaloneFoodScreen({ route }: StackRouteProps<'StandaloneFood'>): ReactElement {
  return (
    <QueryScreen query={useParseContext('eaten')} title={TITLE}>
      {context => <StandaloneForm context={context} {...route.params} />}
    </QueryScreen>
  );
}
