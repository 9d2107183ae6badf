import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { GrowCover } from '@/components/grows/GrowCover';
import { StageProgressBar } from '@/components/grows/StageProgressBar';
import { AppButton, AppText, Column, HeroCard, Row } from '@/components/ui';
import { isPartlyWeighed, type GrowReport } from '@/domain/harvest/growReport';
import { useGrowLabels } from '@/hooks/grows/useGrowLabels';
import { useDayPlan } from '@/hooks/today/useDayPlan';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDetails } from '@/locales/formatter';

interface ReportHeroProps {
  report: GrowReport;
}

export function ReportHero({ report }: ReportHeroProps) {
  const { state, figures, potYields, dryWeighedPotCount } = report;
  const { grow } = state;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatQuantity } = useFormatter();
  const dayPlan = useDayPlan(state);
  const labels = useGrowLabels(grow, dayPlan);
  const { date, stagePlan, progress } = dayPlan;
  const count = potYields.length;

  return (
    <HeroCard hasGlow>
      <Row gap="sm" align="flex-start">
        <Column accessible fill>
          <AppText variant="overline" color="onHeroMuted">
            {t('harvest.figures.dryWeightG')}
          </AppText>
          {figures.dryWeightG === null ? (
            <AppText variant="title" color="onHero">
              {t('harvest.report.notWeighed')}
            </AppText>
          ) : (
            <AppText variant="display" color="onHero">
              {formatQuantity(figures.dryWeightG, 'weight')}
            </AppText>
          )}
          <AppText color="onHeroMuted">
            {joinDetails(
              grow.strain?.name,
              isPartlyWeighed(report)
                ? t('harvest.report.partlyWeighed', {
                    weighed: dryWeighedPotCount,
                    total: count,
                  })
                : t('common.potCount', { count })
            )}
          </AppText>
        </Column>
        <GrowCover growId={grow.id} stage={progress.stage} size={88} />
      </Row>
      <StageProgressBar
        stagePlan={stagePlan}
        date={date}
        color="accent"
        trackColor="heroTrack"
      />
      <AppText variant="caption" color="onHeroMuted">
        {labels.stageWeekOfTotal}
      </AppText>
      {figures.dryWeightG === null && stagePlan.drying <= date && (
        <WriteGuard>
          <AppButton
            variant="accent"
            icon="scale-outline"
            label={t('harvest.weights.add')}
            onPress={() =>
              navigation.navigate('WeightEditor', { growId: grow.id })
            }
          />
        </WriteGuard>
      )}
    </HeroCard>
  );
}
