import type { ReactElement } from 'react';

import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { useBatch } from '../../hooks/ledger/useBatches';
import type { StackRouteProps } from '../../navigation/routes';
import { BatchFooter } from './BatchFooter';
import { BatchHeading } from './BatchHeading';
import { BatchIngredients } from './BatchIngredients';
import { BatchMenu } from './BatchMenu';
import { BatchNutritionCard } from './BatchNutritionCard';
import { BatchServings } from './BatchServings';
import { RemainderCard } from './RemainderCard';

export function BatchDetailScreen({ route }: StackRouteProps<'BatchDetail'>): ReactElement {
  return (
    <QueryScreen query={useBatch(route.params.batchId)} deletedTitle="This pot was deleted">
      {batch => (
        <Screen
          header={<TitleBar trailing={<BatchMenu batch={batch} />} />}
          footer={<BatchFooter batch={batch} dayKey={route.params.dayKey} />}
        >
          <BatchHeading batch={batch} />
          <RemainderCard batch={batch} />
          <BatchNutritionCard batch={batch} />
          <BatchServings batch={batch} />
          <BatchIngredients batch={batch} />
        </Screen>
      )}
    </QueryScreen>
  );
}
