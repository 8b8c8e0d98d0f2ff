import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactElement, useState } from 'react';

import { useTodayKey } from '../hooks/device/useTodayKey';
import { useFormats } from '../hooks/useFormats';
import { Card } from './Card';
import { DateTimeSheet } from './DateTimeSheet';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface DateTimeRowProps {
  label: string;
  /** Unix time in milliseconds. */
  value: number;
  onChange: (value: number) => void;
  /** `inline` is a line of muted text for use under a title. */
  variant?: 'card' | 'inline';
}

export const DateTimeRow = memo(function DateTimeRowView({
  label,
  value,
  onChange,
  variant = 'card',
}: DateTimeRowProps): ReactElement {
  const valueText = useFormats().formatDayAndTime(value, useTodayKey());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);

  return (
    <>
      {variant === 'card' ? (
        <Card isFlush>
          <ListRow
            title={label}
            value={valueText}
            leading={<Icon glyph={Clock} />}
            hasChevron
            onPress={openSheet}
          />
        </Card>
      ) : (
        <Touchable
          label={`${label}, ${valueText}`}
          onPress={openSheet}
          className="flex-row items-center gap-1.5 self-start"
        >
          <Icon glyph={Clock} color="foreground-muted" size={15} />
          <Typography variant="secondary" color="foreground-muted" className="shrink">
            {valueText}
          </Typography>
          <Icon glyph={ChevronDown} color="foreground-muted" size={15} />
        </Touchable>
      )}
      <DateTimeSheet
        isOpen={isSheetOpen}
        title={label}
        value={value}
        onChange={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
});
