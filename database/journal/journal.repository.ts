import { and, desc, eq, inArray, isNull, lt, sql, type SQL } from 'drizzle-orm';
import type { Entry, EntryType } from '@/domain/journal/entry';
import type { EntryBatch } from '@/domain/journal/entryBatch';
import type { Database } from '../connection';
import { listBatchPhotos } from '../photos/photo.repository';
import { entries } from '../schema/entries';

const JOURNAL_PAGE_SIZE = 30;

export interface JournalFilter {
  growId: string;
  potId?: string | undefined;
  type?: EntryType | undefined;
}

/** The position of a batch in the journal's order. */
export type JournalCursor = Pick<Entry, 'date' | 'loggedAt' | 'batchId'>;

export interface JournalPage {
  batches: EntryBatch[];
  nextCursor: JournalCursor | null;
}

/** A pot implies its grow; a single condition makes SQLite choose the matching index. */
export function matchEntryOwner({ growId, potId }: JournalFilter): SQL {
  return potId ? eq(entries.potId, potId) : eq(entries.growId, growId);
}

function findPreviousHeight(
  database: Database,
  [entry, ...otherEntries]: Entry[]
): EntryBatch['previousHeight'] {
  if (entry?.type !== 'height' || otherEntries.length > 0) return null;
  const isSameOwner = entry.potId
    ? eq(entries.potId, entry.potId)
    : and(eq(entries.growId, entry.growId), isNull(entries.potId));
  return (
    database
      .select({ date: entries.date, heightCm: entries.heightCm })
      .from(entries)
      .where(
        and(
          isSameOwner,
          eq(entries.type, 'height'),
          lt(entries.date, entry.date)
        )
      )
      .orderBy(desc(entries.date), desc(entries.loggedAt))
      .limit(1)
      .get() ?? null
  );
}

function listBatches(database: Database, batchIds: string[]): EntryBatch[] {
  const rows = database
    .select()
    .from(entries)
    .where(inArray(entries.batchId, batchIds))
    .orderBy(sql`rowid`)
    .all();
  const photos = listBatchPhotos(database, batchIds);

  return batchIds.flatMap(batchId => {
    const batchEntries = rows.filter(row => row.batchId === batchId);
    if (!batchEntries[0]) return [];
    const { id, potId, volumeL, ...fields } = batchEntries[0];
    return {
      ...fields,
      entries: batchEntries,
      previousHeight: findPreviousHeight(database, batchEntries),
      photos: photos.filter(photo => photo.batchId === batchId),
    };
  });
}

export function findEntryBatch(
  database: Database,
  batchId: string
): EntryBatch | null {
  return listBatches(database, [batchId])[0] ?? null;
}

/** Returns the batches after `cursor`, newest first. A batch includes the entries of its other pots. */
export function readJournalPage(
  database: Database,
  filter: JournalFilter,
  cursor: JournalCursor | null = null
): JournalPage {
  const { date, loggedAt, batchId } = entries;
  const cursors = database
    .selectDistinct({ date, loggedAt, batchId })
    .from(entries)
    .where(
      and(
        matchEntryOwner(filter),
        filter.type && eq(entries.type, filter.type),
        cursor
          ? sql`(${date}, ${loggedAt}, ${batchId}) < (${cursor.date}, ${cursor.loggedAt}, ${cursor.batchId})`
          : undefined
      )
    )
    .orderBy(desc(date), desc(loggedAt), desc(batchId))
    .limit(JOURNAL_PAGE_SIZE)
    .all();

  return {
    batches: listBatches(
      database,
      cursors.map(position => position.batchId)
    ),
    nextCursor: cursors[JOURNAL_PAGE_SIZE - 1] ?? null,
  };
}
