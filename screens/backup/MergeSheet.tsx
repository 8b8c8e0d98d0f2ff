import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Eraser from 'lucide-react-native/icons/eraser';
import Merge from 'lucide-react-native/icons/merge';
import { type ReactElement, useState } from 'react';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { DividedList } from '../../components/DividedList';
import { FieldError } from '../../components/FieldError';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Typography } from '../../components/Typography';
import { pluralizeNoun } from '../../domain/formats';
import { useResolveMerge, useSyncStatus } from '../../hooks/account/useBackup';
import { useFormats } from '../../hooks/useFormats';
import { describeRequestError } from '../../services/messages/requestErrors';

const WITH_BACKUP = {
  title: 'This account has a backup',
  combine: {
    icon: Merge,
    title: 'Combine both',
    subtitle: 'Keeps everything. Someone entered in both shows twice until you remove one.',
  },
  useBackup: {
    icon: CloudDownload,
    title: 'Use the backup',
    subtitle: 'Replaces this phone’s ledger and settings.',
  },
};

const WITHOUT_BACKUP = {
  title: 'Back up this phone’s ledger?',
  combine: { icon: CloudUpload, title: 'Back it up', subtitle: 'Uploads it to this account.' },
  useBackup: { icon: Eraser, title: 'Start empty', subtitle: 'Erases it from this phone.' },
};

interface MergeSheetProps {
  isOpen: boolean;
  /** Leaves the question unanswered. */
  onClose: () => void;
}

export function MergeSheet({ isOpen, onClose }: MergeSheetProps): ReactElement | null {
  const { mergeQuestion } = useSyncStatus();
  const { formatInteger } = useFormats();
  const merge = useResolveMerge();
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);
  if (!mergeQuestion) {
    return null;
  }

  const { backup, isBackupEmpty } = mergeQuestion;
  const { title, combine, useBackup } = isBackupEmpty ? WITHOUT_BACKUP : WITH_BACKUP;
  const errorMessage = merge.error && describeRequestError(merge.error);
  const formatTotal = (count: number, noun: string): string =>
    `${formatInteger(count)} ${pluralizeNoun(count, noun)}`;

  if (isConfirmingErase) {
    return (
      <ConfirmationSheet
        isOpen={isOpen}
        isDestructive
        title="Erase this phone’s ledger?"
        message="Pots, servings and members that are only on this phone will be lost. This can’t be undone."
        confirmLabel={`Erase and ${useBackup.title.toLowerCase()}`}
        cancelLabel="Go back"
        isPending={merge.isPending}
        error={errorMessage}
        onConfirm={() => merge.mutate('useBackup')}
        onClose={() => setIsConfirmingErase(false)}
      />
    );
  }
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <Typography color="foreground-muted">
        {isBackupEmpty
          ? 'It was last synced with a different account. Nothing is uploaded until you choose.'
          : `It holds ${formatTotal(backup.memberCount, 'member')}, ${formatTotal(backup.batchCount, 'pot')} and ${formatTotal(backup.servingCount, 'serving')}. This phone has entries of its own.`}
      </Typography>
      <DividedList>
        <ListRow
          {...combine}
          leading={<IconTile icon={combine.icon} tone="primary" size="regular" />}
          hasChevron
          onPress={() => merge.mutate('combine')}
        />
        <ListRow
          {...useBackup}
          leading={<IconTile icon={useBackup.icon} size="regular" />}
          hasChevron
          onPress={() => setIsConfirmingErase(true)}
        />
      </DividedList>
      <FieldError message={errorMessage} />
    </Sheet>
  );
}
