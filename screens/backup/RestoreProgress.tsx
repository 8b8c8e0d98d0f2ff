import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '../../components/ProgressBar';
import { Typography } from '../../components/Typography';
import { useFormats } from '../../hooks/useFormats';
import type { SyncStatus } from '../../services/sync/syncStatus';

interface RestoreProgressProps {
  /** Null until the size of the backup is known. */
  progress: SyncStatus['restoreProgress'];
}

export function RestoreProgress({ progress }: RestoreProgressProps): ReactElement {
  const { formatInteger } = useFormats();
  const fraction = progress ? progress.restoredRowCount / Math.max(progress.totalRowCount, 1) : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Restore progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      className="w-full max-w-72 items-center gap-2 self-center"
    >
      <ProgressBar fraction={fraction} />
      <Typography variant="secondaryStrong" color="foreground-muted">
        {progress
          ? `${formatInteger(progress.restoredRowCount)} of ${formatInteger(progress.totalRowCount)} entries`
          : 'Connecting…'}
      </Typography>
    </View>
  );
}
