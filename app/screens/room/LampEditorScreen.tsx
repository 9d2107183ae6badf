import { useTranslation } from 'react-i18next';
import { SubscriptionBanner } from '@/components/billing/SubscriptionBanner';
import { LampForm } from '@/components/roomEditor/LampForm';
import { QueryView, Screen, ScreenHeader } from '@/components/ui';
import { useLampDetail } from '@/hooks/room/useRoomQueries';
import type { RootScreenProps } from '@/types/navigation';

export function LampEditorScreen({ route }: RootScreenProps<'LampEditor'>) {
  const { growId, lampId } = route.params;
  const { t } = useTranslation();
  const query = useLampDetail(growId, lampId);
  return (
    <Screen>
      <ScreenHeader isModal title={t('room.lamp.edit')} />
      <SubscriptionBanner />
      <QueryView query={query}>{detail => <LampForm {...detail} />}</QueryView>
    </Screen>
  );
}
