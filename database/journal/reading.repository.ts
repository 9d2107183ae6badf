import { and, between, count, desc, eq, isNotNull, sql } from 'drizzle-orm';
import type { Entry } from '@/domain/journal/entry';
import {
  TREND_METRICS,
  type Reading,
  type Trend,
  type TrendMetric,
} from '@/domain/journal/trend';
import type { LocalDate } from '@/domain/localDate';
import type { Database } from '../connection';
import { memoizeQuery } from '../preparedQuery';
import { entries } from '../schema/entries';
import { matchEntryOwner, type JournalFilter } from './journal.repository';

const { date, loggedAt, batchId, targets } = entries;
const { ph, ecIn, runoffPh, runoffEc, tempC, rh, heightCm } = entries;

type ReadingOwner = Omit<JournalFilter, 'type'>;
type ReadingRow = [
  date: LocalDate,
  loggedAt: number,
  targetsJson: string | null,
  rh: number | null,
  value: number,
];

/** One for each batch that measured `metric`, oldest first. */
export function listReadings(
  database: Database,
  owner: ReadingOwner,
  metric: TrendMetric
): Reading[] {
  const field = metric === 'vpd' ? 'tempC' : metric;
  const query = database
    .select({ date, loggedAt, targets, rh, value: entries[field] })
    .from(entries)
    .where(and(matchEntryOwner(owner), isNotNull(entries[field])))
    .groupBy(date, loggedAt, batchId)
    .orderBy(date, loggedAt, batchId);
  // On a long journal, Drizzle's row mapping takes longer than the query.
  return database
    .values<ReadingRow>(query)
    .map(([date, loggedAt, targetsJson, rh, value]) => ({
      date,
      loggedAt,
      targets: targetsJson === null ? null : JSON.parse(targetsJson),
      rh,
      [field]: value,
    }));
}

function listMeasuredMetrics(
  database: Database,
  owner: ReadingOwner
): TrendMetric[] {
  const counts = database
    .select({
      ph: count(ph),
      ecIn: count(ecIn),
      runoffPh: count(runoffPh),
      runoffEc: count(runoffEc),
      tempC: count(tempC),
      rh: count(rh),
      // The sum is null unless the entry has both values.
      vpd: count(sql`${tempC} + ${rh}`),
      heightCm: count(heightCm),
    })
    .from(entries)
    .where(matchEntryOwner(owner))
    .get();
  return TREND_METRICS.filter(metric => counts?.[metric]);
}

/** Reads `preferredMetric` if it was measured, and otherwise the first metric that was. */
export function readTrend(
  database: Database,
  owner: ReadingOwner,
  preferredMetric: TrendMetric
): Trend {
  const measuredMetrics = listMeasuredMetrics(database, owner);
  const metric = measuredMetrics.includes(preferredMetric)
    ? preferredMetric
    : (measuredMetrics[0] ?? preferredMetric);
  return {
    measuredMetrics,
    metric,
    readings: listReadings(database, owner, metric),
  };
}

const getLatestClimateQuery = memoizeQuery(database =>
  database
    .select({ date, loggedAt, targets, tempC, rh })
    .from(entries)
    .where(
      and(
        eq(entries.growId, sql.placeholder('growId')),
        eq(entries.type, 'climate'),
        between(date, sql.placeholder('startDate'), sql.placeholder('endDate'))
      )
    )
    .orderBy(desc(date), desc(loggedAt))
    .limit(1)
    .prepare()
);

/** Returns the newest climate entry from `startDate` to `endDate`, both included. */
export function findLatestClimate(
  database: Database,
  growId: string,
  startDate: LocalDate,
  endDate: LocalDate
): (Reading & Pick<Entry, 'tempC' | 'rh'>) | null {
  return (
    getLatestClimateQuery(database).get({ growId, startDate, endDate }) ?? null
  );
}
