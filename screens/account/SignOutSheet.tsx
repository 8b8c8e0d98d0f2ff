import CloudCheck from 'lucide-react-native/icons/cloud-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { NoticeBanner } from '../../components/NoticeBanner';
import { Typography } from '../../components/Typography';
import { useSyncStatus } from '../../hooks/useBackup';
import { useFormats } from '../../hooks/useFormats';
import { formatChangeCount } from '../backup/describeBackup';
import { LedgerChoiceSheet } from './LedgerChoiceSheet';

function BackupWarning(): ReactElement {
  const formats = useFormats();
  const { phase, pendingCount, rejectedCount } = useSyncStatus();
  const unsavedCount = pendingCount + rejectedCount;

  if (phase === 'backedUp' && unsavedCount === 0) {
    return <NoticeBanner tone="success" icon={CloudCheck} message="Everything is backed up." />;
  }
  const message =
    phase !== 'stopped' && unsavedCount > 0
      ? `${formatChangeCount(unsavedCount, formats)} ${unsavedCount === 1 ? 'isn’t' : 'aren’t'} backed up, and will be lost if you remove the ledger.`
      : 'Your ledger isn’t fully backed up. If you remove it, what is only on this phone is lost.';
  return <NoticeBanner icon={TriangleAlert} message={message} />;
}

interface SignOutSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function SignOutSheet(sheetProps: SignOutSheetProps): ReactElement {
  return (
    <LedgerChoiceSheet title="Sign out?" {...sheetProps}>
      <Typography color="foreground-muted">
        You can keep using your ledger here as a guest, or remove it from this phone. Your account
        stays as it is.
      </Typography>
      <BackupWarning />
    </LedgerChoiceSheet>
  );
}
