import { useNavigation } from '@react-navigation/native';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Soup from 'lucide-react-native/icons/soup';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import type { DayKey } from '../../domain/days';

interface MainActionsProps {
  dayKey: DayKey;
  memberId?: string;
}

export function MainActions({ dayKey, memberId }: MainActionsProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        label="Cook a pot"
        icon={CookingPot}
        onPress={() => navigation.navigate('BatchEditor', { dayKey })}
        className="grow"
      />
      <Button
        label="Log serving"
        icon={Soup}
        variant="secondary"
        onPress={() => navigation.navigate('LogServing', { dayKey, memberId })}
        className="grow"
      />
    </View>
  );
}
