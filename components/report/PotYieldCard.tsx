import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { AppText, Card, SectionHeader, TextButton } from '@/components/ui';
import type { PotYield } from '@/domain/harvest/growReport';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDetails } from '@/locales/formatter';
import { BarRow } from './BarRow';

interface PotYieldCardProps {
  growId: string;
  potYields: PotYield[];
}

export function PotYieldCard({ growId, potYields }: PotYieldCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPotName, formatQuantity } = useFormatter();
  const maxWeightG = Math.max(
    ...potYields.map(({ dryWeightG }) => dryWeightG ?? 0)
  );
  return (
    <>
      <SectionHeader title={t('harvest.report.potYields')}>
        <WriteGuard>
          <TextButton
            label={t('harvest.weights.edit')}
            onPress={() => navigation.navigate('WeightEditor', { growId })}
          />
        </WriteGuard>
      </SectionHeader>
      <Card>
        {potYields.map(({ pot, wetWeightG, dryWeightG }) => (
          <BarRow
            key={pot.id}
            label={formatPotName(pot)}
            detail={joinDetails(
              pot.plantName,
              wetWeightG !== null &&
                t('harvest.weights.amounts.wetWeightG', {
                  weight: formatQuantity(wetWeightG, 'weight'),
                })
            )}
            value={dryWeightG}
            maxValue={maxWeightG}
            color="accent"
            formatValue={weightG =>
              t('harvest.weights.amounts.dryWeightG', {
                weight: formatQuantity(weightG, 'weight'),
              })
            }
            missingLabel={t('harvest.report.noDryWeight')}
          />
        ))}
        {potYields.length === 0 && (
          <AppText color="muted">{t('harvest.report.noPots')}</AppText>
        )}
      </Card>
    </>
  );
}
