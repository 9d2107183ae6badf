import type { Database } from '@/database/connection';
import {
  listDeviceOnlyPhotoIds,
  queueDeletionsByStatus,
  queueUploads,
  trackCloudPhoto,
} from '@/database/photos/cloudPhoto.repository';
import type { Photo } from '@/domain/photos/photo';
import type { PhotoMode } from '@/domain/settings';
import { useSettingsStore } from '@/stores/settings.store';
import type { AccountScope } from '../accountScope';
import { queueFileDeletions } from './photoFile.service';

// The photo mode is a privacy choice, so its changes bypass `runGuardedWrite` and still work after expiry.

export function isCloudMode(): boolean {
  return useSettingsStore.getState().photoMode === 'cloud';
}

/** Device mode cancels the unfinished uploads and keeps the finished copies. */
export function setPhotoMode(scope: AccountScope, photoMode: PhotoMode): void {
  useSettingsStore.setState({ photoMode });
  if (photoMode === 'device')
    scope.database.transaction(transaction =>
      queueDeletionsByStatus(transaction, 'uploadQueued', 'refused')
    );
}

export function uploadDeviceOnlyPhotos({ database }: AccountScope): void {
  database.transaction(transaction =>
    queueUploads(transaction, listDeviceOnlyPhotoIds(transaction))
  );
}

export function removeCloudCopies({ database }: AccountScope): void {
  database.transaction(transaction =>
    queueDeletionsByStatus(transaction, 'uploaded')
  );
}

/** Has the files and cloud copies of `photos` deleted. Call it in the transaction that deletes their rows. */
export function queuePhotoDeletions(
  scope: AccountScope,
  transaction: Database,
  photos: Photo[]
): void {
  queueFileDeletions(scope, transaction, photos);
  if (isCloudMode())
    photos.forEach(({ id }) =>
      trackCloudPhoto(transaction, id, 'deletionQueued')
    );
}
