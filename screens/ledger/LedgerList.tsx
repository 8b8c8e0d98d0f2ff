import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { MedicalNotice } from '../../components/MedicalNotice';
import { LoadFailure } from '../../components/QueryContent';
import type { LedgerDay, LedgerEntry } from '../../domain/ledgerDays';
import { useTabBarClearance } from '../../theme/layout';
import { LedgerDayTitle } from './LedgerDayTitle';
import { LedgerEntryRow } from './LedgerEntryRow';

type ListItem =
  | { key: string; day: LedgerDay }
  | { key: string; entry: LedgerEntry; isFirst: boolean; isLast: boolean };

interface LedgerListProps {
  days: LedgerDay[];
  emptyContent: ReactElement;
  hasPageError: boolean;
  onLoadNextPage: () => void;
}

/** Each row is its own item, so the list recycles rows instead of whole days. */
function listDayItems(day: LedgerDay): ListItem[] {
  const entryItems = day.entries.map((entry, index) => ({
    key: entry.row.id,
    entry,
    isFirst: index === 0,
    isLast: index === day.entries.length - 1,
  }));
  return [{ key: day.dayKey, day }, ...entryItems];
}

function getItemType(item: ListItem): string {
  return 'day' in item ? 'day' : item.entry.type;
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  return 'day' in item ? (
    <LedgerDayTitle day={item.day} />
  ) : (
    <LedgerEntryRow entry={item.entry} isFirst={item.isFirst} isLast={item.isLast} />
  );
}

export function LedgerList({
  days,
  emptyContent,
  hasPageError,
  onLoadNextPage,
}: LedgerListProps): ReactElement {
  const items = useMemo(() => days.flatMap(listDayItems), [days]);
  const paddingBottom = useTabBarClearance();

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.key}
      getItemType={getItemType}
      renderItem={renderItem}
      onEndReached={onLoadNextPage}
      onEndReachedThreshold={2}
      // New entries arrive at the top, where the user should see them.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      ListEmptyComponent={<View className="px-page pt-12">{emptyContent}</View>}
      ListFooterComponent={
        <View className="px-page" style={{ paddingBottom }}>
          {hasPageError && <LoadFailure onRetry={onLoadNextPage} />}
          <MedicalNotice />
        </View>
      }
    />
  );
}
