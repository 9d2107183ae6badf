/** The weights of one pot's harvest. Null means not weighed. */
export interface HarvestWeight {
  potId: string;
  wetWeightG: number | null;
  dryWeightG: number | null;
}

/** Null means not entered. */
export interface GrowCosts {
  pricePerKwh: number | null;
  otherCost: number | null;
}
