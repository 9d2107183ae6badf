import { useController, useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppButton,
  AppIconButton,
  CollapsibleCard,
  Row,
  TextField,
} from '@/components/ui';
import { useConfirmDialog } from '@/contexts/ConfirmDialogContext';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import {
  EMPTY_CELL,
  MAX_RECIPE_PRODUCTS,
  type CellInput,
} from '@/domain/recipes/recipeForm';
import { useRecipeForm } from '@/hooks/recipes/useRecipeForm';

/** A longer list starts collapsed, which keeps the weeks within reach. */
const MAX_EXPANDED_PRODUCT_COUNT = 4;

interface ProductNameFieldProps {
  index: number;
}

function ProductNameField({ index }: ProductNameFieldProps) {
  const { t } = useTranslation();
  const { control } = useRecipeForm();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: `products.${index}.name`,
    rules: { deps: 'products' },
  });
  const messages: Record<string, string> = {
    required: t('errors.fields.required'),
    tooLong: t('errors.fields.tooLong', { max: MAX_NAME_LENGTH }),
    duplicateProduct: t('recipes.editor.duplicateProduct'),
    unusedProduct: t('recipes.editor.unusedProduct'),
  };
  return (
    <TextField
      fill
      isLabelHidden
      ref={ref}
      label={t('recipes.editor.productNumber', { number: index + 1 })}
      placeholder={t('recipes.editor.productPlaceholder')}
      autoCorrect={false}
      value={value}
      onChangeText={onChange}
      error={error?.message && messages[error.message]}
    />
  );
}

interface ProductFieldsProps {
  /** Starts expanded whatever its length, since imported names need a review. */
  isImport: boolean;
}

export function ProductFields({ isImport }: ProductFieldsProps) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmDialog();
  const { control, getValues, setValue, clearErrors } = useRecipeForm();
  const { errors } = useFormState({ control });
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'products',
  });

  function changeDoses(getDoses: (doses: CellInput[]) => CellInput[]): void {
    getValues('weeks').forEach((week, index) =>
      setValue(`weeks.${index}`, { ...week, doses: getDoses(week.doses) })
    );
    clearErrors('weeks');
  }

  function addProduct(): void {
    changeDoses(doses => [...doses, EMPTY_CELL]);
    append({ name: '', initialName: null });
  }

  async function removeProduct(index: number): Promise<void> {
    const isConfirmed =
      !getValues('weeks').some(week => week.doses[index]?.min) ||
      (await requestConfirmation({
        title: t('recipes.editor.removeProductTitle'),
        message: t('recipes.editor.removeProductMessage'),
        confirmLabel: t('recipes.editor.remove'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    remove(index);
    changeDoses(doses => doses.filter((_, doseIndex) => doseIndex !== index));
  }

  return (
    <CollapsibleCard
      title={t('recipes.editor.products')}
      summary={t('catalog.productCount', { count: fields.length })}
      shouldOpen={
        isImport ||
        fields.length <= MAX_EXPANDED_PRODUCT_COUNT ||
        Boolean(errors.products)
      }
    >
      {fields.map(({ id }, index) => (
        <Row key={id} gap="xs" align="flex-start">
          <ProductNameField index={index} />
          {fields.length > 1 && (
            <AppIconButton
              icon="remove-circle-outline"
              color="muted"
              label={t('recipes.editor.removeProduct', { number: index + 1 })}
              onPress={() => removeProduct(index)}
            />
          )}
        </Row>
      ))}
      <AppButton
        variant="tonal"
        icon="add"
        label={t('recipes.editor.addProduct')}
        isDisabled={fields.length >= MAX_RECIPE_PRODUCTS}
        onPress={addProduct}
      />
    </CollapsibleCard>
  );
}
