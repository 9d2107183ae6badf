import type { Range } from '../range';
import type { ActiveStage } from '../stage';

export interface ClimateTargets {
  tempC: Range;
  /** Measured inside the jar while curing. */
  rh: Range;
  /** Advisory: temperature and humidity decide warnings. */
  vpd: Range | null;
  /** A temperature and humidity that meet all three ranges. */
  setPoint: { tempC: number; rh: number } | null;
}

export const CLIMATE_TARGETS = {
  germination: {
    tempC: { min: 22, max: 25 },
    rh: { min: 70, max: 90 },
    vpd: null,
    setPoint: null,
  },
  seedling: {
    tempC: { min: 22, max: 26 },
    rh: { min: 65, max: 75 },
    vpd: { min: 0.4, max: 0.8 },
    setPoint: { tempC: 24, rh: 70 },
  },
  vegetative: {
    tempC: { min: 22, max: 28 },
    rh: { min: 55, max: 70 },
    vpd: { min: 0.8, max: 1.2 },
    setPoint: { tempC: 25, rh: 60 },
  },
  flowering: {
    tempC: { min: 20, max: 26 },
    rh: { min: 40, max: 50 },
    vpd: { min: 1.2, max: 1.5 },
    setPoint: { tempC: 25, rh: 45 },
  },
  drying: {
    tempC: { min: 18, max: 20 },
    rh: { min: 55, max: 62 },
    vpd: null,
    setPoint: null,
  },
  curing: {
    tempC: { min: 16, max: 21 },
    rh: { min: 58, max: 62 },
    vpd: null,
    setPoint: null,
  },
} satisfies Record<ActiveStage, ClimateTargets>;

/** How much cooler a leaf is than the air. */
export const DEFAULT_LEAF_OFFSET_C = 2;

/** Coefficients of the Tetens equation. */
const TETENS = { kPa: 0.6108, slope: 17.27, offsetC: 237.3 };

function calculateSaturationPressureKpa(tempC: number): number {
  return (
    TETENS.kPa * Math.exp((TETENS.slope * tempC) / (tempC + TETENS.offsetC))
  );
}

/** A result at or below 0 means that water condenses on the leaf. */
export function calculateVpdKpa(
  airTempC: number,
  rh: number,
  leafOffsetC: number = DEFAULT_LEAF_OFFSET_C
): number {
  return (
    calculateSaturationPressureKpa(airTempC - leafOffsetC) -
    (calculateSaturationPressureKpa(airTempC) * rh) / 100
  );
}

/** The inverse of `calculateVpdKpa`. The result can lie outside 0 to 100. */
export function calculateRhForVpd(
  airTempC: number,
  vpdKpa: number,
  leafOffsetC: number
): number {
  const vapourPressureKpa =
    calculateSaturationPressureKpa(airTempC - leafOffsetC) - vpdKpa;
  return (vapourPressureKpa / calculateSaturationPressureKpa(airTempC)) * 100;
}

/** `rh` must be > 0. */
export function calculateDewPointC(airTempC: number, rh: number): number {
  const gamma =
    Math.log(rh / 100) +
    (TETENS.slope * airTempC) / (airTempC + TETENS.offsetC);
  return (TETENS.offsetC * gamma) / (TETENS.slope - gamma);
}
