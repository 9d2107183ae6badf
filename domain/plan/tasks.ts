import type { Grow } from '../grows/grow';
import { addDays, countDaysBetween, type LocalDate } from '../localDate';
import { NEXT_STAGE } from '../stage';
import type { StagePlan } from './stagePlan';
import {
  TASK_KEYS,
  TASK_RULES,
  type TaskKey,
  type TaskKind,
  type TaskRule,
} from './taskRules';

type TaskOutcome = 'done' | 'skipped';

/** The grower's answer to a task, with the date on which it was given. */
export interface TaskRecord {
  taskKey: TaskKey;
  date: LocalDate;
  outcome: TaskOutcome;
}

export interface PlanTask {
  key: TaskKey;
  kind: TaskKind;
  dueDate: LocalDate;
  status: 'open' | TaskOutcome;
}

/** How long pruning and training stay on the card after their due date. */
const MAX_OVERDUE_DAYS = 7;

/** Returns the latest occurrence of `rule` up to `date`, unless it has lapsed. */
function findDueDate(
  rule: TaskRule,
  grow: Grow,
  plan: StagePlan,
  date: LocalDate
): LocalDate | null {
  const [firstStage, lastStage] = rule.stages;
  if (date < plan[firstStage] || date >= plan[NEXT_STAGE[lastStage]])
    return null;
  if (rule.isPhotoperiodOnly && grow.photoperiod === 'auto') return null;

  // The stored plan anchors the series, since the resolved one moves daily while a harvest is overdue.
  const day = countDaysBetween(grow.stagePlan[rule.anchorStage], date) + 1;
  if (day < rule.firstDay || day > (rule.lastDay ?? Infinity)) return null;

  const daysSinceFirst = day - rule.firstDay;
  const overdueDays = rule.intervalDays
    ? daysSinceFirst % rule.intervalDays
    : daysSinceFirst;
  if (rule.kind !== 'check' && overdueDays > MAX_OVERDUE_DAYS) return null;

  const dueDate = addDays(date, -overdueDays);
  return dueDate < grow.createdOn ? null : dueDate;
}

/**
 * Lists the tasks that are due on `date`. On `today` it adds those that are
 * overdue, and leaves out those that were answered on an earlier day.
 */
export function listPlanTasks(
  grow: Grow,
  plan: StagePlan,
  records: TaskRecord[],
  date: LocalDate,
  today: LocalDate
): PlanTask[] {
  return TASK_KEYS.flatMap(key => {
    const rule: TaskRule = TASK_RULES[key];
    const dueDate = findDueDate(rule, grow, plan, date);
    if (dueDate === null) return [];

    const nextDueDate = rule.intervalDays
      ? addDays(dueDate, rule.intervalDays)
      : null;
    const record = records.find(
      candidate =>
        candidate.taskKey === key &&
        (nextDueDate === null ||
          (candidate.date >= dueDate && candidate.date < nextDueDate))
    );
    const isListed =
      date === today ? !record || record.date >= today : dueDate === date;
    return isListed
      ? [{ key, kind: rule.kind, dueDate, status: record?.outcome ?? 'open' }]
      : [];
  });
}
