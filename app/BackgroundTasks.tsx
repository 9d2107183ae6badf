import { useChatQueue } from '@/hooks/ai/useChat';
import { useEntitlementRefresh } from '@/hooks/billing/useEntitlementRefresh';
import { useLowStockNotifications } from '@/hooks/inventory/useLowStockNotifications';
import { usePhotoSync } from '@/hooks/photos/useCloudPhotos';
import { useNotificationTap } from '@/hooks/reminders/useNotificationTap';
import { useReminderSchedule } from '@/hooks/reminders/useReminderSchedule';

/** Runs the hooks that work for as long as an account is signed in, whichever screen is open. */
export function BackgroundTasks() {
  useEntitlementRefresh();
  useReminderSchedule();
  useNotificationTap();
  useChatQueue();
  useLowStockNotifications();
  usePhotoSync();
  return null;
}
