import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { DishArtwork } from '../../components/artwork/DishArtwork';
import { BatchStatusBadge, describeBatchStatus } from '../../components/BatchStatusBadge';
import { RowSeparator } from '../../components/DividedList';
import { ListRow } from '../../components/ListRow';
import { ServingRow } from '../../components/ServingRow';
import { getDishKind } from '../../domain/dishKind';
import type { StoredBatch } from '../../domain/entities/batch';
import type { LedgerEntry } from '../../domain/ledger/ledgerDays';
import { useFormats } from '../../hooks/useFormats';

function BatchRow({ batch, onPress }: { batch: StoredBatch; onPress: () => void }): ReactElement {
  const formats = useFormats();
  const yieldText = formats.formatPortions(batch.yieldKatori, batch.portionUnit);
  const subtitle = `Cooked ${formats.formatTime(batch.cookedAt)} · ${yieldText}`;
  return (
    <ListRow
      title={batch.dishName}
      titleVariant="itemTitle"
      subtitle={subtitle}
      leading={<DishArtwork kind={getDishKind(batch)} size={38} />}
      trailing={<BatchStatusBadge batch={batch} />}
      accessibilityLabel={`${batch.dishName}, ${subtitle}, ${describeBatchStatus(batch, formats)}`}
      onPress={onPress}
    />
  );
}

interface LedgerEntryRowProps {
  entry: LedgerEntry;
  isFirst: boolean;
  isLast: boolean;
}

/** One slice of a day's card. */
export const LedgerEntryRow = memo(function LedgerEntryRowView({
  entry,
  isFirst,
  isLast,
}: LedgerEntryRowProps): ReactElement {
  const navigation = useNavigation();
  const { id } = entry.row;
  return (
    <View className={clsx('px-page', isLast && 'pb-3')}>
      <View
        className={clsx('bg-surface px-4', isFirst && 'rounded-t-card', isLast && 'rounded-b-card')}
      >
        {!isFirst && <RowSeparator />}
        {entry.type === 'batch' ? (
          <BatchRow
            batch={entry.row}
            onPress={() => navigation.navigate('BatchDetail', { batchId: id })}
          />
        ) : (
          <ServingRow
            serving={entry.row}
            onPress={() => navigation.navigate('ServingDetail', { servingId: id })}
          />
        )}
      </View>
    </View>
  );
});
