import { useTranslation } from 'react-i18next';
import { AppText, Column, HeroCard, Row } from '@/components/ui';
import {
  calculateCostFigures,
  FIGURE_QUANTITIES,
  type GrowReport,
} from '@/domain/harvest/growReport';
import type { GrowCosts } from '@/domain/harvest/harvest';
import { useFigureLabel } from '@/hooks/harvest/useFigureLabel';
import { useFormatter } from '@/hooks/useFormatter';

interface CostSummaryProps {
  /** Null while a field is invalid. */
  costs: GrowCosts | null;
  figures: GrowReport['figures'];
}

export function CostSummary({ costs, figures }: CostSummaryProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const getFigureLabel = useFigureLabel();
  const { energyKwh, dryWeightG } = figures;
  const costFigures = calculateCostFigures(costs, energyKwh, dryWeightG);
  // The rows do not depend on `costs`, so typing never moves the fields below.
  const detailNames = (['energyCost', 'costPerGram'] as const).filter(name =>
    name === 'energyCost' ? energyKwh : dryWeightG
  );

  function formatFigure(name: keyof typeof costFigures): string {
    const value = costFigures[name];
    return value === null
      ? '–'
      : formatQuantity(value, FIGURE_QUANTITIES[name]);
  }

  return (
    <HeroCard>
      <Column accessible role="status" aria-live="polite" gap="xs">
        <AppText variant="overline" color="onHeroMuted">
          {t('harvest.figures.totalCost')}
        </AppText>
        <AppText variant="display" color="onHero">
          {formatFigure('totalCost')}
        </AppText>
        {detailNames.map(name => (
          <Row key={name} gap="md" justify="space-between">
            <AppText color="onHeroMuted">{getFigureLabel(name)}</AppText>
            <AppText variant="bodyStrong" color="onHero">
              {formatFigure(name)}
            </AppText>
          </Row>
        ))}
      </Column>
    </HeroCard>
  );
}
