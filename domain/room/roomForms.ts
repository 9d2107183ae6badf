import * as z from 'zod/v3';
import {
  buildNumberSchema,
  buildOptionalNumberSchema,
  buildOptionalTextSchema,
} from '../fieldSchemas';
import { MAX_NAME_LENGTH, NUMBER_RULES } from '../limits';
import type { NumberRule } from '../numberInput';
import { getMinDimmerPct } from '../plan/light';
import type { UnitPreferences } from '../units';
import {
  estimatePotSizeCm,
  POT_SHAPES,
  type LampSpecification,
  type Position,
  type Pot,
  type Room,
} from './room';

export const DEFAULT_POT_VOLUME_L = 11;
export const POT_SIZE_RULE: NumberRule = {
  quantity: 'length',
  min: 3,
  max: 200,
};

export function getPositionRules(
  room: Room
): Record<keyof Position, NumberRule> {
  return {
    xCm: { quantity: 'length', min: 0, max: room.widthCm },
    yCm: { quantity: 'length', min: 0, max: room.depthCm },
  };
}

export function getLampHeightRule(room: Room): NumberRule {
  return { quantity: 'length', min: 5, max: room.heightCm };
}

export function getDimmerRule(lamp: LampSpecification): NumberRule {
  return {
    quantity: 'percent',
    min: getMinDimmerPct(lamp),
    max: 100,
    isInteger: true,
  };
}

export function buildRoomSchema(preferences: UnitPreferences) {
  const side = buildNumberSchema(NUMBER_RULES.roomSide, preferences);
  return z.object({
    widthCm: side,
    depthCm: side,
    heightCm: buildNumberSchema(NUMBER_RULES.roomHeight, preferences),
  });
}

export function buildRoomFormSchema(preferences: UnitPreferences) {
  return z.object({ room: buildRoomSchema(preferences) });
}

function buildPositionSchema(room: Room, preferences: UnitPreferences) {
  const rules = getPositionRules(room);
  return z.object({
    xCm: buildNumberSchema(rules.xCm, preferences),
    yCm: buildNumberSchema(rules.yCm, preferences),
  });
}

/** A blank size is estimated from the volume. */
function buildContainerSchema(preferences: UnitPreferences) {
  return z
    .object({
      volumeL: buildNumberSchema(NUMBER_RULES.potVolume, preferences),
      shape: z.enum(POT_SHAPES),
      sizeCm: buildOptionalNumberSchema(POT_SIZE_RULE, preferences),
    })
    .transform(container => ({
      ...container,
      sizeCm: container.sizeCm ?? estimatePotSizeCm(container.volumeL),
    }));
}

/** A null position puts the pot in free space. */
export function buildPotFormSchema(room: Room, preferences: UnitPreferences) {
  return z.object({
    plantName: buildOptionalTextSchema(MAX_NAME_LENGTH),
    container: buildContainerSchema(preferences),
    position: buildPositionSchema(room, preferences).nullable(),
  });
}

export function buildTransplantFormSchema(preferences: UnitPreferences) {
  return z.object({
    date: z.string().date(),
    container: buildContainerSchema(preferences),
  });
}

export function buildLampFormSchema(
  room: Room,
  lamp: LampSpecification,
  preferences: UnitPreferences
) {
  return z.object({
    heightCm: buildNumberSchema(getLampHeightRule(room), preferences),
    dimmerPct: buildNumberSchema(getDimmerRule(lamp), preferences),
    position: buildPositionSchema(room, preferences),
  });
}

export type RoomInput = z.input<ReturnType<typeof buildRoomSchema>>;
export type PositionInput = z.input<ReturnType<typeof buildPositionSchema>>;
export type ContainerInput = z.input<ReturnType<typeof buildContainerSchema>>;
export type PotFormValues = z.output<ReturnType<typeof buildPotFormSchema>>;
export type TransplantFormValues = z.output<
  ReturnType<typeof buildTransplantFormSchema>
>;
export type LampFormValues = z.output<ReturnType<typeof buildLampFormSchema>>;

/** An estimated size stays blank, so that it follows a change of volume. */
export function toContainerInput(pot: Pot | undefined): ContainerInput {
  if (!pot)
    return { volumeL: DEFAULT_POT_VOLUME_L, shape: 'round', sizeCm: null };
  const { volumeL, shape, sizeCm } = pot;
  return {
    volumeL,
    shape,
    sizeCm: sizeCm === estimatePotSizeCm(volumeL) ? null : sizeCm,
  };
}
