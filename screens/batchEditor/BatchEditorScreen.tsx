import type { ReactElement } from 'react';

import { QueryScreen } from '../../components/QueryScreen';
import { TitleBar } from '../../components/TitleBar';
import { useEditorSource } from '../../hooks/ledger/useBatchDrafts';
import { useParseContext } from '../../hooks/ledger/useParseContext';
import type { StackRouteProps } from '../../navigation/routes';
import { BatchForm } from './BatchForm';

export function BatchEditorScreen({ route }: StackRouteProps<'BatchEditor'>): ReactElement {
  const { batchId, sourceBatchId, templateId, dayKey } = route.params ?? {};
  const sourceQuery = useEditorSource(batchId, sourceBatchId);
  const contextQuery = useParseContext('pot', sourceQuery.data?.batch?.katoriMl);
  const titleProps = { title: batchId ? 'Edit pot' : 'Cook a pot', exit: 'close' } as const;

  return (
    <QueryScreen {...titleProps} query={sourceQuery} deletedTitle="This pot was deleted">
      {source => (
        <QueryScreen {...titleProps} query={contextQuery}>
          {context => (
            <BatchForm
              header={<TitleBar {...titleProps} />}
              source={{ ...source, templateId, dayKey }}
              context={context}
            />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
