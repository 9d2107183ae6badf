import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAppScope } from '@/contexts/ScopeContext';
import type { NotificationPermission } from '@/services/adapters/notifier';

/** `useReminderSchedule` keeps it current. */
export function useNotificationPermission(): UseQueryResult<NotificationPermission> {
  const { notifier } = useAppScope().adapters;
  return useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifier.getPermissionStatus(),
    gcTime: 0,
  });
}
