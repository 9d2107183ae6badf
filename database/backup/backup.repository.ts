import { eq, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { splitIntoChunks, sumBy } from '@/domain/collections';
import type { Photo } from '@/domain/photos/photo';
import type { Database } from '../connection';
import { entries } from '../schema/entries';
import { grows, pots } from '../schema/grows';
import { inventoryItems } from '../schema/inventory';
import { photos } from '../schema/photos';
import {
  BACKUP_TABLE_NAMES,
  BACKUP_TABLES,
  ROWS_PER_PAGE,
  type BackupRow,
  type BackupTableName,
  type RowPage,
} from './tables';

/** Rows keep their `rowid` order, on which chat threads depend. */
export function listRowPages(database: Database): RowPage[] {
  return BACKUP_TABLE_NAMES.flatMap(tableName => {
    const allRows = database
      .select()
      .from(BACKUP_TABLES[tableName])
      .orderBy(sql`rowid`)
      .all();
    return splitIntoChunks<BackupRow>(allRows, ROWS_PER_PAGE).map(
      (rows, pageIndex) => ({ tableName, pageIndex, rows })
    );
  });
}

export function listAllPhotos(database: Database): Photo[] {
  return database.select().from(photos).all();
}

/** Every entry with the names of its grow, pot and photo files, oldest first. */
export function listJournalRows(database: Database) {
  return database
    .select({
      entry: entries,
      growName: grows.name,
      potLabel: pots.label,
      photoPaths: sql<
        string | null
      >`(SELECT group_concat(${photos.path}, ' ') FROM ${photos} WHERE ${photos.batchId} = ${entries.batchId})`,
    })
    .from(entries)
    .innerJoin(grows, eq(entries.growId, grows.id))
    .leftJoin(pots, eq(entries.potId, pots.id))
    .orderBy(entries.date, entries.loggedAt, pots.label)
    .all();
}

export type JournalRow = ReturnType<typeof listJournalRows>[number];

function selectValueSet(
  database: Database,
  column: SQLiteColumn
): Set<unknown> {
  const rows = database.select({ value: column }).from(column.table).all();
  return new Set(rows.map(row => row.value));
}

/** Inserts the rows that `database` lacks, changes none that it has, and returns the number inserted. */
export function insertMissingRows(
  database: Database,
  pages: RowPage[]
): number {
  const batchIds = selectValueSet(database, entries.batchId);
  const itemIds = selectValueSet(database, inventoryItems.id);

  function isSuperseded(tableName: BackupTableName, row: BackupRow): boolean {
    // An edit replaces the entries of a batch, so their ids differ from the archive's.
    if (tableName === 'entries' && 'batchId' in row)
      return batchIds.has(row.batchId);
    // An item keeps its quantity, so it keeps the deductions that led to it.
    return (
      tableName === 'stockDeductions' &&
      'itemId' in row &&
      itemIds.has(row.itemId)
    );
  }

  return sumBy(pages, ({ tableName, rows }) => {
    const candidateRows = rows.filter(row => !isSuperseded(tableName, row));
    if (candidateRows.length === 0) return 0;
    const table: SQLiteTable = BACKUP_TABLES[tableName];
    return database
      .insert(table)
      .values(candidateRows)
      .onConflictDoNothing()
      .run().changes;
  });
}
