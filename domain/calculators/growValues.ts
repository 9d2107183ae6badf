import { sumBy } from '../collections';
import type { Grow } from '../grows/grow';
import {
  calculateLampWatts,
  estimateLampEnergyKwh,
} from '../harvest/costFormulas';
import {
  sumWeightsG,
  type GrowCosts,
  type HarvestWeight,
} from '../harvest/harvest';
import type { Entry } from '../journal/entry';
import type { LocalDate } from '../localDate';
import { buildDayPlan, type DayPlan, type GrowState } from '../plan/dayPlan';
import { estimatePotHeightCm } from '../plan/flipHeight';
import {
  buildLightPlan,
  calculateAreaM2,
  calculateDailyLightMol,
  calculatePpfd,
} from '../plan/light';
import { resolveStagePlan } from '../plan/progress';
import { countStageDays } from '../plan/stagePlan';
import { getMidpoint } from '../range';
import { listCurrentPots, type Lamp, type Pot } from '../room/room';
import { isGrowingStage, type GrowingStage, type Stage } from '../stage';
import type { CalculatorValues } from './fields';

export type GrowValues = Partial<CalculatorValues>;

type ClimateReading = Pick<Entry, 'tempC' | 'rh'>;

function getNearestGrowingStage(stage: Stage): GrowingStage {
  if (isGrowingStage(stage)) return stage;
  return stage === 'germination' ? 'seedling' : 'flowering';
}

function measureLitSpanCm(
  lamps: Lamp[],
  position: 'xCm' | 'yCm',
  size: 'footprintWCm' | 'footprintDCm'
): number {
  const edges = lamps.flatMap(lamp => [
    lamp[position] - lamp[size] / 2,
    lamp[position] + lamp[size] / 2,
  ]);
  return Math.max(...edges) - Math.min(...edges);
}

/** Several lamps count as one, over the rectangle that bounds their footprints. */
function readLampValues(grow: Grow, pots: Pot[], lamps: Lamp[]): GrowValues {
  if (lamps.length === 0) return {};
  const ppf = sumBy(lamps, lamp => lamp.ppf);
  const dimmerPct = sumBy(lamps, lamp => lamp.ppf * lamp.dimmerPct) / ppf;
  const litWidthCm = measureLitSpanCm(lamps, 'xCm', 'footprintWCm');
  const litDepthCm = measureLitSpanCm(lamps, 'yCm', 'footprintDCm');
  return {
    ppf,
    dimmerPct,
    litWidthCm,
    litDepthCm,
    ppfd: calculatePpfd(
      ppf,
      dimmerPct,
      calculateAreaM2(litWidthCm, litDepthCm)
    ),
    lampWatts: calculateLampWatts(lamps),
    energyKwh: estimateLampEnergyKwh(grow, pots, lamps),
    technology:
      lamps.find(lamp => lamp.technology !== 'led')?.technology ?? 'led',
  };
}

function readIndoorValues(
  { grow, pots, lamps }: GrowState,
  stage: GrowingStage
): GrowValues {
  const light = buildLightPlan(stage, grow.photoperiod, pots, lamps);
  const floweringLight = buildLightPlan(
    'flowering',
    grow.photoperiod,
    pots,
    lamps
  );
  const targetPpfd = getMidpoint(light.ppfd);
  return {
    ...readLampValues(grow, pots, lamps),
    roomWidthCm: grow.room.widthCm,
    roomDepthCm: grow.room.depthCm,
    roomHeightCm: grow.room.heightCm,
    lightHours: light.hours.min,
    targetPpfd,
    targetDli: calculateDailyLightMol(targetPpfd, light.hours.min),
    floweringHours: floweringLight.hours.min,
    floweringDimmerPct: floweringLight.dimmer?.dimmerPct ?? 100,
    floweringDayCount: countStageDays(grow.stagePlan, 'flowering'),
    clearanceCm: floweringLight.heightCm.min,
    ...(pots.length > 0 && {
      potHeightCm: estimatePotHeightCm(pots),
    }),
  };
}

/** The mean volume gives the same total as pots of mixed sizes. */
function readPotValues({ pots }: GrowState): GrowValues {
  if (pots.length === 0) return {};
  return {
    potCount: pots.length,
    potVolumeL: sumBy(pots, pot => pot.volumeL) / pots.length,
  };
}

function readFeedValues({ watering }: DayPlan): GrowValues {
  if (!watering) return {};
  const { doses, targets } = watering.feed;
  return {
    waterL: watering.totalWaterL,
    doses,
    ...(targets.ec &&
      !targets.isEcAdded && { targetEc: getMidpoint(targets.ec) }),
  };
}

/** The stage's set point supplies what `reading` lacks. */
function readClimateValues(
  { climate }: DayPlan,
  reading: ClimateReading | null
): GrowValues {
  const { tempC = null, rh = null } = reading ?? {};
  return {
    ...climate?.setPoint,
    ...(tempC !== null && { tempC }),
    ...(rh !== null && { rh }),
  };
}

/** Returns the fields that the grow has a value for. */
export function readGrowValues(
  state: GrowState,
  reading: ClimateReading | null,
  today: LocalDate
): GrowValues {
  const { grow } = state;
  const dayPlan = buildDayPlan(state, today, today);
  const stage = getNearestGrowingStage(dayPlan.progress.stage);
  const currentState = { ...state, pots: listCurrentPots(state.pots) };
  return {
    stage,
    photoperiod: grow.photoperiod,
    medium: grow.medium,
    heightClass: grow.strain?.heightClass ?? 'medium',
    ...readClimateValues(dayPlan, reading),
    ...(grow.setting === 'indoor' && readIndoorValues(currentState, stage)),
    ...readPotValues(currentState),
    ...readFeedValues(dayPlan),
  };
}

/** Returns the stored costs and yield. A real yield never keeps the form's example energy or other costs. */
export function readHarvestValues(
  { grow, pots, lamps }: GrowState,
  weights: HarvestWeight[],
  costs: GrowCosts | null,
  today: LocalDate
): GrowValues {
  const { pricePerKwh = null, otherCost = null } = costs ?? {};
  const dryWeightG = sumWeightsG(weights, 'dryWeightG');
  const stagePlan = resolveStagePlan(grow, today);
  return {
    ...(dryWeightG !== null &&
      dryWeightG > 0 && {
        dryWeightG,
        energyKwh: estimateLampEnergyKwh({ ...grow, stagePlan }, pots, lamps),
        otherCost: 0,
      }),
    ...(pricePerKwh !== null && { pricePerKwh }),
    ...(otherCost !== null && { otherCost }),
  };
}
