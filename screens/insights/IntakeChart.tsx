import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '../../components/Typography';
import { getDayStart, type DayKey } from '../../domain/days';
import type { Member } from '../../domain/entities/member';
import type { DayIntake } from '../../domain/insights/intakeInsights';
import type { PeriodUnit } from '../../domain/insights/periods';
import { getNutrientUnit } from '../../domain/labels';
import type { NutrientName } from '../../domain/nutrition';
import { getTargetsOnDay, targetFieldByNutrient } from '../../domain/targets';
import { useTodayKey } from '../../hooks/device/useTodayKey';
import { useFormats } from '../../hooks/useFormats';
import { getNutrientColor } from '../../theme/colors';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { DayBar } from './DayBar';
import { TargetLine } from './TargetLine';

const DAYS_PER_MONTH_LABEL = 7;

interface IntakeChartProps {
  member: Member;
  days: DayIntake[];
  nutrient: NutrientName;
  unit: PeriodUnit;
}

function AxisLabels({ days, unit }: Pick<IntakeChartProps, 'days' | 'unit'>): ReactElement {
  const isWeek = unit === 'week';
  const step = isWeek ? 1 : DAYS_PER_MONTH_LABEL;
  return (
    <View aria-hidden className={clsx('flex-row', !isWeek && 'mx-2.5')}>
      {days.map(
        ({ dayKey }, index) =>
          index % step === 0 && (
            <Typography
              key={dayKey}
              variant="caption"
              color="foreground-muted"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              className={isWeek ? 'text-center' : 'text-left'}
              style={{ flex: Math.min(step, days.length - index) }}
            >
              {format(getDayStart(dayKey), isWeek ? 'EEEEE' : 'd')}
            </Typography>
          ),
      )}
    </View>
  );
}

export function IntakeChart({ member, days, nutrient, unit }: IntakeChartProps): ReactElement {
  const navigation = useNavigation();
  const { formatInteger, formatLongDate } = useFormats();
  const todayKey = useTodayKey();
  const unitLabel = getNutrientUnit(nutrient);
  const bars = days.map(({ dayKey, nutrients }) => ({
    dayKey,
    value: nutrients[nutrient],
    target: getTargetsOnDay(member, dayKey)[targetFieldByNutrient[nutrient]],
  }));
  const maxValue = Math.max(1, ...bars.flatMap(({ value, target }) => [value, target]));
  const latestTarget = bars.at(-1)?.target;

  function openDay(dayKey: DayKey): void {
    navigation.navigate('Tabs', { screen: 'Today', params: { dayKey } });
  }

  function describeBar({ dayKey, value, target }: (typeof bars)[number]): string {
    const targetText = target > 0 ? ` of ${formatInteger(target)}` : '';
    return `${formatLongDate(dayKey, todayKey)}: ${formatInteger(value)}${targetText} ${unitLabel}`;
  }

  return (
    // The negative margin gives a week's columns 44 points each on a 360-point screen.
    <View className="-mx-2.5 gap-1.5">
      <Typography variant="caption" color="foreground-muted" className="pr-2.5 text-right">
        {latestTarget
          ? `Target ${formatInteger(latestTarget)} ${unitLabel}`
          : `Highest ${formatInteger(Math.max(...bars.map(bar => bar.value)))} ${unitLabel}`}
      </Typography>
      <View className={clsx('h-28 flex-row', unit === 'month' && 'mx-2.5')}>
        <View className={clsx('absolute inset-0', unit === 'week' && 'mx-2.5')}>
          <TargetLine fractions={bars.map(({ target }) => target / maxValue)} />
        </View>
        {bars.map((bar, index) => (
          <DayBar
            // Keyed by position, so that bars animate from one period to the next.
            key={index}
            label={describeBar(bar)}
            fraction={bar.value / maxValue}
            color={getNutrientColor(nutrient)}
            isNarrow={unit === 'month'}
            isIncomplete={bar.dayKey === todayKey}
            onPress={bar.dayKey <= todayKey ? () => openDay(bar.dayKey) : undefined}
          />
        ))}
      </View>
      <AxisLabels days={days} unit={unit} />
    </View>
  );
}
