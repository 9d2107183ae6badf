import type { Medium } from '../medium';
import { buildSearchIndex, searchItems } from '../search';
import type { GrowingStage } from '../stage';

export interface Dose {
  product: string;
  /** The amount to dose. It is the low end where the chart gives a range. */
  mlPerL: number;
  mlPerLMax?: number | undefined;
}

export interface RecipeWeek {
  stage: GrowingStage;
  /** Counted from 1 within `stage`. */
  week: number;
  isFlush: boolean;
  ecMin: number | null;
  ecMax: number | null;
  phMin: number | null;
  phMax: number | null;
  doses: Dose[];
}

export interface Recipe {
  id: string;
  source: 'official' | 'manual' | 'ai_import';
  brand: string;
  program: string;
  /** Null fits any medium. */
  medium: Medium | null;
  /** Whether the chart's EC includes the source water (`total`) or not (`added`). */
  ecBasis: 'total' | 'added' | null;
  /** Ordered by stage, then by week. */
  weeks: RecipeWeek[];
}

export function isRecipeForMedium(
  recipe: Pick<Recipe, 'medium'>,
  medium: Medium
): boolean {
  return (
    recipe.medium === null ||
    recipe.medium === medium ||
    (recipe.medium === 'soil' && medium === 'mix')
  );
}

export function formatRecipeName(
  recipe: Pick<Recipe, 'brand' | 'program'>
): string {
  return `${recipe.brand} ${recipe.program}`.trim();
}

/** Returns each product once, in order of first use. */
export function listRecipeProducts(recipe: {
  weeks: { doses: Pick<Dose, 'product'>[] }[];
}): string[] {
  return [
    ...new Set(
      recipe.weeks.flatMap(week => week.doses.map(dose => dose.product))
    ),
  ];
}

/** Compares product or brand names, ignoring case. */
export function isSameName(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

/** Returns the recipes whose brand and name match `query`, best first. */
export function searchRecipes(recipes: Recipe[], query: string): Recipe[] {
  return searchItems(buildSearchIndex(recipes, formatRecipeName), query);
}
