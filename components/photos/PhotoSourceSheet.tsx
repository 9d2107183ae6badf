import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Column,
  IconChip,
  ListCard,
  ListRow,
  LoadingView,
  Notice,
  Sheet,
} from '@/components/ui';
import { useAppScope } from '@/contexts/ScopeContext';
import type { PhotoDraft } from '@/domain/photos/photo';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { PhotoSource } from '@/services/adapters/photoPicker';
import { hasErrorCode } from '@/services/errors';
import { pickPhotoDrafts } from '@/services/photos/photoDraft.service';

interface PhotoSourceSheetProps {
  maxCount: number;
  /** Receives at least one draft, which the caller must discard when it is done. */
  onPicked: (drafts: PhotoDraft[]) => void;
  onClose: () => void;
}

/** Offers the camera and the library, and closes itself after a pick. */
export function PhotoSourceSheet({
  maxCount,
  onPicked,
  onClose,
}: PhotoSourceSheetProps) {
  const { t } = useTranslation();
  const scope = useAppScope();
  const getErrorMessage = useErrorMessage();
  const {
    mutate: pickPhotos,
    isPending,
    error,
  } = useMutation({
    mutationFn: (source: PhotoSource) =>
      pickPhotoDrafts(scope, source, maxCount),
    onSuccess: drafts => {
      if (drafts.length === 0) return;
      onClose();
      onPicked(drafts);
    },
  });
  const settingsAction = {
    label: t('photos.source.openSettings'),
    onPress: () => void scope.adapters.notifier.openSystemSettings(),
  };

  return (
    <Sheet title={t('photos.add')} onClose={() => !isPending && onClose()}>
      {error && (
        <Notice
          message={getErrorMessage(error)}
          action={
            hasErrorCode(error, 'camera_denied') ? settingsAction : undefined
          }
        />
      )}
      {isPending ? (
        <Column>
          <LoadingView />
          <AppText align="center">{t('photos.source.preparing')}</AppText>
        </Column>
      ) : (
        <ListCard>
          <ListRow
            title={t('photos.source.camera')}
            leading={<IconChip icon="camera-outline" tone="violet" />}
            onPress={() => pickPhotos('camera')}
          />
          <ListRow
            title={t('photos.source.library')}
            leading={<IconChip icon="images-outline" tone="blue" />}
            onPress={() => pickPhotos('library')}
          />
        </ListCard>
      )}
      <AppText variant="caption" color="muted" align="center">
        {t('photos.source.privacy')}
      </AppText>
    </Sheet>
  );
}
