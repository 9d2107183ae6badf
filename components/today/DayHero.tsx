import { GrowCover } from '@/components/grows/GrowCover';
import { StageProgressBar } from '@/components/grows/StageProgressBar';
import { AppText, Column, HeroCard, Row } from '@/components/ui';
import type { Grow } from '@/domain/grows/grow';
import type { DayPlan } from '@/domain/plan/dayPlan';
import { useGrowLabels } from '@/hooks/grows/useGrowLabels';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDetails } from '@/locales/formatter';

interface DayHeroProps {
  grow: Grow;
  dayPlan: DayPlan;
  onPress: (() => void) | undefined;
}

export function DayHero({ grow, dayPlan, onPress }: DayHeroProps) {
  const { formatDate } = useFormatter();
  const labels = useGrowLabels(grow, dayPlan);
  const { date, progress, stagePlan } = dayPlan;
  return (
    <HeroCard hasGlow onPress={onPress}>
      <Row gap="sm" align="flex-start">
        <Column fill>
          <AppText variant="overline" color="onHeroMuted" numberOfLines={2}>
            {joinDetails(grow.name, formatDate(date, 'medium'))}
          </AppText>
          <AppText
            variant={progress.daysUntilStart > 0 ? 'title' : 'display'}
            color="onHero"
          >
            {labels.day}
          </AppText>
          <AppText color="onHeroMuted">{labels.stageWeekOfTotal}</AppText>
        </Column>
        <GrowCover growId={grow.id} stage={progress.stage} size={88} />
      </Row>
      <StageProgressBar
        stagePlan={stagePlan}
        date={date}
        color="accent"
        trackColor="heroTrack"
      />
    </HeroCard>
  );
}
