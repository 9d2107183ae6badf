import type { Database } from '@/database/connection';
import type { NewEntry } from '@/database/entry.repository';
import { findGrow } from '@/database/grow.repository';
import {
  deleteDeductions,
  insertDeduction,
  listDeductions,
  listInventoryItems,
  updateInventoryItem,
} from '@/database/inventory.repository';
import {
  calculateDeductions,
  isVolumeUnit,
  roundStock,
} from '@/domain/inventory';

/** Takes the doses of one batch of `entries` from the linked items, and records the amounts. */
export function deductStock(transaction: Database, entries: NewEntry[]): void {
  const dosedEntry = entries.find(entry => entry.doses?.length);
  if (!dosedEntry) return;
  const { batchId, growId } = dosedEntry;
  const deductions = calculateDeductions(
    listInventoryItems(transaction),
    findGrow(transaction, growId)?.recipe?.brand ?? '',
    entries.map(({ date, volumeL = null, doses = null }) => ({
      date,
      volumeL,
      doses,
    }))
  );
  for (const { item, amountMl } of deductions) {
    insertDeduction(transaction, {
      batchId,
      growId,
      itemId: item.id,
      amountMl,
    });
    updateInventoryItem(transaction, item.id, {
      quantity: roundStock(item.quantity - amountMl),
    });
  }
}

/** Returns what `deductStock` took. This is not a restock, so `isLowNotified` stays as it is. */
export function restoreStock(transaction: Database, batchId: string): void {
  for (const { item, amountMl } of listDeductions(transaction, batchId)) {
    if (isVolumeUnit(item.unit))
      updateInventoryItem(transaction, item.id, {
        quantity: roundStock(item.quantity + amountMl),
      });
  }
  deleteDeductions(transaction, batchId);
}
