import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { listMemberIntakes } from '../../domain/ledger/memberIntake';
import { useDayOverview } from '../../hooks/ledger/useDayOverview';
import { useActiveMembers } from '../../hooks/ledger/useMembers';
import type { TabRouteProps } from '../../navigation/routes';
import { DayContent } from './DayContent';
import { DayStrip } from './DayStrip';
import { DayTitle } from './DayTitle';
import { MemberCards } from './MemberCards';
import { MemberSwitcher } from './MemberSwitcher';
import { useMemberPager } from './useMemberPager';
import { useViewedDay } from './useViewedDay';

export function TodayScreen(routeProps: TabRouteProps<'Today'>): ReactElement {
  const viewedDay = useViewedDay(routeProps);
  const members = useActiveMembers();
  const pager = useMemberPager(members.length);
  const query = useDayOverview(viewedDay.dayKey);
  const intakes = query.data
    ? listMemberIntakes(members, query.data.servings, query.data.dayKey)
    : [];

  return (
    <Screen
      hasTabBar
      header={
        <View className="flex-row items-center gap-3 px-page pb-1 pt-2">
          <DayTitle {...viewedDay} />
          {intakes.length > 1 && (
            <MemberSwitcher
              intakes={intakes}
              selectedIndex={pager.selectedIndex}
              onSelect={pager.selectMember}
            />
          )}
        </View>
      }
    >
      <DayStrip {...viewedDay} />
      <QueryContent query={query}>
        {overview => (
          <>
            <MemberCards
              intakes={intakes}
              isToday={overview.dayKey === viewedDay.todayKey}
              pager={pager}
            />
            <DayContent
              memberId={members[pager.selectedIndex]?.id}
              overview={overview}
              todayKey={viewedDay.todayKey}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
