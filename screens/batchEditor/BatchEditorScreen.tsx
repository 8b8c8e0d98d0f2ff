import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyMessage } from '../../components/EmptyMessage';
import { LoadFailure, PendingIndicator } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { useEditorSource } from '../../hooks/useBatchDrafts';
import { useParseContext } from '../../hooks/useParseContext';
import type { StackRouteProps } from '../../navigation/routes';
import { BatchForm } from './BatchForm';

export function BatchEditorScreen({
  navigation,
  route,
}: StackRouteProps<'BatchEditor'>): ReactElement {
  const { batchId, sourceBatchId, templateId, dayKey } = route.params ?? {};
  const sourceQuery = useEditorSource(batchId, sourceBatchId);
  const source = sourceQuery.data;
  const contextQuery = useParseContext('pot', source?.batch?.katoriMl);
  const header = <TitleBar title={batchId ? 'Edit pot' : 'Cook a pot'} exit="close" />;

  if (!source || !contextQuery.data) {
    const failedQuery = [sourceQuery, contextQuery].find(query => query.isError);
    return (
      <Screen header={header}>
        {failedQuery ? <LoadFailure onRetry={failedQuery.refetch} /> : <PendingIndicator />}
      </Screen>
    );
  }
  if ((batchId && !source.batch) || (sourceBatchId && !source.sourceBatch)) {
    return (
      <Screen header={header}>
        <EmptyMessage title="This pot was deleted" message="It is no longer in your ledger.">
          <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
        </EmptyMessage>
      </Screen>
    );
  }
  return (
    <BatchForm
      header={header}
      source={{ ...source, templateId, dayKey }}
      context={contextQuery.data}
    />
  );
}
