import { useTranslation } from 'react-i18next';
import { SubscriptionBanner } from '@/components/billing/SubscriptionBanner';
import { WeightForm } from '@/components/harvest/WeightForm';
import { QueryView, Screen, ScreenHeader } from '@/components/ui';
import { useHarvestDetail } from '@/hooks/harvest/useHarvestQueries';
import type { RootScreenProps } from '@/types/navigation';

export function WeightEditorScreen({ route }: RootScreenProps<'WeightEditor'>) {
  const { growId, requestedField } = route.params;
  const { t } = useTranslation();
  const query = useHarvestDetail(growId);
  return (
    <Screen>
      <ScreenHeader
        isModal
        title={t('harvest.weights.title')}
        subtitle={query.data?.state.grow.name}
      />
      <SubscriptionBanner />
      <QueryView query={query}>
        {({ state, weights }) => (
          <WeightForm
            pots={state.pots}
            weights={weights}
            requestedField={requestedField}
          />
        )}
      </QueryView>
    </Screen>
  );
}
