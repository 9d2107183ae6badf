import type { Grow } from '../grows/grow';
import {
  addDays,
  countDaysBetween,
  getLaterDate,
  type LocalDate,
} from '../localDate';
import { resolveStagePlan } from '../plan/progress';
import { isPotPresent, type Pot } from '../room/room';

export const MAX_PENDING_TASKS_PER_GROW = 100;
export const MAX_TASK_INTERVAL_DAYS = 90;

/** A task that the grower adds to a grow's plan. */
export interface CustomTask {
  id: string;
  growId: string;
  /** Null for the whole grow. */
  potId: string | null;
  title: string;
  note: string;
  /** The date that the grower last scheduled. See `getNextDueDate`. */
  scheduledOn: LocalDate;
  /** Null for a one-off task. */
  intervalDays: number | null;
  /** In ascending order. */
  completionDates: LocalDate[];
}

export interface CustomTaskOccurrence {
  task: CustomTask;
  dueDate: LocalDate;
  isDone: boolean;
}

/**
 * A repeating task counts from its last completion, so missed occurrences do
 * not accumulate. Returns null for a completed one-off task.
 */
export function getNextDueDate({
  scheduledOn,
  intervalDays,
  completionDates,
}: CustomTask): LocalDate | null {
  const completedOn = completionDates.at(-1);
  if (!completedOn || completedOn < scheduledOn) return scheduledOn;
  return intervalDays === null ? null : addDays(completedOn, intervalDays);
}

/** Omits completed one-off tasks. */
export function listPendingTasks(tasks: CustomTask[]): CustomTask[] {
  return tasks.filter(task => getNextDueDate(task) !== null);
}

/** Returns the last date whose day plan lists tasks. */
export function getLastTaskDate(grow: Grow, today: LocalDate): LocalDate {
  return addDays(resolveStagePlan(grow, today).finished, -1);
}

function findOccurrence(
  task: CustomTask,
  date: LocalDate,
  today: LocalDate
): CustomTaskOccurrence | null {
  if (task.completionDates.includes(date))
    return { task, dueDate: date, isDone: true };
  const dueDate = getNextDueDate(task);
  if (dueDate === null) return null;

  const offsetDays = countDaysBetween(getLaterDate(dueDate, today), date);
  if (offsetDays === 0) return { task, dueDate, isDone: false };
  const isRepetition =
    offsetDays > 0 &&
    task.intervalDays !== null &&
    offsetDays % task.intervalDays === 0;
  return isRepetition ? { task, dueDate: date, isDone: false } : null;
}

/**
 * Lists the tasks of `date`. An overdue task is listed on `today`, and later
 * dates assume that it is completed then. The tasks of a removed pot are omitted.
 */
export function listCustomTaskOccurrences(
  tasks: CustomTask[],
  pots: Pot[],
  date: LocalDate,
  today: LocalDate
): CustomTaskOccurrence[] {
  return tasks
    .flatMap(task => findOccurrence(task, date, today) ?? [])
    .filter(
      ({ task }) =>
        task.potId === null ||
        pots.some(pot => pot.id === task.potId && isPotPresent(pot, date))
    );
}
