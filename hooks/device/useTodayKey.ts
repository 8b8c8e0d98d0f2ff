import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getDayKey, getDayRange, type DayKey } from '../../domain/days';

function getTodayKey(): DayKey {
  return getDayKey(Date.now());
}

/** Timers stop in the background, so a return to the foreground also counts as a change. */
function subscribeToDayChanges(listener: () => void): () => void {
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;
  function scheduleMidnightTimer(): void {
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(handleChange, getDayRange(getTodayKey()).end - Date.now());
  }
  function handleChange(): void {
    scheduleMidnightTimer();
    listener();
  }

  scheduleMidnightTimer();
  const subscription = AppState.addEventListener('change', handleChange);
  return () => {
    clearTimeout(midnightTimer);
    subscription.remove();
  };
}

export function useTodayKey(): DayKey {
  return useSyncExternalStore(subscribeToDayChanges, getTodayKey);
}
