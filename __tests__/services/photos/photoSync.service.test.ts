import {
  countCloudPhotos,
  requeueRefusedUploads,
} from '@/database/photos/cloudPhoto.repository';
import { cloudPhotos } from '@/database/schema/photos';
import { useDevStore } from '@/dev/dev.store';
import { openAccountScope } from '@/services/accountScope';
import { removeGrow } from '@/services/grows/grow.service';
import { deleteEntry } from '@/services/journal/entry.service';
import {
  removeCloudCopies,
  setPhotoMode,
  uploadDeviceOnlyPhotos,
} from '@/services/photos/cloudPhoto.service';
import {
  getPhotoUri,
  reservePhotoFiles,
} from '@/services/photos/photoFile.service';
import { PhotoSyncWorker } from '@/services/photos/photoSync.service';
import { buildErrorResponse } from '../../support/fakeApiServer';
import {
  createJournalDevice,
  type JournalDevice,
} from '../../support/journalDevice';
import { setEntitlement, signInOnDevice } from '../../support/testDevice';

let device: JournalDevice;
let worker: PhotoSyncWorker;

beforeEach(async () => {
  device = await createJournalDevice();
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  await startWorker();
});

afterEach(() => {
  worker.stop();
  jest.useRealTimers();
});

async function startWorker(scope = device.scope) {
  worker = new PhotoSyncWorker(scope, () => undefined);
  worker.start();
  await advanceSeconds(0);
}

async function restartWorker() {
  const { adapters, scope } = device;
  worker.stop();
  await adapters.databaseStorage.closeDatabase(scope.accountId);
  await startWorker(await openAccountScope(scope, scope.accountId));
}

async function advanceSeconds(seconds: number) {
  const { clock } = device.adapters;
  // Not `setNow`, which also signals a return to the foreground.
  clock.getNow().setSeconds(clock.getNow().getSeconds() + seconds);
  await jest.advanceTimersByTimeAsync(seconds * 1000);
}

async function addUploadedPhoto() {
  const photo = await device.addPhoto();
  await worker.processQueue();
  expect(device.cloudBodies.has(`/photos/${photo.id}`)).toBe(true);
  return photo;
}

const countUploads = () => device.server.listRequests('PUT /photos/').length;

describe('in device mode', () => {
  it('keeps the files of a deleted entry until Undo has passed', async () => {
    const { batchId } = await device.addPhoto();
    await advanceSeconds(25);
    deleteEntry(device.scope, batchId);
    await advanceSeconds(10);
    expect(device.listStoredUris()).toHaveLength(2);
    await advanceSeconds(30);
    expect(device.listStoredUris()).toEqual([]);
  });

  it('keeps the files after Undo', async () => {
    await deleteEntry(device.scope, (await device.addPhoto()).batchId)!();
    await advanceSeconds(120);
    expect(device.listStoredUris()).toHaveLength(2);
  });

  it('deletes the files of a photo that an edit removed', async () => {
    const { id, batchId } = await device.addPhoto();
    await device.addEntry({
      type: 'note',
      note: 'Blurred',
      batchId,
      removedPhotoIds: [id],
    });
    await advanceSeconds(60);
    expect(device.listStoredUris()).toEqual([]);
  });

  it('deletes the files of an unfinished write only at the next start', async () => {
    const { scope, adapters } = device;
    reservePhotoFiles(scope.database, [
      { path: 'a.jpg', thumbnailPath: 'b.jpg' },
    ]);
    await adapters.fileStorage.writeFile(
      getPhotoUri(scope, 'a.jpg'),
      new Uint8Array(1)
    );
    await advanceSeconds(3600);
    expect(device.listStoredUris()).toHaveLength(1);
    await restartWorker();
    expect(device.listStoredUris()).toEqual([]);
  });

  it('sends no request for a photo that is added and deleted', async () => {
    deleteEntry(device.scope, (await device.addPhoto()).batchId);
    await advanceSeconds(120);
    expect(
      device.server.requests.filter(({ url }) => url?.startsWith('/photos'))
    ).toEqual([]);
  });

  it('uploads older photos only on request after a switch to cloud mode', async () => {
    await device.addPhoto();
    setPhotoMode(device.scope, 'cloud');
    await worker.processQueue();
    expect(countUploads()).toBe(0);
    uploadDeviceOnlyPhotos(device.scope);
    await worker.processQueue();
    expect(countUploads()).toBe(1);
  });
});

describe('in cloud mode', () => {
  beforeEach(() => setPhotoMode(device.scope, 'cloud'));

  it('uploads a photo that was queued offline after a restart and a reconnection', async () => {
    useDevStore.setState({ isOffline: true });
    await device.addPhoto();
    await restartWorker();
    expect(device.cloudBodies.size).toBe(0);
    useDevStore.setState({ isOffline: false });
    await advanceSeconds(0);
    expect(device.cloudBodies.size).toBe(1);
  });

  it('retries after 5, 10, 20 and 40 seconds', async () => {
    device.server.setRoute('PUT /photos/', () =>
      buildErrorResponse(503, 'storage_unavailable')
    );
    await device.addPhoto();
    await worker.processQueue();
    const uploadCounts = [];
    for (const seconds of [4, 1, 9, 1, 19, 1, 39, 1]) {
      await advanceSeconds(seconds);
      uploadCounts.push(countUploads());
    }
    expect(uploadCounts).toEqual([1, 2, 2, 3, 3, 4, 4, 5]);
  });

  it('refreshes a refused access token and uploads again', async () => {
    device.server.setRoute('PUT /photos/', () =>
      device.server.listRequests('POST /auth/refresh').length > 0
        ? { status: 204 }
        : buildErrorResponse(401, 'invalid_access_token')
    );
    await device.addPhoto();
    await worker.processQueue();
    expect(countCloudPhotos(device.scope.database)).toMatchObject([
      { status: 'uploaded' },
    ]);
  });

  it.each([
    [415, 'unsupported_file_type', 'refused'],
    [503, 'storage_unavailable', 'uploadQueued'],
  ] as const)(
    'is not blocked by a photo that gets a %d',
    async (httpStatus, code, status) => {
      const { id } = await device.addPhoto();
      await device.addPhoto();
      device.server.setRoute('PUT /photos/', ({ url }) =>
        url?.endsWith(id)
          ? buildErrorResponse(httpStatus, code)
          : { status: 204 }
      );
      await worker.processQueue();
      await advanceSeconds(5);
      expect(countCloudPhotos(device.scope.database)).toMatchObject([
        { status, photoCount: 1 },
        { status: 'uploaded', photoCount: 1 },
      ]);
    }
  );

  it('sends a refused photo again only on request', async () => {
    device.server.setRoute('PUT /photos/', () =>
      buildErrorResponse(403, 'photo_quota_exceeded')
    );
    await device.addPhoto();
    await advanceSeconds(600);
    expect(countUploads()).toBe(1);
    requeueRefusedUploads(device.scope.database);
    await worker.processQueue();
    expect(countUploads()).toBe(2);
  });

  it('skips a queued photo whose file is missing', async () => {
    await device.addPhoto();
    await device.deleteStoredFiles();
    await addUploadedPhoto();
    expect(countUploads()).toBe(1);
  });

  it('aborts the running upload and starts no other on a switch to device mode', async () => {
    await device.addPhoto();
    await device.addPhoto();
    device.server.setRoute('PUT /photos/', () => {
      setPhotoMode(device.scope, 'device');
      return { status: 204 };
    });
    await advanceSeconds(120);
    expect(
      device.server
        .listRequests('PUT /photos/')
        .map(({ signal }) => signal?.aborted)
    ).toEqual([true]);
    expect(countCloudPhotos(device.scope.database)).toEqual([]);
  });

  it('does not upload the queue of another account', async () => {
    await device.addPhoto();
    worker.stop();
    const otherScope = await signInOnDevice(device, 'other@example.com');
    setPhotoMode(otherScope, 'cloud');
    await startWorker(otherScope);
    await advanceSeconds(60);
    expect(countUploads()).toBe(0);
  });

  it('deletes the cloud copy of a photo that was deleted offline', async () => {
    const { batchId } = await addUploadedPhoto();
    useDevStore.setState({ isOffline: true });
    deleteEntry(device.scope, batchId);
    await advanceSeconds(120);
    useDevStore.setState({ isOffline: false });
    await advanceSeconds(0);
    expect(device.cloudBodies.size).toBe(0);
  });

  it('keeps the cloud copy after Undo', async () => {
    const undo = deleteEntry(device.scope, (await addUploadedPhoto()).batchId);
    await worker.processQueue();
    await undo!();
    await advanceSeconds(120);
    expect(device.cloudBodies.size).toBe(1);
  });

  it('keeps a photo after Undo when only another phone uploaded it', async () => {
    const photo = await addUploadedPhoto();
    device.scope.database.delete(cloudPhotos).run();
    await device.deleteStoredFiles();
    const undo = deleteEntry(device.scope, photo.batchId);
    await worker.processQueue();
    await undo!();
    await advanceSeconds(120);
    expect(device.listStoredUris()).toEqual([
      getPhotoUri(device.scope, photo.path),
    ]);
  });

  it('deletes the files and cloud copies of a deleted grow', async () => {
    await addUploadedPhoto();
    removeGrow(device.scope, device.growId);
    await advanceSeconds(60);
    expect(device.listStoredUris()).toEqual([]);
    expect(device.cloudBodies.size).toBe(0);
  });

  it('removes the cloud copies on request, also after expiry', async () => {
    await addUploadedPhoto();
    setEntitlement(device, 'plus', 'expired');
    setPhotoMode(device.scope, 'device');
    removeCloudCopies(device.scope);
    await worker.processQueue();
    expect(device.cloudBodies.size).toBe(0);
  });

  it('fetches the only copy of a photo before removing it from the cloud', async () => {
    const { path } = await addUploadedPhoto();
    await device.deleteStoredFiles();
    setPhotoMode(device.scope, 'device');
    removeCloudCopies(device.scope);
    await worker.processQueue();
    expect(device.listStoredUris()).toEqual([getPhotoUri(device.scope, path)]);
  });
});
