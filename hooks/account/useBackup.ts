import { useSyncExternalStore } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import { downloadArchive } from '../../services/api/archiveApi';
import type { MergeChoice, SyncStatus } from '../../services/sync/syncStatus';
import { type SessionMutation, useSessionMutation } from './useSessionMutation';

export function useSyncStatus(): SyncStatus {
  const { syncEngine } = useSession();
  return useSyncExternalStore(syncEngine.subscribe, syncEngine.getStatus);
}

/** Never fails: the outcome arrives through `useSyncStatus`. */
export function useSyncNow(): SessionMutation {
  return useSessionMutation(session => session.syncEngine.syncNow());
}

export function useResolveMerge(): SessionMutation<MergeChoice> {
  return useSessionMutation((session, choice) => session.resolveMerge(choice));
}

/** Leaves the restore screen. A running restore continues in the background. */
export function useLeaveRestore(): SessionMutation {
  return useSessionMutation(session =>
    session.store.updateState(() => ({ isRestorePending: false })),
  );
}

export function useShareServerArchive(): SessionMutation {
  const { fileSharing } = useServices();
  return useSessionMutation(async session =>
    fileSharing.shareFile(await downloadArchive(session.httpClient)),
  );
}
