import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import type { Batch } from '../../domain/entities/batch';
import { formatLineAmount } from '../../domain/lines/formatAmount';
import { getStandaloneFood } from '../../domain/meals/standaloneFood';
import { useFormats } from '../../hooks/useFormats';

interface FoodLinkProps {
  servingId: string;
  batch: Batch;
}

export function FoodLink({ servingId, batch }: FoodLinkProps): ReactElement {
  const navigation = useNavigation();
  const formats = useFormats();
  const { line } = getStandaloneFood(batch);
  return (
    <Card isFlush>
      <ListRow
        title="Change the food"
        subtitle={
          line
            ? `A portion is ${formatLineAmount(line, formats)}`
            : 'Typed in by you. Blank macros count as 0.'
        }
        leading={<Icon glyph={Pencil} />}
        hasChevron
        onPress={() => navigation.navigate('ChangeFood', { servingId })}
      />
    </Card>
  );
}
