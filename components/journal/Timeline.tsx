import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppList, AppText, QueryView } from '@/components/ui';
import type { JournalFilter } from '@/database/journal/journal.repository';
import { useGrowState } from '@/hooks/grows/useGrowQueries';
import { useDayLabels } from '@/hooks/journal/useDayLabels';
import { useJournal } from '@/hooks/journal/useJournalQueries';
import { useContentPadding } from '@/hooks/useContentPadding';
import { joinDetails } from '@/locales/formatter';
import { SPACING } from '@/theme/metrics';
import { EmptyJournalView } from './EmptyJournalView';
import { EntryRow } from './EntryRow';

interface TimelineProps extends JournalFilter {
  header: ReactElement;
  /** Replaces the view for a journal with no entries. */
  emptyView?: ReactElement | undefined;
  hasFab?: boolean;
}

/** The journal, newest first and grouped by day. It loads a page at a time. */
export function Timeline({
  header,
  emptyView,
  hasFab = false,
  ...filter
}: TimelineProps) {
  const { formatDay, formatGrowDay } = useDayLabels();
  const padding = useContentPadding({ hasFab });
  const journal = useJournal(filter);
  const batches = journal.data ?? [];

  function loadNextPage(): void {
    if (journal.hasNextPage && !journal.isFetching)
      void journal.fetchNextPage();
  }

  const footer = (
    <QueryView query={journal}>
      {({ length }) => length === 0 && (emptyView ?? <EmptyJournalView />)}
    </QueryView>
  );

  return (
    <QueryView query={useGrowState(filter.growId)}>
      {({ grow, pots }) => (
        <AppList
          data={batches}
          keyExtractor={batch => batch.batchId}
          getItemType={batch => (batch.photos.length > 0 ? 'photos' : 'text')}
          renderItem={({ item: batch, index }) => {
            const isFirst = batches[index - 1]?.date !== batch.date;
            return (
              <>
                {isFirst && (
                  <AppText
                    variant="overline"
                    color="muted"
                    role="heading"
                    style={styles.day}
                  >
                    {joinDetails(
                      formatDay(batch.date, 'medium'),
                      formatGrowDay(grow, batch.date)
                    )}
                  </AppText>
                )}
                <EntryRow
                  batch={batch}
                  pots={pots}
                  potId={filter.potId}
                  isFirst={isFirst}
                  isLast={batches[index + 1]?.date !== batch.date}
                />
              </>
            );
          }}
          ListHeaderComponent={header}
          ListFooterComponent={footer}
          // A new entry at the top must come into view.
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={loadNextPage}
          contentContainerStyle={padding}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
