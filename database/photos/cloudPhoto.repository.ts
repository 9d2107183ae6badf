import {
  and,
  count,
  eq,
  inArray,
  isNotNull,
  isNull,
  notInArray,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { CloudPhoto, CloudPhotoCount } from '@/domain/photos/cloudPhoto';
import type { Photo } from '@/domain/photos/photo';
import type { Database } from '../connection';
import { cloudPhotos, fileDeletions, photos } from '../schema/photos';

type Status = CloudPhoto['status'];

export interface PhotoTransfer {
  cloudPhoto: CloudPhoto;
  /** Null once the photo is deleted. */
  photo: Photo | null;
}

function hasStatus(...statuses: Status[]): SQL {
  return inArray(cloudPhotos.status, statuses);
}

/** Matches the row only if its status has not changed since it was read. */
function matchUnchanged({ photoId, status }: CloudPhoto): SQL | undefined {
  return and(eq(cloudPhotos.photoId, photoId), hasStatus(status));
}

export function findCloudPhoto(
  database: Database,
  photoId: string
): CloudPhoto | null {
  return (
    database
      .select()
      .from(cloudPhotos)
      .where(eq(cloudPhotos.photoId, photoId))
      .get() ?? null
  );
}

export function queueUploads(database: Database, photoIds: string[]): void {
  const fields = { status: 'uploadQueued', errorCode: null } as const;
  for (const photoId of photoIds)
    database
      .insert(cloudPhotos)
      .values({ photoId, ...fields })
      .onConflictDoUpdate({ target: cloudPhotos.photoId, set: fields })
      .run();
}

/** Tracks a copy that another phone may have uploaded. A tracked copy is left as it is. */
export function trackCloudPhoto(
  database: Database,
  photoId: string,
  status: Status
): void {
  database
    .insert(cloudPhotos)
    .values({ photoId, status })
    .onConflictDoNothing()
    .run();
}

/** An upload that was never attempted has no cloud copy, so only its row is deleted. */
function queueDeletions(database: Database, condition: SQL): void {
  database
    .delete(cloudPhotos)
    .where(
      and(condition, hasStatus('uploadQueued'), eq(cloudPhotos.attemptCount, 0))
    )
    .run();
  database
    .update(cloudPhotos)
    .set({ status: 'deletionQueued', errorCode: null })
    .where(condition)
    .run();
}

export function queueDeletionsByStatus(
  database: Database,
  ...statuses: Status[]
): void {
  queueDeletions(database, hasStatus(...statuses));
}

export function queueOrphanDeletions(database: Database): void {
  queueDeletions(
    database,
    notInArray(
      cloudPhotos.photoId,
      database.select({ id: photos.id }).from(photos)
    )
  );
}

export function requeueRefusedUploads(database: Database): void {
  database
    .update(cloudPhotos)
    .set({ status: 'uploadQueued', errorCode: null })
    .where(hasStatus('refused'))
    .run();
}

/** The least attempted transfer comes first, so one that keeps failing blocks no other. */
export function findNextTransfer(
  database: Database,
  includeUploads: boolean
): PhotoTransfer | null {
  const isUpload = and(hasStatus('uploadQueued'), isNotNull(photos.id));
  // A deleted photo's files stay queued until Undo has passed, and its copy may be the only one.
  const isUndoExpired = notInArray(
    sql`${cloudPhotos.photoId} || '.jpg'`,
    database.select({ path: fileDeletions.path }).from(fileDeletions)
  );
  const isDeletion = and(
    hasStatus('deletionQueued'),
    or(isNotNull(photos.id), isUndoExpired)
  );
  return (
    database
      .select({ cloudPhoto: cloudPhotos, photo: photos })
      .from(cloudPhotos)
      .leftJoin(photos, eq(photos.id, cloudPhotos.photoId))
      .where(or(isDeletion, includeUploads ? isUpload : undefined))
      .orderBy(cloudPhotos.attemptCount)
      .limit(1)
      .get() ?? null
  );
}

export function updateCloudPhoto(
  database: Database,
  cloudPhoto: CloudPhoto,
  changes: Partial<CloudPhoto>
): void {
  database
    .update(cloudPhotos)
    .set(changes)
    .where(matchUnchanged(cloudPhoto))
    .run();
}

export function deleteCloudPhoto(
  database: Database,
  cloudPhoto: CloudPhoto
): void {
  database.delete(cloudPhotos).where(matchUnchanged(cloudPhoto)).run();
}

/** The photos that have no cloud copy and are not waiting for one. */
function selectDeviceOnlyPhotos(database: Database) {
  return database
    .select({ id: photos.id })
    .from(photos)
    .leftJoin(cloudPhotos, eq(photos.id, cloudPhotos.photoId))
    .where(or(isNull(cloudPhotos.photoId), hasStatus('deletionQueued')));
}

export function listDeviceOnlyPhotoIds(database: Database): string[] {
  return selectDeviceOnlyPhotos(database)
    .all()
    .map(({ id }) => id);
}

export function countDeviceOnlyPhotos(database: Database): number {
  const deviceOnlyPhotos = selectDeviceOnlyPhotos(database).as('device_only');
  return (
    database.select({ photoCount: count() }).from(deviceOnlyPhotos).get()
      ?.photoCount ?? 0
  );
}

export function countCloudPhotos(database: Database): CloudPhotoCount[] {
  const { status, errorCode } = cloudPhotos;
  return database
    .select({ status, errorCode, photoCount: count() })
    .from(cloudPhotos)
    .groupBy(status, errorCode)
    .all();
}
