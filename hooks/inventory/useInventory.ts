import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  findInventoryItem,
  listInventoryItems,
} from '@/database/inventory/inventory.repository';
import {
  sortInventory,
  type InventoryItem,
} from '@/domain/inventory/inventory';
import type { InventoryFormValues } from '@/domain/inventory/inventoryForm';
import {
  adjustStock,
  removeInventoryItem,
  restockItem,
  saveInventoryItem,
} from '@/services/inventory/inventory.service';
import {
  useLocalMutation,
  useUndoableMutation,
  type LocalMutation,
} from '../useLocalMutation';
import { useLocalQuery } from '../useLocalQuery';

/** Low items come first. */
export function useInventoryItems(): UseQueryResult<InventoryItem[]> {
  return useLocalQuery(['inventoryItems'], database =>
    sortInventory(listInventoryItems(database))
  );
}

export function useInventoryItem(
  itemId: string
): UseQueryResult<InventoryItem | null> {
  return useLocalQuery(['inventoryItem', itemId], database =>
    findInventoryItem(database, itemId)
  );
}

/** Edits the item with `itemId`, or creates one when it is null. */
export function useSaveInventoryItem(
  itemId: string | null,
  onSaved: () => void
): LocalMutation<InventoryFormValues> {
  const { t } = useTranslation();
  return useLocalMutation({
    write: (scope, values: InventoryFormValues) =>
      saveInventoryItem(scope, itemId, values),
    getMessage: () => t('inventory.editor.saved'),
    onSuccess: onSaved,
  });
}

export function useDeleteInventoryItem(
  onDeleted: () => void
): LocalMutation<string> {
  const { t } = useTranslation();
  return useLocalMutation({
    write: removeInventoryItem,
    getMessage: () => t('inventory.delete.done'),
    onSuccess: onDeleted,
  });
}

export function useAdjustStock(itemId: string): LocalMutation<number> {
  return useLocalMutation({
    write: (scope, amount: number) => adjustStock(scope, itemId, amount),
  });
}

interface Restock {
  item: InventoryItem;
  amount: number;
}

export function useRestockItem(
  onRestocked: () => void
): LocalMutation<Restock> {
  const { t } = useTranslation();
  return useUndoableMutation({
    write: (scope, { item, amount }: Restock) =>
      restockItem(scope, item.id, amount),
    getMessage: ({ item }) => t('inventory.restock.done', { name: item.name }),
    onSuccess: onRestocked,
  });
}
