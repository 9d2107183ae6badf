import { sumBy } from './collections';
import type { Grow } from './grow';
import { getLightTargets } from './light';
import type { Lamp } from './room';
import { GROWING_STAGES } from './stage';
import { countStageDays } from './stagePlan';

const WATTS_PER_KILOWATT = 1000;

export function calculateEnergyKwh(
  watts: number,
  hoursPerDay: number,
  dayCount: number
): number {
  return (watts * hoursPerDay * dayCount) / WATTS_PER_KILOWATT;
}

/** The power that `lamps` draw at their dimmer settings. */
export function calculateLampWatts(lamps: Lamp[]): number {
  return sumBy(lamps, lamp => (lamp.watts * lamp.dimmerPct) / 100);
}

/** The energy that `lamps` use from the seedling stage to the harvest, at their present dimmer settings. */
export function estimateLampEnergyKwh(
  { stagePlan, photoperiod }: Pick<Grow, 'stagePlan' | 'photoperiod'>,
  lamps: Lamp[]
): number {
  return sumBy(GROWING_STAGES, stage =>
    calculateEnergyKwh(
      calculateLampWatts(lamps),
      getLightTargets(stage, photoperiod).hours.min,
      countStageDays(stagePlan, stage)
    )
  );
}

/** `dryWeightG` must be > 0. */
export function calculateCostPerGram(
  totalCost: number,
  dryWeightG: number
): number {
  return totalCost / dryWeightG;
}
