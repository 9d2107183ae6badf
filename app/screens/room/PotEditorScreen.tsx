import { useTranslation } from 'react-i18next';
import { SubscriptionBanner } from '@/components/billing/SubscriptionBanner';
import { PotForm } from '@/components/roomEditor/PotForm';
import { QueryView, Screen, ScreenHeader } from '@/components/ui';
import { useGrowState } from '@/hooks/grows/useGrowQueries';
import type { RootScreenProps } from '@/types/navigation';

export function PotEditorScreen({ route }: RootScreenProps<'PotEditor'>) {
  const { growId, potId } = route.params;
  const { t } = useTranslation();
  const query = useGrowState(growId);
  return (
    <Screen>
      <ScreenHeader
        isModal
        title={t(potId ? 'room.pot.edit' : 'room.pot.add')}
      />
      <SubscriptionBanner />
      <QueryView query={query}>
        {state => (
          <PotForm
            state={state}
            pot={state.pots.find(({ id }) => id === potId)}
          />
        )}
      </QueryView>
    </Screen>
  );
}
