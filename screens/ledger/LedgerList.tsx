import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { MedicalNotice } from '../../components/MedicalNotice';
import { LoadFailure } from '../../components/QueryContent';
import type { LedgerDay, LedgerEntry } from '../../domain/ledger/ledgerDays';
import { useTabBarClearance } from '../../theme/layout';
import { LedgerDayTitle } from './LedgerDayTitle';
import { LedgerEntryRow } from './LedgerEntryRow';

const NOTICE_ITEM = { key: 'notice' } as const;

type ListItem =
  | typeof NOTICE_ITEM
  | { key: string; day: LedgerDay }
  | { key: string; entry: LedgerEntry; isFirst: boolean; isLast: boolean };

interface LedgerListProps {
  days: LedgerDay[];
  emptyContent: ReactElement;
  hasPageError: boolean;
  onLoadNextPage: () => void;
}

/** Each row is its own item, so the list recycles rows instead of whole days. */
function listDayItems(day: LedgerDay, dayIndex: number): ListItem[] {
  const entryItems = day.entries.map((entry, index) => ({
    key: entry.row.id,
    entry,
    isFirst: index === 0,
    isLast: index === day.entries.length - 1,
  }));
  // The list loads more at its end, so a notice in its footer would never come into view.
  return [{ key: day.dayKey, day }, ...entryItems, ...(dayIndex === 0 ? [NOTICE_ITEM] : [])];
}

function getItemType(item: ListItem): string {
  if ('entry' in item) {
    return item.entry.type;
  }
  return 'day' in item ? 'day' : 'notice';
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  if ('entry' in item) {
    return <LedgerEntryRow entry={item.entry} isFirst={item.isFirst} isLast={item.isLast} />;
  }
  return 'day' in item ? <LedgerDayTitle day={item.day} /> : <MedicalNotice />;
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
          {days.length === 0 && <MedicalNotice />}
        </View>
      }
    />
  );
}
