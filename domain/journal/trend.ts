import { splitIntoChunks } from '../collections';
import type { Grow } from '../grows/grow';
import type { LocalDate } from '../localDate';
import { calculateVpdKpa } from '../plan/climate';
import { getClimateTargets } from '../plan/dayPlan';
import { getStageAtDate, resolveStagePlan } from '../plan/progress';
import type { StagePlan } from '../plan/stagePlan';
import { getRangeStatus, type Range, type RangeStatus } from '../range';
import type { Quantity } from '../units';
import type { Entry } from './entry';
import { getInflowTarget, type EntryTime } from './entryBatch';
import type { ReadingField } from './entryForm';

export const TREND_METRICS = [
  'ph',
  'ecIn',
  'runoffPh',
  'runoffEc',
  'tempC',
  'rh',
  'vpd',
  'heightCm',
] as const;
export type TrendMetric = (typeof TREND_METRICS)[number];

export const METRIC_QUANTITIES: Record<TrendMetric, Quantity> = {
  ph: 'ph',
  ecIn: 'ec',
  runoffPh: 'ph',
  runoffEc: 'ec',
  tempC: 'temperature',
  rh: 'percent',
  vpd: 'vpd',
  heightCm: 'length',
};

/** Their band is shown for reference, and a value outside it is no fault. */
const ADVISORY_METRICS: TrendMetric[] = ['runoffPh', 'runoffEc', 'vpd'];

const MAX_TREND_POINTS = 60;

/** Measured values of one batch. */
export type Reading = Partial<Pick<Entry, ReadingField>> &
  Pick<Entry, 'targets'> &
  EntryTime;

export interface Trend {
  measuredMetrics: TrendMetric[];
  metric: TrendMetric;
  /** The readings of `metric`, oldest first. */
  readings: Reading[];
}

export interface TrendPoint extends EntryTime {
  value: number;
  target: Range | null;
  /** Null without a target, and for an advisory metric. */
  status: RangeStatus | null;
}

export function getMetricValue(
  reading: Reading,
  metric: TrendMetric
): number | null {
  if (metric !== 'vpd') return reading[metric] ?? null;
  const { tempC = null, rh = null } = reading;
  return tempC === null || rh === null ? null : calculateVpdKpa(tempC, rh);
}

function getMetricTarget(
  grow: Grow,
  stagePlan: StagePlan,
  reading: Reading,
  metric: TrendMetric
): Range | null {
  switch (metric) {
    case 'ph':
    case 'runoffPh':
      return getInflowTarget(reading.targets, 'ph');
    case 'ecIn':
    case 'runoffEc':
      return getInflowTarget(reading.targets, 'ecIn');
    case 'heightCm':
      return null;
    default:
      return (
        getClimateTargets(grow, getStageAtDate(stagePlan, reading.date))?.[
          metric
        ] ?? null
      );
  }
}

/** Plants differ in height, so the line follows the tallest one measured each day. */
function keepDailyMaximum(points: TrendPoint[]): TrendPoint[] {
  const pointsByDate = new Map<LocalDate, TrendPoint>();
  for (const point of points) {
    if (point.value >= (pointsByDate.get(point.date)?.value ?? 0))
      pointsByDate.set(point.date, point);
  }
  return [...pointsByDate.values()];
}

/** `readings` and the result are oldest first. */
export function buildTrendPoints(
  grow: Grow,
  readings: Reading[],
  metric: TrendMetric,
  today: LocalDate
): TrendPoint[] {
  const stagePlan = resolveStagePlan(grow, today);
  const isAdvisory = ADVISORY_METRICS.includes(metric);
  const points = readings.flatMap(reading => {
    const value = getMetricValue(reading, metric);
    if (value === null) return [];
    const target = getMetricTarget(grow, stagePlan, reading, metric);
    const status = target && !isAdvisory ? getRangeStatus(value, target) : null;
    return {
      loggedAt: reading.loggedAt,
      date: reading.date,
      value,
      target,
      status,
    };
  });
  return metric === 'heightCm' ? keepDailyMaximum(points) : points;
}

/** Keeps both ends, and the lowest and highest point of each run of neighbours. */
export function downsamplePoints<Point extends { value: number }>(
  points: Point[]
): Point[] {
  if (points.length <= MAX_TREND_POINTS) return points;
  const keptPoints = new Set([points[0], points.at(-1)]);
  const bucketSize = Math.ceil(points.length / (MAX_TREND_POINTS / 2 - 1));
  for (const bucket of splitIntoChunks(points, bucketSize)) {
    bucket.sort((first, second) => first.value - second.value);
    keptPoints.add(bucket[0]).add(bucket.at(-1));
  }
  return points.filter(point => keptPoints.has(point));
}
