import {
  deleteDiagnosis,
  insertDiagnosis,
} from '@/database/ai/diagnosis.repository';
import { readGrowContext } from '@/database/ai/growContext.repository';
import type { Diagnosis } from '@/domain/ai/diagnosis';
import type { DiagnosisFormValues } from '@/domain/ai/diagnosisForm';
import { toEntryTime } from '@/domain/journal/entryBatch';
import { MAX_NOTE_LENGTH } from '@/domain/limits';
import { getCurrentLanguage } from '@/locales/i18n';
import { useSettingsStore } from '@/stores/settings.store';
import type { ApiSchemas } from '@/types/api';
import { getToday, runGuardedWrite, type AccountScope } from '../accountScope';
import {
  postMultipart,
  toJpegUpload,
  type MultipartFields,
} from '../api/multipart';
import { saveEntry } from '../journal/entry.service';
import {
  getPhotoUri,
  queueFileDeletions,
  writeWithPhotoFiles,
} from '../photos/photoFile.service';
import { runAiRequest } from './aiRequest.service';

/** Sends the photo, stores it with the answer, and returns the id of the diagnosis. */
export async function requestDiagnosis(
  scope: AccountScope,
  { photo, growId, pot, region }: DiagnosisFormValues,
  signal: AbortSignal
): Promise<string> {
  useSettingsStore.setState({ region });
  const context = readGrowContext(scope.database, growId, getToday(scope));
  const fields: MultipartFields<ApiSchemas['DiagnosisForm']> = {
    consent: true,
    language: getCurrentLanguage(),
    region,
    context: JSON.stringify(context),
    potLabel: pot?.label ?? null,
    photo: toJpegUpload(photo.uri),
  };
  const result = await runAiRequest(scope, signal, requestSignal =>
    postMultipart<Diagnosis['result']>(scope, {
      url: '/ai/diagnose',
      fields,
      signal: requestSignal,
    })
  );

  return writeWithPhotoFiles(scope, [photo], (transaction, [files]) => {
    if (!files)
      throw new Error('writeWithPhotoFiles returned no files for 1 draft');
    insertDiagnosis(transaction, {
      ...files,
      growId,
      potId: pot?.id ?? null,
      createdAt: scope.adapters.clock.getNow().getTime(),
      stage: context.stage,
      week: context.week,
      region,
      result,
    });
    return files.id;
  });
}

/** The entry gets its own copy of the photo, and the id of `diagnosis` as its `batchId`. */
export async function saveDiagnosisToJournal(
  scope: AccountScope,
  diagnosis: Diagnosis,
  note: string
): Promise<void> {
  const { id, growId, potId, result, width, height, takenAt } = diagnosis;
  await saveEntry(scope, {
    batchId: id,
    growId,
    type: result.outcome === 'problems' ? 'problem' : 'note',
    potIds: potId ? [potId] : [],
    time: toEntryTime(new Date(diagnosis.createdAt)),
    note: note.slice(0, MAX_NOTE_LENGTH),
    newPhotos: [
      {
        uri: getPhotoUri(scope, diagnosis.path),
        thumbnailUri: getPhotoUri(scope, diagnosis.thumbnailPath),
        width,
        height,
        takenAt,
      },
    ],
  });
}

export function removeDiagnosis(
  scope: AccountScope,
  diagnosis: Diagnosis
): void {
  runGuardedWrite(scope, transaction => {
    deleteDiagnosis(transaction, diagnosis.id);
    queueFileDeletions(scope, transaction, [diagnosis]);
  });
}
