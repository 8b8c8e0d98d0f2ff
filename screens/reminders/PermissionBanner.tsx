import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { NoticeBanner } from '../../components/NoticeBanner';
import { useServices } from '../../contexts/ServicesContext';
import {
  useNotificationPermission,
  useRequestNotifications,
} from '../../hooks/device/useNotificationPermission';

export function PermissionBanner(): ReactElement | null {
  const { notifications } = useServices();
  const permission = useNotificationPermission();
  const requestNotifications = useRequestNotifications();
  if (permission === undefined || permission === 'granted') {
    return null;
  }
  return (
    <NoticeBanner
      icon={BellOff}
      message="Notifications are off, so reminders can’t ring on this phone."
      action={
        permission === 'denied'
          ? { label: 'Open settings', onPress: () => notifications.openSystemSettings() }
          : { label: 'Allow', onPress: requestNotifications }
      }
    />
  );
}
