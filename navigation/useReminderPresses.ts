import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../contexts/ServicesContext';

/** Opens Log serving on top of whatever is showing when the user presses a reminder. */
export function useReminderPresses(): void {
  const navigation = useNavigation();
  const { notifications } = useServices();
  useEffect(
    () => notifications.subscribeToPresses(() => navigation.navigate('LogServing')),
    [navigation, notifications],
  );
}
