import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { listAllPhotos } from '@/database/backup/backup.repository';
import type { AccountScope } from '@/services/accountScope';
import { signOut } from '@/services/auth/session.service';
import {
  exportBackup,
  recoverMissingPhotos,
} from '@/services/backup/export.service';
import { saveEntry } from '@/services/journal/entry.service';
import { pickPhotoDrafts } from '@/services/photos/photoDraft.service';
import { getPhotoUri } from '@/services/photos/photoFile.service';
import { useSettingsStore } from '@/stores/settings.store';
import { createFilledDevice, exportArchive } from '../../support/backup';
import { buildErrorResponse } from '../../support/fakeApiServer';
import { setEntitlement } from '../../support/testDevice';

const EXPORT_DIRECTORY_URI = 'file:///cache/backups';
const PROGRESS_OPTIONS = {
  onProgress: () => undefined,
  signal: new AbortController().signal,
};

async function exportTextFile(scope: AccountScope, name: string) {
  return strFromU8(unzipSync(await exportArchive(scope))[name]!);
}

async function exportJournalRows(scope: AccountScope) {
  return Papa.parse(await exportTextFile(scope, 'journal.csv'), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

async function deletePhotoFiles(scope: AccountScope) {
  for (const { path } of listAllPhotos(scope.database))
    await scope.adapters.fileStorage.deleteFile(getPhotoUri(scope, path));
}

it('exports while the subscription is expired', async () => {
  const device = await createFilledDevice();
  setEntitlement(device, 'premium', 'expired');

  expect(await exportBackup(device.scope)).toEqual({
    uri: `${EXPORT_DIRECTORY_URI}/canoplan-backup-2027-06-12.zip`,
    missingPhotoCount: 0,
  });
});

it('leaves consent, photo mode and the account out of the manifest', async () => {
  const { scope } = await createFilledDevice();
  useSettingsStore.setState({
    aiConsentAt: '2027-06-01T00:00:00.000Z',
    photoMode: 'cloud',
  });

  expect(await exportTextFile(scope, 'manifest.json')).not.toMatch(
    /consent|cloud|grower|premium/i
  );
});

it('writes each photo before it reads the next', async () => {
  const {
    scope,
    adapters: { fileStorage },
  } = await createFilledDevice();
  const readFile = jest.spyOn(fileStorage, 'readFile');
  const readCountsAtWrite = new Set<number>();
  fileStorage.onWrite = () => readCountsAtWrite.add(readFile.mock.calls.length);

  await exportBackup(scope);

  expect([...readCountsAtWrite]).toEqual([0, 1, 2, 3, 4]);
});

describe('journal.csv', () => {
  it('has a row for each pot, in metric units', async () => {
    const { scope } = await createFilledDevice();
    useSettingsStore.setState({ unitSystem: 'imperial' });

    expect(await exportJournalRows(scope)).toContainEqual(
      expect.objectContaining({
        date: '2027-06-12',
        grow: 'Tent',
        pot: 'B',
        type: 'feed',
        volume_l: '2.2',
        ph: '',
        doses_ml_per_l: 'Grow: 2',
        photos: '',
      })
    );
  });

  it('names the photo files of an entry', async () => {
    const { scope } = await createFilledDevice();

    expect(await exportJournalRows(scope)).toContainEqual(
      expect.objectContaining({
        note: 'Blätter 🌱',
        photos: listAllPhotos(scope.database)[0]!.path,
      })
    );
  });

  it.each(['=1+1', '=1+1\nsecond "line", too', '+31 6', '-2 leaves', '@home'])(
    'keeps the note %j as text',
    async note => {
      const { scope, growId } = await createFilledDevice();
      await saveEntry(scope, { growId, type: 'note', note });

      expect(await exportJournalRows(scope)).toContainEqual(
        expect.objectContaining({ note: `'${note}` })
      );
    }
  );

  it('keeps a negative reading as a number', async () => {
    const { scope, growId } = await createFilledDevice();
    await saveEntry(scope, { growId, type: 'climate', tempC: -2 });

    expect(await exportJournalRows(scope)).toContainEqual(
      expect.objectContaining({ temperature_c: '-2' })
    );
  });
});

describe('a photo that is missing on the phone', () => {
  it('is counted', async () => {
    const { scope } = await createFilledDevice();
    await deletePhotoFiles(scope);

    expect((await exportBackup(scope)).missingPhotoCount).toBe(1);
  });

  it('is fetched from the cloud', async () => {
    const { scope, server } = await createFilledDevice();
    await deletePhotoFiles(scope);
    useSettingsStore.setState({ photoMode: 'cloud' });
    server.setRoute('GET /photos/', () => ({
      status: 200,
      data: new ArrayBuffer(3),
    }));

    await recoverMissingPhotos(scope, PROGRESS_OPTIONS);

    expect((await exportBackup(scope)).missingPhotoCount).toBe(0);
  });

  it('is not requested after another request failed', async () => {
    const { scope, server, growId } = await createFilledDevice();
    await saveEntry(scope, {
      growId,
      type: 'photo',
      newPhotos: await pickPhotoDrafts(scope, 'library', 1),
    });
    await deletePhotoFiles(scope);
    useSettingsStore.setState({ photoMode: 'cloud' });
    server.setRoute('GET /photos/', () =>
      buildErrorResponse(503, 'database_unavailable')
    );

    await recoverMissingPhotos(scope, PROGRESS_OPTIONS);

    expect(server.listRequests('GET /photos/')).toHaveLength(1);
  });
});

describe('the exported file', () => {
  it.each([1, 10, 45])(
    'is removed when the disk fills at write %i',
    async failingWriteNumber => {
      const {
        scope,
        adapters: { fileStorage },
      } = await createFilledDevice();
      let writeCount = 0;
      fileStorage.onWrite = () => {
        if (++writeCount >= failingWriteNumber) throw new Error('disk is full');
      };

      await expect(exportBackup(scope)).rejects.toThrow('disk is full');

      expect(fileStorage.listUris(EXPORT_DIRECTORY_URI)).toEqual([]);
    }
  );

  it('replaces the previous export of the same day', async () => {
    const { scope } = await createFilledDevice();
    const firstArchive = await exportArchive(scope);

    expect(await exportArchive(scope)).toHaveLength(firstArchive.length);
  });

  it('is removed on sign-out', async () => {
    const { scope, adapters } = await createFilledDevice();
    await exportBackup(scope);

    await signOut(scope);

    expect(adapters.fileStorage.listUris(EXPORT_DIRECTORY_URI)).toEqual([]);
  });
});
