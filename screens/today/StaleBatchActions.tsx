import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LinkButton } from '../../components/LinkButton';
import type { ClosedStatus } from '../../domain/entities/batch';

interface StaleBatchActionsProps {
  dishName: string;
  onClose: (status: ClosedStatus) => void;
}

export function StaleBatchActions({ dishName, onClose }: StaleBatchActionsProps): ReactElement {
  return (
    <View className="mb-3 flex-row flex-wrap rounded-field bg-background">
      <LinkButton
        label="Mark finished"
        accessibilityLabel={`Mark finished: ${dishName}`}
        icon={Check}
        color="foreground"
        onPress={() => onClose('finished')}
        className="grow"
      />
      <LinkButton
        label="Mark discarded"
        accessibilityLabel={`Mark discarded: ${dishName}`}
        icon={Trash}
        color="foreground"
        onPress={() => onClose('discarded')}
        className="grow"
      />
    </View>
  );
}
