import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { AppText, Card, Column, Row, SectionHeader } from '@/components/ui';
import type { Photo } from '@/domain/photos/photo';
import { useFormatter } from '@/hooks/useFormatter';

interface ReportPhotosProps {
  title: string;
  /** One for each column. Undefined shows as missing. */
  photos: (Photo | undefined)[];
}

export function ReportPhotos({ title, photos }: ReportPhotosProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();

  function openPhoto({ id, growId }: Photo): void {
    navigation.navigate('PhotoViewer', {
      growId,
      potId: undefined,
      photoId: id,
    });
  }

  return (
    <>
      <SectionHeader title={title} />
      <Card>
        {photos.some(Boolean) ? (
          <Row gap="md">
            {photos.map((photo, index) => (
              <Column key={index} fill gap="sm">
                {photo && (
                  <PhotoThumbnail
                    photo={photo}
                    onPress={() => openPhoto(photo)}
                  />
                )}
                <AppText variant="caption" color="muted" align="center">
                  {photo
                    ? formatDate(photo.date, 'full')
                    : t('harvest.report.noPhoto')}
                </AppText>
              </Column>
            ))}
          </Row>
        ) : (
          <AppText color="muted">{t('harvest.report.noPhotos')}</AppText>
        )}
      </Card>
    </>
  );
}
