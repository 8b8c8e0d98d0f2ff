import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { NoticeBanner } from '../../components/NoticeBanner';
import { useSyncStatus } from '../../hooks/account/useBackup';
import { useIsOnline } from '../../hooks/device/useIsOnline';

export function OfflineBanner(): ReactElement | null {
  const isOnline = useIsOnline();
  const isSyncFailing = useSyncStatus().phase === 'failed';
  if (isOnline && !isSyncFailing) {
    return null;
  }

  const cause = isOnline ? 'Sync isn’t working right now.' : 'You’re offline.';
  return (
    <View className="pb-2">
      <NoticeBanner icon={CloudOff} message={`${cause} Search still works.`} />
    </View>
  );
}
