import { useTranslation } from 'react-i18next';
import { SubscriptionBanner } from '@/components/billing/SubscriptionBanner';
import { CostForm } from '@/components/harvest/CostForm';
import { QueryView, Screen, ScreenHeader } from '@/components/ui';
import {
  useGrowReport,
  useHarvestDetail,
} from '@/hooks/harvest/useHarvestQueries';
import type { RootScreenProps } from '@/types/navigation';

export function CostEditorScreen({ route }: RootScreenProps<'CostEditor'>) {
  const { t } = useTranslation();
  const query = useHarvestDetail(route.params.growId);
  const reportQuery = useGrowReport(route.params.growId);
  return (
    <Screen>
      <ScreenHeader
        isModal
        title={t('harvest.costs.title')}
        subtitle={query.data?.state.grow.name}
      />
      <SubscriptionBanner />
      <QueryView query={query}>
        {({ state, costs }) => (
          <QueryView query={reportQuery}>
            {({ figures }) => (
              <CostForm state={state} costs={costs} figures={figures} />
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
