import { randomUUID } from 'expo-crypto';
import { findGrow } from '@/database/grows/grow.repository';
import { listDeductions } from '@/database/inventory/inventory.repository';
import { insertEntries } from '@/database/journal/entry.repository';
import { findEntryBatch } from '@/database/journal/journal.repository';
import { queueUploads } from '@/database/photos/cloudPhoto.repository';
import {
  deleteBatchPhotos,
  insertPhotos,
} from '@/database/photos/photo.repository';
import type { Entry } from '@/domain/journal/entry';
import {
  buildPlanSnapshot,
  toEntryTime,
  type BatchFields,
} from '@/domain/journal/entryBatch';
import {
  BLANK_READINGS,
  type EntryFormValues,
} from '@/domain/journal/entryForm';
import { MAX_PHOTOS_PER_ENTRY } from '@/domain/limits';
import type { Photo } from '@/domain/photos/photo';
import { getToday, runGuardedWrite, type AccountScope } from '../accountScope';
import { AppError } from '../errors';
import { repeatDeductions } from '../inventory/stockDeduction.service';
import { isCloudMode, queuePhotoDeletions } from '../photos/cloudPhoto.service';
import {
  cancelFileDeletions,
  writeWithPhotoFiles,
  type StoredPhotoFiles,
} from '../photos/photoFile.service';
import type { UndoAction } from '../undo';
import {
  addEntryBatch,
  removeEntryBatch,
  replaceEntryBatch,
} from './entryBatch.service';

/** An omitted field is blank. A watering or feed takes its pots from `volumes`. */
export interface EntryValues extends Partial<EntryFormValues> {
  growId: string;
  type: Entry['type'];
  /** The batch to replace. Without it, a new one is added. */
  batchId?: string | undefined;
}

function buildEntries(
  fields: BatchFields,
  { potIds = [], volumes = [] }: EntryValues
): Entry[] {
  const groups: { potIds: Entry['potId'][]; volumeL: number | null }[] =
    volumes.length > 0
      ? volumes
      : [{ potIds: potIds.length > 0 ? potIds : [null], volumeL: null }];
  return groups.flatMap(group =>
    group.potIds.map(potId => ({
      ...fields,
      id: randomUUID(),
      potId,
      volumeL: group.volumeL,
    }))
  );
}

/** A photo with no date of its own takes the entry's. */
function buildPhoto(files: StoredPhotoFiles, fields: BatchFields): Photo {
  const { loggedAt, date } =
    files.takenAt === null ? fields : toEntryTime(new Date(files.takenAt));
  return {
    ...files,
    growId: fields.growId,
    batchId: fields.batchId,
    takenAt: loggedAt,
    date,
  };
}

/** Adds or replaces a journal entry with its photos, all or nothing. Returns its `batchId`. */
export function saveEntry(
  scope: AccountScope,
  values: EntryValues
): Promise<string> {
  const {
    batchId = randomUUID(),
    newPhotos = [],
    removedPhotoIds = [],
    potIds,
    volumes,
    time,
    note,
    ...otherValues
  } = values;
  const enteredFields = {
    ...BLANK_READINGS,
    ...otherValues,
    ...(time ?? toEntryTime(scope.adapters.clock.getNow())),
    batchId,
    note: note || null,
  };

  return writeWithPhotoFiles(scope, newPhotos, (transaction, newFiles) => {
    const grow = findGrow(transaction, values.growId);
    if (!grow) throw new AppError('not_found');
    const previous = findEntryBatch(transaction, batchId);
    const fields = {
      ...enteredFields,
      ...buildPlanSnapshot(grow, enteredFields, getToday(scope), previous),
    };

    const storedPhotos = previous?.photos ?? [];
    const isRemoved = (photo: Photo) => removedPhotoIds.includes(photo.id);
    const keptPhotos = storedPhotos
      .filter(photo => !isRemoved(photo))
      .map(photo =>
        photo.takenAt === previous?.loggedAt
          ? buildPhoto({ ...photo, takenAt: null }, fields)
          : photo
      );
    const photos = [
      ...keptPhotos,
      ...newFiles.map(files => buildPhoto(files, fields)),
    ];
    if (photos.length > MAX_PHOTOS_PER_ENTRY)
      throw new AppError('too_many_photos');

    const entries = buildEntries(fields, values);
    if (previous) replaceEntryBatch(transaction, previous, entries);
    else addEntryBatch(transaction, entries);
    deleteBatchPhotos(transaction, batchId);
    insertPhotos(transaction, photos);
    queuePhotoDeletions(scope, transaction, storedPhotos.filter(isRemoved));
    if (isCloudMode())
      queueUploads(
        transaction,
        newFiles.map(({ id }) => id)
      );
    return batchId;
  });
}

/** Returns null when `batchId` is already deleted. */
export function deleteEntry(
  scope: AccountScope,
  batchId: string
): UndoAction | null {
  return runGuardedWrite(scope, transaction => {
    const batch = findEntryBatch(transaction, batchId);
    if (!batch) return null;
    const deductions = listDeductions(transaction, batchId);
    removeEntryBatch(transaction, batchId);
    deleteBatchPhotos(transaction, batchId);
    queuePhotoDeletions(scope, transaction, batch.photos);
    return () =>
      runGuardedWrite(scope, undoTransaction => {
        insertEntries(undoTransaction, batch.entries);
        repeatDeductions(undoTransaction, batch, deductions);
        insertPhotos(undoTransaction, batch.photos);
        cancelFileDeletions(undoTransaction, batch.photos);
      });
  });
}
