import { clsx } from 'clsx';
import { format } from 'date-fns/format';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LinkButton } from '../../components/LinkButton';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { type DayKey, getDayStart, listWeekDayKeys, shiftDayKey } from '../../domain/days';
import { useFormats } from '../../hooks/useFormats';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import type { ViewedDay } from './useViewedDay';

const DAY_COUNT = 7;

/** Ends on today rather than on Sunday, so that yesterday is one press away on a Monday too. */
function listRecentDayKeys(todayKey: DayKey): DayKey[] {
  return Array.from({ length: DAY_COUNT }, (_, index) =>
    shiftDayKey(todayKey, index + 1 - DAY_COUNT),
  );
}

export function DayStrip({ dayKey, todayKey, selectDay }: ViewedDay): ReactElement {
  const { formatLongDate } = useFormats();
  const recentDayKeys = listRecentDayKeys(todayKey);
  const dayKeys = recentDayKeys.includes(dayKey) ? recentDayKeys : listWeekDayKeys(dayKey);

  return (
    <View>
      <View role="radiogroup" aria-label="Day" className="flex-row justify-between">
        {dayKeys.map(key => {
          const isSelected = key === dayKey;
          const day = getDayStart(key);
          const unselectedColor = key === todayKey ? 'primary' : 'foreground';
          return (
            <Touchable
              key={key}
              role="radio"
              label={formatLongDate(key, todayKey)}
              aria-checked={isSelected}
              onPress={() => selectDay(key)}
              className={clsx('items-center rounded-field py-1', isSelected && 'bg-foreground')}
            >
              <Typography
                variant="caption"
                color={isSelected ? 'background' : 'foreground-muted'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                className="pt-0.5"
              >
                {format(day, 'EEEEE')}
              </Typography>
              <Typography
                variant="bodyBold"
                color={isSelected ? 'background' : unselectedColor}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {day.getDate()}
              </Typography>
            </Touchable>
          );
        })}
      </View>
      {!dayKeys.includes(todayKey) && (
        <LinkButton
          label="Back to today"
          icon={Undo2}
          onPress={() => selectDay(todayKey)}
          className="-mb-2"
        />
      )}
    </View>
  );
}
