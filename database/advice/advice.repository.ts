import { and, between, desc, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import type {
  AdviceField,
  AdviceReading,
  PotEvent,
} from '@/domain/advice/context';
import type { AdviceDismissal, AdviceKind } from '@/domain/advice/dismissal';
import { WATERING_ENTRY_TYPES, type EntryType } from '@/domain/journal/entry';
import type { LocalDate } from '@/domain/localDate';
import type { Database } from '../connection';
import { memoizeQuery } from '../preparedQuery';
import { adviceDismissals } from '../schema/advice';
import { entries } from '../schema/entries';
import { pots, wateringPostponements } from '../schema/grows';

/** Selects a grow's newest rows from `startDate` to `endDate`, both included. */
export interface HistoryWindow {
  growId: string;
  startDate: LocalDate;
  endDate: LocalDate;
  maxRowCount: number;
}

const { potId, batchId, type, date, loggedAt, ecIn, targets } = entries;

const WINDOW = {
  growId: sql.placeholder('growId'),
  startDate: sql.placeholder('startDate'),
  endDate: sql.placeholder('endDate'),
  maxRowCount: sql.placeholder('maxRowCount'),
};
const isInWindow = and(
  eq(entries.growId, WINDOW.growId),
  between(date, WINDOW.startDate, WINDOW.endDate)
);

const getReadingQueries = memoizeQuery(database => {
  const prepareQuery = (field: AdviceField, entryType?: EntryType) =>
    database
      .select({
        potId,
        batchId,
        type,
        date,
        ecIn,
        targets,
        value: sql<number>`${entries[field]}`,
      })
      .from(entries)
      .where(
        and(
          isInWindow,
          entryType && eq(type, entryType),
          isNotNull(entries[field])
        )
      )
      .orderBy(desc(date), desc(loggedAt), desc(batchId))
      .limit(WINDOW.maxRowCount)
      .prepare();
  return {
    ph: prepareQuery('ph'),
    runoffEc: prepareQuery('runoffEc'),
    // The type lets SQLite skip the other entries through an index.
    rh: prepareQuery('rh', 'climate'),
    heightCm: prepareQuery('heightCm', 'height'),
  };
});

export function listRecentReadings(
  database: Database,
  field: AdviceField,
  window: HistoryWindow
): AdviceReading[] {
  return getReadingQueries(database)[field].all({ ...window });
}

const getWateringsQuery = memoizeQuery(database =>
  database
    .selectDistinct({ potId, date })
    .from(entries)
    .where(and(isInWindow, inArray(type, WATERING_ENTRY_TYPES)))
    .orderBy(desc(date))
    .limit(WINDOW.maxRowCount)
    .prepare()
);

export function listRecentWaterings(
  database: Database,
  window: HistoryWindow
): PotEvent[] {
  return getWateringsQuery(database).all({ ...window });
}

const getPostponementsQuery = memoizeQuery(database =>
  database
    .select({
      potId: wateringPostponements.potId,
      date: wateringPostponements.date,
    })
    .from(wateringPostponements)
    .innerJoin(pots, eq(wateringPostponements.potId, pots.id))
    .where(
      and(
        eq(pots.growId, WINDOW.growId),
        between(wateringPostponements.date, WINDOW.startDate, WINDOW.endDate)
      )
    )
    .orderBy(desc(wateringPostponements.date))
    .limit(WINDOW.maxRowCount)
    .prepare()
);

export function listRecentPostponements(
  database: Database,
  window: HistoryWindow
): PotEvent[] {
  return getPostponementsQuery(database).all({ ...window });
}

const getDismissalsQuery = memoizeQuery(database =>
  database
    .select()
    .from(adviceDismissals)
    .where(eq(adviceDismissals.growId, sql.placeholder('growId')))
    .prepare()
);

export function listAdviceDismissals(
  database: Database,
  growId: string
): AdviceDismissal[] {
  return getDismissalsQuery(database).all({ growId });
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
