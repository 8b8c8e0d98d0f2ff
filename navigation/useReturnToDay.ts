import { useNavigation } from '@react-navigation/native';

import { getDayKey } from '../domain/days';

/** Returns a function that closes the stack's screens and opens Today on the date of `time`. */
export function useReturnToDay(): (time: number) => void {
  const navigation = useNavigation();
  return time => {
    const dayKey = getDayKey(time);
    const params = { dayKey: dayKey === getDayKey(Date.now()) ? undefined : dayKey };
    navigation.navigate('Tabs', { screen: 'Today', params }, { pop: true });
  };
}
