import * as z from 'zod/v3';
import { buildOptionalNumberSchema } from '../fieldSchemas';
import { NUMBER_RULES } from '../limits';
import type { NumberRule } from '../numberInput';
import type { UnitPreferences } from '../units';

export const POT_WEIGHT_RULE: NumberRule = {
  quantity: 'weight',
  min: 0,
  max: 50_000,
};

/** The issue message of a dry weight above its pot's wet weight. */
export const DRY_ABOVE_WET_ERROR = 'dryAboveWet';

export function buildWeightFormSchema(preferences: UnitPreferences) {
  const weight = buildOptionalNumberSchema(POT_WEIGHT_RULE, preferences);
  return z.object({
    weights: z.array(
      z
        .object({ potId: z.string(), wetWeightG: weight, dryWeightG: weight })
        .refine(
          ({ wetWeightG, dryWeightG }) =>
            wetWeightG === null ||
            dryWeightG === null ||
            dryWeightG <= wetWeightG,
          { path: ['dryWeightG'], message: DRY_ABOVE_WET_ERROR }
        )
    ),
  });
}

type WeightFormSchema = ReturnType<typeof buildWeightFormSchema>;
export type WeightFormInput = z.input<WeightFormSchema>;
export type WeightFormValues = z.output<WeightFormSchema>;

export function buildCostFormSchema(preferences: UnitPreferences) {
  return z.object({
    pricePerKwh: buildOptionalNumberSchema(
      NUMBER_RULES.energyPrice,
      preferences
    ),
    otherCost: buildOptionalNumberSchema(NUMBER_RULES.money, preferences),
  });
}
