import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WriteGuard } from '@/components/billing/WriteGuard';
import {
  AppButton,
  AppText,
  EmptyView,
  FooterBar,
  QueryView,
  Row,
} from '@/components/ui';
import { toggleItem } from '@/domain/collections';
import type { Grow } from '@/domain/grows/grow';
import type { Photo } from '@/domain/photos/photo';
import { usePhotos } from '@/hooks/photos/usePhotoQueries';
import { PhotoGrid } from './PhotoGrid';

const COMPARED_PHOTO_COUNT = 2;

interface GalleryProps {
  grow: Grow;
  potId: string | undefined;
}

/** The photos of a grow or one of its pots, with the actions to add and compare. */
export function Gallery({ grow, potId }: GalleryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filter = { growId: grow.id, potId };
  const query = usePhotos(filter);
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);

  function handlePhotoPress({ id: photoId }: Photo): void {
    if (!selectedIds)
      return navigation.navigate('PhotoViewer', { ...filter, photoId });
    const photoIds = toggleItem(selectedIds, photoId);
    if (photoIds.length < COMPARED_PHOTO_COUNT) return setSelectedIds(photoIds);
    setSelectedIds(null);
    navigation.navigate('PhotoCompare', { growId: grow.id, photoIds });
  }

  return (
    <>
      <QueryView query={query}>
        {photos =>
          photos.length === 0 ? (
            <EmptyView
              icon="images-outline"
              title={t('photos.empty.title')}
              message={t('photos.empty.message')}
            />
          ) : (
            <PhotoGrid
              grow={grow}
              photos={photos}
              selectedIds={selectedIds}
              onPress={handlePhotoPress}
            />
          )
        }
      </QueryView>
      <FooterBar>
        {selectedIds ? (
          <Row gap="md" justify="space-between">
            <AppText variant="bodyStrong" aria-live="polite">
              {t(
                selectedIds.length === 0
                  ? 'photos.compare.pickFirst'
                  : 'photos.compare.pickSecond'
              )}
            </AppText>
            <AppButton
              variant="tonal"
              label={t('common.cancel')}
              onPress={() => setSelectedIds(null)}
            />
          </Row>
        ) : (
          <Row gap="sm" align="stretch">
            <WriteGuard>
              <AppButton
                fill
                icon="camera-outline"
                label={t('photos.add')}
                onPress={() =>
                  navigation.navigate('EntryEditor', {
                    ...filter,
                    type: 'photo',
                  })
                }
              />
            </WriteGuard>
            {query.data && query.data.length >= COMPARED_PHOTO_COUNT && (
              <AppButton
                fill
                variant="tonal"
                icon="git-compare-outline"
                label={t('photos.compare.title')}
                onPress={() => setSelectedIds([])}
              />
            )}
          </Row>
        )}
      </FooterBar>
    </>
  );
}
