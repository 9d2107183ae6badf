import { SubscriptionBanner } from '@/components/billing/WriteGuard';
import { PotActions } from '@/components/pot/PotActions';
import { PotHero } from '@/components/pot/PotHero';
import { QueryView, Screen, ScreenHeader, ScrollBody } from '@/components/ui';
import { usePotDetail, type PotDetail } from '@/hooks/room/useRoomQueries';
import { useDayPlan } from '@/hooks/today/useDayPlan';
import { useFormatter } from '@/hooks/useFormatter';
import type { RootScreenProps } from '@/types/navigation';

function PotDetailContent({ pot, state }: PotDetail) {
  const { formatPotName } = useFormatter();
  const dayPlan = useDayPlan(state);
  return (
    <>
      <ScreenHeader title={formatPotName(pot)} subtitle={state.grow.name} />
      <SubscriptionBanner />
      <ScrollBody>
        <PotHero grow={state.grow} pot={pot} dayPlan={dayPlan} />
      </ScrollBody>
      <PotActions pot={pot} />
    </>
  );
}

export function PotDetailScreen({ route }: RootScreenProps<'PotDetail'>) {
  const { growId, potId } = route.params;
  return (
    <Screen>
      <QueryView
        query={usePotDetail(growId, potId)}
        fallbackHeader={<ScreenHeader />}
      >
        {detail => <PotDetailContent {...detail} />}
      </QueryView>
    </Screen>
  );
}
