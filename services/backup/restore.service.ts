import { insertMissingRows } from '@/database/backup/backup.repository';
import { listGrowSummaries } from '@/database/grows/grow.repository';
import {
  deleteFileDeletion,
  listFileDeletions,
  upsertFileDeletion,
} from '@/database/photos/fileDeletion.repository';
import { useSettingsStore } from '@/stores/settings.store';
import { runGuardedWrite, type AccountScope } from '../accountScope';
import { AppError } from '../errors';
import { deleteFiles } from '../photos/photoDraft.service';
import { getPhotoUri, RESERVED_QUEUE_TIME } from '../photos/photoFile.service';
import {
  assertWithinLimit,
  getPhotoFileName,
  listPhotoPaths,
} from './archiveFormat';
import type { BackupArchive } from './backupArchive';
import { trackProgress, type ProgressOptions } from './progress';
import { listStoredPhotoPaths } from './storedPhotos';

/** A file that is queued for deletion counts as missing, since an interrupted restore may have truncated it. */
async function listPathsToExtract(
  scope: AccountScope,
  archive: BackupArchive
): Promise<string[]> {
  const unavailablePaths = new Set(archive.manifest.missingPhotoPaths);
  const queuedPaths = new Set(
    listFileDeletions(scope.database).map(deletion => deletion.path)
  );
  const storedPaths = await listStoredPhotoPaths(scope);
  return listPhotoPaths(archive.pages).filter(
    path =>
      !unavailablePaths.has(path) &&
      (queuedPaths.has(path) || !storedPaths.has(path))
  );
}

async function extractPhotoFiles(
  scope: AccountScope,
  archive: BackupArchive,
  paths: string[],
  options: ProgressOptions
): Promise<void> {
  const completeStep = trackProgress(paths.length, options);
  for (const path of paths) {
    await scope.adapters.fileStorage.writeFile(
      getPhotoUri(scope, path),
      await archive.readFile(getPhotoFileName(path))
    );
    await completeStep();
  }
}

/**
 * Adds the rows and photo files of `archive` that the account lacks, all or
 * nothing. Returns false when it lacked none.
 */
export async function restoreBackup(
  scope: AccountScope,
  archive: BackupArchive,
  options: ProgressOptions = {}
): Promise<boolean> {
  const isFreshInstall = listGrowSummaries(scope.database).length === 0;
  const paths = await listPathsToExtract(scope, archive);
  assertWithinLimit(
    'photoBytes',
    paths.map(path => archive.getFileSize(getPhotoFileName(path)))
  );

  // Queued first, so that the files are also removed if the app is killed midway.
  runGuardedWrite(scope, transaction => {
    for (const path of paths)
      upsertFileDeletion(transaction, { path, queuedAt: RESERVED_QUEUE_TIME });
  });

  let insertedRowCount: number;
  try {
    await extractPhotoFiles(scope, archive, paths, options);
    insertedRowCount = runGuardedWrite(scope, transaction => {
      for (const path of paths) deleteFileDeletion(transaction, path);
      return insertMissingRows(transaction, archive.pages);
    });
  } catch (error) {
    await deleteFiles(
      scope,
      paths.map(path => getPhotoUri(scope, path))
    );
    throw String(error).includes('FOREIGN KEY constraint failed')
      ? new AppError('backup_damaged')
      : error;
  }

  if (isFreshInstall) useSettingsStore.setState(archive.manifest.settings);
  return insertedRowCount + paths.length > 0;
}
