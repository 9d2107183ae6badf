import { eq } from 'drizzle-orm';
import type { Database } from '../connection';
import { entries } from '../schema/entries';

export type NewEntry = typeof entries.$inferInsert;

export function insertEntries(
  database: Database,
  newEntries: NewEntry[]
): void {
  database.insert(entries).values(newEntries).run();
}

export function deleteEntryBatch(database: Database, batchId: string): void {
  database.delete(entries).where(eq(entries.batchId, batchId)).run();
}
