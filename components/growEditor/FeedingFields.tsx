import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ControlledNumberField } from '@/components/forms/ControlledNumberField';
import { RecipePickerSheet } from '@/components/recipes/RecipePickerSheet';
import {
  AppText,
  Card,
  ChoiceField,
  CollapsibleCard,
  Column,
  PickerField,
  SectionHeader,
  SwitchRow,
} from '@/components/ui';
import { toggleItem } from '@/domain/collections';
import { NUMBER_RULES } from '@/domain/limits';
import { MEDIUMS } from '@/domain/medium';
import { DEFAULT_WATERING_INTERVALS } from '@/domain/plan/watering';
import {
  formatRecipeName,
  isRecipeForMedium,
  listRecipeProducts,
  type Recipe,
} from '@/domain/recipes/recipe';
import { GROWING_STAGES } from '@/domain/stage';
import {
  useGrowFormControl,
  useGrowFormField,
} from '@/hooks/grows/useGrowFormField';

export function FeedingFields() {
  const { t } = useTranslation();
  const control = useGrowFormControl();
  const { errors } = useFormState({ control });
  const [medium, setMedium] = useGrowFormField('medium');
  const [recipe, setRecipe] = useGrowFormField('recipe');
  const [disabledProducts, setDisabledProducts] =
    useGrowFormField('disabledProducts');
  const [, setFeedStrengthPct] = useGrowFormField('feedStrengthPct');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectRecipe(selectedRecipe: Recipe | null): void {
    if (selectedRecipe?.id !== recipe?.id) {
      setDisabledProducts([]);
      setFeedStrengthPct(100);
    }
    setRecipe(selectedRecipe);
    setIsPickerOpen(false);
  }

  return (
    <>
      <SectionHeader title={t('growEditor.feeding')} />
      <Card>
        <ChoiceField
          label={t('growEditor.medium')}
          options={MEDIUMS}
          getLabel={option => t(`common.mediums.${option}`)}
          value={medium}
          onChange={setMedium}
        />
        <PickerField
          label={t('growEditor.recipe')}
          value={recipe ? formatRecipeName(recipe) : t('common.waterOnly')}
          hint={recipe ? undefined : t('growEditor.recipeHint')}
          warning={
            recipe?.medium && !isRecipeForMedium(recipe, medium)
              ? t('growEditor.recipeMismatch', {
                  medium: t(`common.mediums.${recipe.medium}`),
                })
              : undefined
          }
          onPress={() => setIsPickerOpen(true)}
        />
      </Card>
      {recipe && (
        <CollapsibleCard
          title={t('growEditor.strengthAndProducts')}
          shouldOpen={Boolean(errors.feedStrengthPct)}
        >
          <ControlledNumberField
            control={control}
            name="feedStrengthPct"
            rule={NUMBER_RULES.feedStrength}
            label={t('growEditor.strength')}
            hint={t('growEditor.strengthHint')}
          />
          <Column>
            <AppText variant="label">{t('growEditor.products')}</AppText>
            {listRecipeProducts(recipe).map(product => (
              <SwitchRow
                key={product}
                title={product}
                value={!disabledProducts.includes(product)}
                onChange={() =>
                  setDisabledProducts(toggleItem(disabledProducts, product))
                }
              />
            ))}
          </Column>
        </CollapsibleCard>
      )}
      <CollapsibleCard
        title={t('growEditor.intervals')}
        shouldOpen={Boolean(errors.wateringIntervals)}
      >
        <AppText variant="caption" color="muted">
          {t('growEditor.intervalsHint')}
        </AppText>
        {GROWING_STAGES.map(stage => (
          <ControlledNumberField
            key={stage}
            control={control}
            name={`wateringIntervals.${stage}`}
            rule={NUMBER_RULES.wateringInterval}
            label={t(`common.stages.${stage}`)}
            placeholder={String(DEFAULT_WATERING_INTERVALS[medium][stage])}
            unitLabel={t('common.units.days')}
          />
        ))}
      </CollapsibleCard>
      {isPickerOpen && (
        <RecipePickerSheet
          medium={medium}
          selectedId={recipe?.id}
          onSelect={selectRecipe}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
