import { format } from 'date-fns/format';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Typography } from '../../components/Typography';
import { getDayStart } from '../../domain/days';
import type { Period } from '../../domain/insights/periods';
import { useFormats } from '../../hooks/useFormats';

interface PeriodStepperProps {
  period: Period;
  /** 0 is the current period, and -1 the one before. */
  offset: number;
  onChange: (offset: number) => void;
}

export function PeriodStepper({ period, offset, onChange }: PeriodStepperProps): ReactElement {
  const { formatShortDate } = useFormats();
  const lastDay = getDayStart(period.lastDayKey);
  const dateRange = `${formatShortDate(period.firstDayKey)} – ${formatShortDate(period.lastDayKey)}`;
  const label =
    period.unit === 'month'
      ? format(lastDay, 'MMMM yyyy')
      : `${dateRange} ${lastDay.getFullYear()}`;

  return (
    <View className="-mx-3 -mb-2 -mt-3 flex-row items-center">
      <IconButton
        icon={ChevronLeft}
        variant="plain"
        label={`Previous ${period.unit}`}
        onPress={() => onChange(offset - 1)}
      />
      <Typography aria-live="polite" variant="secondaryBold" className="flex-1 text-center">
        {label}
      </Typography>
      <IconButton
        icon={ChevronRight}
        variant="plain"
        label={`Next ${period.unit}`}
        isDisabled={offset === 0}
        onPress={() => onChange(offset + 1)}
      />
    </View>
  );
}
