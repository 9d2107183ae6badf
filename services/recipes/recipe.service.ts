import type { Database } from '@/database/connection';
import { updateGrow } from '@/database/grows/grow.repository';
import { listActiveGrows } from '@/database/grows/growState.repository';
import {
  listInventoryItems,
  updateInventoryItem,
} from '@/database/inventory/inventory.repository';
import {
  deleteRecipe,
  findRecipe,
  upsertRecipe,
} from '@/database/recipes/recipe.repository';
import { toRecipe } from '@/domain/catalog/catalog';
import type { Grow } from '@/domain/grows/grow';
import {
  isLinkedToProduct,
  listBrandedProducts,
} from '@/domain/inventory/inventory';
import type { LocalDate } from '@/domain/localDate';
import {
  listRecipeProducts,
  searchRecipes,
  type Recipe,
} from '@/domain/recipes/recipe';
import {
  getRenamedProduct,
  toRecipeWeeks,
  type RecipeFormValues,
} from '@/domain/recipes/recipeForm';
import { getToday, runGuardedWrite, type AccountScope } from '../accountScope';
import { programCatalog } from '../catalog/catalog.service';
import { changeGrow } from '../grows/grow.service';
import type { UndoAction } from '../undo';

export interface RecipeSave extends Pick<Recipe, 'id' | 'source'> {
  values: RecipeFormValues;
  /** Whether the active grows that use the recipe get the new version. */
  shouldUpdateGrows: boolean;
}

/** Returns the matching `customRecipes`, then the matching programs of the catalog. */
export function searchAllRecipes(
  customRecipes: Recipe[],
  query: string
): Recipe[] {
  return [
    ...searchRecipes(customRecipes, query),
    ...programCatalog.search(query).map(toRecipe),
  ];
}

/** Moves inventory links to the renamed products, except links that an active grow still doses. */
function renameProductLinks(
  transaction: Database,
  previousRecipe: Recipe,
  values: RecipeFormValues,
  today: LocalDate
): void {
  const previousProducts = listBrandedProducts([previousRecipe]);
  const dosedProducts = listBrandedProducts(
    listActiveGrows(transaction, today).flatMap(grow => grow.recipe ?? [])
  );
  for (const item of listInventoryItems(transaction)) {
    if (
      item.productLink &&
      previousProducts.some(product => isLinkedToProduct(item, product)) &&
      !dosedProducts.some(product => isLinkedToProduct(item, product)) &&
      item.productLink.brand === previousRecipe.brand
    ) {
      const name = getRenamedProduct(values, item.productLink.name);
      updateInventoryItem(transaction, item.id, {
        productLink: { ...item.productLink, brand: values.brand, name },
      });
    }
  }
}

/** Creates the recipe with `id`, or replaces it. */
export function saveRecipe(
  scope: AccountScope,
  { id, source, values, shouldUpdateGrows }: RecipeSave
): Recipe {
  const { brand, program, medium, ecBasis } = values;
  const recipe: Recipe = {
    id,
    source,
    brand,
    program,
    medium,
    ecBasis,
    weeks: toRecipeWeeks(values),
  };
  const products = listRecipeProducts(recipe);
  const today = getToday(scope);

  runGuardedWrite(scope, transaction => {
    const previousRecipe = findRecipe(transaction, id);
    upsertRecipe(transaction, recipe);
    if (!previousRecipe) return;
    for (const grow of listActiveGrows(transaction, today)) {
      if (!shouldUpdateGrows || grow.recipe?.id !== id) continue;
      const disabledProducts = grow.disabledProducts
        .map(product => getRenamedProduct(values, product))
        .filter(product => products.includes(product));
      updateGrow(transaction, grow.id, { recipe, disabledProducts });
    }
    renameProductLinks(transaction, previousRecipe, values, today);
  });
  return recipe;
}

/** Grows that use the recipe keep their own copy of it. */
export function removeRecipe(scope: AccountScope, recipe: Recipe): void {
  runGuardedWrite(scope, transaction => deleteRecipe(transaction, recipe.id));
}

/** Strength and product switches carry over only to another version of the same recipe. */
export function assignRecipe(
  scope: AccountScope,
  grow: Grow,
  recipe: Recipe
): UndoAction {
  return changeGrow(scope, grow, {
    recipe,
    ...(grow.recipe?.id !== recipe.id && {
      feedStrengthPct: 100,
      disabledProducts: [],
    }),
  });
}
