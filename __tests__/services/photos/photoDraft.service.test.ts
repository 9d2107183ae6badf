import { DEFAULT_FAKE_IMAGE } from '@/dev/fakes/fakePhotoPicker';
import { pickPhotoDrafts } from '@/services/photos/photoDraft.service';
import {
  createJournalDevice,
  failFileWrites,
} from '../../support/journalDevice';

it('leaves only the re-encoded photo and its thumbnail', async () => {
  const device = await createJournalDevice();
  const [draft] = await pickPhotoDrafts(device.scope, 'library', 1);
  expect(device.listCachedUris()).toEqual([draft?.uri, draft?.thumbnailUri]);
});

it.each([0, 1, 2, 3])(
  'leaves no file when encoding fails after %d images',
  async encodedCount => {
    const device = await createJournalDevice();
    device.adapters.photoPicker.selection = Array(2).fill(DEFAULT_FAKE_IMAGE);
    failFileWrites(device, 2 + encodedCount);

    await expect(
      pickPhotoDrafts(device.scope, 'library', 2)
    ).rejects.toMatchObject({ code: 'photo_encoding_failed' });
    expect(device.listCachedUris()).toEqual([]);
  }
);

it('refuses more photos than `maxCount`', async () => {
  const device = await createJournalDevice();
  device.adapters.photoPicker.selection = Array(2).fill(DEFAULT_FAKE_IMAGE);

  await expect(
    pickPhotoDrafts(device.scope, 'library', 1)
  ).rejects.toMatchObject({ code: 'too_many_photos' });
  expect(device.listCachedUris()).toEqual([]);
});
