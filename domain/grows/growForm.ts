import * as z from 'zod/v3';
import {
  buildNumberSchema,
  buildOptionalNumberSchema,
  buildTextSchema,
} from '../fieldSchemas';
import { MAX_NAME_LENGTH, NUMBER_RULES } from '../limits';
import type { LocalDate } from '../localDate';
import { MEDIUMS } from '../medium';
import {
  buildStagePlan,
  changeStageDuration,
  getDefaultDurations,
  type StageDurations,
  type StageSchedule,
} from '../plan/stagePlan';
import type { Recipe } from '../recipes/recipe';
import { DEFAULT_LAMP } from '../room/lampForm';
import type { Lamp, LampSpecification, Pot, Room } from '../room/room';
import { buildRoomSchema, DEFAULT_POT_VOLUME_L } from '../room/roomForms';
import { ACTIVE_STAGES } from '../stage';
import {
  CM_PER_INCH,
  LITRES_PER_US_GALLON,
  type UnitPreferences,
} from '../units';
import {
  GROW_SETTINGS,
  PHOTOPERIODS,
  type Grow,
  type GrowLocation,
  type GrowStrain,
} from './grow';

/** The room, pots and lamps that a new grow copies from an earlier one. */
export interface SourceLayout {
  room: Room;
  pots: Pot[];
  lamps: Lamp[];
}

export function buildGrowFormSchema(preferences: UnitPreferences) {
  const interval = buildOptionalNumberSchema(
    NUMBER_RULES.wateringInterval,
    preferences
  );
  return z.object({
    name: buildTextSchema(MAX_NAME_LENGTH),
    setting: z.enum(GROW_SETTINGS),
    location: z.custom<GrowLocation | null>(),
    strain: z.custom<GrowStrain | null>(),
    photoperiod: z.enum(PHOTOPERIODS),
    medium: z.enum(MEDIUMS),
    recipe: z.custom<Recipe | null>(),
    feedStrengthPct: buildNumberSchema(NUMBER_RULES.feedStrength, preferences),
    disabledProducts: z.array(z.string()),
    wateringIntervals: z
      .object({ seedling: interval, vegetative: interval, flowering: interval })
      .transform((intervals): Grow['wateringIntervals'] =>
        Object.fromEntries(
          Object.entries(intervals).filter(([, dayCount]) => dayCount !== null)
        )
      ),
    schedule: z.custom<StageSchedule>(),
    // The fields below apply to a new grow only; the room layout edits them afterwards.
    room: buildRoomSchema(preferences),
    potCount: buildNumberSchema(NUMBER_RULES.potCount, preferences),
    potVolumeL: buildNumberSchema(NUMBER_RULES.potVolume, preferences),
    lamp: z.custom<LampSpecification>(),
    /** When set, it replaces the four fields above. */
    sourceLayout: z.custom<SourceLayout | null>(),
  });
}

type GrowFormSchema = ReturnType<typeof buildGrowFormSchema>;
export type GrowFormInput = z.input<GrowFormSchema>;
export type GrowFormValues = z.output<GrowFormSchema>;

export function buildNewGrowInput(today: LocalDate): GrowFormInput {
  return {
    name: '',
    setting: 'indoor',
    location: null,
    strain: null,
    photoperiod: 'photo',
    medium: 'soil',
    recipe: null,
    feedStrengthPct: 100,
    disabledProducts: [],
    wateringIntervals: { seedling: null, vegetative: null, flowering: null },
    schedule: {
      stagePlan: buildStagePlan(today, getDefaultDurations('photo', null)),
      confirmedStages: [],
    },
    room: { widthCm: 80, depthCm: 80, heightCm: 180 },
    potCount: 3,
    potVolumeL: DEFAULT_POT_VOLUME_L,
    lamp: DEFAULT_LAMP,
    sourceLayout: null,
  };
}

const IMPERIAL_TENT_SIDE_CM = 32 * CM_PER_INCH;

/** The sizes sold in the US that are nearest to those of `buildNewGrowInput`. */
export const IMPERIAL_LAYOUT_INPUT = {
  room: {
    widthCm: IMPERIAL_TENT_SIDE_CM,
    depthCm: IMPERIAL_TENT_SIDE_CM,
    heightCm: 72 * CM_PER_INCH,
  },
  potVolumeL: 3 * LITRES_PER_US_GALLON,
  lamp: {
    ...DEFAULT_LAMP,
    footprintWCm: IMPERIAL_TENT_SIDE_CM,
    footprintDCm: IMPERIAL_TENT_SIDE_CM,
  },
} satisfies Partial<GrowFormInput>;

export function toGrowFormInput(grow: Grow): GrowFormInput {
  const { id, createdOn, finishedOn, stagePlan, confirmedStages, ...fields } =
    grow;
  const defaults = buildNewGrowInput(createdOn);
  return {
    ...defaults,
    ...fields,
    wateringIntervals: {
      ...defaults.wateringIntervals,
      ...grow.wateringIntervals,
    },
    schedule: { stagePlan, confirmedStages },
  };
}

export type Genetics = Pick<Grow, 'strain' | 'photoperiod'>;

export function getGeneticsDurations({
  strain,
  photoperiod,
}: Genetics): StageDurations {
  return getDefaultDurations(photoperiod, strain?.floweringWeeks ?? null);
}

/** Moves the boundaries that lie ahead and whose default differs between the two genetics. */
export function rescheduleForGenetics(
  schedule: StageSchedule,
  previous: Genetics,
  next: Genetics,
  today: LocalDate
): StageSchedule {
  const previousDurations = getGeneticsDurations(previous);
  const nextDurations = getGeneticsDurations(next);
  return ACTIVE_STAGES.filter(
    stage => nextDurations[stage] !== previousDurations[stage]
  ).reduce(
    (result, stage) =>
      changeStageDuration(result, stage, nextDurations[stage], today),
    schedule
  );
}
