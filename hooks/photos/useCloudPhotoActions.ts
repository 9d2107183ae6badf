import { useTranslation } from 'react-i18next';
import { useConfirmDialog } from '@/contexts/ConfirmDialogContext';
import { useAccountScope } from '@/contexts/ScopeContext';
import {
  countCloudPhotos,
  countDeviceOnlyPhotos,
  requeueRefusedUploads,
} from '@/database/photos/cloudPhoto.repository';
import { countByStatus } from '@/domain/photos/cloudPhoto';
import type { PhotoMode } from '@/domain/settings';
import {
  removeCloudCopies,
  setPhotoMode,
  uploadDeviceOnlyPhotos,
} from '@/services/photos/cloudPhoto.service';
import { useLocalMutation } from '../useLocalMutation';

interface CloudPhotoActions {
  /** Also prompts to upload the older photos, or to remove the cloud copies. */
  changeMode: (mode: PhotoMode) => void;
  promptForUpload: () => Promise<void>;
  promptForRemoval: () => Promise<void>;
  retryUploads: () => void;
}

export function useCloudPhotoActions(): CloudPhotoActions {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmDialog();
  const { database } = useAccountScope();
  const modeChange = useLocalMutation({ write: setPhotoMode });
  const upload = useLocalMutation({ write: uploadDeviceOnlyPhotos });
  const removal = useLocalMutation({ write: removeCloudCopies });
  const retry = useLocalMutation({
    write: () => requeueRefusedUploads(database),
  });

  function confirmAction(
    action: 'uploadOlder' | 'removeCopies',
    count: number
  ): Promise<boolean> {
    return requestConfirmation({
      title: t(`photos.settings.${action}.title`),
      message: t(`photos.settings.${action}.message`, { count }),
      confirmLabel: t(`photos.settings.${action}.confirm`),
      cancelLabel: t(`photos.settings.${action}.cancel`),
      isDestructive: action === 'removeCopies',
    });
  }

  async function promptForUpload(): Promise<void> {
    const count = countDeviceOnlyPhotos(database);
    if (count > 0 && (await confirmAction('uploadOlder', count)))
      upload.mutate();
  }

  async function promptForRemoval(): Promise<void> {
    const count = countByStatus(countCloudPhotos(database), 'uploaded');
    if (count > 0 && (await confirmAction('removeCopies', count)))
      removal.mutate();
  }

  function changeMode(mode: PhotoMode): void {
    modeChange.mutate(mode);
    if (mode === 'cloud') void promptForUpload();
    else void promptForRemoval();
  }

  return {
    changeMode,
    promptForUpload,
    promptForRemoval,
    retryUploads: retry.mutate,
  };
}
