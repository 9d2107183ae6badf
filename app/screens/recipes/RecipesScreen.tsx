import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SubscriptionBanner } from '@/components/billing/SubscriptionBanner';
import { RecipeImportButton } from '@/components/recipeImport/RecipeImportButton';
import { RecipeList } from '@/components/recipes/RecipeList';
import {
  PillGroup,
  QueryView,
  Screen,
  ScreenHeader,
  SearchField,
} from '@/components/ui';
import {
  RECIPE_FILTERS,
  type RecipeFilter,
} from '@/domain/recipes/recipeGroups';
import { useCustomRecipes } from '@/hooks/recipes/useRecipeQueries';
import { SPACING } from '@/theme/metrics';

export function RecipesScreen() {
  const { t } = useTranslation();
  const customRecipesQuery = useCustomRecipes();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<RecipeFilter>('all');

  function resetFilters(): void {
    setQuery('');
    setFilter('all');
  }

  return (
    <Screen>
      <ScreenHeader title={t('recipes.title')}>
        <RecipeImportButton />
      </ScreenHeader>
      <SubscriptionBanner />
      <View style={styles.search}>
        <SearchField
          label={t('recipes.search')}
          value={query}
          onChange={setQuery}
        />
      </View>
      <PillGroup
        layout="tabs"
        options={RECIPE_FILTERS}
        getLabel={option =>
          t(
            option === 'all' || option === 'custom'
              ? `recipes.filters.${option}`
              : `common.mediums.${option}`
          )
        }
        value={filter}
        onChange={setFilter}
      />
      <QueryView query={customRecipesQuery}>
        {customRecipes => (
          <RecipeList
            customRecipes={customRecipes}
            query={query}
            filter={filter}
            onReset={resetFilters}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
