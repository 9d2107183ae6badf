import { useTranslation } from 'react-i18next';
import { SubscriptionBanner } from '@/components/billing/SubscriptionBanner';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { AddLampButton } from '@/components/catalog/AddLampButton';
import { LampFigures } from '@/components/catalog/LampFigures';
import { LampRoomList } from '@/components/catalog/LampRoomList';
import { SourceNote } from '@/components/catalog/SourceNote';
import {
  FooterBar,
  QueryView,
  Screen,
  ScreenHeader,
  ScrollBody,
  SectionHeader,
} from '@/components/ui';
import { useIndoorGrows } from '@/hooks/catalog/useIndoorGrows';
import type { RootScreenProps } from '@/types/navigation';

export function CatalogLampScreen({ route }: RootScreenProps<'CatalogLamp'>) {
  const { lamp } = route.params;
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('tools.lamps.detailTitle')} />
      <SubscriptionBanner />
      <QueryView query={useIndoorGrows()}>
        {grows => (
          <>
            <ScrollBody>
              <LampFigures lamp={lamp} />
              {grows.length > 0 && (
                <>
                  <SectionHeader title={t('tools.lamps.yourRooms')} />
                  <LampRoomList lamp={lamp} grows={grows} />
                </>
              )}
              <SourceNote
                text={t(`tools.lamps.provenances.${lamp.provenance}`)}
              />
            </ScrollBody>
            <FooterBar>
              <WriteGuard>
                <AddLampButton lamp={lamp} grows={grows} />
              </WriteGuard>
            </FooterBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
