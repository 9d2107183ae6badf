import { listDiagnoses } from '@/database/ai/diagnosis.repository';
import { findEntryBatch } from '@/database/journal/journal.repository';
import { listFileDeletions } from '@/database/photos/fileDeletion.repository';
import { decodeFakeImage } from '@/dev/fakes/fakeImageEncoder';
import { withdrawAiConsent } from '@/services/ai/aiConsent.service';
import {
  removeDiagnosis,
  saveDiagnosisToJournal,
} from '@/services/ai/diagnosis.service';
import { removeGrow } from '@/services/grows/grow.service';
import { deleteEntry } from '@/services/journal/entry.service';
import { useSettingsStore } from '@/stores/settings.store';
import {
  createAiDevice,
  createDiagnosis,
  DIAGNOSIS_RESPONSE,
  type AiDevice,
} from '../../support/aiDevice';
import { failStatements } from '../../support/testDevice';

const ROUTE = 'POST /ai/diagnose';

let device: AiDevice;

beforeEach(async () => {
  device = await createAiDevice();
});

const listStoredDiagnoses = () => listDiagnoses(device.scope.database);
const listQueuedPaths = () =>
  listFileDeletions(device.scope.database).map(({ path }) => path);

describe('requestDiagnosis', () => {
  it('sends the consent, the region and the grow context', async () => {
    await createDiagnosis(device);
    const form: FormData = device.server.listRequests(ROUTE)[0]?.data;
    expect([
      form.get('consent'),
      form.get('region'),
      form.get('language'),
    ]).toEqual(['true', 'UK', 'en']);
    expect(JSON.parse(String(form.get('context')))).toMatchObject({
      stage: 'flowering',
      daysToHarvest: 26,
    });
  });

  it('uploads the photo without its metadata', async () => {
    await createDiagnosis(device);
    const bytes = await device.adapters.fileStorage.readFile(
      device.server.uploadedFiles[0]!.uri
    );
    expect(decodeFakeImage(bytes)).toEqual({
      pixels: 'leaf',
      width: 1536,
      height: 2048,
    });
  });

  it('stores the region for the next request', async () => {
    await createDiagnosis(device);
    expect(useSettingsStore.getState().region).toBe('UK');
  });

  it('sends nothing without consent', async () => {
    withdrawAiConsent(device.scope);
    await expect(createDiagnosis(device)).rejects.toMatchObject({
      code: 'consent_required',
    });
    expect(device.server.listRequests(ROUTE)).toEqual([]);
  });

  it('discards an answer that arrives after consent was withdrawn', async () => {
    device.server.setRoute(ROUTE, () => {
      withdrawAiConsent(device.scope);
      return { status: 200, data: DIAGNOSIS_RESPONSE };
    });
    await expect(createDiagnosis(device)).rejects.toMatchObject({
      name: 'CanceledError',
    });
    expect(listStoredDiagnoses()).toEqual([]);
  });

  it('leaves no photo file when the row cannot be stored', async () => {
    const { fileStorage } = device.adapters;
    failStatements(device, /^insert into "diagnoses"/);
    await expect(createDiagnosis(device)).rejects.toThrow();
    expect(fileStorage.listUris(fileStorage.documentUri)).toEqual([]);
  });
});

describe('saveDiagnosisToJournal', () => {
  it.each(['entries', 'photos'])(
    'saves nothing when the insert into %s fails',
    async table => {
      const diagnosis = await createDiagnosis(device);
      failStatements(device, new RegExp(`^insert into "${table}"`));
      await expect(
        saveDiagnosisToJournal(device.scope, diagnosis, 'note')
      ).rejects.toThrow();
      expect(listStoredDiagnoses()).toMatchObject([{ isInJournal: false }]);
    }
  );

  it('is available again after the entry is deleted', async () => {
    const diagnosis = await createDiagnosis(device);
    await saveDiagnosisToJournal(device.scope, diagnosis, 'note');
    deleteEntry(device.scope, diagnosis.id);
    expect(listStoredDiagnoses()).toMatchObject([{ isInJournal: false }]);
  });
});

it('queues only the photo files of a removed diagnosis for deletion, and keeps its entry', async () => {
  const diagnosis = await createDiagnosis(device);
  await saveDiagnosisToJournal(device.scope, diagnosis, 'note');
  removeDiagnosis(device.scope, diagnosis);
  expect(listQueuedPaths()).toEqual([diagnosis.path, diagnosis.thumbnailPath]);
  expect(
    findEntryBatch(device.scope.database, diagnosis.id)?.photos
  ).toHaveLength(1);
});

it('queues the diagnosis photo files of a removed grow for deletion', async () => {
  const diagnosis = await createDiagnosis(device);
  removeGrow(device.scope, device.growId);
  expect(listQueuedPaths()).toEqual([diagnosis.path, diagnosis.thumbnailPath]);
});
