import { getTableName } from 'drizzle-orm';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { BACKUP_TABLES } from '@/database/backup/tables';
import { listFileDeletions } from '@/database/photos/fileDeletion.repository';
import { AppError } from '@/services/errors';
import { getPhotoUri } from '@/services/photos/photoFile.service';
import { useSettingsStore } from '@/stores/settings.store';
import {
  createFilledDevice,
  createFreshDevice,
  editArchive,
  editArchiveJson,
  exportArchive,
  NO_ACCOUNT_DATA,
  readAccountData,
  restoreArchive,
} from '../../support/backup';
import { failStatements, setEntitlement } from '../../support/testDevice';

let archive: Uint8Array;
let sourceData: Awaited<ReturnType<typeof readAccountData>>;
let photoFileName: string;
let device: Awaited<ReturnType<typeof createFreshDevice>>;

beforeEach(async () => {
  const { scope } = await createFilledDevice();
  useSettingsStore.setState({ unitSystem: 'imperial' });
  archive = await exportArchive(scope);
  sourceData = await readAccountData(scope);
  photoFileName = `photos/${Object.keys(sourceData.files).at(-1)}`;
  device = await createFreshDevice();
});

async function expectNoChange() {
  expect(await readAccountData(device.scope)).toEqual(NO_ACCOUNT_DATA);
  expect(useSettingsStore.getState().unitSystem).toBe('metric');
}

function setFile(
  name: string,
  bytes: Uint8Array<ArrayBuffer> = strToU8('text')
) {
  return editArchive(archive, files => (files[name] = bytes));
}

function removeFile(name: string) {
  return editArchive(archive, files => delete files[name]);
}

function invertByte(index: number) {
  return archive.map((byte, byteIndex) => (byteIndex === index ? ~byte : byte));
}

const REFUSED_ARCHIVES: Record<string, Record<string, () => Uint8Array>> = {
  backup_unrecognized: {
    'an empty file': () => new Uint8Array(),
    'a file that is not a ZIP': () => strToU8('%PDF-1.7'),
    'a ZIP without a manifest': () => zipSync({ 'notes.txt': strToU8('text') }),
    'the manifest of another app': () =>
      setFile('manifest.json', strToU8('{"version":1}')),
  },
  backup_too_new: {
    'version 2': () =>
      editArchiveJson(archive, 'manifest.json', {
        version: 2,
        rowCounts: null,
      }),
  },
  backup_unsafe: {
    'a parent path': () => setFile('photos/../../file.jpg'),
    'a parent path with backslashes': () => setFile('..\\file.jpg'),
    'an absolute path': () => setFile('/file.jpg'),
  },
  backup_too_large: {
    'too many rows': () =>
      editArchiveJson(archive, 'manifest.json', {
        rowCounts: { entries: 250_001 },
      }),
    'a photo that inflates past the limit': () =>
      setFile(photoFileName, new Uint8Array(32_000_001)),
  },
  backup_damaged: {
    'a file cut in half': () => archive.slice(0, archive.length / 2),
    'a file without its last byte': () => archive.slice(0, -1),
    'a changed byte in a photo': () =>
      invertByte(Buffer.from(archive).lastIndexOf('"pixels"')),
    'a missing photo': () => removeFile(photoFileName),
    'a missing page': () => removeFile('data/entries-1.json'),
    'a page with too few rows': () =>
      setFile('data/entries-1.json', strToU8('[]')),
    'a page that is not JSON': () => setFile('data/entries-1.json'),
    'an incomplete stage plan': () =>
      editArchiveJson(archive, 'data/grows-1.json', { stagePlan: {} }),
    'a watering interval of 0': () =>
      editArchiveJson(archive, 'data/grows-1.json', {
        wateringIntervals: { seedling: 0 },
      }),
    'a row whose path leaves the photo directory': () =>
      editArchiveJson(archive, 'data/photos-1.json', { path: '../file.jpg' }),
    'a photo id that is a path': () =>
      editArchiveJson(archive, 'data/photos-1.json', { id: '../account' }),
    'an entry of an unknown grow': () =>
      editArchiveJson(archive, 'data/entries-1.json', { growId: 'unknown' }),
  },
};

describe.each(Object.entries(REFUSED_ARCHIVES))('%s', (code, builders) => {
  it.each(Object.entries(builders))(
    'refuses %s and changes nothing',
    async (_description, buildArchive) => {
      await expect(
        restoreArchive(device.scope, buildArchive())
      ).rejects.toMatchObject({ code });
      await expectNoChange();
    }
  );
});

it('refuses an archive with any byte changed, or restores it exactly', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(archive.length - 1), async index => {
      device = await createFreshDevice();

      const result = await restoreArchive(
        device.scope,
        invertByte(index)
      ).catch(error => error);

      expect(await readAccountData(device.scope)).toEqual(
        result instanceof AppError ? NO_ACCOUNT_DATA : sourceData
      );
    }),
    { numRuns: 40 }
  );
});

it('refuses while the subscription is expired', async () => {
  setEntitlement(device, 'premium', 'expired');

  await expect(restoreArchive(device.scope, archive)).rejects.toMatchObject({
    code: 'read_only',
  });
  await expectNoChange();
});

it.each([
  'insert into "file_deletions"',
  'delete from "file_deletions"',
  ...Object.values(BACKUP_TABLES).map(
    table => `insert into "${getTableName(table)}"`
  ),
])('changes nothing when the disk fills at: %s', async statement => {
  failStatements(device, new RegExp(`^${statement}`));

  await expect(restoreArchive(device.scope, archive)).rejects.toThrow(
    'disk is full'
  );
  await expectNoChange();
});

it.each([1, 2, 3, 4])(
  'changes nothing when the disk fills at photo file %i',
  async failingFileNumber => {
    let fileCount = 0;
    device.adapters.fileStorage.onWrite = uri => {
      if (uri.endsWith('.jpg') && ++fileCount === failingFileNumber)
        throw new Error('disk is full');
    };

    await expect(restoreArchive(device.scope, archive)).rejects.toThrow(
      'disk is full'
    );
    await expectNoChange();
  }
);

it('changes nothing when it is cancelled', async () => {
  const controller = new AbortController();
  const options = {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  };

  await expect(
    restoreArchive(device.scope, archive, options)
  ).rejects.toMatchObject({ code: 'cancelled' });
  await expectNoChange();
});

describe('after the app is killed while it writes a photo', () => {
  let truncatedUri: string;

  beforeEach(async () => {
    const { fileStorage } = device.adapters;
    const writeFile = fileStorage.writeFile.bind(fileStorage);
    const spy = jest.spyOn(fileStorage, 'writeFile');
    truncatedUri = await new Promise(resolve => {
      // The write of the first photo never completes.
      spy.mockImplementation((uri, bytes) =>
        uri.endsWith('.jpg')
          ? new Promise(() => resolve(uri))
          : writeFile(uri, bytes)
      );
      void restoreArchive(device.scope, archive);
    });
    spy.mockRestore();
    await writeFile(truncatedUri, new Uint8Array(1));
  });

  it('has the truncated file queued for deletion', () => {
    const queuedUris = listFileDeletions(device.scope.database).map(
      ({ path }) => getPhotoUri(device.scope, path)
    );

    expect(queuedUris).toContain(truncatedUri);
  });

  it('replaces the truncated file in the next restore', async () => {
    await restoreArchive(device.scope, archive);

    expect(await readAccountData(device.scope)).toEqual(sourceData);
  });
});
