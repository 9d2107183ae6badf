import { useEffect } from 'react';
import { useAccountScope } from '@/contexts/ScopeContext';
import { rebuildReminders } from '@/services/reminders/reminder.service';
import { useSettingsStore } from '@/stores/settings.store';
import { useGrowStates } from '../grows/useGrowQueries';
import { useLanguage } from '../useLanguage';
import { useIsReminderActive } from './useIsReminderActive';
import { useNotificationPermission } from './useNotificationPermission';

/** Requests the notification permission once a grow exists, and keeps the scheduled reminders current. */
export function useReminderSchedule(): void {
  const scope = useAccountScope();
  const isActive = useIsReminderActive();
  const { data: states } = useGrowStates('active');
  const { data: permission, refetch: reloadPermission } =
    useNotificationPermission();
  const reminderTime = useSettingsStore(settings => settings.reminderTime);
  const language = useLanguage();

  useEffect(() => {
    if (!isActive) return;
    const { clock, crashReporter, notifier } = scope.adapters;
    notifier.requestPermission().then(
      () => reloadPermission(),
      error => crashReporter.reportError(error)
    );
    return clock.addChangeListener(() => void reloadPermission());
  }, [scope, isActive, reloadPermission]);

  useEffect(() => {
    if (!states) return;
    const { clock, crashReporter } = scope.adapters;
    const startRebuild = () =>
      void rebuildReminders(scope).catch(error =>
        crashReporter.reportError(error)
      );
    startRebuild();
    return clock.addChangeListener(startRebuild);
  }, [scope, states, isActive, permission, reminderTime, language]);
}
