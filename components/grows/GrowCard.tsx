import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DryWeightLabel } from '@/components/harvest/DryWeightLabel';
import {
  AppText,
  Card,
  Column,
  Row,
  StatusChip,
  ValueText,
} from '@/components/ui';
import {
  countOpenTasks,
  hasAnsweredTask,
  type GrowState,
} from '@/domain/plan/dayPlan';
import { isPotPresent } from '@/domain/room/room';
import { useGrowLabels } from '@/hooks/grows/useGrowLabels';
import { useDayPlan } from '@/hooks/today/useDayPlan';
import { joinDetails } from '@/locales/formatter';
import { SPACING } from '@/theme/metrics';
import { STAGE_TONES } from '@/theme/stageTones';
import { GrowCover } from './GrowCover';
import { StageProgressBar } from './StageProgressBar';

interface GrowCardProps {
  state: GrowState;
  onPress: () => void;
}

export function GrowCard({ state, onPress }: GrowCardProps) {
  const { t } = useTranslation();
  const { grow } = state;
  const dayPlan = useDayPlan(state);
  const labels = useGrowLabels(grow, dayPlan);
  const { stage, dayNumber, daysUntilStart } = dayPlan.progress;
  const openTaskCount = countOpenTasks(dayPlan);
  const potCount = state.pots.filter(pot =>
    isPotPresent(pot, dayPlan.date)
  ).length;

  return (
    <Card onPress={onPress}>
      <Row gap="md" align="flex-start">
        <GrowCover growId={grow.id} stage={stage} size={80} hasBackground />
        <Column fill gap="sm">
          <Row gap="sm" align="flex-start">
            <Column fill style={styles.summary}>
              <AppText variant="section">{grow.name}</AppText>
              <AppText variant="caption" color="muted">
                {joinDetails(
                  grow.strain?.name ?? t(`common.settings.${grow.setting}`),
                  grow.location?.name ??
                    t('common.potCount', { count: potCount })
                )}
              </AppText>
            </Column>
            {daysUntilStart === 0 && (
              <Column align="flex-end">
                <AppText variant="overline" color="muted">
                  {t(stage === 'finished' ? 'grows.days' : 'grows.day')}
                </AppText>
                <ValueText variant="title" value={String(dayNumber)} />
              </Column>
            )}
          </Row>
          <Row>
            <StatusChip label={labels.stageWeek} tone={STAGE_TONES[stage]} />
          </Row>
        </Column>
      </Row>
      <StageProgressBar
        stagePlan={dayPlan.stagePlan}
        date={dayPlan.date}
        color={STAGE_TONES[stage]}
        trackColor="border"
      />
      <Row wrap justify="space-between" style={styles.footer}>
        <AppText variant="caption" color="muted">
          {labels.nextMilestone}
        </AppText>
        {stage === 'finished' && <DryWeightLabel growId={grow.id} />}
        {openTaskCount > 0 && (
          <AppText variant="label">
            {t('grows.tasksLeft', { count: openTaskCount })}
          </AppText>
        )}
        {openTaskCount === 0 && hasAnsweredTask(dayPlan) && (
          <AppText variant="label">{t('grows.allDone')}</AppText>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2, paddingTop: 4 },
  footer: { columnGap: SPACING.md },
});
