import {
  listAllPhotos,
  listJournalRows,
  listRowPages,
} from '@/database/backup/backup.repository';
import { ROWS_PER_PAGE, type RowPage } from '@/database/backup/tables';
import { splitIntoChunks } from '@/domain/collections';
import { useSettingsStore } from '@/stores/settings.store';
import { getToday, type AccountScope } from '../accountScope';
import { hasErrorCode } from '../errors';
import { getPhotoUri } from '../photos/photoFile.service';
import { recoverPhotoFiles } from '../photos/photoTransfer.service';
import { EXPORT_DIRECTORY_NAME } from '../temporaryFiles';
import {
  assertWithinLimit,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  getPageFileName,
  getPhotoFileName,
  JOURNAL_FILE_NAME,
  listPhotoPaths,
  MANIFEST_FILE_NAME,
  manifestSchema,
  type Manifest,
} from './archiveFormat';
import { formatJournalCsvRows, JOURNAL_CSV_HEADER } from './journalCsv';
import { trackProgress, type ProgressOptions } from './progress';
import { listStoredPhotoPaths } from './storedPhotos';
import { ZipWriter } from './zipWriter';

export interface ExportedBackup {
  uri: string;
  /** Photos that the archive lacks because the phone did not have them. */
  missingPhotoCount: number;
}

function buildManifest(scope: AccountScope, pages: RowPage[]): Manifest {
  const rowCounts: Manifest['rowCounts'] = {};
  for (const { tableName, rows } of pages)
    rowCounts[tableName] = (rowCounts[tableName] ?? 0) + rows.length;
  // Parsing drops the settings that a backup does not carry.
  return manifestSchema.parse({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: scope.adapters.clock.getNow().toISOString(),
    settings: useSettingsStore.getState(),
    rowCounts,
    missingPhotoPaths: [],
  });
}

async function writeArchive(
  scope: AccountScope,
  uri: string,
  options: ProgressOptions
): Promise<ExportedBackup> {
  // Both are read before the first await, so they are one snapshot.
  const pages = listRowPages(scope.database);
  const journalPages = splitIntoChunks(
    listJournalRows(scope.database),
    ROWS_PER_PAGE
  );
  const photoPaths = listPhotoPaths(pages);
  const manifest = buildManifest(scope, pages);
  assertWithinLimit('rowCount', Object.values(manifest.rowCounts));

  const { fileStorage } = scope.adapters;
  const writer = new ZipWriter(fileStorage, uri);
  const completeStep = trackProgress(
    pages.length + journalPages.length + photoPaths.length,
    options
  );
  for (const { tableName, pageIndex, rows } of pages) {
    await writer.addJsonFile(getPageFileName(tableName, pageIndex), rows);
    await completeStep();
  }
  await writer.addTextFile(JOURNAL_FILE_NAME, async appendText => {
    await appendText(JOURNAL_CSV_HEADER);
    for (const rows of journalPages) {
      await appendText(formatJournalCsvRows(rows));
      await completeStep();
    }
  });
  const storedPaths = await listStoredPhotoPaths(scope);
  for (const path of photoPaths) {
    if (storedPaths.has(path))
      await writer.addBinaryFile(
        getPhotoFileName(path),
        await fileStorage.readFile(getPhotoUri(scope, path))
      );
    await completeStep();
  }
  await writer.addJsonFile(MANIFEST_FILE_NAME, {
    ...manifest,
    missingPhotoPaths: photoPaths.filter(path => !storedPaths.has(path)),
  });
  await writer.finishArchive();

  const missingPhotos = pages
    .flatMap(page => page.rows)
    .filter(row => 'path' in row && !storedPaths.has(row.path));
  return { uri, missingPhotoCount: missingPhotos.length };
}

/** Fetches the photos that exist only in the cloud. It stops at a failed request, and the export reports the rest as missing. */
export async function recoverMissingPhotos(
  scope: AccountScope,
  options: Required<ProgressOptions>
): Promise<void> {
  const storedPaths = await listStoredPhotoPaths(scope);
  const missingPhotos = listAllPhotos(scope.database).filter(
    photo => !storedPaths.has(photo.path)
  );
  const completeStep = trackProgress(missingPhotos.length, options);
  for (const photo of missingPhotos) {
    const canContinue = await recoverPhotoFiles(
      scope,
      photo,
      options.signal
    ).then(
      () => true,
      error => hasErrorCode(error, 'photo_not_found')
    );
    await completeStep();
    if (!canContinue) return;
  }
}

/** Writes an archive to the cache directory. It needs no entitlement, and a failure leaves no file. */
export async function exportBackup(
  scope: AccountScope,
  options: ProgressOptions = {}
): Promise<ExportedBackup> {
  const { fileStorage } = scope.adapters;
  const directoryUri = fileStorage.cacheUri + EXPORT_DIRECTORY_NAME;
  const uri = `${directoryUri}/${BACKUP_FORMAT}-${getToday(scope)}.zip`;
  await fileStorage.deleteDirectory(directoryUri);
  try {
    return await writeArchive(scope, uri, options);
  } catch (error) {
    await fileStorage.deleteFile(uri);
    throw error;
  }
}
