import { format } from 'date-fns/format';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useDateTimePicker } from '../../components/useDateTimePicker';
import { getDayKey, getDayStart, shiftDayKey } from '../../domain/days';
import { useFormats } from '../../hooks/useFormats';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import type { ViewedDay } from './useViewedDay';

export function DayTitle({ dayKey, todayKey, selectDay }: ViewedDay): ReactElement {
  const { formatDayAndMonth, formatLongDate, formatRelativeDay } = useFormats();
  const { openPicker, pickerElement } = useDateTimePicker({
    mode: 'date',
    value: getDayStart(dayKey),
    onConfirm: date => selectDay(getDayKey(date)),
  });
  const dateText = formatLongDate(dayKey, todayKey);
  const isRecent = dayKey >= shiftDayKey(todayKey, -1);
  const title = isRecent
    ? formatRelativeDay(dayKey, todayKey)
    : format(getDayStart(dayKey), 'EEEE');

  return (
    <>
      <Touchable label={`Pick a date. Showing ${dateText}`} onPress={openPicker} className="shrink">
        <View className="flex-row items-center gap-1">
          <Typography
            variant="secondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            color="foreground-muted"
            className="shrink"
          >
            {isRecent ? dateText : formatDayAndMonth(dayKey, todayKey)}
          </Typography>
          <Icon glyph={ChevronDown} color="foreground-muted" size={15} />
        </View>
        <Typography variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {title}
        </Typography>
      </Touchable>
      {pickerElement}
    </>
  );
}
