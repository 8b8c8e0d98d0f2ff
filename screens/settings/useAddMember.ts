import { useNavigation } from '@react-navigation/native';

/** Returns the press handler of every "Add member" control. */
export function useAddMember(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('MemberEditor');
}
