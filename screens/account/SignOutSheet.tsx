import CloudCheck from 'lucide-react-native/icons/cloud-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { NoticeBanner } from '../../components/NoticeBanner';
import { Typography } from '../../components/Typography';
import type { Formats } from '../../domain/formats';
import { useSyncStatus } from '../../hooks/account/useBackup';
import { useFormats } from '../../hooks/useFormats';
import type { SyncStatus } from '../../services/sync/syncStatus';
import { formatChangeCount } from '../backup/describeBackup';
import { LedgerChoiceSheet } from './LedgerChoiceSheet';

/** Returns null if the backup is known to be complete. */
function describeBackupGap(status: SyncStatus, formats: Formats): string | null {
  const changeCount = status.pendingCount + status.rejectedCount;
  if (changeCount > 0) {
    const verb = changeCount === 1 ? 'isn’t' : 'aren’t';
    return `${formatChangeCount(changeCount, formats)} ${verb} backed up.`;
  }
  switch (status.phase) {
    case 'backedUp':
      return null;
    case 'stopped':
    case 'needsMergeChoice':
      return 'This ledger isn’t being backed up.';
    default:
      return 'We can’t check your backup right now.';
  }
}

function BackupWarning(): ReactElement {
  const gap = describeBackupGap(useSyncStatus(), useFormats());
  return gap ? (
    <NoticeBanner
      icon={TriangleAlert}
      message={`${gap} If you remove the ledger, whatever is only on this phone is lost.`}
    />
  ) : (
    <NoticeBanner tone="success" icon={CloudCheck} message="Everything is backed up." />
  );
}

interface SignOutSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function SignOutSheet(sheetProps: SignOutSheetProps): ReactElement {
  return (
    <LedgerChoiceSheet title="Sign out?" {...sheetProps}>
      <Typography color="foreground-muted">
        Sign out and carry on as a guest, or sign out and remove the ledger from this phone.
      </Typography>
      <BackupWarning />
    </LedgerChoiceSheet>
  );
}
