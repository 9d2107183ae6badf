import * as z from 'zod/v3';
import {
  buildOptionalNumberSchema,
  buildOptionalTextSchema,
  buildTextSchema,
} from '../fieldSchemas';
import { MAX_NAME_LENGTH, NUMBER_RULES } from '../limits';
import { MEDIUMS } from '../medium';
import type { NumberInput, NumberRule } from '../numberInput';
import { GROWING_STAGES, type GrowingStage } from '../stage';
import type { UnitPreferences } from '../units';
import { isSameName, type Dose, type Recipe, type RecipeWeek } from './recipe';

export const MAX_RECIPE_PRODUCTS = 30;
export const MAX_WEEKS_PER_STAGE = 20;
export const DOSE_RULE: NumberRule = { quantity: 'doseRate', min: 0, max: 100 };

/** Why the grower must check an imported cell before the recipe can be saved. */
const CELL_FLAGS = ['unreadable', 'unknown_unit', 'implausible'] as const;
export type CellFlag = (typeof CELL_FLAGS)[number];

/** One dose, pH or EC of one week. `max` is null for a single figure. */
export interface CellInput {
  min: NumberInput;
  max: NumberInput;
  flag: CellFlag | null;
}

export const EMPTY_CELL: CellInput = { min: null, max: null, flag: null };

function buildCellSchema(rule: NumberRule, preferences: UnitPreferences) {
  const bound = buildOptionalNumberSchema(rule, preferences);
  return z
    .object({ min: bound, max: bound, flag: z.enum(CELL_FLAGS).nullable() })
    .refine(cell => cell.flag === null, { message: 'flagged', path: ['min'] })
    .refine(({ min, max }) => min === null || max === null || min <= max, {
      message: 'rangeReversed',
      path: ['max'],
    });
}

export function buildRecipeFormSchema(preferences: UnitPreferences) {
  return z
    .object({
      program: buildTextSchema(MAX_NAME_LENGTH),
      brand: buildOptionalTextSchema(MAX_NAME_LENGTH),
      medium: z.enum(MEDIUMS).nullable(),
      ecBasis: z.custom<Recipe['ecBasis']>(),
      products: z.array(
        z.object({
          name: buildTextSchema(MAX_NAME_LENGTH),
          /** The name when the form opened. Null for a product added since. */
          initialName: z.string().nullable(),
        })
      ),
      weeks: z.array(
        z.object({
          stage: z.enum(GROWING_STAGES),
          isFlush: z.boolean(),
          /** One cell for each of `products`, at the same index. */
          doses: z.array(buildCellSchema(DOSE_RULE, preferences)),
          ph: buildCellSchema(NUMBER_RULES.ph, preferences),
          ec: buildCellSchema(NUMBER_RULES.ec, preferences),
        })
      ),
    })
    .superRefine(({ products, weeks }, context) => {
      products.forEach(({ name }, index) => {
        const addIssue = (message: string) =>
          context.addIssue({
            code: 'custom',
            message,
            path: ['products', index, 'name'],
          });
        if (products.findIndex(other => isSameName(other.name, name)) < index)
          addIssue('duplicateProduct');
        else if (
          !weeks.some(({ doses }) => doses[index]?.min || doses[index]?.flag)
        )
          addIssue('unusedProduct');
      });
    });
}

type RecipeFormSchema = ReturnType<typeof buildRecipeFormSchema>;
export type RecipeFormInput = z.input<RecipeFormSchema>;
export type RecipeFormValues = z.output<RecipeFormSchema>;
export type WeekInput = RecipeFormInput['weeks'][number];

export function buildEmptyWeek(
  stage: GrowingStage,
  productCount: number
): WeekInput {
  return {
    stage,
    isFlush: false,
    doses: Array.from({ length: productCount }, () => EMPTY_CELL),
    ph: EMPTY_CELL,
    ec: EMPTY_CELL,
  };
}

export function buildNewRecipeInput(): RecipeFormInput {
  return {
    program: '',
    brand: '',
    medium: null,
    ecBasis: null,
    products: [{ name: '', initialName: null }],
    weeks: [buildEmptyWeek('vegetative', 1), buildEmptyWeek('flowering', 1)],
  };
}

export function countFlaggedCells(weeks: WeekInput[]): number {
  return weeks
    .flatMap(({ doses, ph, ec }) => [...doses, ph, ec])
    .filter(cell => cell.flag).length;
}

export function toRecipeWeeks({
  products,
  weeks,
}: RecipeFormValues): RecipeWeek[] {
  return GROWING_STAGES.flatMap(stage =>
    weeks
      .filter(week => week.stage === stage)
      .map(({ isFlush, doses, ph, ec }, weekIndex) => ({
        stage,
        week: weekIndex + 1,
        isFlush,
        ecMin: ec.min,
        ecMax: ec.max,
        phMin: ph.min,
        phMax: ph.max,
        doses: products.flatMap(({ name }, productIndex): Dose[] => {
          const cell = doses[productIndex];
          if (!cell?.min) return [];
          return [
            {
              product: name,
              mlPerL: cell.min,
              ...(cell.max !== null && { mlPerLMax: cell.max }),
            },
          ];
        }),
      }))
  );
}

/** Returns what the form renamed `productName` to, or `productName` if it did not. */
export function getRenamedProduct(
  { products }: RecipeFormValues,
  productName: string
): string {
  return (
    products.find(product => product.initialName === productName)?.name ??
    productName
  );
}
