import type { Database } from '@/database/connection';
import {
  deleteEntryBatch,
  insertEntries,
  type NewEntry,
} from '@/database/entry.repository';
import type { Entry } from '@/domain/entry';
import type { EntryBatch } from '@/domain/entryBatch';
import { hasSameDosing } from '@/domain/inventory';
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

/** Stock is recalculated only when volumes or doses change. Call it inside `runGuardedWrite`. */
export function replaceEntryBatch(
  transaction: Database,
  previous: EntryBatch,
  entries: Entry[]
): void {
  if (hasSameDosing(previous.entries, entries)) {
    deleteEntryBatch(transaction, previous.batchId);
    insertEntries(transaction, entries);
  } else {
    removeEntryBatch(transaction, previous.batchId);
    addEntryBatch(transaction, entries);
  }
}
