import type { Range } from '../range';
import {
  filterRecent,
  type AdviceContext,
  type AdviceReading,
} from './context';
import type { BaseAdvice } from './dismissal';

const MAX_RH = { flowering: 60, curing: 65 };
const MAX_AGE_DAYS = 3;

export interface HumidityAdvice extends BaseAdvice<'humidity'> {
  stage: keyof typeof MAX_RH;
  rh: number;
  maxRh: number;
  target: Range;
}

/** A reading for the whole grow covers the jar of every pot. */
function isSameJar(first: AdviceReading, second: AdviceReading): boolean {
  return !first.potId || !second.potId || first.potId === second.potId;
}

export function findHumidityAdvice({
  dayPlan: { date: today, progress, stagePlan, climate },
  readings,
}: AdviceContext): HumidityAdvice | null {
  const { stage } = progress;
  if (!climate || (stage !== 'flowering' && stage !== 'curing')) return null;

  const stageReadings = filterRecent(readings.rh, today, MAX_AGE_DAYS).filter(
    reading => reading.date >= stagePlan[stage]
  );
  const latestReadings =
    stage === 'flowering'
      ? stageReadings.slice(0, 1)
      : stageReadings.filter(
          reading =>
            reading === stageReadings.find(other => isSameJar(other, reading))
        );
  const maxRh = MAX_RH[stage];
  const highReading = latestReadings.find(({ value }) => value > maxRh);
  if (!highReading) return null;

  return {
    kind: 'humidity',
    observedOn: highReading.date,
    stage,
    rh: highReading.value,
    maxRh,
    target: climate.rh,
  };
}
