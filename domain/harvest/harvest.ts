import { sumBy } from '../collections';

/** The weights of one pot's harvest. Null means not weighed. */
export interface HarvestWeight {
  potId: string;
  wetWeightG: number | null;
  dryWeightG: number | null;
}

export const WEIGHT_FIELDS = ['wetWeightG', 'dryWeightG'] as const;
export type WeightField = (typeof WEIGHT_FIELDS)[number];

/** Null means not entered. */
export interface GrowCosts {
  pricePerKwh: number | null;
  otherCost: number | null;
}

/** Returns null, not 0, when `values` holds no number. */
export function sumKnownValues(values: (number | null)[]): number | null {
  const knownValues = values.filter(value => value !== null);
  return knownValues.length > 0 ? sumBy(knownValues, value => value) : null;
}

export function sumWeightsG(
  weights: HarvestWeight[],
  field: WeightField
): number | null {
  return sumKnownValues(weights.map(weight => weight[field]));
}

export function getPotWeight(
  weights: HarvestWeight[],
  potId: string
): HarvestWeight {
  return (
    weights.find(weight => weight.potId === potId) ?? {
      potId,
      wetWeightG: null,
      dryWeightG: null,
    }
  );
}

export function isWeighed(weight: HarvestWeight): boolean {
  return WEIGHT_FIELDS.some(field => weight[field] !== null);
}
