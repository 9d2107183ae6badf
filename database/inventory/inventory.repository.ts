import { eq } from 'drizzle-orm';
import type { InventoryItem } from '@/domain/inventory/inventory';
import type { Database } from '../connection';
import { inventoryItems, stockDeductions } from '../schema/inventory';

export function listInventoryItems(database: Database): InventoryItem[] {
  return database.select().from(inventoryItems).all();
}

export function findInventoryItem(
  database: Database,
  itemId: string
): InventoryItem | null {
  return (
    database
      .select()
      .from(inventoryItems)
      .where(eq(inventoryItems.id, itemId))
      .get() ?? null
  );
}

export function insertInventoryItem(
  database: Database,
  item: InventoryItem
): void {
  database.insert(inventoryItems).values(item).run();
}

export function updateInventoryItem(
  database: Database,
  itemId: string,
  changes: Partial<InventoryItem>
): void {
  database
    .update(inventoryItems)
    .set(changes)
    .where(eq(inventoryItems.id, itemId))
    .run();
}

export function deleteInventoryItem(database: Database, itemId: string): void {
  database.delete(inventoryItems).where(eq(inventoryItems.id, itemId)).run();
}

export function insertDeduction(
  database: Database,
  deduction: typeof stockDeductions.$inferInsert
): void {
  database.insert(stockDeductions).values(deduction).run();
}

export function listDeductions(
  database: Database,
  batchId: string
): { item: InventoryItem; amountMl: number }[] {
  return database
    .select({ item: inventoryItems, amountMl: stockDeductions.amountMl })
    .from(stockDeductions)
    .innerJoin(inventoryItems, eq(inventoryItems.id, stockDeductions.itemId))
    .where(eq(stockDeductions.batchId, batchId))
    .all();
}

export function deleteDeductions(database: Database, batchId: string): void {
  database
    .delete(stockDeductions)
    .where(eq(stockDeductions.batchId, batchId))
    .run();
}
