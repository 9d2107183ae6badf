import { sumBy } from '@/domain/collections';
import { countOpenTasks, type DayPlan } from '@/domain/plan/dayPlan';
import { i18n } from '@/locales/i18n';
import type { NotificationContent } from '../adapters/notifier';

function appendGrowCount(task: string, growCount: number): string {
  return growCount > 1
    ? i18n.t('reminders.sharedTask', { task, growCount })
    : task;
}

function listWateringLines(plans: DayPlan[]): string[] {
  const dueWaterings = plans.flatMap(({ watering }) =>
    watering?.status === 'due' ? watering : []
  );
  return (['feed', 'water'] as const).flatMap(action => {
    const waterings = dueWaterings.filter(
      ({ feed }) => action === (feed.doses.length > 0 ? 'feed' : 'water')
    );
    if (waterings.length === 0) return [];
    const count = sumBy(waterings, ({ pots }) => pots.length);
    return appendGrowCount(
      i18n.t(`today.${action}.due`, { count }),
      waterings.length
    );
  });
}

function listPlanTaskLines(plans: DayPlan[]): string[] {
  const titles = [
    ...plans
      .flatMap(plan => plan.stageChange ?? [])
      .map(({ kind }) => i18n.t(`tasks.stageChanges.${kind}.title`)),
    ...plans
      .flatMap(plan => plan.tasks)
      .filter(task => task.status === 'open')
      .map(({ key }) => i18n.t(`tasks.plan.${key}.title`)),
  ];
  return [...new Set(titles)].map(title =>
    appendGrowCount(title, titles.filter(other => other === title).length)
  );
}

function listCustomTaskLines(plans: DayPlan[]): string[] {
  const count = plans
    .flatMap(plan => plan.customTasks)
    .filter(({ isDone }) => !isDone).length;
  return count > 0 ? [i18n.t('customTasks.reminderLine', { count })] : [];
}

/**
 * Returns null when `plans` have no open task. The content shows on the lock
 * screen, so it holds no text that the user typed: a name is often a strain.
 */
export function buildReminderContent(
  plans: DayPlan[]
): NotificationContent | null {
  const count = sumBy(plans, countOpenTasks);
  if (count === 0) return null;
  return {
    title: i18n.t('reminders.title', { count }),
    body: [
      ...listWateringLines(plans),
      ...listPlanTaskLines(plans),
      ...listCustomTaskLines(plans),
    ].join('\n'),
  };
}
