import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui';
import { countFlaggedCells } from '@/domain/recipeForm';
import { useRecipeForm } from '@/hooks/recipes/useRecipeForm';

/** Says why the recipe cannot be saved, since the field at fault may be off screen. */
export function ValidationSummary() {
  const { t } = useTranslation();
  const { control } = useRecipeForm();
  const flagCount = countFlaggedCells(useWatch({ control, name: 'weeks' }));
  const hasErrors = Object.keys(useFormState({ control }).errors).length > 0;
  if (flagCount === 0 && !hasErrors) return null;
  return (
    <AppText
      variant="label"
      align="center"
      role="alert"
      color={hasErrors ? 'red' : 'amber'}
    >
      {flagCount > 0
        ? t('recipes.review.remaining', { count: flagCount })
        : t('recipes.editor.invalid')}
    </AppText>
  );
}
