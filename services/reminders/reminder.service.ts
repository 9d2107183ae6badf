import { listGrowStates } from '@/database/grows/growState.repository';
import { hasWriteAccess } from '@/domain/billing/entitlement';
import { toLocalDate } from '@/domain/localDate';
import {
  listReminderInstants,
  listReminderPlans,
} from '@/domain/reminders/reminder';
import { useEntitlementStore } from '@/stores/entitlement.store';
import { useSessionStore } from '@/stores/session.store';
import { useSettingsStore } from '@/stores/settings.store';
import { getToday, type AccountScope } from '../accountScope';
import type { Notifier } from '../adapters/notifier';
import { buildReminderContent } from './reminderContent';

let latestUpdate = {
  controller: new AbortController(),
  completion: Promise.resolve(),
};

/** Aborts the running update and waits for it, so that two never interleave into duplicates. */
function replaceReminders(
  notifier: Notifier,
  schedule?: (signal: AbortSignal) => Promise<void>
): Promise<void> {
  latestUpdate.controller.abort();
  const controller = new AbortController();
  const completion = Promise.allSettled([latestUpdate.completion]).then(
    async () => {
      const ids = await notifier.listScheduledIds();
      await Promise.all(ids.map(id => notifier.cancel(id)));
      await schedule?.(controller.signal);
    }
  );
  latestUpdate = { controller, completion };
  return completion;
}

async function scheduleReminders(
  scope: AccountScope,
  signal: AbortSignal
): Promise<void> {
  const { clock, notifier } = scope.adapters;
  const permission = await notifier.getPermissionStatus();
  const { isReminderEnabled, reminderTime } = useSettingsStore.getState();
  const shouldRemind =
    isReminderEnabled &&
    permission === 'granted' &&
    useSessionStore.getState().account?.id === scope.accountId &&
    // No task can be completed while the app is read-only.
    hasWriteAccess(useEntitlementStore.getState().entitlement);
  if (!shouldRemind) return;

  const states = listGrowStates(scope.database, 'active', getToday(scope));
  // Each day is computed between native calls, which leaves the JavaScript thread free for taps.
  for (const instant of listReminderInstants(clock.getNow(), reminderTime)) {
    if (signal.aborted) return;
    const content = buildReminderContent(
      listReminderPlans(states, toLocalDate(instant))
    );
    if (content) await notifier.schedule(instant, content);
  }
}

export function rebuildReminders(scope: AccountScope): Promise<void> {
  return replaceReminders(scope.adapters.notifier, signal =>
    scheduleReminders(scope, signal)
  );
}

export function cancelReminders(notifier: Notifier): Promise<void> {
  return replaceReminders(notifier);
}
