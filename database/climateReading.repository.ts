import { and, desc, eq, gte, isNotNull, sql } from 'drizzle-orm';
import type { ClimatePoint } from '@/domain/calculators/vpdChart';
import type { LocalDate } from '@/domain/localDate';
import type { Database } from './connection';
import { entries } from './schema/entries';

/** Returns the newest entry from `sinceDate` on that has both a temperature and a humidity. */
export function findLatestClimateReading(
  database: Database,
  growId: string,
  sinceDate: LocalDate
): ClimatePoint | null {
  const reading = database
    .select({
      tempC: sql<number>`${entries.tempC}`,
      rh: sql<number>`${entries.rh}`,
    })
    .from(entries)
    .where(
      and(
        eq(entries.growId, growId),
        gte(entries.date, sinceDate),
        isNotNull(entries.tempC),
        isNotNull(entries.rh)
      )
    )
    .orderBy(desc(entries.date), desc(entries.loggedAt))
    .limit(1)
    .get();
  return reading ?? null;
}
