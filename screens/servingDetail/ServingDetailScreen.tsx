import type { ReactElement } from 'react';

import { QueryScreen } from '../../components/QueryScreen';
import { useServingWithBatch } from '../../hooks/ledger/useServings';
import type { StackRouteProps } from '../../navigation/routes';
import { ServingForm } from './ServingForm';

export function ServingDetailScreen({ route }: StackRouteProps<'ServingDetail'>): ReactElement {
  const query = useServingWithBatch(route.params.servingId);
  return (
    <QueryScreen query={query} title="Serving" deletedTitle="This serving was deleted">
      {({ serving, batch }) => <ServingForm key={serving.id} serving={serving} batch={batch} />}
    </QueryScreen>
  );
}
