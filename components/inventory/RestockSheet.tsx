import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ControlledNumberField } from '@/components/forms/ControlledNumberField';
import { AppButton, Sheet } from '@/components/ui';
import type { InventoryItem } from '@/domain/inventory/inventory';
import {
  buildRestockRule,
  buildRestockSchema,
} from '@/domain/inventory/inventoryForm';
import { useStockFormatter } from '@/hooks/inventory/useStockFormatter';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';

interface RestockSheetProps {
  item: InventoryItem;
  onSave: (amount: number) => void;
  onClose: () => void;
}

export function RestockSheet({
  item: { name, unit, quantity, packSize },
  onSave,
  onClose,
}: RestockSheetProps) {
  const { t } = useTranslation();
  const { formatStock, getUnitLabel } = useStockFormatter();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(buildRestockSchema(unit, useUnitPreferences())),
    defaultValues: { amount: packSize > 0 ? packSize : null },
  });
  return (
    <Sheet title={t('inventory.restock.title', { name })} onClose={onClose}>
      <ControlledNumberField
        control={control}
        name="amount"
        rule={buildRestockRule(unit)}
        label={t('inventory.restock.amount')}
        hint={t('inventory.restock.hint', {
          amount: formatStock(quantity, unit),
        })}
        unitLabel={getUnitLabel(unit)}
      />
      <AppButton
        label={t('inventory.restock.save')}
        onPress={handleSubmit(({ amount }) => onSave(amount))}
      />
    </Sheet>
  );
}
