import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { WriteGuard } from '@/components/billing/WriteGuard';
import {
  AppText,
  ListCard,
  ListRow,
  SectionHeader,
  TextButton,
} from '@/components/ui';
import type { GrowReport } from '@/domain/harvest/growReport';
import { FigureValue } from './FigureValue';

const COST_FIGURES = ['energyCost', 'otherCost', 'totalCost'] as const;

interface CostCardProps {
  growId: string;
  figures: GrowReport['figures'];
}

export function CostCard({ growId, figures }: CostCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLamps = figures.lampWatts !== null;
  return (
    <>
      <SectionHeader title={t('harvest.costs.title')}>
        <WriteGuard>
          <TextButton
            label={t('harvest.costs.edit')}
            onPress={() => navigation.navigate('CostEditor', { growId })}
          />
        </WriteGuard>
      </SectionHeader>
      <ListCard>
        {COST_FIGURES.filter(name => hasLamps || name !== 'energyCost').map(
          name => (
            <ListRow
              key={name}
              title={t(`harvest.figures.${name}`)}
              trailing={<FigureValue value={figures[name]} quantity="money" />}
            />
          )
        )}
      </ListCard>
      {hasLamps && (
        <AppText variant="caption" color="muted">
          {t('harvest.costs.energyNote')}
        </AppText>
      )}
    </>
  );
}
