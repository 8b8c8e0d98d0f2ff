import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FooterPanel } from '../../components/FooterPanel';
import { MedicalNotice } from '../../components/MedicalNotice';
import type { DayKey } from '../../domain/days';
import type { StoredBatch } from '../../domain/entities/batch';
import { getBatchStatus, getRemainingKatoris } from '../../domain/portions';
import { useReopenBatch } from '../../hooks/ledger/useBatchActions';

const BUTTON_CLASSES = 'grow basis-36';

interface BatchFooterProps {
  batch: StoredBatch;
  /** The date being viewed, on which Log serving starts. */
  dayKey?: DayKey;
}

export function BatchFooter({ batch, dayKey }: BatchFooterProps): ReactElement {
  const navigation = useNavigation();
  const { mutate: reopenBatch } = useReopenBatch();
  const isOpen = getBatchStatus(batch) === 'open';
  const canReopen = !isOpen && getRemainingKatoris(batch) > 0;

  return (
    <FooterPanel>
      <View className="flex-row flex-wrap gap-2.5">
        {canReopen && (
          <Button
            label="Reopen"
            variant="secondary"
            onPress={() => reopenBatch(batch)}
            className={BUTTON_CLASSES}
          />
        )}
        <Button
          label="Cook again"
          icon={Repeat}
          variant={isOpen ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('BatchEditor', { sourceBatchId: batch.id })}
          className={BUTTON_CLASSES}
        />
        {isOpen && (
          <Button
            label="Log serving"
            onPress={() => navigation.navigate('LogServing', { batchId: batch.id, dayKey })}
            className={BUTTON_CLASSES}
          />
        )}
      </View>
      <MedicalNotice />
    </FooterPanel>
  );
}
