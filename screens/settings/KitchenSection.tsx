import { useNavigation } from '@react-navigation/native';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';

import { DividedList } from '../../components/DividedList';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useSettings } from '../../hooks/ledger/useSettings';
import { useUpdateSettings } from '../../hooks/ledger/useSettingsMutations';
import { RemindersRow } from '../reminders/RemindersRow';
import { KatoriSizeRow } from './KatoriSizeRow';
import { RegionRow } from './RegionRow';

export function KitchenSection(): ReactElement {
  const navigation = useNavigation();
  const settings = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();

  return (
    <Section title="Kitchen">
      <DividedList>
        <KatoriSizeRow />
        <RegionRow region={settings.region} onChange={region => updateSettings({ region })} />
        <RemindersRow />
        <ListRow
          title="My ingredients"
          leading={<IconTile icon={ShoppingBasket} />}
          hasChevron
          onPress={() => navigation.navigate('Ingredients')}
        />
      </DividedList>
    </Section>
  );
}
