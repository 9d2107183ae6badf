import { randomUUID } from 'expo-crypto';
import {
  deleteCloudPhoto,
  findCloudPhoto,
  findNextTransfer,
  trackCloudPhoto,
  updateCloudPhoto,
  type PhotoTransfer,
} from '@/database/photos/cloudPhoto.repository';
import {
  PERMANENT_UPLOAD_ERROR_CODES,
  type CloudPhoto,
} from '@/domain/photos/cloudPhoto';
import { THUMBNAIL_EDGE_PX, type Photo } from '@/domain/photos/photo';
import type { AccountScope } from '../accountScope';
import { AppError, hasErrorCode } from '../errors';
import { isCloudMode } from './cloudPhoto.service';
import { cancelFileDeletions, getPhotoUri } from './photoFile.service';

const UPLOAD_TIMEOUT_MS = 120_000;

async function hasPhotoFile(
  scope: AccountScope,
  path: string
): Promise<boolean> {
  return (
    (await scope.adapters.fileStorage.getFileSize(getPhotoUri(scope, path))) !==
    null
  );
}

async function downloadPhoto(
  scope: AccountScope,
  photo: Photo,
  signal: AbortSignal
): Promise<void> {
  const { fileStorage } = scope.adapters;
  if (!isCloudMode() && !findCloudPhoto(scope.database, photo.id))
    throw new AppError('photo_not_found');

  const body = await scope.api.sendRequest<ArrayBuffer>({
    url: `/photos/${photo.id}`,
    responseType: 'arraybuffer',
    signal,
  });
  // Written to the cache first, so that a full disk leaves no truncated photo.
  const temporaryUri = `${fileStorage.cacheUri}${randomUUID()}.jpg`;
  await fileStorage.writeFile(temporaryUri, new Uint8Array(body));
  await fileStorage.moveFile(temporaryUri, getPhotoUri(scope, photo.path));
  trackCloudPhoto(scope.database, photo.id, 'uploaded');
}

/** Replaces the missing files of `photo`. Rejects with `photo_not_found` when no copy exists. */
export async function recoverPhotoFiles(
  scope: AccountScope,
  photo: Photo,
  signal: AbortSignal
): Promise<void> {
  const { fileStorage, imageEncoder } = scope.adapters;
  if (!(await hasPhotoFile(scope, photo.path)))
    await downloadPhoto(scope, photo, signal);
  if (await hasPhotoFile(scope, photo.thumbnailPath)) return;
  const thumbnail = await imageEncoder.encodeJpeg(
    getPhotoUri(scope, photo.path),
    THUMBNAIL_EDGE_PX
  );
  await fileStorage.moveFile(
    thumbnail.uri,
    getPhotoUri(scope, photo.thumbnailPath)
  );
}

async function uploadPhoto(
  scope: AccountScope,
  cloudPhoto: CloudPhoto,
  photo: Photo,
  signal: AbortSignal
): Promise<void> {
  const { adapters, api, database } = scope;
  if (!(await hasPhotoFile(scope, photo.path)))
    return deleteCloudPhoto(database, cloudPhoto);

  const bytes = await adapters.fileStorage.readFile(
    getPhotoUri(scope, photo.path)
  );
  try {
    await api.sendRequest({
      method: 'PUT',
      url: `/photos/${photo.id}`,
      headers: { 'Content-Type': 'image/jpeg' },
      data: bytes.buffer,
      timeout: UPLOAD_TIMEOUT_MS,
      signal,
    });
    updateCloudPhoto(database, cloudPhoto, { status: 'uploaded' });
  } catch (error) {
    const errorCode = PERMANENT_UPLOAD_ERROR_CODES.find(code =>
      hasErrorCode(error, code)
    );
    if (!errorCode) throw error;
    updateCloudPhoto(database, cloudPhoto, { status: 'refused', errorCode });
  }
}

async function deleteCloudCopy(
  scope: AccountScope,
  { cloudPhoto, photo }: PhotoTransfer,
  signal: AbortSignal
): Promise<void> {
  // The cloud copy of a photo that is still in the journal may be its only copy.
  if (photo && !(await hasPhotoFile(scope, photo.path)))
    await downloadPhoto(scope, photo, signal).catch(error => {
      if (!hasErrorCode(error, 'photo_not_found')) throw error;
    });
  // A failed restore can leave the path reserved, and the next start would delete the file.
  if (photo) cancelFileDeletions(scope.database, [photo]);
  await scope.api.sendRequest({
    method: 'DELETE',
    url: `/photos/${cloudPhoto.photoId}`,
    signal,
  });
  deleteCloudPhoto(scope.database, cloudPhoto);
}

/** Runs one queued upload or deletion, and returns false when there is none. A failed one stays queued. */
export async function runNextTransfer(
  scope: AccountScope,
  signal: AbortSignal
): Promise<boolean> {
  const transfer = findNextTransfer(scope.database, isCloudMode());
  if (!transfer) return false;

  const { cloudPhoto, photo } = transfer;
  updateCloudPhoto(scope.database, cloudPhoto, {
    attemptCount: cloudPhoto.attemptCount + 1,
  });
  if (photo && cloudPhoto.status === 'uploadQueued')
    await uploadPhoto(scope, cloudPhoto, photo, signal);
  else await deleteCloudCopy(scope, transfer, signal);
  return true;
}
