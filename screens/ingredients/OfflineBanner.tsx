import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { NoticeBanner } from '../../components/NoticeBanner';
import { useIsOnline } from '../../hooks/useIsOnline';

export function OfflineBanner(): ReactElement | null {
  return useIsOnline() ? null : (
    <View className="pb-2">
      <NoticeBanner icon={CloudOff} message="You’re offline. Search still works." />
    </View>
  );
}
