import { useTranslation } from 'react-i18next';
import { SubscriptionBanner } from '@/components/billing/SubscriptionBanner';
import { ReportSection } from '@/components/report/ReportSection';
import { Screen, ScreenHeader } from '@/components/ui';
import { useGrowState } from '@/hooks/grows/useGrowQueries';
import type { RootScreenProps } from '@/types/navigation';

export function GrowReportScreen({ route }: RootScreenProps<'GrowReport'>) {
  const { growId } = route.params;
  const { t } = useTranslation();
  const { data: state } = useGrowState(growId);
  return (
    <Screen>
      <ScreenHeader
        title={t('harvest.report.title')}
        subtitle={state?.grow.name}
      />
      <SubscriptionBanner />
      <ReportSection growId={growId} />
    </Screen>
  );
}
