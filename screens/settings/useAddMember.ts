import { useNavigation } from '@react-navigation/native';

import { showToast } from '../../components/toast';
import { MEMBER_LIMITS } from '../../domain/entitlement';
import { usePlusStatus } from '../../hooks/account/usePlus';
import { useActiveMembers } from '../../hooks/ledger/useMembers';

/** Returns the press handler of every "Add member" control. It enforces the plan's limit. */
export function useAddMember(): () => void {
  const navigation = useNavigation();
  const memberCount = useActiveMembers().length;
  const hasPlus = usePlusStatus() === 'active';

  return () => {
    if (memberCount < MEMBER_LIMITS[hasPlus ? 'plus' : 'free']) {
      navigation.navigate('MemberEditor');
    } else if (hasPlus) {
      showToast({
        tone: 'danger',
        message: `Plus has room for ${MEMBER_LIMITS.plus} members. Remove one to add another.`,
      });
    } else {
      navigation.navigate('Upgrade');
    }
  };
}
