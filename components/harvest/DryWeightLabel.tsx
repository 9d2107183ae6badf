import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui';
import { sumWeightsG } from '@/domain/harvest/harvest';
import { useHarvestWeights } from '@/hooks/harvest/useHarvestQueries';
import { useFormatter } from '@/hooks/useFormatter';

interface DryWeightLabelProps {
  growId: string;
}

/** Renders nothing until a pot has a dry weight. */
export function DryWeightLabel({ growId }: DryWeightLabelProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { data: weights = [] } = useHarvestWeights(growId);
  const dryWeightG = sumWeightsG(weights, 'dryWeightG');
  if (dryWeightG === null) return null;
  return (
    <AppText variant="label" align="right">
      {t('harvest.weights.amounts.dryWeightG', {
        weight: formatQuantity(dryWeightG, 'weight'),
      })}
    </AppText>
  );
}
