import { randomUUID } from 'expo-crypto';
import type { Database } from '@/database/connection';
import {
  deleteFileDeletion,
  upsertFileDeletion,
} from '@/database/photos/fileDeletion.repository';
import type { PhotoDraft, PhotoPaths } from '@/domain/photos/photo';
import { runGuardedWrite, type AccountScope } from '../accountScope';
import type { FileStorage } from '../adapters/fileStorage';
import { deleteFiles } from './photoDraft.service';

/** The `queuedAt` of a reserved file, which no clock reaches. */
export const RESERVED_QUEUE_TIME = Number.MAX_SAFE_INTEGER;

export interface StoredPhotoFiles
  extends PhotoPaths, Omit<PhotoDraft, 'uri' | 'thumbnailUri'> {
  id: string;
}

/** Ends with a slash. */
export function getPhotoDirectoryUri(
  fileStorage: FileStorage,
  accountId: string
): string {
  return `${fileStorage.documentUri}photos/${accountId}/`;
}

export function getPhotoUri(
  { adapters, accountId }: AccountScope,
  path: string
): string {
  return getPhotoDirectoryUri(adapters.fileStorage, accountId) + path;
}

function listPaths(photos: PhotoPaths[]): string[] {
  return photos.flatMap(photo => [photo.path, photo.thumbnailPath]);
}

/** Has the files of `photos` deleted once Undo has passed. Call it in the transaction that deletes their rows. */
export function queueFileDeletions(
  scope: AccountScope,
  transaction: Database,
  photos: PhotoPaths[]
): void {
  const queuedAt = scope.adapters.clock.getNow().getTime();
  for (const path of listPaths(photos))
    upsertFileDeletion(transaction, { path, queuedAt });
}

/** Marks files that are about to be written. Unless that is cancelled, the next app start deletes them. */
export function reservePhotoFiles(
  transaction: Database,
  photos: PhotoPaths[]
): void {
  for (const path of listPaths(photos))
    upsertFileDeletion(transaction, {
      path,
      queuedAt: RESERVED_QUEUE_TIME,
    });
}

export function cancelFileDeletions(
  transaction: Database,
  photos: PhotoPaths[]
): void {
  for (const path of listPaths(photos)) deleteFileDeletion(transaction, path);
}

/**
 * Copies `drafts` into the account's directory, then runs `write` as a guarded
 * write. A failure leaves no copy. The drafts are kept, so the caller can retry.
 */
export async function writeWithPhotoFiles<Result>(
  scope: AccountScope,
  drafts: PhotoDraft[],
  write: (transaction: Database, files: StoredPhotoFiles[]) => Result
): Promise<Result> {
  const { fileStorage } = scope.adapters;
  const copies = drafts.map(({ uri, thumbnailUri, ...fields }) => {
    const id = randomUUID();
    const paths = { path: `${id}.jpg`, thumbnailPath: `${id}-thumbnail.jpg` };
    return { uri, thumbnailUri, file: { ...fields, ...paths, id } };
  });
  const files = copies.map(({ file }) => file);

  runGuardedWrite(scope, transaction => reservePhotoFiles(transaction, files));
  try {
    for (const { uri, thumbnailUri, file } of copies) {
      await fileStorage.copyFile(uri, getPhotoUri(scope, file.path));
      await fileStorage.copyFile(
        thumbnailUri,
        getPhotoUri(scope, file.thumbnailPath)
      );
    }
    return runGuardedWrite(scope, transaction => {
      cancelFileDeletions(transaction, files);
      return write(transaction, files);
    });
  } catch (error) {
    await deleteFiles(
      scope,
      listPaths(files).map(path => getPhotoUri(scope, path))
    );
    throw error;
  }
}
