import { and, between, desc, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import type {
  AdviceField,
  AdviceReading,
  PotEvent,
} from '@/domain/advice/context';
import type { AdviceDismissal, AdviceKind } from '@/domain/advice/dismissal';
import type { LocalDate } from '@/domain/localDate';
import type { Database } from './connection';
import { adviceDismissals } from './schema/advice';
import { entries } from './schema/entries';
import { pots, wateringPostponements } from './schema/grows';

/** Selects a grow's newest rows from `startDate` to `endDate`, both included. */
export interface HistoryWindow {
  growId: string;
  startDate: LocalDate;
  endDate: LocalDate;
  maxRowCount: number;
}

const { potId, batchId, type, date, loggedAt, ecIn, targets } = entries;

function matchWindow({ growId, startDate, endDate }: HistoryWindow) {
  return and(eq(entries.growId, growId), between(date, startDate, endDate));
}

export function listRecentReadings(
  database: Database,
  field: AdviceField,
  window: HistoryWindow
): AdviceReading[] {
  const value = sql<number>`${entries[field]}`;
  return database
    .select({ potId, batchId, type, date, ecIn, targets, value })
    .from(entries)
    .where(and(matchWindow(window), isNotNull(entries[field])))
    .orderBy(desc(date), desc(loggedAt), desc(batchId))
    .limit(window.maxRowCount)
    .all();
}

export function listRecentWaterings(
  database: Database,
  window: HistoryWindow
): PotEvent[] {
  return database
    .selectDistinct({ potId, date })
    .from(entries)
    .where(and(matchWindow(window), inArray(type, ['watering', 'feed'])))
    .orderBy(desc(date))
    .limit(window.maxRowCount)
    .all();
}

export function listRecentPostponements(
  database: Database,
  { growId, startDate, endDate, maxRowCount }: HistoryWindow
): PotEvent[] {
  return database
    .select({
      potId: wateringPostponements.potId,
      date: wateringPostponements.date,
    })
    .from(wateringPostponements)
    .innerJoin(pots, eq(wateringPostponements.potId, pots.id))
    .where(
      and(
        eq(pots.growId, growId),
        between(wateringPostponements.date, startDate, endDate)
      )
    )
    .orderBy(desc(wateringPostponements.date))
    .limit(maxRowCount)
    .all();
}

export function listAdviceDismissals(
  database: Database,
  growId: string
): AdviceDismissal[] {
  return database
    .select()
    .from(adviceDismissals)
    .where(eq(adviceDismissals.growId, growId))
    .all();
}

export function upsertAdviceDismissal(
  database: Database,
  growId: string,
  dismissal: AdviceDismissal
): void {
  database
    .insert(adviceDismissals)
    .values({ growId, ...dismissal })
    .onConflictDoUpdate({
      target: [adviceDismissals.growId, adviceDismissals.kind],
      set: { dismissedOn: dismissal.dismissedOn },
    })
    .run();
}

export function deleteAdviceDismissal(
  database: Database,
  growId: string,
  kind: AdviceKind
): void {
  database
    .delete(adviceDismissals)
    .where(
      and(eq(adviceDismissals.growId, growId), eq(adviceDismissals.kind, kind))
    )
    .run();
}
