import { findMinBy } from '../collections';
import { addDays, countDaysBetween, type LocalDate } from '../localDate';
import type { GrowState } from '../plan/dayPlan';
import {
  calculateFlipHeightCm,
  DEFAULT_FIXTURE_CM,
  estimatePotHeightCm,
  STRETCH_FACTORS,
  type Headroom,
} from '../plan/flipHeight';
import { buildLightPlan } from '../plan/light';
import { getStageChangeKind } from '../plan/progress';
import {
  filterByPot,
  MAX_READING_AGE_DAYS,
  type AdviceContext,
  type AdviceReading,
} from './context';
import type { BaseAdvice } from './dismissal';

/** Over fewer days, measuring error dominates the growth rate. */
const MIN_GROWTH_SPAN_DAYS = 3;
export const HEIGHT_HISTORY_DAYS = 2 * MAX_READING_AGE_DAYS;

export interface EarlyFlipAdvice extends BaseAdvice<'earlyFlip'> {
  flipDate: LocalDate;
  plannedDate: LocalDate;
  /** Oldest first. */
  readings: AdviceReading[];
  flipHeightCm: number;
  roomHeightCm: number;
  stretchFactor: number;
}

interface HeightProjection extends Pick<
  EarlyFlipAdvice,
  'observedOn' | 'readings'
> {
  /** From today to the last day on which the plant is within the height. */
  remainingDays: number;
}

function getHeadroom({ grow, pots, lamps }: GrowState): Headroom {
  return {
    roomHeightCm: grow.room.heightCm,
    fixtureCm: DEFAULT_FIXTURE_CM,
    clearanceCm: buildLightPlan('flowering', grow.photoperiod, pots, lamps)
      .heightCm.min,
    potHeightCm: estimatePotHeightCm(pots),
  };
}

/** Extrapolates one plant's `readings` linearly to `heightCm`. */
function projectHeight(
  readings: AdviceReading[],
  heightCm: number,
  today: LocalDate
): HeightProjection | null {
  const [latest] = readings;
  if (!latest) return null;
  const observedOn = latest.date;
  const ageDays = countDaysBetween(observedOn, today);
  if (ageDays > MAX_READING_AGE_DAYS) return null;
  if (latest.value >= heightCm)
    return { observedOn, readings: [latest], remainingDays: -ageDays };

  const previous = readings.find(
    ({ date }) => countDaysBetween(date, observedOn) >= MIN_GROWTH_SPAN_DAYS
  );
  if (!previous || previous.value >= latest.value) return null;
  const growthDays =
    ((heightCm - latest.value) * countDaysBetween(previous.date, observedOn)) /
    (latest.value - previous.value);
  return {
    observedOn,
    readings: [previous, latest],
    remainingDays: Math.floor(growthDays) - ageDays,
  };
}

export function findEarlyFlipAdvice({
  state,
  dayPlan: { date: today, progress, stagePlan },
  readings,
}: AdviceContext): EarlyFlipAdvice | null {
  const { grow, pots } = state;
  if (progress.stage !== 'vegetative') return null;
  if (getStageChangeKind(grow, 'flowering') !== 'flip') return null;

  const heightClass = grow.strain?.heightClass ?? 'medium';
  const flipHeightCm = calculateFlipHeightCm(getHeadroom(state), heightClass);
  if (flipHeightCm <= 0) return null;

  const projections = [null, ...pots.map(pot => pot.id)].flatMap(
    potId =>
      projectHeight(
        filterByPot(readings.heightCm, potId),
        flipHeightCm,
        today
      ) ?? []
  );
  const earliest = findMinBy(projections, ({ remainingDays }) => remainingDays);
  if (!earliest) return null;

  // A start date of today would confirm a switch that the grower has not made.
  const dayCount = Math.max(earliest.remainingDays, 1);
  if (dayCount >= countDaysBetween(today, stagePlan.flowering)) return null;

  return {
    kind: 'earlyFlip',
    observedOn: earliest.observedOn,
    flipDate: addDays(today, dayCount),
    plannedDate: stagePlan.flowering,
    readings: earliest.readings,
    flipHeightCm,
    roomHeightCm: grow.room.heightCm,
    stretchFactor: STRETCH_FACTORS[heightClass],
  };
}
