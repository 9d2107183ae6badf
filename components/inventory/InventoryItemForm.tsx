import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { ControlledNumberField } from '@/components/forms/ControlledNumberField';
import { ControlledTextField } from '@/components/forms/ControlledTextField';
import {
  AppButton,
  AppText,
  Card,
  ChoiceField,
  FormBody,
  PickerField,
  Row,
} from '@/components/ui';
import {
  isVolumeUnit,
  STOCK_UNITS,
  type InventoryItem,
  type RecipeProduct,
} from '@/domain/inventory/inventory';
import {
  buildInventoryFormSchema,
  buildStockRule,
  type InventoryFormInput,
  type InventoryFormValues,
} from '@/domain/inventory/inventoryForm';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import {
  useDeleteInventoryItem,
  useSaveInventoryItem,
} from '@/hooks/inventory/useInventory';
import { useStockFormatter } from '@/hooks/inventory/useStockFormatter';
import { useDeletionPrompt } from '@/hooks/useDeletionPrompt';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { joinDetails } from '@/locales/formatter';
import { ProductPickerSheet } from './ProductPickerSheet';

interface InventoryItemFormProps {
  /** Null creates an item. */
  item: InventoryItem | null;
}

export function InventoryItemForm({ item }: InventoryItemFormProps) {
  const { t } = useTranslation();
  const preferences = useUnitPreferences();
  const promptForDeletion = useDeletionPrompt();
  const { getUnitLabel } = useStockFormatter();
  const { control, formState, getValues, setValue, handleSubmit } = useForm<
    InventoryFormInput,
    unknown,
    InventoryFormValues
  >({
    resolver: (input, context, options) =>
      zodResolver(buildInventoryFormSchema(input.unit, preferences))(
        input,
        context,
        options
      ),
    defaultValues: {
      name: item?.name ?? '',
      unit:
        item?.unit ??
        (preferences.unitSystem === 'metric' ? 'millilitres' : 'fluidOunces'),
      quantity: item?.quantity ?? null,
      lowThreshold: item?.lowThreshold ?? null,
      product: item?.productLink ?? null,
    },
    mode: 'onTouched',
  });
  const { field: unit } = useController({ control, name: 'unit' });
  const { field: product } = useController({ control, name: 'product' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closeEditor = useDiscardGuard(formState.isDirty);
  const saveItem = useSaveInventoryItem(item?.id ?? null, closeEditor);
  const deleteItem = useDeleteInventoryItem(closeEditor);

  function selectProduct(selectedProduct: RecipeProduct | null): void {
    product.onChange(selectedProduct);
    if (selectedProduct && getValues('name').trim() === '')
      setValue('name', selectedProduct.name, { shouldValidate: true });
    setIsPickerOpen(false);
  }

  function confirmDeletion({ id, name }: InventoryItem): Promise<void> {
    return promptForDeletion({
      title: t('inventory.delete.title'),
      message: t('inventory.delete.message', { name }),
      onConfirm: () => deleteItem.mutate(id),
    });
  }

  return (
    <WriteGuard>
      <FormBody
        footer={
          <AppButton
            label={t('inventory.editor.save')}
            isDisabled={saveItem.isSuccess}
            onPress={handleSubmit(saveItem.mutate)}
          />
        }
      >
        <Card>
          <ControlledTextField
            control={control}
            name="name"
            characterLimit={MAX_NAME_LENGTH}
            label={t('common.name')}
            placeholder={t('inventory.editor.namePlaceholder')}
          />
          <ChoiceField
            label={t('inventory.editor.unit')}
            options={STOCK_UNITS}
            getLabel={getUnitLabel}
            value={unit.value}
            onChange={unit.onChange}
          />
          <Row gap="md" align="flex-start">
            {(['quantity', 'lowThreshold'] as const).map(name => (
              <ControlledNumberField
                key={name}
                fill
                control={control}
                name={name}
                rule={buildStockRule(unit.value)}
                label={t(`inventory.editor.${name}`)}
                unitLabel={getUnitLabel(unit.value)}
              />
            ))}
          </Row>
          <AppText variant="caption" color="muted">
            {t('inventory.editor.thresholdHint')}
          </AppText>
        </Card>
        {isVolumeUnit(unit.value) && (
          <Card>
            <PickerField
              label={t('inventory.editor.product')}
              value={
                product.value
                  ? joinDetails(product.value.name, product.value.brand)
                  : t('inventory.editor.noProduct')
              }
              hint={t('inventory.editor.productHint')}
              onPress={() => setIsPickerOpen(true)}
            />
          </Card>
        )}
        {item && (
          <AppButton
            variant="destructive"
            icon="trash-outline"
            label={t('inventory.delete.action')}
            onPress={() => confirmDeletion(item)}
          />
        )}
      </FormBody>
      {isPickerOpen && (
        <ProductPickerSheet
          selectedProduct={product.value}
          onSelect={selectProduct}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </WriteGuard>
  );
}
