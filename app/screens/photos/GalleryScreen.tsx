import { useTranslation } from 'react-i18next';
import { SubscriptionBanner } from '@/components/billing/SubscriptionBanner';
import { Gallery } from '@/components/photos/Gallery';
import { QueryView, Screen, ScreenHeader } from '@/components/ui';
import { useGrowState } from '@/hooks/grows/useGrowQueries';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDetails } from '@/locales/formatter';
import type { RootScreenProps } from '@/types/navigation';

export function GalleryScreen({ route }: RootScreenProps<'Gallery'>) {
  const { growId, potId } = route.params;
  const { t } = useTranslation();
  const { formatPotName } = useFormatter();
  return (
    <Screen>
      <QueryView query={useGrowState(growId)} fallbackHeader={<ScreenHeader />}>
        {({ grow, pots }) => {
          const pot = pots.find(({ id }) => id === potId);
          return (
            <>
              <ScreenHeader
                title={t('photos.title')}
                subtitle={joinDetails(pot && formatPotName(pot), grow.name)}
              />
              <SubscriptionBanner />
              <Gallery grow={grow} potId={potId} />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
