import { useSyncStatus } from '../../hooks/useBackup';
import { useFormats } from '../../hooks/useFormats';
import { useNow } from '../../hooks/useNow';
import { usePlusStatus } from '../../hooks/usePlus';
import { type BackupDescription, describeBackup, PAUSED_BACKUP } from './describeBackup';

const REFRESH_INTERVAL_MS = 30_000;

export function useBackupDescription(): BackupDescription {
  const syncStatus = useSyncStatus();
  const formats = useFormats();
  const now = useNow(REFRESH_INTERVAL_MS);
  return usePlusStatus() === 'active' ? describeBackup(syncStatus, now, formats) : PAUSED_BACKUP;
}
