import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { CloudPhoto } from '@/domain/photos/cloudPhoto';
import { buildGrowIdColumn } from './grows';

export const photos = sqliteTable(
  'photos',
  {
    id: text().primaryKey(),
    growId: buildGrowIdColumn(),
    batchId: text().notNull(),
    path: text().notNull(),
    thumbnailPath: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    takenAt: integer().notNull(),
    date: text().notNull(),
  },
  table => [
    index('photos_by_grow_date').on(table.growId, table.date, table.takenAt),
    index('photos_by_batch').on(table.batchId),
  ]
);

/** The queue of uploads and remote deletions. It describes this phone and account only. */
export const cloudPhotos = sqliteTable(
  'cloud_photos',
  {
    photoId: text().primaryKey(),
    status: text().$type<CloudPhoto['status']>().notNull(),
    attemptCount: integer().notNull().default(0),
    errorCode: text().$type<CloudPhoto['errorCode']>(),
  },
  table => [
    index('cloud_photos_by_status').on(table.status, table.attemptCount),
  ]
);

/** Photo files that no row refers to, kept until Undo has passed. It describes this phone only. */
export const fileDeletions = sqliteTable('file_deletions', {
  path: text().primaryKey(),
  queuedAt: integer().notNull(),
});
