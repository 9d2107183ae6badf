import type { CustomTask } from '@/domain/customTasks/customTask';
import type { Grow } from '@/domain/grows/grow';
import { addDays } from '@/domain/localDate';
import { buildDayPlan, type GrowState } from '@/domain/plan/dayPlan';
import { buildStagePlan, getDefaultDurations } from '@/domain/plan/stagePlan';
import type { PotState } from '@/domain/plan/watering';
import type { Recipe, RecipeWeek } from '@/domain/recipes/recipe';
import type { Lamp } from '@/domain/room/room';

/** The date of a test device: a Saturday. */
export const TODAY = '2027-06-12';

/** Day 1 of the grow that `buildGrow` returns. */
export const START_DATE = '2027-03-01';

export function getDateOfDay(dayNumber: number) {
  return addDays(START_DATE, dayNumber - 1);
}

export function buildRecipeWeek(fields: Partial<RecipeWeek> = {}): RecipeWeek {
  return {
    stage: 'vegetative',
    week: 1,
    isFlush: false,
    ecMin: null,
    ecMax: null,
    phMin: null,
    phMax: null,
    doses: [{ product: 'Grow', mlPerL: 2 }],
    ...fields,
  };
}

export function buildRecipe(
  weeks = [buildRecipeWeek()],
  fields: Partial<Recipe> = {}
): Recipe {
  return {
    id: 'recipe',
    source: 'manual',
    brand: '',
    program: 'Test recipe',
    medium: null,
    ecBasis: null,
    weeks,
    ...fields,
  };
}

export function buildGrow(fields: Partial<Grow> = {}): Grow {
  return {
    id: 'grow',
    name: 'Tent',
    setting: 'indoor',
    photoperiod: 'photo',
    medium: 'soil',
    strain: null,
    location: null,
    room: { widthCm: 100, depthCm: 100, heightCm: 200 },
    recipe: null,
    feedStrengthPct: 100,
    disabledProducts: [],
    wateringIntervals: {},
    stagePlan: buildStagePlan(
      START_DATE,
      getDefaultDurations(
        fields.photoperiod ?? 'photo',
        fields.strain?.floweringWeeks ?? null
      )
    ),
    confirmedStages: [],
    createdOn: START_DATE,
    finishedOn: null,
    ...fields,
  };
}

export function buildPot(fields: Partial<PotState> = {}): PotState {
  return {
    id: `pot-${fields.label ?? 'A'}`,
    growId: 'grow',
    label: 'A',
    plantName: '',
    volumeL: 11,
    transplants: [],
    shape: 'round',
    sizeCm: 24,
    xCm: 50,
    yCm: 50,
    removedOn: null,
    lastWateredOn: null,
    lastPostponedOn: null,
    ...fields,
  };
}

export function buildLamp(fields: Partial<Lamp> = {}): Lamp {
  return {
    id: 'lamp',
    growId: 'grow',
    catalogLampId: null,
    name: '',
    technology: 'led',
    watts: 300,
    ppf: 810,
    footprintWCm: 100,
    footprintDCm: 100,
    xCm: 50,
    yCm: 50,
    heightCm: 45,
    dimmerPct: 100,
    ...fields,
  };
}

export function buildCustomTask(fields: Partial<CustomTask> = {}): CustomTask {
  return {
    id: 'task',
    growId: 'grow',
    potId: null,
    title: 'Clean the filter',
    note: '',
    scheduledOn: START_DATE,
    intervalDays: null,
    completionDates: [],
    ...fields,
  };
}

export function buildGrowState(fields: Partial<GrowState> = {}): GrowState {
  return {
    grow: buildGrow(),
    pots: [buildPot()],
    lamps: [buildLamp()],
    taskRecords: [],
    customTasks: [],
    ...fields,
  };
}

/** The card of `dayNumber`, as seen on that day. */
export function buildPlanOfDay(
  dayNumber: number,
  fields: Partial<GrowState> = {}
) {
  const date = getDateOfDay(dayNumber);
  return buildDayPlan(buildGrowState(fields), date, date);
}
