import {
  and,
  eq,
  getTableColumns,
  gte,
  inArray,
  lt,
  lte,
  max,
  sql,
} from 'drizzle-orm';
import { WATERING_ENTRY_TYPES } from '@/domain/journal/entry';
import type { LocalDate } from '@/domain/localDate';
import type { PotState } from '@/domain/plan/watering';
import type { Database } from '../connection';
import { entries } from '../schema/entries';
import { pots, wateringPostponements } from '../schema/grows';

const isWateringEntry = inArray(entries.type, WATERING_ENTRY_TYPES);

/** Rows dated after `today` are ignored, so a clock that was set back does not stop watering. */
export function listPotStates(
  database: Database,
  growIds: string[],
  today: LocalDate
): PotState[] {
  const lastWateredOn = database
    .select({ date: max(entries.date) })
    .from(entries)
    .where(
      and(eq(entries.potId, pots.id), isWateringEntry, lte(entries.date, today))
    );
  const lastPostponedOn = database
    .select({ date: max(wateringPostponements.date) })
    .from(wateringPostponements)
    .where(
      and(
        eq(wateringPostponements.potId, pots.id),
        lte(wateringPostponements.date, today)
      )
    );

  return database
    .select({
      ...getTableColumns(pots),
      lastWateredOn: sql<LocalDate | null>`${lastWateredOn}`,
      lastPostponedOn: sql<LocalDate | null>`${lastPostponedOn}`,
    })
    .from(pots)
    .where(inArray(pots.growId, growIds))
    .orderBy(sql`rowid`)
    .all();
}

export function insertPostponements(
  database: Database,
  potIds: string[],
  date: LocalDate
): void {
  database
    .insert(wateringPostponements)
    .values(potIds.map(potId => ({ potId, date })))
    .onConflictDoNothing()
    .run();
}

export function deletePostponements(
  database: Database,
  potIds: string[],
  date: LocalDate
): void {
  database
    .delete(wateringPostponements)
    .where(
      and(
        inArray(wateringPostponements.potId, potIds),
        eq(wateringPostponements.date, date)
      )
    )
    .run();
}

/** Returns the days with a watering or feed from `startDate` up to, but not including, `endDate`. */
export function listWateredDates(
  database: Database,
  growId: string,
  startDate: LocalDate,
  endDate: LocalDate
): LocalDate[] {
  return database
    .selectDistinct({ date: entries.date })
    .from(entries)
    .where(
      and(
        eq(entries.growId, growId),
        gte(entries.date, startDate),
        lt(entries.date, endDate),
        isWateringEntry
      )
    )
    .all()
    .map(({ date }) => date);
}
