import type { ReactElement } from 'react';

import { QueryScreen } from '../../components/QueryScreen';
import { useServableBatches } from '../../hooks/ledger/useServings';
import type { StackRouteProps } from '../../navigation/routes';
import { MealForm } from './MealForm';

export function LogServingScreen({ route }: StackRouteProps<'LogServing'>): ReactElement {
  return (
    <QueryScreen query={useServableBatches()} title="Log serving" exit="close">
      {batches => <MealForm batches={batches} {...route.params} />}
    </QueryScreen>
  );
}
