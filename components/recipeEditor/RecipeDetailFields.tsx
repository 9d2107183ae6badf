import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ControlledTextField } from '@/components/forms/ControlledTextField';
import { Card, ChoiceField, SwitchRow } from '@/components/ui';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { MEDIUMS } from '@/domain/medium';
import { useRecipeForm } from '@/hooks/recipes/useRecipeForm';

export function RecipeDetailFields() {
  const { t } = useTranslation();
  const { control } = useRecipeForm();
  const { field: medium } = useController({ control, name: 'medium' });
  const { field: ecBasis } = useController({ control, name: 'ecBasis' });
  return (
    <Card>
      <ControlledTextField
        control={control}
        name="program"
        characterLimit={MAX_NAME_LENGTH}
        label={t('common.name')}
        placeholder={t('recipes.editor.namePlaceholder')}
      />
      <ControlledTextField
        control={control}
        name="brand"
        characterLimit={MAX_NAME_LENGTH}
        label={t('recipes.editor.brand')}
        placeholder={t('common.optional')}
      />
      <ChoiceField
        label={t('growEditor.medium')}
        options={[null, ...MEDIUMS]}
        getLabel={option =>
          t(option ? `common.mediums.${option}` : 'recipes.editor.anyMedium')
        }
        value={medium.value}
        onChange={medium.onChange}
      />
      <SwitchRow
        title={t('recipes.editor.ecAdded')}
        subtitle={t('recipes.editor.ecAddedHint')}
        value={ecBasis.value === 'added'}
        onChange={isAdded => ecBasis.onChange(isAdded ? 'added' : 'total')}
      />
    </Card>
  );
}
