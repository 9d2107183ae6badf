import { eq, sql } from 'drizzle-orm';
import type { Recipe } from '@/domain/recipes/recipe';
import type { Database } from '../connection';
import { recipes } from '../schema/recipes';

export function listRecipes(database: Database): Recipe[] {
  return database
    .select()
    .from(recipes)
    .orderBy(sql`${recipes.program} collate nocase`)
    .all();
}

export function findRecipe(
  database: Database,
  recipeId: string
): Recipe | null {
  return (
    database.select().from(recipes).where(eq(recipes.id, recipeId)).get() ??
    null
  );
}

export function upsertRecipe(database: Database, recipe: Recipe): void {
  database
    .insert(recipes)
    .values(recipe)
    .onConflictDoUpdate({ target: recipes.id, set: recipe })
    .run();
}

export function deleteRecipe(database: Database, recipeId: string): void {
  database.delete(recipes).where(eq(recipes.id, recipeId)).run();
}
