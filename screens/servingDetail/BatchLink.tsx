import { useNavigation } from '@react-navigation/native';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import type { ReactElement } from 'react';

import { describeBatchStatus } from '../../components/BatchStatusBadge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import type { StoredBatch } from '../../domain/entities/batch';
import { useFormats } from '../../hooks/useFormats';

export function BatchLink({ batch }: { batch: StoredBatch }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card isFlush>
      <ListRow
        title="See the pot"
        value={describeBatchStatus(batch, useFormats())}
        leading={<Icon glyph={CookingPot} />}
        hasChevron
        // `pop` returns to the batch's screen if this serving was opened from it.
        onPress={() => navigation.navigate('BatchDetail', { batchId: batch.id }, { pop: true })}
      />
    </Card>
  );
}
