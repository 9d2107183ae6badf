import type { HeightClass, Photoperiod } from '../grows/grow';
import { getRangeStatus, type Range } from '../range';
import type { Room } from '../room/room';
import type { CatalogLamp, CatalogStrain } from './catalog';

/** Null does not filter. */
export interface StrainFilters {
  type: Photoperiod | null;
  floweringWeeks: Range | null;
  heightClass: HeightClass | null;
}

/** Null does not filter. */
export interface LampFilters {
  watts: Range | null;
  ppf: Range | null;
  room: Room | null;
}

type Footprint = Pick<CatalogLamp, 'footprintWCm' | 'footprintDCm'>;

/** Splits the integers from 0 up into ranges that end at each of `upperBounds`, and one above. */
function buildBands(upperBounds: number[]): Range[] {
  return [...upperBounds, Infinity].map((max, index) => ({
    min: (upperBounds[index - 1] ?? -1) + 1,
    max,
  }));
}

export const FLOWERING_WEEK_BANDS = buildBands([6, 8, 10]);
export const WATT_BANDS = buildBands([150, 300, 500, 750]);
export const PPF_BANDS = buildBands([400, 800, 1400, 2000]);

/** Lets a 4 ft (122 cm) footprint fit a 120 cm tent. */
const FIT_TOLERANCE_CM = 5;

function isInBand(value: number, band: Range | null): boolean {
  return band === null || getRangeStatus(value, band) === 'inRange';
}

export function filterStrains(
  strains: CatalogStrain[],
  { type, floweringWeeks, heightClass }: StrainFilters
): CatalogStrain[] {
  return strains.filter(
    strain =>
      (type === null || strain.type === type) &&
      (heightClass === null || strain.heightClass === heightClass) &&
      isInBand(strain.floweringWeeks, floweringWeeks)
  );
}

/** Returns the lit share of the floor, or null when the footprint fits in neither orientation. */
export function calculateCoveragePct(
  { footprintWCm, footprintDCm }: Footprint,
  { widthCm, depthCm }: Room
): number | null {
  const overhangCm = Math.max(
    Math.max(footprintWCm, footprintDCm) - Math.max(widthCm, depthCm),
    Math.min(footprintWCm, footprintDCm) - Math.min(widthCm, depthCm)
  );
  if (overhangCm > FIT_TOLERANCE_CM) return null;
  return Math.min((footprintWCm * footprintDCm) / (widthCm * depthCm), 1) * 100;
}

export function filterLamps(
  lamps: CatalogLamp[],
  { watts, ppf, room }: LampFilters
): CatalogLamp[] {
  return lamps.filter(
    lamp =>
      isInBand(lamp.watts, watts) &&
      isInBand(lamp.ppf, ppf) &&
      (room === null || calculateCoveragePct(lamp, room) !== null)
  );
}

/** Orders `lamps` by the share of `room` that they light, largest first. */
export function sortLampsByCoverage(
  lamps: CatalogLamp[],
  room: Room
): CatalogLamp[] {
  const getCoveragePct = (lamp: CatalogLamp) =>
    calculateCoveragePct(lamp, room) ?? 0;
  return [...lamps].sort(
    (first, second) => getCoveragePct(second) - getCoveragePct(first)
  );
}
