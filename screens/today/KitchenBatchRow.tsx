import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { DishArtwork } from '../../components/artwork/DishArtwork';
import { Badge } from '../../components/Badge';
import { BatchStatusBadge, describeBatchStatus } from '../../components/BatchStatusBadge';
import { Button } from '../../components/Button';
import { RemainingBar } from '../../components/RemainingBar';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { type DayKey, getAgeInDays, getDayKey } from '../../domain/days';
import { getDishKind } from '../../domain/dishKind';
import type { ClosedStatus, StoredBatch } from '../../domain/entities/batch';
import { formatCount } from '../../domain/formats';
import { getPortionNutrients } from '../../domain/nutrition';
import { getBatchStatus } from '../../domain/portions';
import { useFormats } from '../../hooks/useFormats';
import { useIsLargeText } from '../../theme/typography';
import { StaleBatchActions } from './StaleBatchActions';

/** A batch that is still open after this many days has probably gone without being logged. */
const STALE_AGE_DAYS = 2;

/** In a narrower window, the full-size drawing would wrap the line of details. */
const MIN_FULL_SIZE_WIDTH = 380;

interface KitchenBatchRowProps {
  batch: StoredBatch;
  dayKey: DayKey;
  todayKey: DayKey;
  memberId?: string;
  onClose: (status: ClosedStatus) => void;
}

export function KitchenBatchRow({
  batch,
  dayKey,
  todayKey,
  memberId,
  onClose,
}: KitchenBatchRowProps): ReactElement {
  const navigation = useNavigation();
  const formats = useFormats();
  const isLargeText = useIsLargeText();
  const artworkSize = useWindowDimensions().width < MIN_FULL_SIZE_WIDTH ? 42 : 54;
  const isOpen = getBatchStatus(batch) === 'open';
  const ageInDays = getAgeInDays(batch.cookedAt, todayKey);
  const ageText = isOpen && ageInDays > 0 && `${formatCount(ageInDays, 'day')} old`;
  const statusText = describeBatchStatus(batch, formats);
  const details = [
    getDayKey(batch.cookedAt) === dayKey && formats.formatTime(batch.cookedAt),
    `${formats.formatInteger(getPortionNutrients(batch).kcal)} kcal a ${batch.portionUnit}`,
  ].filter(Boolean);

  return (
    <View>
      <View className={isLargeText ? undefined : 'flex-row items-center gap-2'}>
        <Touchable
          label={[batch.dishName, ageText, ...details, statusText].filter(Boolean).join(', ')}
          onPress={() => navigation.navigate('BatchDetail', { batchId: batch.id, dayKey })}
          className={clsx(
            'gap-2.5 py-3',
            isLargeText ? 'items-start' : 'flex-1 flex-row items-center',
          )}
        >
          {!isLargeText && <DishArtwork kind={getDishKind(batch)} size={artworkSize} />}
          <View className={isLargeText ? 'w-full' : 'flex-1'}>
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Typography variant="itemTitle" className="shrink">
                {batch.dishName}
              </Typography>
              {ageText && (
                <Badge label={ageText} tone={ageInDays >= STALE_AGE_DAYS ? 'warning' : 'neutral'} />
              )}
            </View>
            <Typography variant="caption" color="foreground-muted">
              {details.join(' · ')}
            </Typography>
            {isOpen && (
              <View className="flex-row flex-wrap items-center gap-x-2 pt-1">
                <RemainingBar batch={batch} />
                <Typography variant="captionBold">{statusText}</Typography>
              </View>
            )}
          </View>
          {!isOpen && <BatchStatusBadge batch={batch} />}
        </Touchable>
        {isOpen && (
          <Button
            label="Serve"
            accessibilityLabel={`Serve ${batch.dishName}`}
            variant="tonal"
            size="small"
            className={isLargeText ? 'pb-3' : undefined}
            onPress={() =>
              navigation.navigate('LogServing', { batchId: batch.id, dayKey, memberId })
            }
          />
        )}
      </View>
      {isOpen && ageInDays > STALE_AGE_DAYS && (
        <StaleBatchActions dishName={batch.dishName} onClose={onClose} />
      )}
    </View>
  );
}
