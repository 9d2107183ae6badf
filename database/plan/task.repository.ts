import { and, eq, inArray } from 'drizzle-orm';
import type { TaskRecord } from '@/domain/plan/tasks';
import type { Database } from '../connection';
import { taskRecords } from '../schema/grows';

export function listTaskRecords(
  database: Database,
  ...growIds: string[]
): (typeof taskRecords.$inferSelect)[] {
  return database
    .select()
    .from(taskRecords)
    .where(inArray(taskRecords.growId, growIds))
    .all();
}

export function insertTaskRecord(
  database: Database,
  growId: string,
  record: TaskRecord
): void {
  database
    .insert(taskRecords)
    .values({ growId, ...record })
    .run();
}

export function deleteTaskRecord(
  database: Database,
  growId: string,
  { taskKey, date }: Omit<TaskRecord, 'outcome'>
): void {
  database
    .delete(taskRecords)
    .where(
      and(
        eq(taskRecords.growId, growId),
        eq(taskRecords.taskKey, taskKey),
        eq(taskRecords.date, date)
      )
    )
    .run();
}
