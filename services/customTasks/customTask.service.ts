import { randomUUID } from 'expo-crypto';
import {
  deleteCustomTask,
  insertCustomTask,
  listCustomTasks,
  updateCustomTask,
} from '@/database/customTasks/customTask.repository';
import {
  listPendingTasks,
  MAX_PENDING_TASKS_PER_GROW,
  type CustomTask,
} from '@/domain/customTasks/customTask';
import type { CustomTaskFormValues } from '@/domain/customTasks/customTaskForm';
import { getEarlierDate, type LocalDate } from '@/domain/localDate';
import { getToday, runGuardedWrite, type AccountScope } from '../accountScope';
import { AppError } from '../errors';
import type { UndoAction } from '../undo';

export function createCustomTask(
  scope: AccountScope,
  growId: string,
  values: CustomTaskFormValues
): void {
  runGuardedWrite(scope, transaction => {
    const pendingTasks = listPendingTasks(listCustomTasks(transaction, growId));
    if (pendingTasks.length >= MAX_PENDING_TASKS_PER_GROW)
      throw new AppError('too_many_tasks');
    insertCustomTask(transaction, {
      ...values,
      id: randomUUID(),
      growId,
      completionDates: [],
    });
  });
}

export function changeCustomTask(
  scope: AccountScope,
  task: CustomTask,
  changes: Partial<CustomTask>
): void {
  runGuardedWrite(scope, transaction =>
    updateCustomTask(transaction, task.id, changes)
  );
}

/** Adds or removes today's completion. A reopened task is due again, even if it was rescheduled since. */
export function setCustomTaskDone(
  scope: AccountScope,
  task: CustomTask,
  isDone: boolean
): void {
  const today = getToday(scope);
  const otherDates = task.completionDates.filter(date => date !== today);
  changeCustomTask(scope, task, {
    scheduledOn: getEarlierDate(task.scheduledOn, today),
    completionDates: isDone ? [...otherDates, today].sort() : otherDates,
  });
}

export function postponeCustomTask(
  scope: AccountScope,
  task: CustomTask,
  date: LocalDate
): UndoAction {
  changeCustomTask(scope, task, { scheduledOn: date });
  return () => changeCustomTask(scope, task, { scheduledOn: task.scheduledOn });
}

export function removeCustomTask(
  scope: AccountScope,
  task: CustomTask
): UndoAction {
  runGuardedWrite(scope, transaction => deleteCustomTask(transaction, task.id));
  return () =>
    runGuardedWrite(scope, transaction => insertCustomTask(transaction, task));
}
