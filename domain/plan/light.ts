import { sumBy } from '../collections';
import type { Photoperiod } from '../grows/grow';
import { clampToRange, getMidpoint, type Range } from '../range';
import type { Lamp, LampSpecification, Position } from '../room/room';
import type { GrowingStage } from '../stage';

export interface LightTargets {
  /** Calculations use `hours.min`. */
  hours: Range;
  ppfd: Range;
  /** The lamp's distance above the canopy. */
  heightCm: Range;
}

export interface DimmerSuggestion {
  dimmerPct: number;
  /** True when the brightest pot stays below the range at full power. */
  isTooWeak: boolean;
}

export interface LightPlan extends LightTargets {
  dimmer: DimmerSuggestion | null;
}

type LampRating = Pick<LampSpecification, 'technology' | 'watts'>;

const CM2_PER_M2 = 10_000;
/** Converts µmol/s to mol per hour. */
const MOL_PER_HOUR_FACTOR = 0.0036;
const DIMMER_STEP_PCT = 5;
const DISCHARGE_LAMP = {
  extraHeightCm: 15,
  minDimmerPct: 50,
  highPowerWatts: 1000,
  highPowerMinHeightCm: 90,
};

const LED_TARGETS: Record<GrowingStage, LightTargets> = {
  seedling: {
    hours: { min: 18, max: 18 },
    ppfd: { min: 200, max: 300 },
    heightCm: { min: 60, max: 75 },
  },
  vegetative: {
    hours: { min: 18, max: 18 },
    ppfd: { min: 400, max: 600 },
    heightCm: { min: 45, max: 60 },
  },
  flowering: {
    hours: { min: 12, max: 12 },
    ppfd: { min: 600, max: 900 },
    heightCm: { min: 30, max: 45 },
  },
};
const AUTO_HOURS: Range = { min: 18, max: 20 };
const AUTO_FLOWERING_TARGETS: LightTargets = {
  hours: AUTO_HOURS,
  ppfd: { min: 500, max: 650 },
  heightCm: { min: 35, max: 45 },
};

/** `heightCm` is for an LED; see `calculateHangingHeightCm` for other lamps. */
export function getLightTargets(
  stage: GrowingStage,
  photoperiod: Photoperiod
): LightTargets {
  if (photoperiod === 'photo') return LED_TARGETS[stage];
  return stage === 'flowering'
    ? AUTO_FLOWERING_TARGETS
    : { ...LED_TARGETS[stage], hours: AUTO_HOURS };
}

export function getMinDimmerPct(
  lamp: Pick<LampSpecification, 'technology'>
): number {
  return lamp.technology === 'led'
    ? DIMMER_STEP_PCT
    : DISCHARGE_LAMP.minDimmerPct;
}

function getExtraHeightCm(ledHeightCm: Range, lamp: LampRating): number {
  if (lamp.technology === 'led') return 0;
  if (lamp.watts < DISCHARGE_LAMP.highPowerWatts)
    return DISCHARGE_LAMP.extraHeightCm;
  return Math.max(
    DISCHARGE_LAMP.extraHeightCm,
    DISCHARGE_LAMP.highPowerMinHeightCm - ledHeightCm.min
  );
}

/** Returns the range for whichever of `lamps` must hang highest. */
export function calculateHangingHeightCm(
  ledHeightCm: Range,
  lamps: LampRating[]
): Range {
  const extraCm = Math.max(
    0,
    ...lamps.map(lamp => getExtraHeightCm(ledHeightCm, lamp))
  );
  return { min: ledHeightCm.min + extraCm, max: ledHeightCm.max + extraCm };
}

export function calculateAreaM2(widthCm: number, depthCm: number): number {
  return (widthCm * depthCm) / CM2_PER_M2;
}

export function calculatePpfd(
  ppf: number,
  dimmerPct: number,
  areaM2: number
): number {
  return (ppf * dimmerPct) / 100 / areaM2;
}

/** Returns mol per day: per m² (the DLI) for a PPFD, in total for a PPF. */
export function calculateDailyLightMol(
  photonFlux: number,
  hours: number
): number {
  return photonFlux * hours * MOL_PER_HOUR_FACTOR;
}

export function calculatePpfdForDli(dli: number, hours: number): number {
  return dli / (hours * MOL_PER_HOUR_FACTOR);
}

/** A result above 100 means that the lamp cannot reach `targetPpfd`. */
export function calculateDimmerPct(
  targetPpfd: number,
  fullPowerPpfd: number
): number {
  return (targetPpfd / fullPowerPpfd) * 100;
}

function isInFootprint(position: Position, lamp: Lamp): boolean {
  return (
    Math.abs(position.xCm - lamp.xCm) <= lamp.footprintWCm / 2 &&
    Math.abs(position.yCm - lamp.yCm) <= lamp.footprintDCm / 2
  );
}

/** Sums the lamps whose footprint covers `position`, each at its own dimmer setting. */
export function estimatePpfdAt(position: Position, lamps: Lamp[]): number {
  return sumBy(
    lamps.filter(lamp => isInFootprint(position, lamp)),
    lamp =>
      calculatePpfd(
        lamp.ppf,
        lamp.dimmerPct,
        calculateAreaM2(lamp.footprintWCm, lamp.footprintDCm)
      )
  );
}

/** Returns one setting for all `lamps`, or null when none of `pots` is lit. */
export function suggestDimmer(
  ppfd: Range,
  pots: Position[],
  lamps: Lamp[]
): DimmerSuggestion | null {
  const fullPowerLamps = lamps.map(lamp => ({ ...lamp, dimmerPct: 100 }));
  const maxPpfd = Math.max(
    0,
    ...pots.map(pot => estimatePpfdAt(pot, fullPowerLamps))
  );
  if (maxPpfd === 0) return null;

  const exactPct = calculateDimmerPct(getMidpoint(ppfd), maxPpfd);
  const roundedPct = Math.round(exactPct / DIMMER_STEP_PCT) * DIMMER_STEP_PCT;
  const allowedPct = { min: Math.max(...lamps.map(getMinDimmerPct)), max: 100 };
  return {
    dimmerPct: clampToRange(roundedPct, allowedPct),
    isTooWeak: maxPpfd < ppfd.min,
  };
}

export function buildLightPlan(
  stage: GrowingStage,
  photoperiod: Photoperiod,
  pots: Position[],
  lamps: Lamp[]
): LightPlan {
  const targets = getLightTargets(stage, photoperiod);
  return {
    ...targets,
    heightCm: calculateHangingHeightCm(targets.heightCm, lamps),
    dimmer: suggestDimmer(targets.ppfd, pots, lamps),
  };
}
