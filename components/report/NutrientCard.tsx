import { useTranslation } from 'react-i18next';
import { AppText, Card, SectionHeader } from '@/components/ui';
import type { GrowReport } from '@/domain/harvest/growReport';
import { useFormatter } from '@/hooks/useFormatter';
import { BarRow } from './BarRow';

interface NutrientCardProps {
  mlByProduct: GrowReport['nutrientMlByProduct'];
}

export function NutrientCard({ mlByProduct }: NutrientCardProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  return (
    <>
      <SectionHeader title={t('harvest.report.nutrients')} />
      <Card>
        {[...mlByProduct].map(([product, totalMl]) => (
          <BarRow
            key={product}
            label={product}
            value={totalMl}
            maxValue={Math.max(...mlByProduct.values())}
            color="blue"
            formatValue={amountMl => formatQuantity(amountMl, 'millilitres')}
          />
        ))}
        {mlByProduct.size === 0 && (
          <AppText color="muted">{t('harvest.report.noNutrients')}</AppText>
        )}
      </Card>
    </>
  );
}
