import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountScope } from '@/contexts/ScopeContext';
import {
  listUnnotifiedLowItems,
  notifyLowStock,
} from '@/services/inventory/lowStock.service';
import { useLocalQuery } from '../useLocalQuery';
import { useStockFormatter } from './useStockFormatter';

/** Watches the committed stock, so a write that is rolled back never notifies. Mount it once. */
export function useLowStockNotifications(): void {
  const { t } = useTranslation();
  const scope = useAccountScope();
  const { formatStock } = useStockFormatter();
  const { data: pendingItems } = useLocalQuery(
    ['unnotifiedLowItems'],
    listUnnotifiedLowItems
  );
  const { mutate: sendNotifications } = useMutation({
    mutationFn: () =>
      notifyLowStock(scope, ({ name, quantity, unit }) => ({
        title: t('inventory.notification.title', { name }),
        body: t('inventory.notification.body', {
          amount: formatStock(quantity, unit),
        }),
      })),
    onError: error => scope.adapters.crashReporter.reportError(error),
  });

  useEffect(() => {
    if (pendingItems?.length) sendNotifications();
  }, [pendingItems, sendNotifications]);
}
