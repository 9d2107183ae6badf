import { useTranslation } from 'react-i18next';
import { SubscriptionBanner } from '@/components/billing/SubscriptionBanner';
import { TransplantForm } from '@/components/roomEditor/TransplantForm';
import { QueryView, Screen, ScreenHeader } from '@/components/ui';
import { usePotDetail } from '@/hooks/room/useRoomQueries';
import type { RootScreenProps } from '@/types/navigation';

export function TransplantScreen({ route }: RootScreenProps<'Transplant'>) {
  const { growId, potId } = route.params;
  const { t } = useTranslation();
  const query = usePotDetail(growId, potId);
  return (
    <Screen>
      <ScreenHeader isModal title={t('room.transplant.title')} />
      <SubscriptionBanner />
      <QueryView query={query}>
        {({ pot }) => <TransplantForm pot={pot} />}
      </QueryView>
    </Screen>
  );
}
