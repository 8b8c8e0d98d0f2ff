import type { ReactElement } from 'react';

import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { Typography } from '../../components/Typography';
import { UnsavedChangesSheet } from '../../components/UnsavedChangesSheet';
import { useUnsavedChangesGuard } from '../../components/useUnsavedChangesGuard';
import type { Batch } from '../../domain/entities/batch';
import type { Serving } from '../../domain/entities/serving';
import type { ParseContext } from '../../domain/lines/parsedLine';
import { getStandaloneFood } from '../../domain/meals/standaloneFood';
import { useParseContext } from '../../hooks/ledger/useParseContext';
import { useServingWithBatch } from '../../hooks/ledger/useServings';
import { useSingleSave } from '../../hooks/ledger/useSingleSave';
import { useReplaceStandaloneFood } from '../../hooks/ledger/useStandaloneFoods';
import type { StackRouteProps } from '../../navigation/routes';
import { FoodFields } from './FoodFields';
import { FoodFooter } from './FoodFooter';
import { useFoodEntry } from './useFoodEntry';

const TITLE_PROPS = { title: 'Change the food', exit: 'close' } as const;

interface ChangeFoodFormProps {
  context: ParseContext;
  serving: Serving;
  batch: Batch;
}

function ChangeFoodForm({ context, serving, batch }: ChangeFoodFormProps): ReactElement {
  const entry = useFoodEntry(context, getStandaloneFood(batch));
  const guard = useUnsavedChangesGuard(entry.hasTypedText);
  const replaceFood = useReplaceStandaloneFood();
  const replaceFoodOnce = useSingleSave(replaceFood, guard.closeScreen);

  return (
    <Screen
      header={<TitleBar {...TITLE_PROPS} />}
      footer={
        <FoodFooter
          food={entry.food}
          label="Save food"
          isPending={replaceFood.isPending}
          onPress={() =>
            entry.submitFood(choice => replaceFoodOnce({ ...choice, servingId: serving.id }))
          }
        />
      }
    >
      <FoodFields entry={entry} />
      {batch.yieldKatori > serving.katoris && (
        <Typography variant="secondary" color="foreground-muted">
          {`This changes one serving. Others who had ${batch.dishName} keep theirs.`}
        </Typography>
      )}
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
}

export function ChangeFoodScreen({ route }: StackRouteProps<'ChangeFood'>): ReactElement {
  const servingQuery = useServingWithBatch(route.params.servingId);
  const contextQuery = useParseContext('eaten');
  return (
    <QueryScreen query={servingQuery} deletedTitle="This serving was deleted" {...TITLE_PROPS}>
      {rows => (
        <QueryScreen query={contextQuery} {...TITLE_PROPS}>
          {context => <ChangeFoodForm context={context} {...rows} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
