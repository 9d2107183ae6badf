import {
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import type { InventoryItem } from '@/domain/inventory/inventory';
import { buildGrowIdColumn } from './grows';

export const inventoryItems = sqliteTable('inventory_items', {
  id: text().primaryKey(),
  name: text().notNull(),
  unit: text().$type<InventoryItem['unit']>().notNull(),
  quantity: real().notNull(),
  lowThreshold: real().notNull(),
  packSize: real().notNull(),
  productLink: text({ mode: 'json' }).$type<InventoryItem['productLink']>(),
  isLowNotified: integer({ mode: 'boolean' }).notNull(),
});

/** What a batch of entries took from an item, so that removing the batch can return it. */
export const stockDeductions = sqliteTable(
  'stock_deductions',
  {
    batchId: text().notNull(),
    itemId: text()
      .notNull()
      .references(() => inventoryItems.id, { onDelete: 'cascade' }),
    growId: buildGrowIdColumn(),
    amountMl: real().notNull(),
  },
  table => [
    primaryKey({ columns: [table.batchId, table.itemId] }),
    index('stock_deductions_by_item').on(table.itemId),
    index('stock_deductions_by_grow').on(table.growId),
  ]
);
