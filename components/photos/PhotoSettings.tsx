import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsChoiceRow } from '@/components/settings/SettingsChoiceRow';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { TextButton } from '@/components/ui';
import { useConfirmDialog } from '@/contexts/ConfirmDialogContext';
import { useAccountScope } from '@/contexts/ScopeContext';
import {
  countCloudPhotos,
  countDeviceOnlyPhotos,
  requeueRefusedUploads,
} from '@/database/cloudPhoto.repository';
import { countByStatus } from '@/domain/cloudPhoto';
import type { PhotoMode } from '@/domain/settings';
import { useCloudPhotoQueue } from '@/hooks/photos/useCloudPhotos';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import {
  removeCloudCopies,
  setPhotoMode,
  uploadDeviceOnlyPhotos,
} from '@/services/cloudPhoto.service';
import { useSettingsStore } from '@/stores/settings.store';

const PHOTO_MODES: PhotoMode[] = ['device', 'cloud'];
const QUEUED_STATUSES = ['uploadQueued', 'deletionQueued'] as const;

/** The privacy group: the rows in `children`, the photo mode and the state of the cloud queue. */
export function PhotoSettings({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmDialog();
  const { database } = useAccountScope();
  const isOnline = useIsOnline();
  const photoMode = useSettingsStore(settings => settings.photoMode);
  const { counts = [], deviceOnlyCount = 0 } = useCloudPhotoQueue().data ?? {};
  const modeChange = useLocalMutation({ write: setPhotoMode });
  const olderUpload = useLocalMutation({ write: uploadDeviceOnlyPhotos });
  const copyRemoval = useLocalMutation({ write: removeCloudCopies });
  const uploadRetry = useLocalMutation({
    write: () => requeueRefusedUploads(database),
  });
  const uploadedCount = countByStatus(counts, 'uploaded');

  async function offerAction(
    action: 'uploadOlder' | 'removeCopies'
  ): Promise<void> {
    const isRemoval = action === 'removeCopies';
    const count = isRemoval
      ? countByStatus(countCloudPhotos(database), 'uploaded')
      : countDeviceOnlyPhotos(database);
    if (count === 0) return;
    const isConfirmed = await requestConfirmation({
      title: t(`photos.settings.${action}.title`),
      message: t(`photos.settings.${action}.message`, { count }),
      confirmLabel: t(`photos.settings.${action}.confirm`),
      cancelLabel: t(`photos.settings.${action}.cancel`),
      isDestructive: isRemoval,
    });
    if (isConfirmed) (isRemoval ? copyRemoval : olderUpload).mutate();
  }

  function changeMode(mode: PhotoMode): void {
    modeChange.mutate(mode);
    void offerAction(mode === 'cloud' ? 'uploadOlder' : 'removeCopies');
  }

  return (
    <SettingsGroup title={t('settings.privacy')}>
      {children}
      <SettingsChoiceRow
        icon="images-outline"
        tone="green"
        title={t('photos.settings.mode')}
        description={t('photos.source.privacy')}
        options={PHOTO_MODES}
        value={photoMode}
        getLabel={mode => t(`photos.settings.modes.${mode}`)}
        getHint={mode => t(`photos.settings.modeHints.${mode}`)}
        onChange={changeMode}
      />
      {QUEUED_STATUSES.filter(status => countByStatus(counts, status) > 0).map(
        status => (
          <SettingsRow
            key={status}
            icon={isOnline ? 'sync-outline' : 'cloud-offline-outline'}
            tone="blue"
            title={t(`photos.settings.${status}`, {
              count: countByStatus(counts, status),
            })}
            subtitle={t(
              isOnline
                ? 'photos.settings.inProgress'
                : 'photos.settings.waiting'
            )}
          />
        )
      )}
      {counts.map(
        ({ errorCode, photoCount }) =>
          errorCode && (
            <SettingsRow
              key={errorCode}
              icon="warning-outline"
              tone="amber"
              title={t('photos.settings.refused', { count: photoCount })}
              subtitle={t(`photos.settings.refusals.${errorCode}`)}
              trailing={
                <TextButton
                  label={t('common.retry')}
                  onPress={uploadRetry.mutate}
                />
              }
            />
          )
      )}
      {uploadedCount > 0 && (
        <SettingsRow
          icon="cloud-done-outline"
          tone="green"
          title={t('photos.settings.uploaded', { count: uploadedCount })}
          onPress={
            photoMode === 'device'
              ? () => offerAction('removeCopies')
              : undefined
          }
        />
      )}
      {photoMode === 'cloud' && deviceOnlyCount > 0 && (
        <SettingsRow
          icon="phone-portrait-outline"
          tone="neutral"
          title={t('photos.settings.deviceOnly', { count: deviceOnlyCount })}
          onPress={() => offerAction('uploadOlder')}
        />
      )}
    </SettingsGroup>
  );
}
