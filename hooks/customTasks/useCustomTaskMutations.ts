import { useTranslation } from 'react-i18next';
import type { CustomTask } from '@/domain/customTasks/customTask';
import type { CustomTaskFormValues } from '@/domain/customTasks/customTaskForm';
import type { LocalDate } from '@/domain/localDate';
import {
  changeCustomTask,
  createCustomTask,
  postponeCustomTask,
  removeCustomTask,
  setCustomTaskDone,
} from '@/services/customTasks/customTask.service';
import { useFormatter } from '../useFormatter';
import {
  useLocalMutation,
  useUndoableMutation,
  type LocalMutation,
} from '../useLocalMutation';

/** Edits `task`, or creates a task when it is null. */
export function useSaveCustomTask(
  growId: string,
  task: CustomTask | null,
  onSaved: () => void
): LocalMutation<CustomTaskFormValues> {
  const { t } = useTranslation();
  return useLocalMutation({
    write: (scope, values: CustomTaskFormValues) =>
      task
        ? changeCustomTask(scope, task, values)
        : createCustomTask(scope, growId, values),
    getMessage: () => t('customTasks.saved'),
    onSuccess: onSaved,
  });
}

export function useSetCustomTaskDone(task: CustomTask): LocalMutation<boolean> {
  return useLocalMutation({
    write: (scope, isDone: boolean) => setCustomTaskDone(scope, task, isDone),
  });
}

export function usePostponeCustomTask(
  task: CustomTask
): LocalMutation<LocalDate> {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return useUndoableMutation({
    write: (scope, date: LocalDate) => postponeCustomTask(scope, task, date),
    getMessage: date =>
      t('customTasks.postponed', { date: formatDate(date, 'short') }),
  });
}

export function useDeleteCustomTask(task: CustomTask): LocalMutation<void> {
  const { t } = useTranslation();
  return useUndoableMutation({
    write: scope => removeCustomTask(scope, task),
    getMessage: () => t('customTasks.deleted'),
  });
}
