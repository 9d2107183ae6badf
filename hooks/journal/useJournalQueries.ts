import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccountScope } from '@/contexts/ScopeContext';
import { findGrowState } from '@/database/grows/growState.repository';
import {
  findEntryBatch,
  readJournalPage,
  type JournalCursor,
  type JournalFilter,
} from '@/database/journal/journal.repository';
import {
  findLatestClimate,
  readTrend,
} from '@/database/journal/reading.repository';
import type { EntryBatch } from '@/domain/journal/entryBatch';
import type { EntryFormContext } from '@/domain/journal/entryForm';
import type { Reading, Trend, TrendMetric } from '@/domain/journal/trend';
import { addDays, getLaterDate, type LocalDate } from '@/domain/localDate';
import {
  LOCAL_QUERY_KEY,
  useFocusedLocalQuery,
  useLocalQuery,
} from '../useLocalQuery';
import { useToday } from '../useToday';

const MAX_READING_AGE_DAYS = 6;

export function useJournal(
  filter: JournalFilter
): UseInfiniteQueryResult<EntryBatch[]> {
  const { database } = useAccountScope();
  return useInfiniteQuery({
    queryKey: [LOCAL_QUERY_KEY, 'journal', filter],
    queryFn: ({ pageParam }: { pageParam: JournalCursor | null }) =>
      readJournalPage(database, filter, pageParam),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.batches),
    staleTime: Infinity,
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
}

export function useTrend(
  growId: string,
  potId: string | undefined,
  metric: TrendMetric
): UseQueryResult<Trend> {
  return useFocusedLocalQuery(['trend', growId, potId, metric], database =>
    readTrend(database, { growId, potId }, metric)
  );
}

/** The newest climate reading of the week up to `date` that was taken in the same stage. */
export function useLatestClimate(
  growId: string,
  stageStartDate: LocalDate,
  date: LocalDate
): Reading | null {
  const startDate = getLaterDate(
    stageStartDate,
    addDays(date, -MAX_READING_AGE_DAYS)
  );
  const { data, isPlaceholderData } = useLocalQuery(
    ['latestClimate', growId, startDate, date],
    database => findLatestClimate(database, growId, startDate, date)
  );
  return data && !isPlaceholderData ? data : null;
}

/** The data is null when the grow, or the batch that `batchId` names, does not exist. */
export function useEntryFormContext(
  growId: string,
  batchId: string | undefined
): UseQueryResult<EntryFormContext | null> {
  const today = useToday();
  return useLocalQuery(['entryForm', growId, batchId, today], database => {
    const state = findGrowState(database, growId, today);
    const batch = batchId ? findEntryBatch(database, batchId) : null;
    return state && (batch || !batchId) ? { state, batch, today } : null;
  });
}
