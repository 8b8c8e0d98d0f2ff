import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Merge from 'lucide-react-native/icons/merge';
import Pause from 'lucide-react-native/icons/pause';

import type { IconGlyph } from '../../components/Icon';
import type { Tone } from '../../components/tones';
import { getDayKey } from '../../domain/days';
import { formatCount, pluralizeNoun, type Formats } from '../../domain/formats';
import type { SyncStatus } from '../../services/sync/syncStatus';

const MINUTE_MS = 60_000;

export interface BackupDescription {
  icon: IconGlyph;
  tone: Tone;
  /** One short line. */
  summary: string;
  explanation: string;
}

export const PAUSED_BACKUP: BackupDescription = {
  icon: Pause,
  tone: 'warning',
  summary: 'Backup paused',
  explanation:
    'Plus has ended. Your ledger is safe on this phone, and backup resumes if you renew.',
};

export function formatChangeCount(changeCount: number, formats: Formats): string {
  return `${formats.formatInteger(changeCount)} ${pluralizeNoun(changeCount, 'change')}`;
}

function describeSyncTime(time: number, now: number, formats: Formats): string {
  const minuteCount = Math.floor((now - time) / MINUTE_MS);
  if (minuteCount < 1) {
    return 'just now';
  }
  if (minuteCount < 60) {
    return `${formatCount(minuteCount, 'minute')} ago`;
  }
  const dayKey = getDayKey(time);
  return dayKey === getDayKey(now)
    ? `at ${formats.formatTime(time)}`
    : `on ${formats.formatShortDate(dayKey)}`;
}

/** Words the sync status of an account that has Plus. */
export function describeBackup(
  status: SyncStatus,
  now: number,
  formats: Formats,
): BackupDescription {
  const { phase, pendingCount, rejectedCount, lastSyncedAt } = status;
  const waitingSuffix =
    pendingCount > 0 ? ` · ${formatChangeCount(pendingCount, formats)} waiting` : '';

  switch (phase) {
    case 'backedUp':
      return rejectedCount > 0
        ? {
            icon: CloudAlert,
            tone: 'warning',
            summary: `${formatChangeCount(rejectedCount, formats)} not backed up`,
            explanation:
              'Everything else is backed up. What we couldn’t accept stays on this phone, and is tried again when you next edit it.',
          }
        : {
            icon: CloudCheck,
            tone: 'solid',
            summary: `Backed up ${describeSyncTime(lastSyncedAt ?? now, now, formats)}`,
            explanation: 'Each change is backed up by itself, and shows on your other phones.',
          };
    case 'stopped':
    case 'syncing':
      return {
        icon: CloudUpload,
        tone: 'solid',
        summary: 'Syncing…',
        explanation: 'You can keep using Degchi meanwhile.',
      };
    case 'restoring':
      return {
        icon: CloudDownload,
        tone: 'solid',
        summary: 'Restoring your ledger…',
        explanation: 'If you close Degchi, it carries on from here next time.',
      };
    case 'offline':
      return {
        icon: CloudOff,
        tone: 'warning',
        summary: `Offline${waitingSuffix}`,
        explanation: 'Everything is saved on this phone, and syncs when you’re back online.',
      };
    case 'failed':
      return {
        icon: CloudAlert,
        tone: 'danger',
        summary: `Couldn’t sync${waitingSuffix}`,
        explanation: 'Everything is saved on this phone. Degchi keeps trying by itself.',
      };
    case 'needsMergeChoice':
      return {
        icon: Merge,
        tone: 'warning',
        summary: 'Backup needs your answer',
        explanation: 'Nothing is uploaded until you choose what happens to this phone’s ledger.',
      };
    case 'paused':
      return PAUSED_BACKUP;
  }
}
