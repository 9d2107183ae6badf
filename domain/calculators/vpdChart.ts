import { calculateRhForVpd, CLIMATE_TARGETS } from '../plan/climate';
import { clampToRange, type Range } from '../range';
import type { CalculatorValues } from './fields';

/** In order of rising humidity. */
export const VPD_ZONES = [
  'dry',
  'flowering',
  'vegetative',
  'seedling',
  'humid',
] as const;
export type VpdZone = (typeof VPD_ZONES)[number];

export type ClimatePoint = Pick<CalculatorValues, 'tempC' | 'rh'>;

export interface VpdChartAxes {
  tempC: Range;
  rh: Range;
}

const DEFAULT_AXES: VpdChartAxes = {
  tempC: { min: 16, max: 32 },
  rh: { min: 30, max: 90 },
};
const MARKER_MARGIN: ClimatePoint = { tempC: 2, rh: 5 };
const CURVE_SEGMENT_COUNT = 32;
const MAX_TICK_INTERVAL_COUNT = 7;

function getZoneRangeKpa(zone: VpdZone): Range {
  if (zone === 'humid')
    return { min: -Infinity, max: CLIMATE_TARGETS.seedling.vpd.min };
  if (zone === 'dry')
    return { min: CLIMATE_TARGETS.flowering.vpd.max, max: Infinity };
  return CLIMATE_TARGETS[zone].vpd;
}

/** Returns the usual range of a grow room, extended to include `marker`. */
export function getVpdChartAxes(marker: ClimatePoint | null): VpdChartAxes {
  if (!marker) return DEFAULT_AXES;
  const { tempC, rh } = DEFAULT_AXES;
  return {
    tempC: {
      min: Math.min(tempC.min, marker.tempC - MARKER_MARGIN.tempC),
      max: Math.max(tempC.max, marker.tempC + MARKER_MARGIN.tempC),
    },
    rh: {
      min: clampToRange(marker.rh - MARKER_MARGIN.rh, { min: 0, max: rh.min }),
      max: clampToRange(marker.rh + MARKER_MARGIN.rh, {
        min: rh.max,
        max: 100,
      }),
    },
  };
}

/** Returns the polygon of `zone`, clipped to `axes`. */
export function buildZonePolygon(
  zone: VpdZone,
  axes: VpdChartAxes,
  leafOffsetC: number
): ClimatePoint[] {
  const stepC = (axes.tempC.max - axes.tempC.min) / CURVE_SEGMENT_COUNT;
  function buildCurve(vpdKpa: number): ClimatePoint[] {
    return Array.from({ length: CURVE_SEGMENT_COUNT + 1 }, (_, index) => {
      const tempC = axes.tempC.min + index * stepC;
      const rh = calculateRhForVpd(tempC, vpdKpa, leafOffsetC);
      return { tempC, rh: clampToRange(rh, axes.rh) };
    });
  }
  const { min, max } = getZoneRangeKpa(zone);
  return [...buildCurve(min), ...buildCurve(max).reverse()];
}

/** Returns evenly spaced multiples of `minStep` strictly inside `range`. */
export function listAxisTicks({ min, max }: Range, minStep: number): number[] {
  const step =
    Math.ceil((max - min) / MAX_TICK_INTERVAL_COUNT / minStep) * minStep;
  const ticks: number[] = [];
  for (let tick = (Math.floor(min / step) + 1) * step; tick < max; tick += step)
    ticks.push(tick);
  return ticks;
}
