import { strFromU8 } from 'fflate';
import * as z from 'zod/v3';
import { ROW_SCHEMAS } from '@/database/backup/rowSchemas';
import {
  BACKUP_TABLE_NAMES,
  ROWS_PER_PAGE,
  type BackupTableName,
  type RowPage,
} from '@/database/backup/tables';
import type { FileStorage } from '../adapters/fileStorage';
import { AppError } from '../errors';
import {
  assertWithinLimit,
  BACKUP_VERSION,
  getPageFileName,
  MANIFEST_FILE_NAME,
  manifestHeaderSchema,
  manifestSchema,
  type Manifest,
} from './archiveFormat';
import { trackProgress, type ProgressOptions } from './progress';
import { parseArchiveContent, ZipReader, type ZipEntry } from './zipReader';

/** The files of an archive, by their name relative to the manifest. */
interface ArchiveFiles {
  getFileSize: (name: string) => number;
  readFile: (name: string) => Promise<Uint8Array>;
}

/** An archive whose manifest and rows are validated. Its photos are not read yet. */
export interface BackupArchive extends ArchiveFiles {
  manifest: Manifest;
  pages: RowPage[];
}

function isUnsafePath(path: string): boolean {
  return /^(\/|[a-z]:)/i.test(path) || path.split('/').includes('..');
}

/** A backup that was unzipped and zipped again has its files inside a directory. */
function findRootPrefix(entries: ZipEntry[]): string {
  const [manifestEntry, ...otherEntries] = entries.filter(
    ({ name }) => name.split('/').at(-1) === MANIFEST_FILE_NAME
  );
  if (!manifestEntry || otherEntries.length > 0)
    throw new AppError('backup_unrecognized');
  return manifestEntry.name.slice(0, -MANIFEST_FILE_NAME.length);
}

async function openArchiveFiles(reader: ZipReader): Promise<ArchiveFiles> {
  const entries = await reader.listEntries();
  if (entries.some(entry => isUnsafePath(entry.name)))
    throw new AppError('backup_unsafe');
  const rootPrefix = findRootPrefix(entries);
  const entriesByName = new Map(entries.map(entry => [entry.name, entry]));

  function requireEntry(name: string): ZipEntry {
    const entry = entriesByName.get(rootPrefix + name);
    if (!entry) throw new AppError('backup_damaged');
    assertWithinLimit('fileBytes', [
      Math.max(entry.size, entry.compressedSize),
    ]);
    return entry;
  }

  return {
    getFileSize: name => requireEntry(name).size,
    readFile: name => reader.readEntry(requireEntry(name)),
  };
}

async function readJsonFile<Value>(
  files: ArchiveFiles,
  name: string,
  schema: z.ZodType<Value, z.ZodTypeDef, unknown>
): Promise<Value> {
  const bytes = await files.readFile(name);
  return parseArchiveContent(() => schema.parse(JSON.parse(strFromU8(bytes))));
}

async function readManifest(files: ArchiveFiles): Promise<Manifest> {
  const json = await readJsonFile(files, MANIFEST_FILE_NAME, z.unknown());
  const header = manifestHeaderSchema.safeParse(json);
  if (!header.success) throw new AppError('backup_unrecognized');
  if (header.data.version > BACKUP_VERSION)
    throw new AppError('backup_too_new');
  return parseArchiveContent(() => manifestSchema.parse(json));
}

async function readRowPages(
  files: ArchiveFiles,
  { rowCounts }: Manifest,
  options: ProgressOptions
): Promise<RowPage[]> {
  assertWithinLimit('rowCount', Object.values(rowCounts));
  const getRowCount = (tableName: BackupTableName) => rowCounts[tableName] ?? 0;
  const pageFiles = BACKUP_TABLE_NAMES.flatMap(tableName =>
    Array.from(
      { length: Math.ceil(getRowCount(tableName) / ROWS_PER_PAGE) },
      (_, pageIndex) => ({
        tableName,
        pageIndex,
        name: getPageFileName(tableName, pageIndex),
      })
    )
  );
  assertWithinLimit(
    'dataBytes',
    pageFiles.map(({ name }) => files.getFileSize(name))
  );

  const completeStep = trackProgress(pageFiles.length, options);
  const pages: RowPage[] = [];
  for (const { tableName, pageIndex, name } of pageFiles) {
    const rowCount = Math.min(
      getRowCount(tableName) - pageIndex * ROWS_PER_PAGE,
      ROWS_PER_PAGE
    );
    const rows = await readJsonFile(
      files,
      name,
      z.array(ROW_SCHEMAS[tableName]).length(rowCount)
    );
    pages.push({ tableName, pageIndex, rows });
    await completeStep();
  }
  return pages;
}

/** Reads and validates the archive at `uri`, and changes nothing. */
export async function openBackupArchive(
  fileStorage: FileStorage,
  uri: string,
  options: ProgressOptions = {}
): Promise<BackupArchive> {
  const files = await openArchiveFiles(new ZipReader(fileStorage, uri));
  const manifest = await readManifest(files);
  return {
    ...files,
    manifest,
    pages: await readRowPages(files, manifest, options),
  };
}
