import { sumBy } from '../collections';
import type { Entry } from '../journal/entry';
import { buildTrendPoints, type Reading } from '../journal/trend';
import { addDays, getEarlierDate, type LocalDate } from '../localDate';
import type { Photo } from '../photos/photo';
import type { GrowState } from '../plan/dayPlan';
import { calculateDoseMl } from '../plan/dosing';
import { resolveStagePlan } from '../plan/progress';
import { countStageDays, mapStages, type StagePlan } from '../plan/stagePlan';
import type { Pot } from '../room/room';
import { ACTIVE_STAGES, type ActiveStage } from '../stage';
import type { Quantity } from '../units';
import { calculateCostPerGram, estimateLampEnergyKwh } from './costFormulas';
import {
  getPotWeight,
  isWeighed,
  sumKnownValues,
  sumWeightsG,
  type GrowCosts,
  type HarvestWeight,
} from './harvest';

export const FIGURE_QUANTITIES = {
  dryWeightG: 'weight',
  wetWeightG: 'weight',
  dryWeightPerPotG: 'weight',
  gramsPerWatt: 'weightPerWatt',
  waterL: 'totalVolume',
  lampWatts: 'power',
  energyKwh: 'energy',
  onTargetPct: 'percent',
  energyCost: 'money',
  otherCost: 'money',
  totalCost: 'money',
  costPerGram: 'weightPrice',
} satisfies Record<string, Quantity>;
export type FigureName = keyof typeof FIGURE_QUANTITIES;

const SCORED_METRICS = ['ph', 'ecIn', 'tempC', 'rh'] as const;

/** The total volume of the entries that share `doses`. */
export type MixTotal = Pick<Entry, 'doses' | 'volumeL'>;

export interface ReportSource {
  state: GrowState;
  weights: HarvestWeight[];
  costs: GrowCosts | null;
  mixTotals: MixTotal[];
  listReadings: (metric: ReadingScore['metric']) => Reading[];
  /** The first photo, then the last one if there are several. */
  photos: Photo[];
}

export interface PotYield extends HarvestWeight {
  pot: Pot;
}

export interface ReadingScore {
  metric: (typeof SCORED_METRICS)[number];
  onTargetCount: number;
  /** Counts only the readings that have a target. */
  readingCount: number;
}

/** A figure without data is null, and a stage or product without data is absent. */
export interface GrowReport extends Pick<ReportSource, 'state' | 'photos'> {
  figures: Record<FigureName, number | null>;
  daysByStage: Map<ActiveStage, number>;
  nutrientMlByProduct: Map<string, number>;
  readingScores: ReadingScore[];
  /** Omits a removed pot that has no weight. */
  potYields: PotYield[];
  dryWeighedPotCount: number;
}

/** Returns the plan cut off at the end of `today`. */
function getElapsedPlan({ grow }: GrowState, today: LocalDate): StagePlan {
  const plan = resolveStagePlan(grow, today);
  return mapStages(stage => getEarlierDate(plan[stage], addDays(today, 1)));
}

function sumNutrientsMl(mixTotals: MixTotal[]): Map<string, number> {
  const totals = new Map<string, number>();
  for (const { doses, volumeL } of mixTotals) {
    if (!doses || !volumeL) continue;
    for (const dose of doses)
      totals.set(
        dose.product,
        (totals.get(dose.product) ?? 0) + calculateDoseMl(dose, volumeL)
      );
  }
  return new Map([...totals].sort(([, first], [, second]) => second - first));
}

function listReadingScores(
  { state, listReadings }: ReportSource,
  today: LocalDate
): ReadingScore[] {
  return SCORED_METRICS.map(metric => {
    const statuses = buildTrendPoints(
      state.grow,
      listReadings(metric),
      metric,
      today
    ).flatMap(point => point.status ?? []);
    return {
      metric,
      onTargetCount: statuses.filter(status => status === 'inRange').length,
      readingCount: statuses.length,
    };
  });
}

function calculateRatio(
  dividend: number | null,
  divisor: number | null
): number | null {
  return dividend !== null && divisor ? dividend / divisor : null;
}

export function calculateCostFigures(
  costs: GrowCosts | null,
  energyKwh: number | null,
  dryWeightG: number | null
): Pick<
  GrowReport['figures'],
  'energyCost' | 'otherCost' | 'totalCost' | 'costPerGram'
> {
  const { pricePerKwh = null, otherCost = null } = costs ?? {};
  const energyCost =
    energyKwh !== null && pricePerKwh !== null ? energyKwh * pricePerKwh : null;
  const totalCost = sumKnownValues([energyCost, otherCost]);
  const costPerGram =
    totalCost !== null && dryWeightG
      ? calculateCostPerGram(totalCost, dryWeightG)
      : null;
  return { energyCost, otherCost, totalCost, costPerGram };
}

export function isPartlyWeighed({
  potYields,
  dryWeighedPotCount,
}: GrowReport): boolean {
  return dryWeighedPotCount > 0 && dryWeighedPotCount < potYields.length;
}

/** An active grow is reported up to and including `today`. */
export function buildGrowReport(
  source: ReportSource,
  today: LocalDate
): GrowReport {
  const { state, weights, costs, mixTotals, photos } = source;
  const { grow, pots, lamps } = state;
  const stagePlan = getElapsedPlan(state, today);
  const readingScores = listReadingScores(source, today);
  const dryWeightG = sumWeightsG(weights, 'dryWeightG');
  const dryWeighedPotCount = weights.filter(
    weight => weight.dryWeightG !== null
  ).length;
  const lampWatts = sumKnownValues(lamps.map(lamp => lamp.watts));
  const energyKwh =
    estimateLampEnergyKwh({ ...grow, stagePlan }, pots, lamps) || null;

  return {
    state,
    photos,
    figures: {
      dryWeightG,
      wetWeightG: sumWeightsG(weights, 'wetWeightG'),
      dryWeightPerPotG: calculateRatio(dryWeightG, dryWeighedPotCount),
      gramsPerWatt: calculateRatio(dryWeightG, lampWatts),
      waterL: sumKnownValues(mixTotals.map(mix => mix.volumeL)),
      lampWatts,
      energyKwh,
      onTargetPct: calculateRatio(
        100 * sumBy(readingScores, score => score.onTargetCount),
        sumBy(readingScores, score => score.readingCount)
      ),
      ...calculateCostFigures(costs, energyKwh, dryWeightG),
    },
    daysByStage: new Map(
      ACTIVE_STAGES.map(
        stage => [stage, countStageDays(stagePlan, stage)] as const
      ).filter(([, dayCount]) => dayCount > 0)
    ),
    nutrientMlByProduct: sumNutrientsMl(mixTotals),
    readingScores,
    potYields: pots
      .map(pot => ({ pot, ...getPotWeight(weights, pot.id) }))
      .filter(
        potYield => potYield.pot.removedOn === null || isWeighed(potYield)
      ),
    dryWeighedPotCount,
  };
}
