import type { LocalDate } from '../localDate';
import type { Medium } from '../medium';
import type { StageSchedule } from '../plan/stagePlan';
import type { Recipe } from '../recipes/recipe';
import type { Room } from '../room/room';
import type { GrowingStage } from '../stage';

export const GROW_SETTINGS = ['indoor', 'outdoor'] as const;
export type GrowSetting = (typeof GROW_SETTINGS)[number];

export const PHOTOPERIODS = ['photo', 'auto'] as const;
export type Photoperiod = (typeof PHOTOPERIODS)[number];

export const HEIGHT_CLASSES = ['short', 'medium', 'tall'] as const;
export type HeightClass = (typeof HEIGHT_CLASSES)[number];

/** A copy of a catalog strain, or a free-text name with null in the other fields. */
export interface GrowStrain {
  id: string | null;
  name: string;
  floweringWeeks: number | null;
  heightClass: HeightClass | null;
}

export interface GrowLocation {
  name: string;
  latitude: number;
  longitude: number;
}

export interface Grow extends StageSchedule {
  id: string;
  name: string;
  setting: GrowSetting;
  photoperiod: Photoperiod;
  medium: Medium;
  strain: GrowStrain | null;
  location: GrowLocation | null;
  room: Room;
  /** The grow's own copy, unaffected by changes to its source. Null is water only. */
  recipe: Recipe | null;
  feedStrengthPct: number;
  disabledProducts: string[];
  /** Days between waterings, where they differ from the medium's default. */
  wateringIntervals: Partial<Record<GrowingStage, number>>;
  createdOn: LocalDate;
  /** Set when the grower ends the grow ahead of its plan. */
  finishedOn: LocalDate | null;
}
