import type { UseQueryResult } from '@tanstack/react-query';
import { findRecipe, listRecipes } from '@/database/recipe.repository';
import { toRecipe } from '@/domain/catalog';
import type { Grow } from '@/domain/grow';
import type { Recipe } from '@/domain/recipe';
import { programCatalog } from '@/services/catalog.service';
import { listRunningGrows } from '@/services/recipe.service';
import { useLocalQuery } from '../useLocalQuery';
import { useToday } from '../useToday';

export function useOwnRecipes(): UseQueryResult<Recipe[]> {
  return useLocalQuery(['ownRecipes'], listRecipes);
}

/** A brand's program or an own recipe. The data is null when neither has `recipeId`. */
export function useRecipe(recipeId: string): UseQueryResult<Recipe | null> {
  return useLocalQuery(['recipe', recipeId], database => {
    const program = programCatalog.findById(recipeId);
    return program ? toRecipe(program) : findRecipe(database, recipeId);
  });
}

export function useRunningGrows(): UseQueryResult<Grow[]> {
  const today = useToday();
  return useLocalQuery(['runningGrows', today], database =>
    listRunningGrows(database, today)
  );
}
