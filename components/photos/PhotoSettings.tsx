import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsChoiceRow } from '@/components/settings/SettingsChoiceRow';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { TextButton } from '@/components/ui';
import { countByStatus } from '@/domain/photos/cloudPhoto';
import type { PhotoMode } from '@/domain/settings';
import { useCloudPhotoActions } from '@/hooks/photos/useCloudPhotoActions';
import { useCloudPhotoQueue } from '@/hooks/photos/useCloudPhotos';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSettingsStore } from '@/stores/settings.store';

const PHOTO_MODES: PhotoMode[] = ['device', 'cloud'];
const QUEUED_STATUSES = ['uploadQueued', 'deletionQueued'] as const;

/** The privacy group: the rows in `children`, the photo mode and the state of the cloud queue. */
export function PhotoSettings({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const photoMode = useSettingsStore(settings => settings.photoMode);
  const { counts = [], deviceOnlyCount = 0 } = useCloudPhotoQueue().data ?? {};
  const { changeMode, promptForUpload, promptForRemoval, retryUploads } =
    useCloudPhotoActions();
  const uploadedCount = countByStatus(counts, 'uploaded');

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
                <TextButton label={t('common.retry')} onPress={retryUploads} />
              }
            />
          )
      )}
      {uploadedCount > 0 && (
        <SettingsRow
          icon="cloud-done-outline"
          tone="green"
          title={t('photos.settings.uploaded', { count: uploadedCount })}
          onPress={photoMode === 'device' ? promptForRemoval : undefined}
        />
      )}
      {photoMode === 'cloud' && deviceOnlyCount > 0 && (
        <SettingsRow
          icon="phone-portrait-outline"
          tone="neutral"
          title={t('photos.settings.deviceOnly', { count: deviceOnlyCount })}
          onPress={promptForUpload}
        />
      )}
    </SettingsGroup>
  );
}
