import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { LinkButton } from '../../components/LinkButton';
import { TabTitle } from '../../components/TabTitle';
import { TextField } from '../../components/TextField';
import { useDateTimePicker } from '../../components/useDateTimePicker';
import { getDayKey, getDayStart } from '../../domain/days';
import { limits } from '../../domain/limits';
import { useTodayKey } from '../../hooks/device/useTodayKey';
import type { LedgerViewProps } from './ledgerView';

function SearchBar({ view, onChange }: LedgerViewProps): ReactElement {
  return (
    <View className="min-h-16 flex-row items-center gap-3 px-page pb-1 pt-2">
      <TextField
        label="Search by dish"
        placeholder="Search by dish"
        isLabelHidden
        icon={Search}
        autoFocus
        autoCorrect={false}
        returnKeyType="search"
        maxLength={limits.dishNameLength}
        value={view.dishQuery ?? ''}
        onChangeText={dishQuery => onChange({ dishQuery })}
        className="flex-1"
      />
      <LinkButton label="Cancel" onPress={() => onChange({ dishQuery: null })} />
    </View>
  );
}

function DateJumpButton({ view, onChange }: LedgerViewProps): ReactElement {
  const todayKey = useTodayKey();
  const { openPicker, pickerElement } = useDateTimePicker({
    mode: 'date',
    value: getDayStart(view.lastDayKey ?? todayKey),
    onConfirm: jumpToDate,
  });

  function jumpToDate(date: Date): void {
    const dayKey = getDayKey(date);
    onChange({ lastDayKey: dayKey < todayKey ? dayKey : null });
  }

  return (
    <>
      <IconButton icon={CalendarDays} label="Jump to a date" onPress={openPicker} />
      {pickerElement}
    </>
  );
}

export function LedgerTitle({ view, onChange }: LedgerViewProps): ReactElement {
  if (view.dishQuery !== null) {
    return <SearchBar view={view} onChange={onChange} />;
  }
  return (
    <TabTitle
      title="Ledger"
      trailing={
        <View className="flex-row gap-2">
          <DateJumpButton view={view} onChange={onChange} />
          <IconButton icon={Search} label="Search" onPress={() => onChange({ dishQuery: '' })} />
        </View>
      }
    />
  );
}
