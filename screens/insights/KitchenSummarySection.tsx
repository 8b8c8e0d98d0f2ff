import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DishArtwork } from '../../components/artwork/DishArtwork';
import { Card } from '../../components/Card';
import { RowSeparator } from '../../components/DividedList';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Typography } from '../../components/Typography';
import { useColumnClass } from '../../components/useColumnClass';
import { getDishKind } from '../../domain/dishKind';
import type { StoredBatch } from '../../domain/entities/batch';
import { formatCount, pluralizeNoun } from '../../domain/formats';
import { summarizeKitchen, type DiscardedDish } from '../../domain/insights/kitchenInsights';
import type { PeriodUnit } from '../../domain/insights/periods';
import { useFormats } from '../../hooks/useFormats';

const MAX_DISCARDED_DISH_COUNT = 3;

function Statistic({ value, label }: { value: string; label: string }): ReactElement {
  const columnClass = useColumnClass('basis-20');
  return (
    <View accessible className={clsx('items-center', columnClass)}>
      <Typography variant="figure">{value}</Typography>
      <Typography variant="caption" color="foreground-muted" className="text-center">
        {label}
      </Typography>
    </View>
  );
}

function DiscardedDishRow({ dish }: { dish: DiscardedDish }): ReactElement {
  const navigation = useNavigation();
  const { formatPortions } = useFormats();
  const { batch, batchCount, discardedKatoris } = dish;
  return (
    <ListRow
      title={batch.dishName}
      subtitle={`from ${formatCount(batchCount, 'pot')}`}
      value={formatPortions(discardedKatoris, batch.portionUnit)}
      leading={<DishArtwork kind={getDishKind(batch)} size={34} />}
      onPress={() => navigation.navigate('BatchDetail', { batchId: batch.id })}
    />
  );
}

interface KitchenSummarySectionProps {
  batches: StoredBatch[];
  unit: PeriodUnit;
  isCurrent: boolean;
}

export function KitchenSummarySection({
  batches,
  unit,
  isCurrent,
}: KitchenSummarySectionProps): ReactElement {
  const { batchCount, eatenShare, discardedBatchCount, discardedDishes } =
    summarizeKitchen(batches);
  // Rounding down keeps a small loss from showing as 100% eaten.
  const eatenText = eatenShare === null ? '–' : `${Math.floor(eatenShare * 100)}%`;

  return (
    <Section title={`The kitchen ${isCurrent ? 'this' : 'that'} ${unit}`}>
      <Card isFlush>
        <View className="flex-row flex-wrap gap-2 py-4">
          <Statistic value={`${batchCount}`} label={`${pluralizeNoun(batchCount, 'pot')} cooked`} />
          <Statistic value={eatenText} label="eaten" />
          <Statistic
            value={`${discardedBatchCount}`}
            label={`${pluralizeNoun(discardedBatchCount, 'pot')} discarded`}
          />
        </View>
        {discardedDishes.length > 0 && (
          <View className="pb-1">
            <RowSeparator />
            <Typography
              role="heading"
              variant="captionBold"
              color="foreground-muted"
              className="pt-3"
            >
              Discarded most
            </Typography>
            {discardedDishes.slice(0, MAX_DISCARDED_DISH_COUNT).map(dish => (
              <DiscardedDishRow key={dish.batch.id} dish={dish} />
            ))}
          </View>
        )}
      </Card>
    </Section>
  );
}
