import { randomUUID } from 'expo-crypto';
import type { Database } from '@/database/connection';
import {
  deleteInventoryItem,
  findInventoryItem,
  insertInventoryItem,
  updateInventoryItem,
} from '@/database/inventory/inventory.repository';
import {
  addStock,
  isLowStock,
  isVolumeUnit,
  roundStock,
  STOCK_DIMENSIONS,
  type InventoryItem,
} from '@/domain/inventory/inventory';
import type { InventoryFormValues } from '@/domain/inventory/inventoryForm';
import { getToday, runGuardedWrite, type AccountScope } from '../accountScope';
import type { UndoAction } from '../undo';

/** A change by the grower that leaves the item above its threshold counts as a restock. */
function changeItem(
  transaction: Database,
  item: InventoryItem,
  changes: Partial<InventoryItem>
): void {
  const changedItem = { ...item, ...changes };
  updateInventoryItem(transaction, item.id, {
    ...changes,
    isLowNotified: changedItem.isLowNotified && isLowStock(changedItem),
  });
}

/** Edits the item with `itemId`, or creates one when it is null. */
export function saveInventoryItem(
  scope: AccountScope,
  itemId: string | null,
  { name, unit, quantity, lowThreshold, product }: InventoryFormValues
): void {
  runGuardedWrite(scope, transaction => {
    const item =
      itemId === null ? null : findInventoryItem(transaction, itemId);
    const linkedOn = item?.productLink?.linkedOn ?? getToday(scope);
    const fields = {
      name,
      unit,
      quantity: roundStock(quantity),
      lowThreshold: roundStock(lowThreshold),
      productLink:
        product && isVolumeUnit(unit)
          ? { brand: product.brand, name: product.name, linkedOn }
          : null,
    };
    if (!item) {
      insertInventoryItem(transaction, {
        ...fields,
        id: randomUUID(),
        packSize: fields.quantity,
        isLowNotified: false,
      });
      return;
    }
    const isSameDimension =
      STOCK_DIMENSIONS[unit] === STOCK_DIMENSIONS[item.unit];
    changeItem(transaction, item, {
      ...fields,
      packSize: isSameDimension ? item.packSize : fields.quantity,
    });
  });
}

/** A negative `amount` lowers the quantity. */
export function adjustStock(
  scope: AccountScope,
  itemId: string,
  amount: number,
  otherChanges: Partial<InventoryItem> = {}
): void {
  runGuardedWrite(scope, transaction => {
    const item = findInventoryItem(transaction, itemId);
    if (!item) return;
    const quantity = addStock(item.quantity, amount);
    changeItem(transaction, item, { ...otherChanges, quantity });
  });
}

/** Undo subtracts `amount` again, so it keeps any deduction made in between. */
export function restockItem(
  scope: AccountScope,
  itemId: string,
  amount: number
): UndoAction | null {
  const item = findInventoryItem(scope.database, itemId);
  if (!item) return null;
  const { packSize, isLowNotified } = item;
  adjustStock(scope, itemId, amount, { packSize: amount });
  return () => adjustStock(scope, itemId, -amount, { packSize, isLowNotified });
}

export function removeInventoryItem(scope: AccountScope, itemId: string): void {
  runGuardedWrite(scope, transaction =>
    deleteInventoryItem(transaction, itemId)
  );
}
