import { and, between, desc, eq, isNotNull, or } from 'drizzle-orm';
import type { LocalDate } from '@/domain/localDate';
import type { Reading } from '@/domain/trend';
import type { Database } from './connection';
import { matchEntryOwner, type JournalFilter } from './journal.repository';
import { entries } from './schema/entries';

const { date, loggedAt, batchId, targets } = entries;
const { ph, ecIn, runoffPh, runoffEc, tempC, rh, heightCm } = entries;
const VALUE_COLUMNS = { ph, ecIn, runoffPh, runoffEc, tempC, rh, heightCm };
const READING_COLUMNS = { ...VALUE_COLUMNS, date, loggedAt, targets };

/** One for each batch with a measured value, oldest first. */
export function listReadings(
  database: Database,
  owner: Omit<JournalFilter, 'type'>
): Reading[] {
  return database
    .select(READING_COLUMNS)
    .from(entries)
    .where(
      and(
        matchEntryOwner(owner),
        or(...Object.values(VALUE_COLUMNS).map(isNotNull))
      )
    )
    .groupBy(date, loggedAt, batchId)
    .orderBy(date, loggedAt, batchId)
    .all();
}

/** Returns the newest climate entry from `startDate` to `endDate`, both included. */
export function findLatestClimate(
  database: Database,
  growId: string,
  startDate: LocalDate,
  endDate: LocalDate
): Reading | null {
  return (
    database
      .select(READING_COLUMNS)
      .from(entries)
      .where(
        and(
          eq(entries.growId, growId),
          eq(entries.type, 'climate'),
          between(date, startDate, endDate)
        )
      )
      .orderBy(desc(date), desc(loggedAt))
      .limit(1)
      .get() ?? null
  );
}
