import type { UseQueryResult } from '@tanstack/react-query';
import { findRecipe, listRecipes } from '@/database/recipes/recipe.repository';
import { toRecipe } from '@/domain/catalog/catalog';
import type { Recipe } from '@/domain/recipes/recipe';
import { programCatalog } from '@/services/catalog/catalog.service';
import { useLocalQuery } from '../useLocalQuery';

export function useCustomRecipes(): UseQueryResult<Recipe[]> {
  return useLocalQuery(['customRecipes'], listRecipes);
}

/** A brand's program or a custom recipe. The data is null when neither has `recipeId`. */
export function useRecipe(recipeId: string): UseQueryResult<Recipe | null> {
  return useLocalQuery(['recipe', recipeId], database => {
    const program = programCatalog.findById(recipeId);
    return program ? toRecipe(program) : findRecipe(database, recipeId);
  });
}
