import * as z from 'zod/v3';
import { buildNumberSchema, buildTextSchema } from '../fieldSchemas';
import { MAX_NAME_LENGTH } from '../limits';
import type { NumberRule } from '../numberInput';
import { getUnit, toStoredValue, type UnitPreferences } from '../units';
import { STOCK_UNITS, type RecipeProduct, type StockUnit } from './inventory';

/** In ml, g or pieces. */
const MAX_STOCK = 1_000_000;

/** One tap of quick adjust, in the item's own unit. */
const ADJUSTMENT_STEPS: Record<StockUnit, number> = {
  millilitres: 10,
  litres: 0.1,
  fluidOunces: 1,
  gallons: 0.1,
  grams: 10,
  kilograms: 0.1,
  ounces: 1,
  pounds: 0.1,
  count: 1,
};

/** Returns one tap of quick adjust in the stored unit. */
export function getAdjustmentStep(
  unit: StockUnit,
  preferences: UnitPreferences
): number {
  return toStoredValue(ADJUSTMENT_STEPS[unit], getUnit(unit, preferences));
}

export function buildStockRule(unit: StockUnit): NumberRule {
  return {
    quantity: unit,
    min: 0,
    max: MAX_STOCK,
    isInteger: unit === 'count',
  };
}

export function buildRestockRule(unit: StockUnit): NumberRule {
  return { ...buildStockRule(unit), min: 1 };
}

export function buildRestockSchema(
  unit: StockUnit,
  preferences: UnitPreferences
) {
  return z.object({
    amount: buildNumberSchema(buildRestockRule(unit), preferences),
  });
}

/** `unit` is the form's current unit, in which the amounts are typed. */
export function buildInventoryFormSchema(
  unit: StockUnit,
  preferences: UnitPreferences
) {
  const amount = buildNumberSchema(buildStockRule(unit), preferences);
  return z.object({
    name: buildTextSchema(MAX_NAME_LENGTH),
    unit: z.enum(STOCK_UNITS),
    quantity: amount,
    lowThreshold: amount,
    product: z.custom<RecipeProduct | null>(),
  });
}

type InventoryFormSchema = ReturnType<typeof buildInventoryFormSchema>;
export type InventoryFormInput = z.input<InventoryFormSchema>;
export type InventoryFormValues = z.output<InventoryFormSchema>;
