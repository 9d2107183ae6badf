import type { Database } from '@/database/connection';
import {
  deleteEntryBatch,
  insertEntries,
  type NewEntry,
} from '@/database/entry.repository';
import { deductStock, restoreStock } from './stockDeduction.service';

/** The one way in which entries are added. Call it inside `runGuardedWrite`. */
export function addEntryBatch(
  transaction: Database,
  entries: NewEntry[]
): void {
  insertEntries(transaction, entries);
  deductStock(transaction, entries);
}

/** The one way in which entries are removed. Call it inside `runGuardedWrite`. */
export function removeEntryBatch(transaction: Database, batchId: string): void {
  restoreStock(transaction, batchId);
  deleteEntryBatch(transaction, batchId);
}
