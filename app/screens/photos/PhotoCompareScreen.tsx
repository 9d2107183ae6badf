import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ZoomablePhoto } from '@/components/photos/ZoomablePhoto';
import {
  AppText,
  Column,
  QueryView,
  Row,
  Screen,
  ScreenHeader,
  ScrollBody,
  StatusChip,
} from '@/components/ui';
import type { Grow } from '@/domain/grows/grow';
import { countDaysBetween } from '@/domain/localDate';
import type { Photo } from '@/domain/photos/photo';
import { getStageAtDate, resolveStagePlan } from '@/domain/plan/progress';
import { useDayLabels } from '@/hooks/journal/useDayLabels';
import { usePhotoPair } from '@/hooks/photos/usePhotoQueries';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { RADIUS, SPACING } from '@/theme/metrics';
import { STAGE_TONES } from '@/theme/stageTones';
import type { RootScreenProps } from '@/types/navigation';

interface ComparedPhotoProps {
  grow: Grow;
  photo: Photo;
}

function ComparedPhoto({ grow, photo }: ComparedPhotoProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatGrowDay } = useDayLabels();
  const stage = getStageAtDate(resolveStagePlan(grow, useToday()), photo.date);
  return (
    <Column fill gap="xs" align="center">
      <ZoomablePhoto photo={photo} style={styles.photo} />
      <AppText variant="value">{formatGrowDay(grow, photo.date)}</AppText>
      <AppText variant="caption" color="muted" align="center">
        {formatDate(photo.date, 'full')}
      </AppText>
      <StatusChip
        tone={STAGE_TONES[stage]}
        label={t(`common.stages.${stage}`)}
      />
    </Column>
  );
}

export function PhotoCompareScreen({ route }: RootScreenProps<'PhotoCompare'>) {
  const { growId, photoIds } = route.params;
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('photos.compare.title')} />
      <QueryView query={usePhotoPair(growId, photoIds)}>
        {({ grow, older, newer }) => (
          <ScrollBody>
            <Column gap="xl" justify="center" style={styles.content}>
              <AppText variant="title" align="center">
                {older.date === newer.date
                  ? t('photos.compare.sameDay')
                  : t('photos.compare.daysApart', {
                      count: countDaysBetween(older.date, newer.date),
                    })}
              </AppText>
              <Row gap="xs" align="flex-start" style={styles.photos}>
                <ComparedPhoto grow={grow} photo={older} />
                <ComparedPhoto grow={grow} photo={newer} />
              </Row>
              <AppText variant="caption" color="muted" align="center">
                {t('photos.compare.zoomHint')}
              </AppText>
            </Column>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  photos: { marginHorizontal: -SPACING.md },
  photo: {
    width: '100%',
    aspectRatio: 3 / 4,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.card,
  },
});
