import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { IconChip, ListCard, ListRow } from '@/components/ui';
import { sumWeightsG, WEIGHT_FIELDS } from '@/domain/harvest/harvest';
import { useHarvestWeights } from '@/hooks/harvest/useHarvestQueries';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDetails } from '@/locales/formatter';

interface HarvestCardProps {
  growId: string;
}

/** Leads from the day card of a drying or curing grow to its weights and report. */
export function HarvestCard({ growId }: HarvestCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatQuantity } = useFormatter();
  const { data: weights = [] } = useHarvestWeights(growId);
  const totals = WEIGHT_FIELDS.map(field => {
    const totalG = sumWeightsG(weights, field);
    return (
      totalG !== null &&
      t(`harvest.weights.amounts.${field}`, {
        weight: formatQuantity(totalG, 'weight'),
      })
    );
  });

  return (
    <ListCard>
      <WriteGuard>
        <ListRow
          title={t('harvest.weights.title')}
          subtitle={joinDetails(...totals) || t('harvest.weights.summary')}
          leading={<IconChip icon="scale-outline" tone="amber" />}
          onPress={() => navigation.navigate('WeightEditor', { growId })}
        />
      </WriteGuard>
      <ListRow
        title={t('harvest.report.title')}
        subtitle={t('harvest.report.summary')}
        leading={<IconChip icon="stats-chart-outline" tone="violet" />}
        onPress={() => navigation.navigate('GrowReport', { growId })}
      />
    </ListCard>
  );
}
