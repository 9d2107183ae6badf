import { useChatQueue } from '@/hooks/ai/useChat';
import { useEntitlementRefresh } from '@/hooks/billing/useEntitlementRefresh';
import { useLowStockNotifications } from '@/hooks/inventory/useLowStockNotifications';
import { usePhotoSync } from '@/hooks/photos/useCloudPhotos';
import { useReminderSchedule } from '@/hooks/reminders/useReminderSchedule';
import { useReminderTap } from '@/hooks/reminders/useReminderTap';

/** Runs the hooks that work for as long as an account is signed in, whichever screen is open. */
export function BackgroundTasks() {
  useEntitlementRefresh();
  useReminderSchedule();
  useReminderTap();
  useChatQueue();
  useLowStockNotifications();
  usePhotoSync();
  return null;
}
