import { countCloudPhotos } from '@/database/photos/cloudPhoto.repository';
import { setPhotoMode } from '@/services/photos/cloudPhoto.service';
import { recoverPhotoFiles } from '@/services/photos/photoTransfer.service';
import {
  createJournalDevice,
  failFileWrites,
} from '../../support/journalDevice';

/** A device whose one photo exists only on the server, as after a restore without files. */
async function createDeviceWithMissingPhoto() {
  const device = await createJournalDevice();
  const { fileStorage } = device.adapters;
  const photo = await device.addPhoto();
  const readFiles = () =>
    Promise.all(device.listStoredUris().map(uri => fileStorage.readFile(uri)));
  const originalFiles = await readFiles();
  device.cloudBodies.set(`/photos/${photo.id}`, originalFiles[0]!.buffer);
  await fileStorage.deleteDirectory(fileStorage.documentUri);
  setPhotoMode(device.scope, 'cloud');
  const recoverPhoto = () =>
    recoverPhotoFiles(device.scope, photo, new AbortController().signal);
  return { ...device, originalFiles, readFiles, recoverPhoto };
}

it('fetches a missing photo back and rebuilds its thumbnail', async () => {
  const device = await createDeviceWithMissingPhoto();
  await device.recoverPhoto();
  expect(await device.readFiles()).toEqual(device.originalFiles);
});

it('tracks the cloud copy that it fetched, so that it can be removed later', async () => {
  const device = await createDeviceWithMissingPhoto();
  await device.recoverPhoto();
  expect(countCloudPhotos(device.scope.database)).toMatchObject([
    { status: 'uploaded' },
  ]);
});

it('stores nothing when the disk is full', async () => {
  const device = await createDeviceWithMissingPhoto();
  failFileWrites(device);
  await expect(device.recoverPhoto()).rejects.toThrow('no space');
  expect(device.listStoredUris()).toEqual([]);
});

it('sends no request in device mode', async () => {
  const device = await createDeviceWithMissingPhoto();
  setPhotoMode(device.scope, 'device');
  await expect(device.recoverPhoto()).rejects.toMatchObject({
    code: 'photo_not_found',
  });
  expect(device.server.listRequests('GET /photos/')).toEqual([]);
});
