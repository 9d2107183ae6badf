import { useTranslation } from 'react-i18next';
import { ComparisonHeader } from '@/components/comparison/ComparisonHeader';
import { ComparisonTable } from '@/components/comparison/ComparisonTable';
import { QueryView, Screen, ScreenHeader } from '@/components/ui';
import { useGrowReports } from '@/hooks/harvest/useHarvestQueries';
import type { RootScreenProps } from '@/types/navigation';

export function GrowComparisonScreen({
  navigation,
  route,
}: RootScreenProps<'GrowComparison'>) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('harvest.comparison.title')} />
      <QueryView query={useGrowReports(route.params.growIds)}>
        {reports => (
          <>
            <ComparisonHeader
              grows={reports.map(report => report.state.grow)}
              onChange={growIds => navigation.setParams({ growIds })}
            />
            <ComparisonTable reports={reports} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
