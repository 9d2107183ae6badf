import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Photo } from '@/domain/photos/photo';
import type { Database } from '../connection';
import { entries } from '../schema/entries';
import { photos } from '../schema/photos';

export interface PhotoFilter {
  growId: string;
  potId?: string | undefined;
  photoIds?: string[];
}

export function insertPhotos(database: Database, newPhotos: Photo[]): void {
  if (newPhotos.length > 0) database.insert(photos).values(newPhotos).run();
}

export function deleteBatchPhotos(database: Database, batchId: string): void {
  database.delete(photos).where(eq(photos.batchId, batchId)).run();
}

export function listBatchPhotos(
  database: Database,
  batchIds: string[]
): Photo[] {
  return database
    .select()
    .from(photos)
    .where(inArray(photos.batchId, batchIds))
    .orderBy(sql`rowid`)
    .all();
}

function selectNewestFirst(
  database: Database,
  { growId, potId, photoIds }: PhotoFilter
) {
  const isOfPot = potId
    ? inArray(
        photos.batchId,
        database
          .select({ batchId: entries.batchId })
          .from(entries)
          .where(eq(entries.potId, potId))
      )
    : undefined;
  return database
    .select()
    .from(photos)
    .where(
      and(
        eq(photos.growId, growId),
        isOfPot,
        photoIds && inArray(photos.id, photoIds)
      )
    )
    .orderBy(desc(photos.date), desc(photos.takenAt), desc(sql`rowid`));
}

/** Newest first. */
export function listPhotos(database: Database, filter: PhotoFilter): Photo[] {
  return selectNewestFirst(database, filter).all();
}

export function findNewestPhoto(
  database: Database,
  growId: string
): Photo | null {
  return selectNewestFirst(database, { growId }).limit(1).get() ?? null;
}

export function findOldestPhoto(
  database: Database,
  growId: string
): Photo | null {
  return (
    database
      .select()
      .from(photos)
      .where(eq(photos.growId, growId))
      .orderBy(photos.date, photos.takenAt, sql`rowid`)
      .limit(1)
      .get() ?? null
  );
}
