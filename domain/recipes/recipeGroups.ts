import { isRecipeForMedium, type Recipe } from './recipe';

export const RECIPE_FILTERS = [
  'all',
  'custom',
  'soil',
  'coco',
  'hydro',
] as const;
export type RecipeFilter = (typeof RECIPE_FILTERS)[number];

export interface RecipeGroup {
  /** Null for the grower's custom recipes. */
  brand: string | null;
  recipes: Recipe[];
}

function getGroupBrand(recipe: Recipe): string | null {
  return recipe.source === 'official' ? recipe.brand : null;
}

/** Groups the recipes that pass `filter`, keeping their order. */
export function groupRecipes(
  recipes: Recipe[],
  filter: RecipeFilter
): RecipeGroup[] {
  const matches = recipes.filter(recipe => {
    if (filter === 'all') return true;
    return filter === 'custom'
      ? recipe.source !== 'official'
      : isRecipeForMedium(recipe, filter);
  });
  return [...new Set(matches.map(getGroupBrand))].map(brand => ({
    brand,
    recipes: matches.filter(recipe => getGroupBrand(recipe) === brand),
  }));
}
