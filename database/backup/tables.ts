import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { adviceDismissals } from '../schema/advice';
import { chatMessages, diagnoses } from '../schema/ai';
import { customTasks } from '../schema/customTasks';
import { entries } from '../schema/entries';
import {
  grows,
  lamps,
  pots,
  taskRecords,
  wateringPostponements,
} from '../schema/grows';
import { growCosts, harvestWeights } from '../schema/harvest';
import { inventoryItems, stockDeductions } from '../schema/inventory';
import { photos } from '../schema/photos';
import { recipes } from '../schema/recipes';

/** Each key is the table's name in an archive. A table follows those that it references. */
export const BACKUP_TABLES = {
  grows,
  pots,
  lamps,
  taskRecords,
  wateringPostponements,
  entries,
  photos,
  recipes,
  inventoryItems,
  stockDeductions,
  chatMessages,
  diagnoses,
  customTasks,
  harvestWeights,
  growCosts,
  adviceDismissals,
} satisfies Record<string, SQLiteTable>;

export type BackupTableName = keyof typeof BACKUP_TABLES;
export const BACKUP_TABLE_NAMES = Object.keys(BACKUP_TABLES) as [
  BackupTableName,
  ...BackupTableName[],
];

export type BackupRow<Name extends BackupTableName = BackupTableName> =
  (typeof BACKUP_TABLES)[Name]['$inferSelect'];

export const ROWS_PER_PAGE = 500;

/** Up to `ROWS_PER_PAGE` rows of one table, which an archive holds as one file. */
export interface RowPage {
  tableName: BackupTableName;
  pageIndex: number;
  rows: BackupRow[];
}
