import { useEffect, useSyncExternalStore } from 'react';

import { createListenerSet } from '../services/listenerSet';

const listeners = createListenerSet();
let openSheetCount = 0;

function changeOpenSheetCount(difference: number): void {
  openSheetCount += difference;
  listeners.notify();
}

/** Counts the caller as an open sheet while it is mounted. */
export function useRegisterOpenSheet(): void {
  useEffect(() => {
    changeOpenSheetCount(1);
    return () => changeOpenSheetCount(-1);
  }, []);
}

/** For prompts that the user did not ask for, which must not cover a sheet's form. */
export function useIsAnySheetOpen(): boolean {
  return useSyncExternalStore(listeners.subscribe, () => openSheetCount > 0);
}
