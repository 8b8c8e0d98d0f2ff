import CookingPot from 'lucide-react-native/icons/cooking-pot';
import FileBraces from 'lucide-react-native/icons/file-braces';
import Soup from 'lucide-react-native/icons/soup';
import type { ReactElement } from 'react';

import { DividedList } from '../../components/DividedList';
import { NoticeBanner } from '../../components/NoticeBanner';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TitleBar } from '../../components/TitleBar';
import { Typography } from '../../components/Typography';
import { useShareExport } from '../../hooks/ledger/useShareExport';
import { ExportOptionRow } from './ExportOptionRow';
import { ServerArchiveSection } from './ServerArchiveSection';

const EXPORT_OPTIONS = [
  {
    type: 'servings',
    icon: Soup,
    title: 'Servings',
    subtitle: 'Who ate what · CSV spreadsheet',
  },
  {
    type: 'batches',
    icon: CookingPot,
    title: 'Pots',
    subtitle: 'What you cooked · CSV spreadsheet',
  },
  {
    type: 'ledger',
    icon: FileBraces,
    title: 'Everything',
    subtitle: 'The whole ledger · JSON file',
  },
] as const;

export function ExportScreen(): ReactElement {
  const { mutate: shareExport, variables: activeType, isPending, isError } = useShareExport();

  return (
    <Screen header={<TitleBar title="Export" />}>
      {isError && (
        <NoticeBanner
          tone="danger"
          message="Couldn’t make the file. Check that your phone has free storage, then try again."
        />
      )}
      <Section title="From this phone">
        <DividedList>
          {EXPORT_OPTIONS.map(({ type, ...rowProps }) => (
            <ExportOptionRow
              key={type}
              {...rowProps}
              isPending={isPending && activeType === type}
              onPress={() => shareExport(type)}
            />
          ))}
        </DividedList>
        <Typography variant="secondary" color="foreground-muted">
          These work offline. The file goes only where you send it.
        </Typography>
      </Section>
      <ServerArchiveSection />
    </Screen>
  );
}
