import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText, Column } from '@/components/ui';
import { countFlaggedCells } from '@/domain/recipes/recipeForm';
import { useRecipeForm } from '@/hooks/recipes/useRecipeForm';
import { joinDetails } from '@/locales/formatter';

/** Says why the recipe cannot be saved and in which weeks, since the field at fault may be off screen. */
export function ValidationSummary() {
  const { t } = useTranslation();
  const { control } = useRecipeForm();
  const weeks = useWatch({ control, name: 'weeks' });
  const { errors } = useFormState({ control });
  const flagCount = countFlaggedCells(weeks);
  const hasErrors = Object.keys(errors).length > 0;
  if (flagCount === 0 && !hasErrors) return null;

  const weekLabels = joinDetails(
    ...weeks.map(
      (week, index) =>
        (countFlaggedCells([week]) > 0 || Boolean(errors.weeks?.[index])) &&
        t('ai.stageWeek', {
          stage: t(`common.stages.${week.stage}`),
          week:
            weeks.filter(({ stage }) => stage === week.stage).indexOf(week) + 1,
        })
    )
  );
  return (
    <Column>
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
      {weekLabels ? (
        <AppText
          variant="caption"
          color="muted"
          align="center"
          numberOfLines={2}
        >
          {weekLabels}
        </AppText>
      ) : null}
    </Column>
  );
}
