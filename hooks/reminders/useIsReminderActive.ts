import { useSettingsStore } from '@/stores/settings.store';
import { useCanWrite } from '../billing/useEntitlement';
import { useGrowIds } from '../grows/useGrowQueries';

/** True when the reminder is on and has a grow to report on. */
export function useIsReminderActive(): boolean {
  const isEnabled = useSettingsStore(settings => settings.isReminderEnabled);
  const canWrite = useCanWrite();
  const activeGrowCount = useGrowIds().data?.active.length ?? 0;
  return isEnabled && canWrite && activeGrowCount > 0;
}
