import { useNavigation } from '@react-navigation/native';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';

export function IngredientsRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title="My ingredients"
      leading={<IconTile icon={ShoppingBasket} />}
      hasChevron
      onPress={() => navigation.navigate('Ingredients')}
    />
  );
}
