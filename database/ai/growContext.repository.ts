import { and, between, desc, eq, isNotNull, or, sql } from 'drizzle-orm';
import {
  buildGrowContext,
  MAX_RECENT_READINGS,
  RECENT_READING_DAYS,
  type GrowContext,
  type RecentReading,
} from '@/domain/ai/growContext';
import { addDays, type LocalDate } from '@/domain/localDate';
import type { Database } from '../connection';
import { findGrowState } from '../grows/growState.repository';
import { entries } from '../schema/entries';
import { pots } from '../schema/grows';

/** Newest first. Pots that were logged together with equal values are one reading without a label. */
function listRecentReadings(
  database: Database,
  growId: string,
  today: LocalDate
): RecentReading[] {
  const { volumeL, ph, ecIn, runoffPh, runoffEc, tempC, rh, heightCm } =
    entries;
  const measurements = {
    volumeL,
    ph,
    ecIn,
    runoffPh,
    runoffEc,
    tempC,
    rh,
    heightCm,
  };
  const measurementColumns = Object.values(measurements);
  return database
    .select({
      date: entries.date,
      potLabel: sql<
        string | null
      >`CASE WHEN count(*) = 1 THEN ${pots.label} END`,
      ...measurements,
    })
    .from(entries)
    .leftJoin(pots, eq(pots.id, entries.potId))
    .where(
      and(
        eq(entries.growId, growId),
        between(entries.date, addDays(today, 1 - RECENT_READING_DAYS), today),
        or(...measurementColumns.map(isNotNull))
      )
    )
    .groupBy(entries.date, entries.loggedAt, ...measurementColumns)
    .orderBy(desc(entries.date), desc(entries.loggedAt))
    .limit(MAX_RECENT_READINGS)
    .all();
}

export function readGrowContext(
  database: Database,
  growId: string,
  today: LocalDate
): GrowContext {
  const state = findGrowState(database, growId, today);
  if (!state) throw new Error(`no grow has the id "${growId}"`);
  return buildGrowContext(
    state,
    listRecentReadings(database, growId, today),
    today
  );
}
