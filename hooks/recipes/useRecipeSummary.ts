import { useTranslation } from 'react-i18next';
import { listRecipeProducts, type Recipe } from '@/domain/recipes/recipe';
import { joinDetails } from '@/locales/formatter';

/** Returns a function that describes a recipe: "Soil · 7 products". */
export function useRecipeSummary(): (recipe: Recipe) => string {
  const { t } = useTranslation();
  return recipe =>
    joinDetails(
      t(
        recipe.medium ? `common.mediums.${recipe.medium}` : 'catalog.anyMedium'
      ),
      t('catalog.productCount', { count: listRecipeProducts(recipe).length })
    );
}
