import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useLedgerDays } from '../../hooks/ledger/useLedgerDays';
import { EmptyLedger } from './EmptyLedger';
import { LedgerFilterChips } from './LedgerFilterChips';
import { LedgerList } from './LedgerList';
import { LedgerTitle } from './LedgerTitle';
import { UNFILTERED_VIEW, type LedgerView } from './ledgerView';

export function LedgerScreen(): ReactElement {
  const [view, setView] = useState(UNFILTERED_VIEW);
  const { memberId, dishQuery, lastDayKey } = view;
  const query = useLedgerDays({ memberId, dishQuery: dishQuery ?? '' }, lastDayKey);
  const changeView = (changes: Partial<LedgerView>): void => setView({ ...view, ...changes });

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  return (
    <Screen isScrollable={false} header={<LedgerTitle view={view} onChange={changeView} />}>
      <View className="px-page">
        <LedgerFilterChips view={view} onChange={changeView} />
      </View>
      <QueryContent query={query}>
        {days => (
          <LedgerList
            // Another view starts at the top.
            key={JSON.stringify(view)}
            days={days}
            emptyContent={<EmptyLedger view={view} onReset={() => setView(UNFILTERED_VIEW)} />}
            hasPageError={query.isFetchNextPageError}
            onLoadNextPage={loadNextPage}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
