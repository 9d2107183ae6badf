import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppList, ListGap } from '@/components/ui';
import type { InventoryItem } from '@/domain/inventory/inventory';
import { useRestockItem } from '@/hooks/inventory/useInventory';
import { useContentPadding } from '@/hooks/useContentPadding';
import { InventoryCard } from './InventoryCard';
import { RestockSheet } from './RestockSheet';

interface InventoryListProps {
  items: InventoryItem[];
}

export function InventoryList({ items }: InventoryListProps) {
  const navigation = useNavigation();
  const padding = useContentPadding({ hasFab: true });
  const [restockedItem, setRestockedItem] = useState<InventoryItem | null>(
    null
  );
  // Quick adjust freezes the order, or a card that turns low would move between two taps.
  const [frozenIds, setFrozenIds] = useState<string[] | null>(null);
  const orderedItems =
    frozenIds?.flatMap(id => items.find(item => item.id === id) ?? []) ?? items;
  const restock = useRestockItem(() => {
    setRestockedItem(null);
    setFrozenIds(null);
  });

  useEffect(
    () => navigation.addListener('blur', () => setFrozenIds(null)),
    [navigation]
  );

  return (
    <>
      <AppList
        data={orderedItems}
        keyExtractor={item => item.id}
        renderItem={({ item }) => (
          <InventoryCard
            item={item}
            onEdit={() =>
              navigation.navigate('InventoryItemEditor', { itemId: item.id })
            }
            onAdjust={() => setFrozenIds(orderedItems.map(({ id }) => id))}
            onRestock={() => setRestockedItem(item)}
          />
        )}
        ItemSeparatorComponent={ListGap}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={padding}
      />
      {restockedItem && (
        <RestockSheet
          item={restockedItem}
          onSave={amount => restock.mutate({ item: restockedItem, amount })}
          onClose={() => setRestockedItem(null)}
        />
      )}
    </>
  );
}
