import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { Button } from './Button';
import { EmptyMessage } from './EmptyMessage';
import { QueryContent } from './QueryContent';
import { Screen } from './Screen';
import { TitleBar } from './TitleBar';

interface QueryScreenProps<Data> extends Pick<ComponentProps<typeof TitleBar>, 'title' | 'exit'> {
  query: ComponentProps<typeof QueryContent<Data | null>>['query'];
  /** Shown if the data is null, because the row was deleted. */
  deletedTitle?: string;
  /** Renders the whole screen. */
  children: (data: Data) => ReactElement;
}

/** For a screen whose header or footer needs the data: shows a plain one until that has loaded. */
export function QueryScreen<Data>({
  query,
  deletedTitle = 'This was deleted',
  children,
  ...titleProps
}: QueryScreenProps<Data>): ReactElement {
  const navigation = useNavigation();
  if (query.data) {
    return children(query.data);
  }
  return (
    <Screen header={<TitleBar {...titleProps} />}>
      <QueryContent query={query}>
        {() => (
          <EmptyMessage title={deletedTitle} message="It is no longer in your ledger.">
            <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
          </EmptyMessage>
        )}
      </QueryContent>
    </Screen>
  );
}
