import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppList, AppText, Column, Row } from '@/components/ui';
import type { Grow } from '@/domain/grows/grow';
import {
  buildGalleryRows,
  GALLERY_COLUMN_COUNT,
} from '@/domain/photos/gallery';
import type { Photo } from '@/domain/photos/photo';
import { resolveStagePlan } from '@/domain/plan/progress';
import { useDayLabels } from '@/hooks/journal/useDayLabels';
import { useToday } from '@/hooks/useToday';
import { joinDetails } from '@/locales/formatter';
import { SPACING } from '@/theme/metrics';
import { PhotoThumbnail } from './PhotoThumbnail';

interface PhotoGridProps {
  grow: Grow;
  photos: Photo[];
  /** Null unless photos are being selected. */
  selectedIds: string[] | null;
  onPress: (photo: Photo) => void;
}

export function PhotoGrid({
  grow,
  photos,
  selectedIds,
  onPress,
}: PhotoGridProps) {
  const { t } = useTranslation();
  const { formatDay, formatGrowDay } = useDayLabels();
  const today = useToday();
  const rows = useMemo(
    () => buildGalleryRows(photos, resolveStagePlan(grow, today)),
    [photos, grow, today]
  );

  return (
    <AppList
      data={rows}
      renderItem={({ item: { heading, photos: rowPhotos } }) => (
        <>
          {heading && (
            <AppText
              variant="overline"
              color="muted"
              role="heading"
              style={styles.heading}
            >
              {joinDetails(
                t(`common.stages.${heading.stage}`),
                t('photos.count', { count: heading.photoCount })
              )}
            </AppText>
          )}
          <Row align="flex-start">
            {rowPhotos.map((photo, index) => (
              <Column key={index} gap="xs" style={styles.cell}>
                <PhotoThumbnail
                  photo={photo}
                  isSelected={selectedIds?.includes(photo.id)}
                  onPress={() => onPress(photo)}
                />
                <AppText variant="small" color="muted">
                  {joinDetails(
                    formatDay(photo.date, 'short'),
                    formatGrowDay(grow, photo.date)
                  )}
                </AppText>
              </Column>
            ))}
          </Row>
        </>
      )}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  heading: { padding: SPACING.xs, paddingTop: SPACING.md },
  cell: { width: `${100 / GALLERY_COLUMN_COUNT}%`, padding: SPACING.xs },
});
