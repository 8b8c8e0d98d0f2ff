import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { DividedList } from '../../components/DividedList';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';

export function DataSection(): ReactElement {
  const navigation = useNavigation();

  return (
    <Section title="Your data">
      <DividedList>
        <ListRow
          title="Export"
          leading={<IconTile icon={Share} />}
          hasChevron
          onPress={() => navigation.navigate('Export')}
        />
      </DividedList>
    </Section>
  );
}
