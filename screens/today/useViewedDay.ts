import { useEffect, useRef } from 'react';

import type { DayKey } from '../../domain/days';
import { useTodayKey } from '../../hooks/device/useTodayKey';
import type { TabRouteProps } from '../../navigation/routes';

export interface ViewedDay {
  dayKey: DayKey;
  todayKey: DayKey;
  selectDay: (dayKey: DayKey) => void;
}

/** The day lives in the route, so other screens can open one. A new date resets it to today. */
export function useViewedDay({ navigation, route }: TabRouteProps<'Today'>): ViewedDay {
  const todayKey = useTodayKey();
  const previousTodayKey = useRef(todayKey);

  useEffect(() => {
    if (previousTodayKey.current !== todayKey) {
      previousTodayKey.current = todayKey;
      navigation.setParams({ dayKey: undefined });
    }
  }, [navigation, todayKey]);

  return {
    dayKey: route.params?.dayKey ?? todayKey,
    todayKey,
    selectDay: dayKey => navigation.setParams({ dayKey: dayKey < todayKey ? dayKey : undefined }),
  };
}
