import type { Database } from '@/database/connection';
import { findGrow } from '@/database/grows/grow.repository';
import {
  deleteDeductions,
  findInventoryItem,
  insertDeduction,
  listDeductions,
  listInventoryItems,
  updateInventoryItem,
} from '@/database/inventory/inventory.repository';
import type { NewEntry } from '@/database/journal/entry.repository';
import {
  calculateDeductions,
  isVolumeUnit,
  roundStock,
  type StockDeduction,
} from '@/domain/inventory/inventory';

type BatchKey = Pick<NewEntry, 'batchId' | 'growId'>;

function applyDeductions(
  transaction: Database,
  { batchId, growId }: BatchKey,
  deductions: StockDeduction[]
): void {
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

/**
 * Takes the doses of one batch of `entries` from the linked items, and records
 * the amounts. `brand` defaults to that of the grow's current recipe.
 */
export function deductStock(
  transaction: Database,
  entries: NewEntry[],
  brand?: string
): void {
  const dosedEntry = entries.find(entry => entry.doses?.length);
  if (!dosedEntry) return;
  const deductions = calculateDeductions(
    listInventoryItems(transaction),
    brand ?? findGrow(transaction, dosedEntry.growId)?.recipe?.brand ?? '',
    entries.map(({ date, volumeL = null, doses = null }) => ({
      date,
      volumeL,
      doses,
    }))
  );
  applyDeductions(transaction, dosedEntry, deductions);
}

/** Takes `deductions` again after `restoreStock`, as far as the items still hold them. */
export function repeatDeductions(
  transaction: Database,
  batch: BatchKey,
  deductions: StockDeduction[]
): void {
  const currentDeductions = deductions.flatMap(({ item: { id }, amountMl }) => {
    const item = findInventoryItem(transaction, id);
    return item && isVolumeUnit(item.unit)
      ? { item, amountMl: Math.min(amountMl, item.quantity) }
      : [];
  });
  applyDeductions(transaction, batch, currentDeductions);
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
