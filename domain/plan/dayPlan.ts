import {
  listCustomTaskOccurrences,
  type CustomTask,
  type CustomTaskOccurrence,
} from '../customTasks/customTask';
import type { Grow } from '../grows/grow';
import type { LocalDate } from '../localDate';
import { isPotPresent, type Lamp } from '../room/room';
import { isGrowingStage, type Stage } from '../stage';
import { CLIMATE_TARGETS, type ClimateTargets } from './climate';
import { buildLightPlan, type LightPlan } from './light';
import {
  findStageChange,
  getProgress,
  resolveStagePlan,
  type GrowProgress,
  type StageChange,
} from './progress';
import type { StagePlan } from './stagePlan';
import { listPlanTasks, type PlanTask, type TaskRecord } from './tasks';
import {
  buildWateringPlan,
  type PotState,
  type WateringPlan,
} from './watering';

/** Everything that a day's plan is computed from. Its size does not depend on the journal's. */
export interface GrowState {
  grow: Grow;
  /** Includes removed pots. */
  pots: PotState[];
  lamps: Lamp[];
  taskRecords: TaskRecord[];
  customTasks: CustomTask[];
}

export interface DayPlan {
  date: LocalDate;
  /** The resolved plan: see `resolveStagePlan`. */
  stagePlan: StagePlan;
  progress: GrowProgress;
  stageChange: StageChange | null;
  tasks: PlanTask[];
  customTasks: CustomTaskOccurrence[];
  watering: WateringPlan | null;
  climate: ClimateTargets | null;
  light: LightPlan | null;
}

/** Returns null where the grower does not control the climate. */
export function getClimateTargets(
  grow: Grow,
  stage: Stage
): ClimateTargets | null {
  const isOutside = grow.setting === 'outdoor' && isGrowingStage(stage);
  return stage === 'finished' || isOutside ? null : CLIMATE_TARGETS[stage];
}

/** Computes the card of `date` as seen on `today`. Later days assume that the plan is followed. */
export function buildDayPlan(
  state: GrowState,
  date: LocalDate,
  today: LocalDate
): DayPlan {
  const { grow, lamps, taskRecords } = state;
  const stagePlan = resolveStagePlan(grow, today);
  const progress = getProgress(stagePlan, date);
  const { stage } = progress;
  const pots = state.pots.filter(pot => isPotPresent(pot, date));

  return {
    date,
    stagePlan,
    progress,
    stageChange: findStageChange(grow, date, today),
    tasks: listPlanTasks(grow, stagePlan, taskRecords, date, today),
    customTasks:
      stage === 'finished'
        ? []
        : listCustomTaskOccurrences(state.customTasks, pots, date, today),
    watering: buildWateringPlan(grow, stagePlan, pots, date, today),
    climate: getClimateTargets(grow, stage),
    light:
      isGrowingStage(stage) && grow.setting === 'indoor'
        ? buildLightPlan(stage, grow.photoperiod, pots, lamps)
        : null,
  };
}

export function countOpenTasks({
  stageChange,
  tasks,
  customTasks,
  watering,
}: DayPlan): number {
  const openTasks = tasks.filter(task => task.status === 'open');
  return (
    openTasks.length +
    customTasks.filter(({ isDone }) => !isDone).length +
    (stageChange ? 1 : 0) +
    (watering?.status === 'due' ? 1 : 0)
  );
}

export function hasAnsweredTask({
  tasks,
  customTasks,
  watering,
}: DayPlan): boolean {
  return (
    watering?.status === 'done' ||
    tasks.some(task => task.status !== 'open') ||
    customTasks.some(({ isDone }) => isDone)
  );
}
