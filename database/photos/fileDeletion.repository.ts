import { eq } from 'drizzle-orm';
import type { Database } from '../connection';
import { fileDeletions } from '../schema/photos';

type FileDeletion = typeof fileDeletions.$inferSelect;

export function upsertFileDeletion(
  database: Database,
  deletion: FileDeletion
): void {
  database
    .insert(fileDeletions)
    .values(deletion)
    .onConflictDoUpdate({ target: fileDeletions.path, set: deletion })
    .run();
}

export function deleteFileDeletion(database: Database, path: string): void {
  database.delete(fileDeletions).where(eq(fileDeletions.path, path)).run();
}

export function listFileDeletions(database: Database): FileDeletion[] {
  return database.select().from(fileDeletions).all();
}
