import type { Grow } from '../grows/grow';
import { countDaysBetween, type LocalDate } from '../localDate';
import { isSoilless } from '../medium';
import { scaleRange, type Range } from '../range';
import type { Dose, RecipeWeek } from '../recipes/recipe';
import type { GrowingStage } from '../stage';
import { countStageDays, DAYS_PER_WEEK } from './stagePlan';

export interface TargetRange extends Range {
  /** True when the recipe has no target and this is the general default. */
  isTypical: boolean;
}

export interface FeedTargets {
  ph: TargetRange;
  ec: TargetRange | null;
  /** True when `ec` excludes the source water, so a reading cannot be compared to it. */
  isEcAdded: boolean;
}

type FeedKind = 'recipe' | 'flush' | 'quarterDose' | 'plainWater';

export interface FeedPlan {
  kind: FeedKind;
  doses: Dose[];
  targets: FeedTargets;
}

const FLUSH_DAYS = 7;
const SEEDLING_DOSE_FACTOR = 0.25;
const SINGLE_TARGET_TOLERANCE = 0.2;
const TYPICAL_SOIL_PH: Range = { min: 6, max: 7 };
const TYPICAL_SOILLESS_PH: Range = { min: 5.5, max: 6.5 };
const TYPICAL_EC: Record<GrowingStage, Range> = {
  seedling: { min: 0.4, max: 0.8 },
  vegetative: { min: 1, max: 1.6 },
  flowering: { min: 1.4, max: 2 },
};

export function calculateDoseMl(
  dose: Pick<Dose, 'mlPerL'>,
  waterL: number
): number {
  return dose.mlPerL * waterL;
}

function listStageRows(grow: Grow, stage: GrowingStage): RecipeWeek[] {
  return grow.recipe?.weeks.filter(row => row.stage === stage) ?? [];
}

/** Clamps within the stage. A final flush row applies only just before the stage ends. */
function findRecipeRow(
  grow: Grow,
  stage: GrowingStage,
  date: LocalDate
): RecipeWeek | undefined {
  const rows = listStageRows(grow, stage);
  const elapsedDays = countDaysBetween(grow.stagePlan[stage], date);
  const week = Math.floor(elapsedDays / DAYS_PER_WEEK) + 1;
  const row = rows.findLast(candidate => candidate.week <= week) ?? rows[0];
  if (!row?.isFlush || row !== rows.at(-1)) return row;

  const plannedDays = countStageDays(grow.stagePlan, stage);
  const isFlushPlanned = plannedDays > (row.week - 1) * DAYS_PER_WEEK;
  const isFlushDay = isFlushPlanned && plannedDays - elapsedDays <= FLUSH_DAYS;
  return isFlushDay ? row : rows.findLast(candidate => !candidate.isFlush);
}

function toChartRange(min: number | null, max: number | null): Range | null {
  const low = min ?? max;
  const high = max ?? min;
  if (low === null || high === null) return null;
  if (low !== high) return { min: low, max: high };
  return {
    min: Math.max(low - SINGLE_TARGET_TOLERANCE, 0),
    max: high + SINGLE_TARGET_TOLERANCE,
  };
}

function scaleDoses(grow: Grow, doses: Dose[], factor: number): Dose[] {
  return doses
    .filter(
      dose => dose.mlPerL > 0 && !grow.disabledProducts.includes(dose.product)
    )
    .map(({ product, mlPerL, mlPerLMax }) => ({
      product,
      mlPerL: mlPerL * factor,
      ...(mlPerLMax !== undefined && { mlPerLMax: mlPerLMax * factor }),
    }));
}

function buildTargets(
  grow: Grow,
  stage: GrowingStage,
  kind: FeedKind,
  row: RecipeWeek | undefined
): FeedTargets {
  const chartPh = row ? toChartRange(row.phMin, row.phMax) : null;
  const typicalPh = isSoilless(grow.medium)
    ? TYPICAL_SOILLESS_PH
    : TYPICAL_SOIL_PH;
  const ph = { ...(chartPh ?? typicalPh), isTypical: chartPh === null };

  const chartEc = row ? toChartRange(row.ecMin, row.ecMax) : null;
  if (kind === 'plainWater' || (kind === 'flush' && chartEc === null)) {
    return { ph, ec: null, isEcAdded: false };
  }
  const ecRange = scaleRange(
    chartEc ?? TYPICAL_EC[stage],
    grow.feedStrengthPct / 100
  );
  return {
    ph,
    ec: { ...ecRange, isTypical: chartEc === null },
    isEcAdded: chartEc !== null && grow.recipe?.ecBasis === 'added',
  };
}

/** Returns the doses and targets of `grow` on `date`, which lies in `stage`. */
export function buildFeedPlan(
  grow: Grow,
  stage: GrowingStage,
  date: LocalDate
): FeedPlan {
  const row = findRecipeRow(grow, stage, date);
  const strength = grow.feedStrengthPct / 100;
  const isQuarterDose = !row && stage === 'seedling' && isSoilless(grow.medium);
  const doses = isQuarterDose
    ? scaleDoses(
        grow,
        listStageRows(grow, 'vegetative')[0]?.doses ?? [],
        strength * SEEDLING_DOSE_FACTOR
      )
    : scaleDoses(grow, row?.doses ?? [], strength);

  let kind: FeedKind = 'recipe';
  if (row?.isFlush) kind = 'flush';
  else if (doses.length === 0) kind = 'plainWater';
  else if (isQuarterDose) kind = 'quarterDose';

  return { kind, doses, targets: buildTargets(grow, stage, kind, row) };
}
