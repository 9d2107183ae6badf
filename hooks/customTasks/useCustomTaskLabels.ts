import { useTranslation } from 'react-i18next';
import {
  getNextDueDate,
  type CustomTask,
} from '@/domain/customTasks/customTask';
import type { Pot } from '@/domain/room/room';
import { joinDetails } from '@/locales/formatter';
import { useFormatter } from '../useFormatter';
import { useToday } from '../useToday';

interface CustomTaskLabels {
  /** "Pot A · Every 3 days" */
  schedule: string;
  /** "Due tomorrow" */
  status: string;
}

export function useCustomTaskLabels(
  task: CustomTask,
  pots: Pot[]
): CustomTaskLabels {
  const { t } = useTranslation();
  const { formatPotName, formatRelativeDate } = useFormatter();
  const today = useToday();
  const pot = pots.find(({ id }) => id === task.potId);

  function getStatus(): string {
    const dueDate = getNextDueDate(task);
    if (dueDate === null) return t('customTasks.completed');
    if (pot?.removedOn) return t('customTasks.potRemoved');
    return t(dueDate < today ? 'today.dueSince' : 'customTasks.dueOn', {
      date: formatRelativeDate(dueDate, today),
    });
  }

  return {
    schedule: joinDetails(
      pot && formatPotName(pot),
      task.intervalDays === null
        ? t('customTasks.once')
        : t('customTasks.interval', { count: task.intervalDays })
    ),
    status: getStatus(),
  };
}
