import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';

import { DividedList } from '../../components/DividedList';
import { NoticeBanner } from '../../components/NoticeBanner';
import { Section } from '../../components/Section';
import { useAccount } from '../../hooks/account/useAccount';
import { useShareServerArchive } from '../../hooks/account/useBackup';
import { describeRequestError } from '../../services/messages/requestErrors';
import { ExportOptionRow } from './ExportOptionRow';

/** The server holds nothing of a guest's, so a guest sees no section. */
export function ServerArchiveSection(): ReactElement | null {
  const account = useAccount();
  const { mutate: shareArchive, isPending, error } = useShareServerArchive();
  if (!account) {
    return null;
  }

  return (
    <Section title="From your account">
      <DividedList>
        <ExportOptionRow
          icon={CloudDownload}
          title="Account archive"
          subtitle="All that our server holds for you (ZIP)"
          isPending={isPending}
          onPress={() => shareArchive()}
        />
      </DividedList>
      {error && <NoticeBanner tone="danger" message={describeRequestError(error)} />}
    </Section>
  );
}
