import type { UseMutationResult } from '@tanstack/react-query';

import { useApi } from '@/api';
import type { Notification } from '@/api/types';
import { useWrite } from '@/sync';

/** Takes the notification's id. */
export function useMarkRead(): UseMutationResult<Notification, Error, string> {
  const api = useApi();
  return useWrite({
    mutationFn: (id: string) =>
      api.patch('/notifications/{id}', { path: { id }, body: { read: true } }),
    getChanges: (notification) => ({ notifications: [notification] }),
  });
}

/** Takes the notifications that are unread. */
export function useMarkAllRead(): UseMutationResult<unknown, Error, readonly Notification[]> {
  const api = useApi();
  return useWrite<unknown, readonly Notification[]>({
    mutationFn: () => api.post('/notifications/read-all'),
    getChanges: (_result, unread) => ({
      notifications: unread.map((notification) => ({ ...notification, read: true })),
    }),
  });
}
