const WATTS_PER_KILOWATT = 1000;

export function calculateEnergyKwh(
  watts: number,
  hoursPerDay: number,
  dayCount: number
): number {
  return (watts * hoursPerDay * dayCount) / WATTS_PER_KILOWATT;
}

/** `dryWeightG` must be > 0. */
export function calculateCostPerGram(
  totalCost: number,
  dryWeightG: number
): number {
  return totalCost / dryWeightG;
}
