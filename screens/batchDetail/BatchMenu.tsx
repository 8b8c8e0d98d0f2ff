import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Soup from 'lucide-react-native/icons/soup';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { ActionMenuSheet, type MenuAction } from '../../components/ActionMenuSheet';
import { IconButton } from '../../components/IconButton';
import { YieldCorrectionSheet } from '../../components/YieldCorrectionSheet';
import type { StoredBatch } from '../../domain/entities/batch';
import { getBatchStatus, getServedKatoris } from '../../domain/portions';
import { useCloseBatch } from '../../hooks/ledger/useBatchActions';
import { DeleteBatchSheet } from './DeleteBatchSheet';

export function BatchMenu({ batch }: { batch: StoredBatch }): ReactElement {
  const navigation = useNavigation();
  const closeBatch = useCloseBatch();
  const [openSheet, setOpenSheet] = useState<'menu' | 'yield' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const closeActions: MenuAction[] = [
    {
      label: 'Mark finished',
      description: 'The rest was eaten, but not logged',
      icon: Check,
      onPress: () => closeBatch(batch, 'finished'),
    },
    {
      label: 'Mark discarded',
      description: 'The rest was thrown away',
      icon: Ban,
      onPress: () => closeBatch(batch, 'discarded'),
    },
  ];
  const actions: MenuAction[] = [
    {
      label: 'Edit',
      description: 'Name, ingredients, time or note',
      icon: Pencil,
      onPress: () => navigation.navigate('BatchEditor', { batchId: batch.id }),
    },
    {
      label: 'Correct the yield',
      description: 'It made more or less than you thought',
      icon: Soup,
      onPress: () => setOpenSheet('yield'),
    },
    ...(getBatchStatus(batch) === 'open' ? closeActions : []),
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => setOpenSheet('delete') },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label="More actions" onPress={() => setOpenSheet('menu')} />
      <ActionMenuSheet
        isOpen={openSheet === 'menu'}
        title={batch.dishName}
        actions={actions}
        onClose={closeSheet}
      />
      {openSheet === 'yield' && (
        <YieldCorrectionSheet
          batch={batch}
          suggestedYield={Math.max(batch.yieldKatori, getServedKatoris(batch))}
          onClose={closeSheet}
        />
      )}
      <DeleteBatchSheet isOpen={openSheet === 'delete'} batch={batch} onClose={closeSheet} />
    </>
  );
}
