import { useSyncStatus } from '../../hooks/account/useBackup';
import { usePlusStatus } from '../../hooks/account/usePlus';
import { useNow } from '../../hooks/device/useNow';
import { useFormats } from '../../hooks/useFormats';
import { type BackupDescription, describeBackup, PAUSED_BACKUP } from './describeBackup';

const REFRESH_INTERVAL_MS = 30_000;

export function useBackupDescription(): BackupDescription {
  const syncStatus = useSyncStatus();
  const formats = useFormats();
  const now = useNow(REFRESH_INTERVAL_MS);
  return usePlusStatus() === 'active' ? describeBackup(syncStatus, now, formats) : PAUSED_BACKUP;
}
