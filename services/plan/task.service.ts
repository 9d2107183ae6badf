import {
  deleteTaskRecord,
  insertTaskRecord,
} from '@/database/plan/task.repository';
import type { TaskKey } from '@/domain/plan/taskRules';
import type { PlanTask } from '@/domain/plan/tasks';
import { getToday, runGuardedWrite, type AccountScope } from '../accountScope';

export function setTaskStatus(
  scope: AccountScope,
  growId: string,
  taskKey: TaskKey,
  status: PlanTask['status']
): void {
  const date = getToday(scope);
  runGuardedWrite(scope, transaction => {
    deleteTaskRecord(transaction, growId, { taskKey, date });
    if (status !== 'open')
      insertTaskRecord(transaction, growId, { taskKey, date, outcome: status });
  });
}
