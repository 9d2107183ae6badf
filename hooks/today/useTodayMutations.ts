import { useTranslation } from 'react-i18next';
import type { PlanTask } from '@/domain/plan/tasks';
import type { WateringPlan } from '@/domain/plan/watering';
import { setTaskStatus } from '@/services/plan/task.service';
import {
  logDueWatering,
  postponeWatering,
} from '@/services/plan/watering.service';
import {
  useLocalMutation,
  useUndoableMutation,
  type LocalMutation,
} from '../useLocalMutation';

type TaskUpdate = Pick<PlanTask, 'key' | 'status'>;

export function useSetTaskStatus(growId: string): LocalMutation<TaskUpdate> {
  return useLocalMutation({
    write: (scope, { key, status }: TaskUpdate) =>
      setTaskStatus(scope, growId, key, status),
  });
}

export function useLogDueWatering(
  growId: string,
  { feed, pots }: WateringPlan
): LocalMutation<void> {
  const { t } = useTranslation();
  return useUndoableMutation({
    write: scope => logDueWatering(scope, growId),
    getMessage: () =>
      t(feed.doses.length > 0 ? 'today.feed.logged' : 'today.water.logged', {
        count: pots.length,
      }),
  });
}

export function usePostponeWatering(): LocalMutation<string[]> {
  const { t } = useTranslation();
  return useUndoableMutation({
    write: postponeWatering,
    getMessage: potIds =>
      t('today.watering.postponed', { count: potIds.length }),
  });
}
