import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useServices, type NotificationPermission } from '@/services';

const QUERY_KEY = ['notificationPermission'];

interface NotificationPermissionState {
  /** Undefined while it is being read. */
  permission: NotificationPermission | undefined;
  requestPermission(): Promise<void>;
}

export function useNotificationPermission(): NotificationPermissionState {
  const { foreground, systemNotifications } = useServices();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: systemNotifications.getPermission,
  });

  // The user may have changed it in the system settings.
  useEffect(() => foreground.subscribe(() => void refetch()), [foreground, refetch]);

  const requestPermission = useCallback(async () => {
    queryClient.setQueryData(QUERY_KEY, await systemNotifications.requestPermission());
  }, [queryClient, systemNotifications]);

  return { permission, requestPermission };
}
