import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ZoomablePhoto } from '@/components/photos/ZoomablePhoto';
import {
  AppIconButton,
  AppText,
  FooterBar,
  QueryView,
  Row,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { useStyles } from '@/contexts/AppThemeContext';
import { useDayLabels } from '@/hooks/journal/useDayLabels';
import { useGrowPhotos } from '@/hooks/photos/usePhotoQueries';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDetails } from '@/locales/formatter';
import type { ThemeColors } from '@/theme/colors';
import type { RootScreenProps } from '@/types/navigation';

export function PhotoViewerScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoViewer'>) {
  const { growId, potId, photoId } = route.params;
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const { formatDate, formatNumber } = useFormatter();
  const { formatDay, formatGrowDay } = useDayLabels();
  const { data, error, refetch } = useGrowPhotos({ growId, potId });
  const photos = data?.photos ?? [];
  const index = photos.findIndex(({ id }) => id === photoId);
  const shownPhoto = photos[index];

  function showAdjacentPhoto(step: number): void {
    const photo = photos[index + step];
    if (photo) navigation.setParams({ photoId: photo.id });
  }

  return (
    <Screen>
      <QueryView
        query={{
          data:
            data &&
            (shownPhoto ? { grow: data.grow, photo: shownPhoto } : null),
          error,
          refetch,
        }}
        fallbackHeader={<ScreenHeader />}
      >
        {({ grow, photo }) => (
          <>
            <ScreenHeader
              title={formatDay(photo.date, 'long')}
              subtitle={joinDetails(
                formatGrowDay(grow, photo.date),
                formatDate(new Date(photo.takenAt), 'time')
              )}
            >
              <AppIconButton
                icon="create-outline"
                label={t('photos.viewer.openEntry')}
                onPress={() =>
                  navigation.replace('EntryEditor', {
                    growId,
                    batchId: photo.batchId,
                  })
                }
              />
            </ScreenHeader>
            <ZoomablePhoto
              key={photo.id}
              photo={photo}
              onSwipe={showAdjacentPhoto}
              style={styles.photo}
            />
            <FooterBar>
              <Row justify="space-between">
                <AppIconButton
                  icon="arrow-back"
                  label={t('photos.viewer.previous')}
                  isDisabled={index === 0}
                  onPress={() => showAdjacentPhoto(-1)}
                />
                <AppText variant="label" color="muted">
                  {t('photos.viewer.position', {
                    number: formatNumber(index + 1),
                    total: formatNumber(photos.length),
                  })}
                </AppText>
                <AppIconButton
                  icon="arrow-forward"
                  label={t('photos.viewer.next')}
                  isDisabled={index === photos.length - 1}
                  onPress={() => showAdjacentPhoto(1)}
                />
              </Row>
            </FooterBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    photo: { flex: 1, backgroundColor: colors.photoBackground },
  });
