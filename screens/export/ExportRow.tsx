import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';

/** The row in Settings. */
export function ExportRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title="Export"
      leading={<IconTile icon={Share} />}
      hasChevron
      onPress={() => navigation.navigate('Export')}
    />
  );
}
