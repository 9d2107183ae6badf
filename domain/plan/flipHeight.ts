import type { HeightClass } from '../grows/grow';
import type { Pot } from '../room/room';

/** The vertical space of a room, from the ceiling down. */
export interface Headroom {
  roomHeightCm: number;
  /** The lamp with its hangers. */
  fixtureCm: number;
  /** The distance from the lamp to the canopy. */
  clearanceCm: number;
  potHeightCm: number;
}

export const DEFAULT_FIXTURE_CM = 30;

/** A plant's final height divided by its height at the switch to 12/12. */
export const STRETCH_FACTORS: Record<HeightClass, number> = {
  short: 1.5,
  medium: 2,
  tall: 2.5,
};

/** The height of the tallest of `pots`, taking a pot to be as tall as it is wide. */
export function estimatePotHeightCm(pots: Pot[]): number {
  return Math.max(0, ...pots.map(pot => pot.sizeCm));
}

/** Measured from the top of the pot. A result <= 0 means that no plant fits. */
export function calculateMaxPlantHeightCm({
  roomHeightCm,
  fixtureCm,
  clearanceCm,
  potHeightCm,
}: Headroom): number {
  return roomHeightCm - fixtureCm - clearanceCm - potHeightCm;
}

/** Returns the greatest plant height at the switch to 12/12 that still fits after the stretch. */
export function calculateFlipHeightCm(
  headroom: Headroom,
  heightClass: HeightClass
): number {
  return calculateMaxPlantHeightCm(headroom) / STRETCH_FACTORS[heightClass];
}
