import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '../theme/colors';
import { Button } from './Button';
import { EmptyMessage } from './EmptyMessage';

export function PendingIndicator(): ReactElement {
  const palette = usePalette();
  return (
    <View className="grow items-center justify-center py-10">
      <ActivityIndicator aria-label="Loading" color={palette.primary} />
    </View>
  );
}

export function LoadFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <EmptyMessage
      icon={CircleAlert}
      title="This didn’t load"
      message="Nothing you saved has been changed."
    >
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </EmptyMessage>
  );
}

interface QueryContentProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'isError'> & { refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders the query's data, or its pending or failed state. A failed refetch keeps the data. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.isError ? <LoadFailure onRetry={query.refetch} /> : <PendingIndicator />;
}
