import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppList, Column, Notice } from '@/components/ui';
import { useStyles } from '@/contexts/AppThemeContext';
import type { GrowState } from '@/domain/plan/dayPlan';
import { estimatePotLight } from '@/domain/room/potLight';
import { listCurrentPots } from '@/domain/room/room';
import { getOverlapCm, listLampOverlaps } from '@/domain/room/roomLayout';
import { useDayPlan } from '@/hooks/today/useDayPlan';
import { useFormatter } from '@/hooks/useFormatter';
import type { ThemeColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { PotRow } from './PotRow';
import { RoomActions } from './RoomActions';
import { RoomCanvas } from './RoomCanvas';
import { RoomDetails } from './RoomDetails';

interface RoomSectionProps {
  state: GrowState;
}

export function RoomSection({ state }: RoomSectionProps) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const { formatQuantity } = useFormatter();
  const { light, progress } = useDayPlan(state);
  const { grow, lamps } = state;
  const pots = listCurrentPots(state.pots);
  const overlaps = listLampOverlaps(grow.room, lamps);

  const header = (
    <Column gap="md">
      {/* A resized room starts unzoomed. */}
      <RoomCanvas
        key={`${grow.room.widthCm}x${grow.room.depthCm}`}
        state={state}
        stage={progress.stage}
        overlaps={overlaps}
      />
      {overlaps.length > 0 && (
        <Notice
          message={t('room.overlap', {
            count: overlaps.length,
            overlap: formatQuantity(
              Math.max(...overlaps.map(getOverlapCm)),
              'roundedLength'
            ),
          })}
        />
      )}
      {pots.length === 0 && (
        <Notice tone="primary" message={t('room.noPots')} />
      )}
      {grow.setting === 'indoor' && lamps.length === 0 && (
        <Notice
          tone="primary"
          icon="bulb-outline"
          message={t('room.noLamps')}
        />
      )}
    </Column>
  );

  return (
    <>
      <AppList
        data={pots}
        keyExtractor={pot => pot.id}
        renderItem={({ item: pot, index }) => (
          <View
            style={[
              styles.row,
              index === 0 && styles.firstRow,
              index === pots.length - 1 && styles.lastRow,
            ]}
          >
            {index > 0 && <Divider bold />}
            <PotRow pot={pot} light={estimatePotLight(pot, lamps, light)} />
          </View>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={<RoomDetails state={state} light={light} />}
        ListFooterComponentStyle={styles.footer}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      <RoomActions state={state} />
    </>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    content: { padding: SPACING.lg, paddingTop: SPACING.xs },
    row: {
      paddingHorizontal: SPACING.lg,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    firstRow: {
      marginTop: SPACING.md,
      borderTopWidth: 1,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    lastRow: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
    },
    footer: { paddingTop: SPACING.md },
  });
