import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import {
  AppText,
  Column,
  IconChip,
  Row,
  StatusChip,
  Touchable,
} from '@/components/ui';
import { useStyles } from '@/contexts/AppThemeContext';
import {
  listReadingAlerts,
  type EntryBatch,
} from '@/domain/journal/entryBatch';
import type { Pot } from '@/domain/room/room';
import { useEntrySummary } from '@/hooks/journal/useEntrySummary';
import { useFormatter } from '@/hooks/useFormatter';
import type { ThemeColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { ENTRY_APPEARANCE } from './entryAppearance';

interface EntryRowProps {
  batch: EntryBatch;
  pots: Pot[];
  /** The pot whose history is shown, if any. */
  potId: string | undefined;
  /** A day's rows form one card, which the first and last row round off. */
  isFirst: boolean;
  isLast: boolean;
}

export function EntryRow({
  batch,
  pots,
  potId,
  isFirst,
  isLast,
}: EntryRowProps) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { title, detailLines } = useEntrySummary(batch, pots, potId);
  const { growId, batchId, photos } = batch;
  const alerts = listReadingAlerts(batch);

  return (
    <View
      style={[
        styles.card,
        isFirst && styles.first,
        isLast && styles.last,
        alerts.length > 0 && styles.amber,
      ]}
    >
      <Touchable
        onPress={() => navigation.navigate('EntryEditor', { growId, batchId })}
        style={styles.row}
      >
        <IconChip {...ENTRY_APPEARANCE[batch.type]} />
        <Column fill justify="center">
          <Row gap="sm" justify="space-between">
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="muted" style={styles.time}>
              {formatDate(new Date(batch.loggedAt), 'time')}
            </AppText>
          </Row>
          {detailLines.map(line => (
            <AppText key={line} variant="caption" color="muted">
              {line}
            </AppText>
          ))}
          {batch.note ? (
            <AppText variant="caption" numberOfLines={4}>
              {batch.note}
            </AppText>
          ) : null}
          {alerts.length > 0 && (
            <Row gap="xs" wrap style={styles.alerts}>
              {alerts.map(({ field, status }) => (
                <StatusChip
                  key={field}
                  tone="amber"
                  icon="warning-outline"
                  label={t(`journal.alerts.${field}.${status}`)}
                />
              ))}
            </Row>
          )}
        </Column>
      </Touchable>
      {photos.length > 0 && (
        <ScrollView
          key={batchId}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.photos}
        >
          {photos.map(photo => (
            <PhotoThumbnail
              key={photo.id}
              photo={photo}
              onPress={() =>
                navigation.navigate('PhotoViewer', {
                  growId,
                  potId,
                  photoId: photo.id,
                })
              }
              style={styles.photo}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    card: {
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.card,
      overflow: 'hidden',
    },
    first: {
      borderTopWidth: 1,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    last: {
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
    },
    amber: { borderTopWidth: 1, borderColor: colors.accent },
    row: {
      flexDirection: 'row',
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
    },
    time: { flexShrink: 0 },
    alerts: { marginTop: 6 },
    // The left padding lines the photos up with the text.
    photos: {
      gap: 6,
      paddingLeft: 64,
      paddingRight: SPACING.lg,
      paddingBottom: SPACING.md,
    },
    photo: { width: 76 },
  });
