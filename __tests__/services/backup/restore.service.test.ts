import { strToU8, unzipSync, zipSync } from 'fflate';
import {
  findQueuedMessage,
  insertChatMessage,
  listChatMessages,
} from '@/database/ai/chat.repository';
import { listAllPhotos } from '@/database/backup/backup.repository';
import { findGrow, listGrowSummaries } from '@/database/grows/grow.repository';
import { listFileDeletions } from '@/database/photos/fileDeletion.repository';
import { entries } from '@/database/schema/entries';
import { stockDeductions } from '@/database/schema/inventory';
import { createSampleGrow } from '@/dev/samples/sampleGrow';
import { toRecipe } from '@/domain/catalog/catalog';
import { programCatalog } from '@/services/catalog/catalog.service';
import { changeGrow, moveGrowStage } from '@/services/grows/grow.service';
import { deleteEntry, saveEntry } from '@/services/journal/entry.service';
import { getPhotoUri } from '@/services/photos/photoFile.service';
import { useSettingsStore } from '@/stores/settings.store';
import {
  createFilledDevice,
  createFreshDevice,
  editArchiveJson,
  exportArchive,
  readAccountData,
  restoreArchive,
} from '../../support/backup';
import { TODAY } from '../../support/builders';

let source: Awaited<ReturnType<typeof createFilledDevice>>;

beforeEach(async () => {
  source = await createFilledDevice();
});

async function restoreOnFreshDevice(archive?: Uint8Array) {
  const bytes = archive ?? (await exportArchive(source.scope));
  const { scope } = await createFreshDevice();
  await restoreArchive(scope, bytes);
  return scope;
}

async function expectEqualDataAfterRestore(archive?: Uint8Array) {
  const scope = await restoreOnFreshDevice(archive);
  expect(await readAccountData(scope)).toEqual(
    await readAccountData(source.scope)
  );
}

function getSourcePhotoUri() {
  return getPhotoUri(
    source.scope,
    listAllPhotos(source.scope.database)[0]!.path
  );
}

describe('on a fresh install', () => {
  it('gives equal rows and equal photo bytes', async () => {
    await expectEqualDataAfterRestore();
  });

  it('restores a grow whose start date was moved into the past', async () => {
    const { scope, growId } = source;
    moveGrowStage(
      scope,
      findGrow(scope.database, growId)!,
      'germination',
      '2027-05-01'
    );

    await expectEqualDataAfterRestore();
  });

  it('restores a grow on each bundled program', async () => {
    for (const program of programCatalog.search(''))
      createSampleGrow(source.scope, {
        name: program.id,
        dayNumber: 1,
        recipe: toRecipe(program),
      });

    await expectEqualDataAfterRestore();
  });

  it('restores a table of several pages', async () => {
    const rows = Array.from({ length: 1001 }, (_, index) => ({
      id: `entry-${index}`,
      batchId: `batch-${index}`,
      growId: source.growId,
      type: 'note' as const,
      loggedAt: index,
      date: TODAY,
    }));
    source.scope.database.insert(entries).values(rows).run();

    await expectEqualDataAfterRestore();
  });

  it('restores a photo that contains ZIP signatures', async () => {
    await source.adapters.fileStorage.writeFile(
      getSourcePhotoUri(),
      strToU8('PK\x07\x08 PK\x03\x04 PK\x01\x02 PK\x05\x06'.repeat(4))
    );

    await expectEqualDataAfterRestore();
  });

  it('restores a backup that was exported with a photo missing', async () => {
    await source.adapters.fileStorage.deleteFile(getSourcePhotoUri());

    await expectEqualDataAfterRestore();
  });

  it('restores when the clock is set before the export', async () => {
    const archive = await exportArchive(source.scope);
    const { scope, adapters } = await createFreshDevice();
    adapters.clock.setNow(new Date('2020-01-01T00:00'));

    await restoreArchive(scope, archive);

    expect(await readAccountData(scope)).toEqual(
      await readAccountData(source.scope)
    );
  });

  it('restores the preferences', async () => {
    const preferences = {
      unitSystem: 'imperial',
      reminderTime: '19:30',
    } as const;
    useSettingsStore.setState(preferences);

    await restoreOnFreshDevice();

    expect(useSettingsStore.getState()).toMatchObject(preferences);
  });

  it('ignores consent and cloud mode in the manifest', async () => {
    const settings = {
      ...useSettingsStore.getState(),
      aiConsentAt: '2027-06-01T00:00:00.000Z',
      photoMode: 'cloud',
    };

    await restoreOnFreshDevice(
      editArchiveJson(await exportArchive(source.scope), 'manifest.json', {
        settings,
      })
    );

    expect(useSettingsStore.getState()).toMatchObject({
      aiConsentAt: null,
      photoMode: 'device',
    });
  });

  it('keeps the text of a queued chat message without queueing it', async () => {
    const { growId } = source;
    insertChatMessage(source.scope.database, {
      id: 'queued',
      growId,
      text: 'Unsent',
      createdAt: 0,
    });

    const { database } = await restoreOnFreshDevice();

    expect(listChatMessages(database, growId).at(-1)?.text).toBe('Unsent');
    expect(findQueuedMessage(database)).toBeNull();
  });

  it.each([
    ['a directory', (name: string) => `Sicherung März/${name}`],
    ['backslashes', (name: string) => `backup\\${name.replace('/', '\\')}`],
    ['a leading dot', (name: string) => `./${name}`],
  ])(
    'restores an archive that was zipped again with %s',
    async (_description, renameFile) => {
      const files = Object.entries(unzipSync(await exportArchive(source.scope)))
        .reverse()
        .map(([name, bytes]) => [renameFile(name), bytes]);

      await expectEqualDataAfterRestore(
        zipSync({
          __MACOSX: { '._manifest.json': strToU8('metadata') },
          ...Object.fromEntries(files),
        })
      );
    }
  );
});

describe('on a phone with data', () => {
  it('duplicates nothing when restored twice', async () => {
    const archive = await exportArchive(source.scope);
    const scope = await restoreOnFreshDevice(archive);

    expect(await restoreArchive(scope, archive)).toBe(false);
    expect(await readAccountData(scope)).toEqual(
      await readAccountData(source.scope)
    );
  });

  it('keeps the edits made since the export', async () => {
    const { scope, growId, batchId } = source;
    const archive = await exportArchive(scope);
    changeGrow(scope, findGrow(scope.database, growId)!, { name: 'Renamed' });
    await saveEntry(scope, { growId, batchId, type: 'photo', note: 'Edited' });
    const expectedData = await readAccountData(scope);

    await restoreArchive(scope, archive);

    expect(await readAccountData(scope)).toEqual(expectedData);
  });

  it('keeps the other grows and the preferences', async () => {
    const archive = await exportArchive(source.scope);
    const { scope } = await createFreshDevice();
    createSampleGrow(scope, { name: 'Balcony', dayNumber: 1 });
    useSettingsStore.setState({ unitSystem: 'imperial' });

    await restoreArchive(scope, archive);

    expect(listGrowSummaries(scope.database)).toHaveLength(2);
    expect(useSettingsStore.getState().unitSystem).toBe('imperial');
  });

  it('replaces a lost photo file', async () => {
    const archive = await exportArchive(source.scope);
    const expectedData = await readAccountData(source.scope);
    await source.adapters.fileStorage.deleteFile(getSourcePhotoUri());

    await restoreArchive(source.scope, archive);

    expect(await readAccountData(source.scope)).toEqual(expectedData);
  });

  it('cancels the file deletion of an entry that it restores', async () => {
    const { scope, batchId } = source;
    const archive = await exportArchive(scope);
    deleteEntry(scope, batchId);

    await restoreArchive(scope, archive);

    expect(listAllPhotos(scope.database)).toHaveLength(1);
    expect(listFileDeletions(scope.database)).toEqual([]);
  });

  it('does not bring back a stock deduction that was returned', async () => {
    const { scope } = source;
    const listDeductions = () =>
      scope.database.select().from(stockDeductions).all();
    const archive = await exportArchive(scope);
    deleteEntry(scope, listDeductions()[0]!.batchId);

    await restoreArchive(scope, archive);

    expect(listDeductions()).toEqual([]);
  });
});
