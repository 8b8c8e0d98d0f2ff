import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceChip } from '../../components/ChoiceChip';
import { HorizontalScroller } from '../../components/HorizontalScroller';
import { MemberChip } from '../../components/MemberChip';
import { NoticeBanner } from '../../components/NoticeBanner';
import { useTodayKey } from '../../hooks/device/useTodayKey';
import { useActiveMembers, useAllMembers } from '../../hooks/ledger/useMembers';
import { useFormats } from '../../hooks/useFormats';
import type { LedgerViewProps } from './ledgerView';

export function LedgerFilterChips({ view, onChange }: LedgerViewProps): ReactElement {
  const { formatRelativeDay } = useFormats();
  const todayKey = useTodayKey();
  const activeMembers = useActiveMembers();
  const removedMembers = useAllMembers().filter(member => member.deletedAt !== null);

  return (
    <View className="gap-1 pb-1">
      <HorizontalScroller>
        <ChoiceChip
          label="Everyone"
          isSelected={view.memberId === undefined}
          onPress={() => onChange({ memberId: undefined })}
        />
        {[...activeMembers, null, ...removedMembers].map(member => {
          const memberId = member?.id ?? null;
          return (
            <MemberChip
              key={memberId ?? 'visitors'}
              member={member}
              isSelected={view.memberId === memberId}
              onPress={() => onChange({ memberId })}
            />
          );
        })}
      </HorizontalScroller>
      {view.lastDayKey && (
        <NoticeBanner
          tone="primary"
          icon={CalendarDays}
          message={`${formatRelativeDay(view.lastDayKey, todayKey)} and earlier`}
          action={{ label: 'Show latest', onPress: () => onChange({ lastDayKey: null }) }}
        />
      )}
    </View>
  );
}
