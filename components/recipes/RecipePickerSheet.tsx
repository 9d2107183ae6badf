import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchSheet } from '@/components/catalog/SearchSheet';
import { IconChip, ListCard, ListRow, SwitchRow } from '@/components/ui';
import type { Medium } from '@/domain/medium';
import { isRecipeForMedium, type Recipe } from '@/domain/recipes/recipe';
import { useCustomRecipes } from '@/hooks/recipes/useRecipeQueries';
import { useRecipeSummary } from '@/hooks/recipes/useRecipeSummary';
import { joinDetails } from '@/locales/formatter';
import { searchAllRecipes } from '@/services/recipes/recipe.service';

interface RecipePickerSheetProps {
  medium: Medium;
  selectedId: string | undefined;
  /** Null is water only. */
  onSelect: (recipe: Recipe | null) => void;
  onClose: () => void;
}

export function RecipePickerSheet({
  medium,
  selectedId,
  onSelect,
  onClose,
}: RecipePickerSheetProps) {
  const { t } = useTranslation();
  const [includesOtherMediums, setIncludesOtherMediums] = useState(false);
  const { data: customRecipes } = useCustomRecipes();
  const getSummary = useRecipeSummary();
  const searchOptions = useCallback(
    (query: string) =>
      searchAllRecipes(customRecipes ?? [], query).filter(
        recipe => includesOtherMediums || isRecipeForMedium(recipe, medium)
      ),
    [includesOtherMediums, medium, customRecipes]
  );

  return (
    <SearchSheet
      title={t('catalog.recipePicker.title')}
      searchLabel={t('catalog.recipePicker.search')}
      noMatchMessage={t('catalog.recipePicker.noMatch')}
      search={searchOptions}
      onClose={onClose}
      getRowProps={recipe => ({
        title: recipe.program,
        subtitle: joinDetails(
          recipe.source !== 'official' && t('recipes.sources.manual'),
          recipe.brand,
          getSummary(recipe)
        ),
        isSelected: recipe.id === selectedId,
        onPress: () => onSelect(recipe),
      })}
      renderHeader={() => (
        <ListCard>
          <ListRow
            title={t('common.waterOnly')}
            leading={<IconChip icon="water-outline" tone="blue" />}
            isSelected={selectedId === undefined}
            onPress={() => onSelect(null)}
          />
          <SwitchRow
            title={t('catalog.recipePicker.otherMediums')}
            value={includesOtherMediums}
            onChange={setIncludesOtherMediums}
          />
        </ListCard>
      )}
    />
  );
}
