import * as z from 'zod/v3';
import {
  BACKUP_TABLE_NAMES,
  type BackupTableName,
  type RowPage,
} from '@/database/backup/tables';
import { integerSchema } from '@/database/backup/valueSchemas';
import { sumBy } from '@/domain/collections';
import { LANGUAGES, REGIONS, THEME_MODES } from '@/domain/settings';
import { EC_SCALES, UNIT_SYSTEMS } from '@/domain/units';
import { AppError } from '../errors';

export const BACKUP_FORMAT = 'canoplan-backup';
export const BACKUP_VERSION = 1;

export const MANIFEST_FILE_NAME = 'manifest.json';
export const JOURNAL_FILE_NAME = 'journal.csv';

const ARCHIVE_LIMITS = {
  rowCount: 250_000,
  /** One photo or page of rows, which is held in memory whole. */
  fileBytes: 32_000_000,
  /** All pages of rows, which are held in memory together. */
  dataBytes: 200_000_000,
  photoBytes: 32_000_000_000,
};

/** Consent and photo mode are left out: the user gives them anew on each phone. */
const backupSettingsSchema = z.object({
  unitSystem: z.enum(UNIT_SYSTEMS),
  ecScale: z.enum(EC_SCALES),
  themeMode: z.enum(THEME_MODES),
  language: z.enum([...LANGUAGES, 'system']),
  region: z.enum(REGIONS).nullable(),
  reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  isReminderEnabled: z.boolean(),
});

/** The fields that every version of the manifest has. */
export const manifestHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: integerSchema.positive(),
});

export const manifestSchema = manifestHeaderSchema.extend({
  createdAt: z.string().datetime(),
  settings: backupSettingsSchema,
  /** A table without rows is absent. */
  rowCounts: z.record(z.enum(BACKUP_TABLE_NAMES), integerSchema.nonnegative()),
  /** Files that rows refer to and that the phone did not have. */
  missingPhotoPaths: z.array(z.string()),
});

export type Manifest = z.infer<typeof manifestSchema>;

export function getPageFileName(
  tableName: BackupTableName,
  pageIndex: number
): string {
  return `data/${tableName}-${pageIndex + 1}.json`;
}

export function getPhotoFileName(path: string): string {
  return `photos/${path}`;
}

export function listPhotoPaths(pages: RowPage[]): string[] {
  const paths = pages
    .flatMap(page => page.rows)
    .flatMap(row =>
      'thumbnailPath' in row ? [row.path, row.thumbnailPath] : []
    );
  return [...new Set(paths)];
}

/** Throws `backup_too_large` when the sum of `amounts` exceeds the limit. */
export function assertWithinLimit(
  limitName: keyof typeof ARCHIVE_LIMITS,
  amounts: number[]
): void {
  if (sumBy(amounts, amount => amount) > ARCHIVE_LIMITS[limitName])
    throw new AppError('backup_too_large');
}
