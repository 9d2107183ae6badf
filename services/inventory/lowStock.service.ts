import type { Database } from '@/database/connection';
import {
  listInventoryItems,
  updateInventoryItem,
} from '@/database/inventory/inventory.repository';
import { isLowStock, type InventoryItem } from '@/domain/inventory/inventory';
import type { AccountScope } from '../accountScope';
import type { NotificationContent } from '../adapters/notifier';

export function listUnnotifiedLowItems(database: Database): InventoryItem[] {
  return listInventoryItems(database).filter(
    item => isLowStock(item) && !item.isLowNotified
  );
}

/**
 * Sends one notification for each low item that has had none since its last restock.
 * Without permission, or when sending fails, the item stays pending for a later call.
 */
export async function notifyLowStock(
  { adapters: { notifier }, database }: AccountScope,
  buildContent: (item: InventoryItem) => NotificationContent
): Promise<void> {
  if ((await notifier.requestPermission()) !== 'granted') return;

  await Promise.all(
    listUnnotifiedLowItems(database).map(async item => {
      // Set before the first await, so that a concurrent call skips this item.
      updateInventoryItem(database, item.id, { isLowNotified: true });
      try {
        await notifier.notifyNow(buildContent(item), 'inventory');
      } catch (error) {
        updateInventoryItem(database, item.id, { isLowNotified: false });
        throw error;
      }
    })
  );
}
