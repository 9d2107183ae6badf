import { findMinBy } from '../collections';
import { NUMBER_RULES } from '../limits';
import { addDays, countDaysBetween, type LocalDate } from '../localDate';
import { getWateringIntervalDays } from '../plan/watering';
import { isGrowingStage, type GrowingStage } from '../stage';
import {
  filterByPot,
  MAX_READING_AGE_DAYS,
  type AdviceContext,
  type PotEvent,
} from './context';
import type { BaseAdvice } from './dismissal';

const POSTPONED_WATERING_COUNT = 3;
/** The interval applies to every pot, so a minority must not lengthen it. */
const MIN_POT_SHARE = 0.5;
const MAX_INTERVAL_DAYS = NUMBER_RULES.wateringInterval.max;
export const WATERING_HISTORY_DAYS =
  POSTPONED_WATERING_COUNT * MAX_INTERVAL_DAYS + MAX_READING_AGE_DAYS;

export interface WateringIntervalAdvice extends BaseAdvice<'wateringInterval'> {
  stage: GrowingStage;
  /** The last "Still wet" report before each watering, oldest first. */
  wetDates: LocalDate[];
  currentIntervalDays: number;
  intervalDays: number;
}

type PostponementRun = Pick<
  WateringIntervalAdvice,
  'observedOn' | 'wetDates' | 'intervalDays'
>;

/**
 * Returns null unless each of one pot's last waterings was postponed. A postponed
 * watering that is not logged yet counts. `intervalDays` is the shortest drying time.
 */
function findPostponementRun(
  waterings: PotEvent[],
  postponements: PotEvent[],
  today: LocalDate
): PostponementRun | null {
  const observedOn = postponements[0]?.date;
  if (!observedOn || countDaysBetween(observedOn, today) > MAX_READING_AGE_DAYS)
    return null;

  const wateringDates = [...new Set(waterings.map(({ date }) => date))];
  if (wateringDates.every(date => date < observedOn))
    wateringDates.unshift(addDays(observedOn, 1));
  const endDates = wateringDates.slice(0, POSTPONED_WATERING_COUNT);

  const cycles = endDates.flatMap((endDate, index) => {
    const startDate = wateringDates[index + 1];
    const wetDate = postponements.find(({ date }) => date < endDate)?.date;
    if (!wetDate || (startDate && wetDate <= startDate)) return [];
    const dryingDays = startDate
      ? countDaysBetween(startDate, wetDate) + 1
      : MAX_INTERVAL_DAYS;
    return { wetDate, dryingDays };
  });
  if (cycles.length < POSTPONED_WATERING_COUNT) return null;

  return {
    observedOn,
    wetDates: cycles.map(cycle => cycle.wetDate).reverse(),
    intervalDays: Math.min(
      MAX_INTERVAL_DAYS,
      ...cycles.map(cycle => cycle.dryingDays)
    ),
  };
}

export function findWateringIntervalAdvice({
  state: { grow, pots },
  dayPlan: { date: today, progress, stagePlan },
  waterings,
  postponements,
}: AdviceContext): WateringIntervalAdvice | null {
  const { stage } = progress;
  if (!isGrowingStage(stage)) return null;

  const currentIntervalDays = getWateringIntervalDays(grow, stage);
  const stagePostponements = postponements.filter(
    ({ date }) => date >= stagePlan[stage]
  );
  const runs = pots.flatMap(
    ({ id }) =>
      findPostponementRun(
        filterByPot(waterings, id),
        filterByPot(stagePostponements, id),
        today
      ) ?? []
  );
  if (runs.length < pots.length * MIN_POT_SHARE) return null;

  const run = findMinBy(runs, ({ intervalDays }) => intervalDays);
  if (!run || run.intervalDays <= currentIntervalDays) return null;
  return { kind: 'wateringInterval', stage, currentIntervalDays, ...run };
}
