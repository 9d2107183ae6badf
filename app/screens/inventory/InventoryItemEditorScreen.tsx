import { useTranslation } from 'react-i18next';
import { SubscriptionBanner } from '@/components/billing/SubscriptionBanner';
import { InventoryItemForm } from '@/components/inventory/InventoryItemForm';
import { QueryView, Screen, ScreenHeader } from '@/components/ui';
import { useInventoryItem } from '@/hooks/inventory/useInventory';
import type { RootScreenProps } from '@/types/navigation';

interface StoredItemFormProps {
  itemId: string;
}

function StoredItemForm({ itemId }: StoredItemFormProps) {
  return (
    <QueryView query={useInventoryItem(itemId)}>
      {item => <InventoryItemForm item={item} />}
    </QueryView>
  );
}

export function InventoryItemEditorScreen({
  route,
}: RootScreenProps<'InventoryItemEditor'>) {
  const { itemId } = route.params;
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader
        isModal
        title={t(itemId ? 'inventory.edit' : 'inventory.new')}
      />
      <SubscriptionBanner />
      {itemId ? (
        <StoredItemForm itemId={itemId} />
      ) : (
        <InventoryItemForm item={null} />
      )}
    </Screen>
  );
}
