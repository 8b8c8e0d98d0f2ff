import Apple from 'lucide-react-native/icons/apple';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyMessage } from '../../components/EmptyMessage';

interface NoOpenBatchesProps {
  onCook: () => void;
  onLogStandalone: () => void;
}

export function NoOpenBatches({ onCook, onLogStandalone }: NoOpenBatchesProps): ReactElement {
  return (
    <>
      <View className="grow justify-center">
        <EmptyMessage
          title="No pots to serve from"
          message="Add what you cooked, or log a fruit, a snack or a meal out."
        />
      </View>
      <Button label="Cook a pot" icon={CookingPot} onPress={onCook} />
      <Button
        label="Something not from a pot"
        icon={Apple}
        variant="secondary"
        onPress={onLogStandalone}
      />
    </>
  );
}
