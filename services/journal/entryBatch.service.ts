import type { Database } from '@/database/connection';
import { listDeductions } from '@/database/inventory/inventory.repository';
import {
  deleteEntryBatch,
  insertEntries,
  type NewEntry,
} from '@/database/journal/entry.repository';
import { hasSameDosing } from '@/domain/inventory/inventory';
import type { Entry } from '@/domain/journal/entry';
import type { EntryBatch } from '@/domain/journal/entryBatch';
import { deductStock, restoreStock } from '../inventory/stockDeduction.service';

/** Adds entries and deducts their doses. Call it inside `runGuardedWrite`. */
export function addEntryBatch(
  transaction: Database,
  entries: NewEntry[]
): void {
  insertEntries(transaction, entries);
  deductStock(transaction, entries);
}

/** Removes entries and returns their doses to the stock. Call it inside `runGuardedWrite`. */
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
    // The grow may have changed to another brand since the batch was logged.
    const brand = listDeductions(transaction, previous.batchId)
      .map(({ item }) => item.productLink?.brand)
      .find(Boolean);
    removeEntryBatch(transaction, previous.batchId);
    insertEntries(transaction, entries);
    deductStock(transaction, entries, brand);
  }
}
