import { useEffect, useSyncExternalStore } from 'react';

const listeners = new Set<() => void>();
let openSheetCount = 0;

function changeOpenSheetCount(difference: number): void {
  openSheetCount += difference;
  listeners.forEach(listener => listener());
}

function subscribeToSheets(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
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
  return useSyncExternalStore(subscribeToSheets, () => openSheetCount > 0);
}
