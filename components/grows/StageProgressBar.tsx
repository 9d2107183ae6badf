import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui';
import { useAppTheme } from '@/contexts/AppThemeContext';
import { countDaysBetween, type LocalDate } from '@/domain/localDate';
import { countStageDays, type StagePlan } from '@/domain/plan/stagePlan';
import { clampToRange } from '@/domain/range';
import { ACTIVE_STAGES } from '@/domain/stage';
import type { ColorRole } from '@/theme/colors';

interface StageProgressBarProps {
  stagePlan: StagePlan;
  date: LocalDate;
  color: ColorRole;
  trackColor: ColorRole;
}

/** One segment per stage, as wide as the stage is long, filled up to `date`. */
export function StageProgressBar({
  stagePlan,
  date,
  color,
  trackColor,
}: StageProgressBarProps) {
  const { colors } = useAppTheme();
  return (
    <Row aria-hidden style={styles.bar}>
      {ACTIVE_STAGES.map(stage => {
        const dayCount = countStageDays(stagePlan, stage);
        if (dayCount === 0) return null;
        const elapsedDays = countDaysBetween(stagePlan[stage], date) + 1;
        const fillPct = clampToRange((elapsedDays / dayCount) * 100, {
          min: 0,
          max: 100,
        });
        return (
          <View
            key={stage}
            style={[
              styles.segment,
              { flexGrow: dayCount, backgroundColor: colors[trackColor] },
            ]}
          >
            <View
              style={{ width: `${fillPct}%`, backgroundColor: colors[color] }}
            />
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 3 },
  segment: {
    flexDirection: 'row',
    flexBasis: 8,
    height: 6,
    borderRadius: 3,
    overflow: 'hidden',
  },
});
