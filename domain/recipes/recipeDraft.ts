import { NUMBER_RULES } from '../limits';
import type { Medium } from '../medium';
import { getRangeStatus, type Range } from '../range';
import { GROWING_STAGES, type GrowingStage } from '../stage';
import { listRecipeProducts, type Recipe } from './recipe';
import {
  DOSE_RULE,
  EMPTY_CELL,
  type CellFlag,
  type CellInput,
  type RecipeFormInput,
} from './recipeForm';

interface DraftRange {
  min: number | null;
  max: number | null;
  flag?: CellFlag | null | undefined;
}

interface DraftDose {
  product: string;
  mlPerL: number | null;
  mlPerLMax?: number | null | undefined;
  flag?: CellFlag | null;
  /** The unit of an imported chart, from which `mlPerL` was converted. */
  printedUnit?: ConvertedUnit | 'ml_per_l' | 'other';
}

const CONVERTED_UNITS = [
  'ml_per_10_l',
  'ml_per_100_l',
  'ml_per_gal',
  'tsp_per_gal',
  'tbsp_per_gal',
] as const;
type ConvertedUnit = (typeof CONVERTED_UNITS)[number];

/** An unsaved recipe for the editor. An import response with a `source` is one. */
export interface RecipeDraft {
  source: Exclude<Recipe['source'], 'official'>;
  brand: string | null;
  program: string | null;
  medium: Medium | null;
  ecBasis?: Recipe['ecBasis'];
  weeks: {
    stage: GrowingStage;
    isFlush: boolean;
    doses: DraftDose[];
    ph: DraftRange | null;
    ec: DraftRange | null;
  }[];
}

export function toRecipeDraft({
  brand,
  program,
  medium,
  ecBasis,
  weeks,
}: Recipe): RecipeDraft {
  return {
    source: 'manual',
    brand,
    program,
    medium,
    ecBasis,
    weeks: weeks.map(week => ({
      stage: week.stage,
      isFlush: week.isFlush,
      doses: week.doses,
      ph: { min: week.phMin, max: week.phMax },
      ec: { min: week.ecMin, max: week.ecMax },
    })),
  };
}

export function listConvertedUnits({ weeks }: RecipeDraft): ConvertedUnit[] {
  return CONVERTED_UNITS.filter(unit =>
    weeks.some(week => week.doses.some(dose => dose.printedUnit === unit))
  );
}

const UNREADABLE_CELL: CellInput = { ...EMPTY_CELL, flag: 'unreadable' };

/** A figure outside `validRange` counts as unreadable, so that it cannot be confirmed and saved. */
function toCell(range: DraftRange | null, validRange: Range): CellInput {
  if (!range) return EMPTY_CELL;
  const { min, max, flag = null } = range;
  const isValid = [min, max].every(
    bound => bound === null || getRangeStatus(bound, validRange) === 'inRange'
  );
  const isReversed = min !== null && max !== null && min > max;
  return isValid && !isReversed ? { min, max, flag } : UNREADABLE_CELL;
}

/** A product that is listed twice in one week is ambiguous, so it counts as unreadable. */
function toDoseCell(doses: DraftDose[], productName: string): CellInput {
  const [dose, duplicate] = doses.filter(
    ({ product }) => product === productName
  );
  if (!dose) return EMPTY_CELL;
  if (duplicate) return UNREADABLE_CELL;
  return toCell(
    { min: dose.mlPerL, max: dose.mlPerLMax ?? null, flag: dose.flag },
    DOSE_RULE
  );
}

export function toRecipeFormInput(draft: RecipeDraft): RecipeFormInput {
  const productNames = listRecipeProducts(draft);
  return {
    program: draft.program ?? '',
    brand: draft.brand ?? '',
    medium: draft.medium,
    ecBasis: draft.ecBasis ?? null,
    products: productNames.map(name => ({ name, initialName: name })),
    weeks: GROWING_STAGES.flatMap(stage =>
      draft.weeks.filter(week => week.stage === stage)
    ).map(({ stage, isFlush, doses, ph, ec }) => ({
      stage,
      isFlush,
      doses: productNames.map(name => toDoseCell(doses, name)),
      ph: toCell(ph, NUMBER_RULES.ph),
      ec: toCell(ec, NUMBER_RULES.ec),
    })),
  };
}
