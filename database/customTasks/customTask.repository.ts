import { eq, inArray, sql } from 'drizzle-orm';
import type { CustomTask } from '@/domain/customTasks/customTask';
import type { Database } from '../connection';
import { customTasks } from '../schema/customTasks';

/** Returns the tasks in order of creation. */
export function listCustomTasks(
  database: Database,
  ...growIds: string[]
): CustomTask[] {
  return database
    .select()
    .from(customTasks)
    .where(inArray(customTasks.growId, growIds))
    .orderBy(sql`rowid`)
    .all();
}

export function insertCustomTask(database: Database, task: CustomTask): void {
  database.insert(customTasks).values(task).run();
}

export function updateCustomTask(
  database: Database,
  taskId: string,
  changes: Partial<CustomTask>
): void {
  database
    .update(customTasks)
    .set(changes)
    .where(eq(customTasks.id, taskId))
    .run();
}

export function deleteCustomTask(database: Database, taskId: string): void {
  database.delete(customTasks).where(eq(customTasks.id, taskId)).run();
}
