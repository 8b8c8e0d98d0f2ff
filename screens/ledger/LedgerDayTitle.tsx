import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { SectionTitle } from '../../components/SectionTitle';
import { formatCount } from '../../domain/formats';
import type { LedgerDay } from '../../domain/ledger/ledgerDays';
import { useTodayKey } from '../../hooks/device/useTodayKey';
import { useFormats } from '../../hooks/useFormats';

export const LedgerDayTitle = memo(function LedgerDayTitleView({
  day,
}: {
  day: LedgerDay;
}): ReactElement {
  const { formatInteger, formatRelativeDay } = useFormats();
  const todayKey = useTodayKey();
  const details = [
    day.batchCount > 0 && formatCount(day.batchCount, 'pot'),
    day.eatenKcal > 0 && `${formatInteger(day.eatenKcal)} kcal eaten`,
  ];
  return (
    <View className="px-page">
      <SectionTitle
        title={formatRelativeDay(day.dayKey, todayKey)}
        detail={details.filter(Boolean).join(' · ')}
      />
    </View>
  );
});
