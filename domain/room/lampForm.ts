import * as z from 'zod/v3';
import {
  buildNumberSchema,
  buildOptionalNumberSchema,
  buildOptionalTextSchema,
} from '../fieldSchemas';
import { MAX_NAME_LENGTH, NUMBER_RULES } from '../limits';
import type { UnitPreferences } from '../units';
import {
  LAMP_TECHNOLOGIES,
  type LampSpecification,
  type LampTechnology,
} from './room';

/** µmol per joule, for a lamp whose PPF is not known. */
const TYPICAL_EFFICACY: Record<LampTechnology, number> = {
  led: 2.5,
  hps: 1.7,
  cmh: 1.8,
};

/** A typical LED for the default room, until the grower picks their own. */
export const DEFAULT_LAMP: LampSpecification = {
  catalogLampId: null,
  name: '',
  technology: 'led',
  watts: 200,
  ppf: 500,
  footprintWCm: 80,
  footprintDCm: 80,
};

export function estimatePpf({
  technology,
  watts,
}: Pick<LampSpecification, 'technology' | 'watts'>): number {
  return Math.round(watts * TYPICAL_EFFICACY[technology]);
}

export function buildCustomLampSchema(preferences: UnitPreferences) {
  const footprintSide = buildNumberSchema(
    NUMBER_RULES.lampFootprint,
    preferences
  );
  return z
    .object({
      name: buildOptionalTextSchema(MAX_NAME_LENGTH),
      technology: z.enum(LAMP_TECHNOLOGIES),
      watts: buildNumberSchema(NUMBER_RULES.lampPower, preferences),
      ppf: buildOptionalNumberSchema(NUMBER_RULES.lampPpf, preferences),
      footprintWCm: footprintSide,
      footprintDCm: footprintSide,
    })
    .transform((lamp): LampSpecification => ({
      ...lamp,
      catalogLampId: null,
      ppf: lamp.ppf ?? estimatePpf(lamp),
    }));
}
