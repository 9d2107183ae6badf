import type { ApiSchemas } from '@/types/api';
import type { Grow } from '../grows/grow';
import { NUMBER_RULES } from '../limits';
import { countDaysBetween, type LocalDate } from '../localDate';
import type { GrowState } from '../plan/dayPlan';
import { buildFeedPlan } from '../plan/dosing';
import { getProgress, resolveStagePlan } from '../plan/progress';
import { formatRecipeName } from '../recipes/recipe';
import { isPotPresent } from '../room/room';
import { isGrowingStage, listStagesBefore, type Stage } from '../stage';

/** The summary of a grow that goes with an AI request. */
export type GrowContext = ApiSchemas['GrowContext'];
export type RecentReading = Required<ApiSchemas['ReadingContext']>;

export const RECENT_READING_DAYS = 14;
export const MAX_RECENT_READINGS = 20;

function buildRecipeWeekContext(
  grow: Grow,
  stage: Stage,
  today: LocalDate
): GrowContext['recipeWeek'] {
  if (!grow.recipe || !isGrowingStage(stage)) return null;
  const { doses, targets } = buildFeedPlan(grow, stage, today);
  return {
    recipeName: formatRecipeName(grow.recipe),
    doses: doses.map(({ product, mlPerL }) => ({ product, mlPerL })),
    // Tolerance and strength can push a target past the scale, which the server refuses.
    phMin: targets.ph.min,
    phMax: Math.min(targets.ph.max, NUMBER_RULES.ph.max),
    ecMin: targets.ec && Math.min(targets.ec.min, NUMBER_RULES.ec.max),
    ecMax: targets.ec && Math.min(targets.ec.max, NUMBER_RULES.ec.max),
  };
}

/** Lists each field by name, so that the grow's name, strain, location and notes stay on the phone. */
export function buildGrowContext(
  { grow, pots, lamps }: GrowState,
  recentReadings: RecentReading[],
  today: LocalDate
): GrowContext {
  const { stage, week, dayNumber, daysUntilStart } = getProgress(
    resolveStagePlan(grow, today),
    today
  );
  return {
    stage,
    day: dayNumber - daysUntilStart,
    week,
    daysToHarvest: listStagesBefore('drying').includes(stage)
      ? countDaysBetween(today, grow.stagePlan.drying)
      : null,
    setting: grow.setting,
    medium: grow.medium,
    photoperiod: grow.photoperiod,
    pots: pots
      .filter(pot => isPotPresent(pot, today))
      .map(({ label, volumeL }) => ({ label, volumeL })),
    lamps: (grow.setting === 'indoor' ? lamps : []).map(
      ({ watts, ppf, heightCm, dimmerPct }) => ({
        watts,
        ppf,
        heightCm,
        dimmerPct,
      })
    ),
    recipeWeek: buildRecipeWeekContext(grow, stage, today),
    recentReadings,
  };
}
