import type { Recipe, RecipeWeek } from '@/domain/recipes/recipe';
import { toRecipeDraft, toRecipeFormInput } from '@/domain/recipes/recipeDraft';
import { buildRecipeFormSchema } from '@/domain/recipes/recipeForm';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { GrowingStage } from '@/domain/stage';
import type { AccountScope } from '@/services/accountScope';
import { saveRecipe } from '@/services/recipes/recipe.service';

/** Stores `recipe` through the editor's schema and service. */
export function createSampleRecipe(
  scope: AccountScope,
  recipe: Recipe
): Recipe {
  const input = toRecipeFormInput(toRecipeDraft(recipe));
  return saveRecipe(scope, {
    id: recipe.id,
    source: recipe.source,
    values: buildRecipeFormSchema(DEFAULT_SETTINGS).parse(input),
    shouldUpdateGrows: false,
  });
}

/** Each item of `weeklyDoses` maps a product to its ml/L. An empty one is the flush. */
function buildWeeks(
  stage: GrowingStage,
  weeklyDoses: Record<string, number>[]
): RecipeWeek[] {
  return weeklyDoses.map((doses, index) => ({
    stage,
    week: index + 1,
    isFlush: Object.keys(doses).length === 0,
    phMin: 6.2,
    phMax: 6.5,
    ecMin: null,
    ecMax: null,
    doses: Object.entries(doses).map(([product, mlPerL]) => ({
      product,
      mlPerL,
    })),
  }));
}

export function loadSampleRecipes(scope: AccountScope): void {
  createSampleRecipe(scope, {
    id: 'sample-gentle-organic',
    source: 'manual',
    brand: '',
    program: 'Gentle organic',
    medium: 'soil',
    ecBasis: null,
    weeks: [
      ...buildWeeks('vegetative', [
        { 'Fish emulsion': 1, 'Seaweed extract': 0.5 },
        { 'Fish emulsion': 2, 'Seaweed extract': 1 },
        { 'Fish emulsion': 3, 'Seaweed extract': 1 },
      ]),
      ...buildWeeks('flowering', [
        { 'Fish emulsion': 2, 'Organic bloom': 1, 'Seaweed extract': 1 },
        { 'Fish emulsion': 1, 'Organic bloom': 2, 'Seaweed extract': 1 },
        { 'Organic bloom': 3, 'Seaweed extract': 1 },
        { 'Organic bloom': 3, Molasses: 1.5 },
        { 'Organic bloom': 4, Molasses: 1.5 },
        { 'Organic bloom': 4, Molasses: 1.5 },
        { 'Organic bloom': 2, Molasses: 1 },
        {},
      ]),
    ],
  });
}
