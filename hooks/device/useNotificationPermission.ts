import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../contexts/ServicesContext';
import type { NotificationPermission } from '../../services/notifications';
import { cacheKeys } from '../cacheKeys';
import { useForegroundEffect } from './useForegroundEffect';

/** Reads again on foreground, because the user changes it in the system settings. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifications } = useServices();
  const { data, refetch } = useQuery({
    queryKey: cacheKeys.notificationPermission,
    queryFn: () => notifications.getPermission(),
  });
  useForegroundEffect(refetch);
  return data;
}

/** Returns a function that asks for permission and resolves to whether it is granted. */
export function useRequestNotifications(): () => Promise<boolean> {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  return async () => {
    const permission = await notifications.requestPermission();
    queryClient.setQueryData(cacheKeys.notificationPermission, permission);
    return permission === 'granted';
  };
}
