import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SubscriptionBanner } from '@/components/billing/SubscriptionBanner';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { SpotIllustration } from '@/components/illustrations/SpotIllustration';
import { InventoryList } from '@/components/inventory/InventoryList';
import {
  AppButton,
  EmptyView,
  Fab,
  QueryView,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { isLowStock } from '@/domain/inventory/inventory';
import { useInventoryItems } from '@/hooks/inventory/useInventory';

export function InventoryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const itemsQuery = useInventoryItems();
  const lowCount = itemsQuery.data?.filter(isLowStock).length ?? 0;
  const openEditor = () => navigation.navigate('InventoryItemEditor', {});

  return (
    <Screen>
      <ScreenHeader
        title={t('inventory.title')}
        subtitle={
          lowCount > 0
            ? t('inventory.lowCount', { count: lowCount })
            : undefined
        }
      />
      <SubscriptionBanner />
      <QueryView query={itemsQuery}>
        {items =>
          items.length === 0 ? (
            <EmptyView
              illustration={<SpotIllustration name="shelf" size={156} />}
              title={t('inventory.empty.title')}
              message={t('inventory.empty.message')}
            >
              <WriteGuard>
                <AppButton
                  icon="add"
                  label={t('inventory.empty.action')}
                  onPress={openEditor}
                />
              </WriteGuard>
            </EmptyView>
          ) : (
            <>
              <InventoryList items={items} />
              <WriteGuard>
                <Fab label={t('inventory.new')} onPress={openEditor} />
              </WriteGuard>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
