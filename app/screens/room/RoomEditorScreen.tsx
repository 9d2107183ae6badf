import { useTranslation } from 'react-i18next';
import { SubscriptionBanner } from '@/components/billing/SubscriptionBanner';
import { RoomForm } from '@/components/roomEditor/RoomForm';
import { QueryView, Screen, ScreenHeader } from '@/components/ui';
import { useGrowState } from '@/hooks/grows/useGrowQueries';
import type { RootScreenProps } from '@/types/navigation';

export function RoomEditorScreen({ route }: RootScreenProps<'RoomEditor'>) {
  const { growId } = route.params;
  const { t } = useTranslation();
  const query = useGrowState(growId);
  return (
    <Screen>
      <ScreenHeader
        isModal
        title={t(`room.size.titles.${query.data?.grow.setting ?? 'indoor'}`)}
      />
      <SubscriptionBanner />
      <QueryView query={query}>{state => <RoomForm state={state} />}</QueryView>
    </Screen>
  );
}
