/** An inclusive numeric range. */
export interface Range {
  min: number;
  max: number;
}

export type RangeStatus = 'low' | 'inRange' | 'high';

/** Absorbs floating-point error from unit conversion and scaling. */
const EPSILON = 1e-9;

export function getRangeStatus(value: number, range: Range): RangeStatus {
  if (value < range.min - EPSILON) return 'low';
  return value > range.max + EPSILON ? 'high' : 'inRange';
}

export function getMidpoint(range: Range): number {
  return (range.min + range.max) / 2;
}

export function scaleRange(range: Range, factor: number): Range {
  return { min: range.min * factor, max: range.max * factor };
}

export function clampToRange(value: number, range: Range): number {
  return Math.min(Math.max(value, range.min), range.max);
}
