import { findGrowState } from '@/database/grows/growState.repository';
import { DEFAULT_FAKE_IMAGE } from '@/dev/fakes/fakePhotoPicker';
import { buildDayPlan } from '@/domain/plan/dayPlan';
import { changeGrow } from '@/services/grows/grow.service';
import { deleteEntry } from '@/services/journal/entry.service';
import { setPhotoMode } from '@/services/photos/cloudPhoto.service';
import { pickPhotoDrafts } from '@/services/photos/photoDraft.service';
import { TODAY } from '../../support/builders';
import {
  createJournalDevice,
  failFileWrites,
  getTimeDaysAgo,
  type JournalDevice,
} from '../../support/journalDevice';
import { failStatements, setEntitlement } from '../../support/testDevice';
import { runInTimeZone } from '../../support/timeZone';

let device: JournalDevice;
beforeEach(async () => {
  device = await createJournalDevice();
});

describe('saveEntry', () => {
  it('writes one entry for each pot of a feed', async () => {
    await device.addFeed({ ph: 6.4 });
    expect(device.listBatches()[0]?.entries).toMatchObject([
      { potId: device.potA, volumeL: 2, ph: 6.4, ecIn: null },
      { potId: device.potB, volumeL: 2, ph: 6.4, ecIn: null },
    ]);
  });

  it('writes one entry with no pot for the whole grow', async () => {
    await device.addEntry({ type: 'note', note: 'New fan' });
    expect(device.listBatches()[0]?.entries).toMatchObject([{ potId: null }]);
  });

  it('completes the watering task', async () => {
    await device.addFeed();
    const state = findGrowState(device.scope.database, device.growId, TODAY)!;
    expect(buildDayPlan(state, TODAY, TODAY).watering?.status).toBe('done');
  });

  it('copies the doses and targets of the week of a back-dated feed', async () => {
    await device.addFeed({ time: getTimeDaysAgo(7) });
    expect(device.listBatches()[0]).toMatchObject({
      doses: [{ product: 'Grow', mlPerL: 1 }],
      targets: { ec: { min: 0.8, max: 1 } },
    });
  });

  it('gives plain water no doses and no EC target', async () => {
    await device.addFeed({ type: 'watering' });
    expect(device.listBatches()[0]).toMatchObject({
      doses: [],
      targets: { ec: null },
    });
  });

  it('keeps the doses and targets of a feed that is edited after the recipe changed', async () => {
    const batchId = await device.addFeed();
    changeGrow(device.scope, device.state.grow, { recipe: null });
    await device.addFeed({ batchId, ph: 6.1 });
    expect(device.listBatches()).toMatchObject([
      { ph: 6.1, doses: [{ mlPerL: 2 }], targets: { ec: { max: 1.4 } } },
    ]);
  });

  it('takes the targets of the new week, and keeps the doses, when a feed is re-dated', async () => {
    const batchId = await device.addFeed();
    await device.addFeed({ batchId, time: getTimeDaysAgo(7) });
    expect(device.listBatches()).toMatchObject([
      { doses: [{ mlPerL: 2 }], targets: { ec: { max: 1 } } },
    ]);
  });

  it('is refused after expiry, before any file is written', async () => {
    setEntitlement(device, 'plus', 'expired');
    await expect(device.addPhoto()).rejects.toMatchObject({
      code: 'read_only',
    });
    expect(device.listStoredUris()).toEqual([]);
  });
});

describe('saveEntry with photos', () => {
  it('stores paths relative to the directory of the account', async () => {
    const { path, thumbnailPath } = await device.addPhoto();
    expect(device.listStoredUris()).toEqual([
      `file:///documents/photos/account-grower/${path}`,
      `file:///documents/photos/account-grower/${thumbnailPath}`,
    ]);
  });

  it('keeps the date on which the photo was taken', async () => {
    device.adapters.photoPicker.selection = [
      {
        ...DEFAULT_FAKE_IMAGE,
        exif: { DateTimeOriginal: '2027:06:01 23:30:00' },
      },
    ];
    const { batchId } = await device.addPhoto();
    await device.addEntry({ type: 'photo', batchId, time: getTimeDaysAgo(2) });
    expect(device.listBatches()[0]?.photos).toMatchObject([
      { date: '2027-06-01' },
    ]);
  });

  it('keeps the date of a photo whose entry is edited in another time zone', async () => {
    device.adapters.photoPicker.selection = [
      {
        ...DEFAULT_FAKE_IMAGE,
        exif: { DateTimeOriginal: '2027:06:01 23:30:00' },
      },
    ];
    const { batchId } = await device.addPhoto();
    await runInTimeZone('Europe/Berlin', () =>
      device.addEntry({ type: 'photo', batchId, note: 'Edited' })
    );
    expect(device.listBatches()[0]?.photos).toMatchObject([
      { date: '2027-06-01' },
    ]);
  });

  it('moves a photo with no date of its own along with its entry', async () => {
    const { batchId } = await device.addPhoto();
    await device.addEntry({ type: 'photo', batchId, time: getTimeDaysAgo(2) });
    expect(device.listBatches()[0]?.photos).toMatchObject([
      { date: '2027-06-10' },
    ]);
  });

  it('refuses a 21st photo', async () => {
    device.adapters.photoPicker.selection = Array(11).fill(DEFAULT_FAKE_IMAGE);
    const { batchId } = await device.addPhoto();
    device.adapters.photoPicker.selection.pop();
    await expect(device.addPhoto({ batchId })).rejects.toMatchObject({
      code: 'too_many_photos',
    });
  });

  it.each([0, 1, 2, 3])(
    'leaves nothing when the disk is full after %d files',
    async allowedCount => {
      device.adapters.photoPicker.selection = Array(2).fill(DEFAULT_FAKE_IMAGE);
      const newPhotos = await pickPhotoDrafts(device.scope, 'library', 2);
      failFileWrites(device, allowedCount);

      await expect(
        device.addEntry({ type: 'photo', newPhotos })
      ).rejects.toThrow('no space');

      expect(device.listBatches()).toEqual([]);
      expect(device.listStoredUris()).toEqual([]);
    }
  );

  it.each([
    'insert into "file_deletions"',
    'delete from "file_deletions"',
    'delete from "entries"',
    'delete from "photos"',
    'insert into "entries"',
    'insert into "photos"',
    'insert into "cloud_photos"',
    'commit',
  ])(
    'leaves an edited entry and its files unchanged when `%s` fails',
    async statement => {
      setPhotoMode(device.scope, 'cloud');
      const { id, batchId } = await device.addPhoto();
      const batches = device.listBatches();
      const uris = device.listStoredUris();
      failStatements(device, new RegExp(`^${statement}`));

      await expect(
        device.addPhoto({ batchId, note: 'Edited', removedPhotoIds: [id] })
      ).rejects.toThrow();

      expect(device.listBatches()).toEqual(batches);
      expect(device.listStoredUris()).toEqual(uris);
    }
  );
});

describe('deleteEntry', () => {
  it('removes the entries of every pot', async () => {
    deleteEntry(device.scope, await device.addFeed());
    expect(device.listBatches()).toEqual([]);
  });

  it('restores the entry and its photos on Undo', async () => {
    const { batchId } = await device.addPhoto({
      potIds: [device.potA, device.potB],
    });
    const batches = device.listBatches();
    await deleteEntry(device.scope, batchId)!();
    expect(device.listBatches()).toEqual(batches);
  });

  it('keeps the entry when its files cannot be queued for deletion', async () => {
    const { batchId } = await device.addPhoto();
    failStatements(device, /^insert into "file_deletions"/);
    expect(() => deleteEntry(device.scope, batchId)).toThrow();
    expect(device.listBatches()[0]?.photos).toHaveLength(1);
  });
});
