import { sumBy } from '../collections';
import type { Grow } from '../grows/grow';
import { buildLightPlan } from '../plan/light';
import { countStageDays } from '../plan/stagePlan';
import type { Lamp, Position } from '../room/room';
import { GROWING_STAGES } from '../stage';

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

/**
 * The energy that `lamps` use from the seedling stage to the harvest. A stored dimmer setting
 * describes one stage only, so each stage uses its suggested setting wherever a pot is lit.
 */
export function estimateLampEnergyKwh(
  { stagePlan, photoperiod }: Pick<Grow, 'stagePlan' | 'photoperiod'>,
  pots: Position[],
  lamps: Lamp[]
): number {
  return sumBy(GROWING_STAGES, stage => {
    const { hours, dimmer } = buildLightPlan(stage, photoperiod, pots, lamps);
    const dimmedLamps = lamps.map(lamp => ({
      ...lamp,
      dimmerPct: dimmer?.dimmerPct ?? lamp.dimmerPct,
    }));
    return calculateEnergyKwh(
      calculateLampWatts(dimmedLamps),
      hours.min,
      countStageDays(stagePlan, stage)
    );
  });
}

/** `dryWeightG` must be > 0. */
export function calculateCostPerGram(
  totalCost: number,
  dryWeightG: number
): number {
  return totalCost / dryWeightG;
}
