import { sumBy } from '../collections';
import type { Grow } from '../grows/grow';
import {
  addDays,
  countDaysBetween,
  getEarlierDate,
  getLaterDate,
  type LocalDate,
} from '../localDate';
import { isSoilless, type Medium } from '../medium';
import { scaleRange, type Range } from '../range';
import { getPotVolumeL, type Pot } from '../room/room';
import {
  GROWING_STAGES,
  isGrowingStage,
  NEXT_STAGE,
  type GrowingStage,
} from '../stage';
import { buildFeedPlan, type FeedPlan } from './dosing';
import { getStageAtDate } from './progress';
import type { StagePlan } from './stagePlan';

/** A pot with the facts from the journal that decide when it is due. */
export interface PotState extends Pot {
  lastWateredOn: LocalDate | null;
  /** The last day on which the grower reported it as still wet. */
  lastPostponedOn: LocalDate | null;
}

interface PotWatering {
  pot: PotState;
  waterL: number;
}

export interface WateringPlan {
  /** `done`: a pot was watered on this day and none is still due. */
  status: 'due' | 'done' | 'notDue';
  /** The pots that the mix covers: those that are due, or all when none is. */
  pots: PotWatering[];
  totalWaterL: number;
  /** The part of `totalWaterL` that should drain. Null in soil and mix. */
  runoffL: Range | null;
  lastWateredOn: LocalDate | null;
  /** The next watering after this day. Null when none is left before the harvest. */
  nextDueDate: LocalDate | null;
  feed: FeedPlan;
}

const POT_VOLUME_SHARE: Record<GrowingStage, number> = {
  seedling: 0.1,
  vegetative: 0.2,
  flowering: 0.25,
};
const SOILLESS_WATER_FACTOR = 1.2;
const RUNOFF_SHARE: Range = { min: 0.1, max: 0.2 };

export const DEFAULT_WATERING_INTERVALS: Record<
  Medium,
  Record<GrowingStage, number>
> = {
  soil: { seedling: 4, vegetative: 3, flowering: 2 },
  mix: { seedling: 4, vegetative: 3, flowering: 2 },
  coco: { seedling: 2, vegetative: 1, flowering: 1 },
  hydro: { seedling: 1, vegetative: 1, flowering: 1 },
};

export function calculateWaterVolumeL(
  potVolumeL: number,
  stage: GrowingStage,
  medium: Medium
): number {
  const mediumFactor = isSoilless(medium) ? SOILLESS_WATER_FACTOR : 1;
  return potVolumeL * POT_VOLUME_SHARE[stage] * mediumFactor;
}

export function calculateRunoffL(waterL: number, medium: Medium): Range | null {
  return isSoilless(medium) ? scaleRange(RUNOFF_SHARE, waterL) : null;
}

export function getWateringIntervalDays(
  grow: Pick<Grow, 'medium' | 'wateringIntervals'>,
  stage: GrowingStage
): number {
  return (
    grow.wateringIntervals[stage] ??
    DEFAULT_WATERING_INTERVALS[grow.medium][stage]
  );
}

/**
 * Returns the dates from `today` to the harvest on which `pot` is due, if each
 * watering is done on time. It stops after the first date past `untilDate`.
 */
export function listWateringDates(
  grow: Grow,
  plan: StagePlan,
  pot: PotState,
  today: LocalDate,
  untilDate: LocalDate
): LocalDate[] {
  const dates: LocalDate[] = [];
  const firstDate = pot.lastPostponedOn === today ? addDays(today, 1) : today;
  for (const stage of GROWING_STAGES) {
    const intervalDays = getWateringIntervalDays(grow, stage);
    const previousDate = dates.at(-1) ?? pot.lastWateredOn;
    let date = getLaterDate(firstDate, plan[stage]);
    if (previousDate && countDaysBetween(previousDate, date) < intervalDays) {
      date = addDays(previousDate, intervalDays);
    }
    for (; date < plan[NEXT_STAGE[stage]]; date = addDays(date, intervalDays)) {
      dates.push(date);
      if (date > untilDate) return dates;
    }
  }
  return dates;
}

/** Returns null when `date` is outside the growing stages or `pots` is empty. */
export function buildWateringPlan(
  grow: Grow,
  plan: StagePlan,
  pots: PotState[],
  date: LocalDate,
  today: LocalDate
): WateringPlan | null {
  const stage = getStageAtDate(plan, date);
  if (!isGrowingStage(stage) || pots.length === 0) return null;

  const schedules = pots.map(pot => ({
    pot,
    dates: listWateringDates(grow, plan, pot, today, date),
  }));
  const duePots = schedules
    .filter(({ dates }) => dates.includes(date))
    .map(({ pot }) => pot);
  const laterDates = schedules.flatMap(({ dates }) =>
    dates.filter(dueDate => dueDate > date)
  );

  const coveredPots = duePots.length > 0 ? duePots : pots;
  const waterings = coveredPots.map(pot => ({
    pot,
    waterL: calculateWaterVolumeL(getPotVolumeL(pot, date), stage, grow.medium),
  }));
  const totalWaterL = sumBy(waterings, watering => watering.waterL);
  const wateredDates = coveredPots.flatMap(pot => pot.lastWateredOn ?? []);

  let status: WateringPlan['status'] = 'notDue';
  if (duePots.length > 0) status = 'due';
  else if (wateredDates.includes(date)) status = 'done';

  return {
    status,
    pots: waterings,
    totalWaterL,
    runoffL: calculateRunoffL(totalWaterL, grow.medium),
    lastWateredOn:
      wateredDates.length > 0 ? wateredDates.reduce(getLaterDate) : null,
    nextDueDate:
      laterDates.length > 0 ? laterDates.reduce(getEarlierDate) : null,
    feed: buildFeedPlan(grow, stage, date),
  };
}

/** Returns null for a removed pot, and when no watering is left before the harvest. */
export function findNextWatering(
  grow: Grow,
  plan: StagePlan,
  pot: PotState,
  today: LocalDate
): { date: LocalDate; waterL: number } | null {
  const [date] = listWateringDates(grow, plan, pot, today, today);
  if (!date || pot.removedOn) return null;
  const watering = buildWateringPlan(grow, plan, [pot], date, today);
  return watering && { date, waterL: watering.totalWaterL };
}

/** Returns the smallest and largest amount for one pot. */
export function getWaterRangeL({ pots }: WateringPlan): Range {
  const amounts = pots.map(({ waterL }) => waterL);
  return { min: Math.min(...amounts), max: Math.max(...amounts) };
}
