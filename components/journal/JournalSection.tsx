import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppButton,
  Column,
  EmptyView,
  FilterPill,
  QueryView,
  Row,
} from '@/components/ui';
import type { JournalFilter } from '@/database/journal/journal.repository';
import { ENTRY_TYPES } from '@/domain/journal/entry';
import type { GrowState } from '@/domain/plan/dayPlan';
import { useJournal } from '@/hooks/journal/useJournalQueries';
import { SPACING } from '@/theme/metrics';
import { EmptyJournalView } from './EmptyJournalView';
import { LogFab } from './LogFab';
import { PotFilter } from './PotFilter';
import { Timeline } from './Timeline';
import { TrendCard } from './TrendCard';

interface JournalSectionProps {
  state: GrowState;
}

export function JournalSection({ state: { grow, pots } }: JournalSectionProps) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<Omit<JournalFilter, 'growId'>>({});
  const unfilteredJournal = useJournal({ growId: grow.id });

  const header = (
    <Column gap="sm" style={styles.header}>
      <TrendCard grow={grow} potId={filter.potId} />
      <Row gap="sm" wrap>
        <PotFilter
          pots={pots}
          potId={filter.potId}
          onChange={potId => setFilter({ ...filter, potId })}
        />
        <FilterPill
          title={t('journal.filters.type')}
          options={ENTRY_TYPES}
          getLabel={type => t(`journal.types.${type}`)}
          value={filter.type ?? null}
          onChange={type => setFilter({ ...filter, type: type ?? undefined })}
        />
      </Row>
    </Column>
  );
  const noMatchView = (
    <EmptyView
      icon="filter"
      title={t('common.noMatch')}
      message={t('journal.filters.noMatch')}
    >
      <AppButton
        variant="tonal"
        label={t('journal.filters.clear')}
        onPress={() => setFilter({})}
      />
    </EmptyView>
  );

  return (
    <>
      <QueryView query={unfilteredJournal}>
        {({ length }) =>
          length === 0 ? (
            <EmptyJournalView />
          ) : (
            <Timeline
              {...filter}
              growId={grow.id}
              header={header}
              emptyView={filter.potId || filter.type ? noMatchView : undefined}
              hasFab
            />
          )
        }
      </QueryView>
      <LogFab {...filter} growId={grow.id} />
    </>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: -SPACING.sm } });
