import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SubscriptionBanner } from '@/components/billing/SubscriptionBanner';
import { TrialBadge } from '@/components/billing/TrialBadge';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { GrowCard } from '@/components/grows/GrowCard';
import { NoGrowsView } from '@/components/grows/NoGrowsView';
import {
  AppList,
  Fab,
  ListGap,
  PillGroup,
  QueryView,
  Screen,
  TabHeader,
} from '@/components/ui';
import type { GrowFilter } from '@/database/grows/growState.repository';
import { useGrowIds, useGrowStates } from '@/hooks/grows/useGrowQueries';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';

const FILTERS: GrowFilter[] = ['active', 'finished'];

export function GrowListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const padding = useContentPadding({ hasFab: true });
  const { data: growIds } = useGrowIds();
  const [selectedFilter, setSelectedFilter] = useState<GrowFilter>('active');
  const hasFinishedGrow = growIds !== undefined && growIds.finished.length > 0;
  const filter = hasFinishedGrow ? selectedFilter : 'active';
  const growStates = useGrowStates(filter);

  return (
    <Screen>
      <TabHeader overline={formatDate(today, 'long')} title={t('grows.title')}>
        <TrialBadge />
      </TabHeader>
      <SubscriptionBanner />
      {hasFinishedGrow && (
        <PillGroup
          layout="tabs"
          options={FILTERS}
          getLabel={option =>
            t(`grows.filters.${option}`, { total: growIds[option].length })
          }
          value={filter}
          onChange={setSelectedFilter}
        />
      )}
      <QueryView query={growStates}>
        {states =>
          states.length === 0 ? (
            <NoGrowsView />
          ) : (
            <>
              <AppList
                key={filter}
                data={states}
                keyExtractor={state => state.grow.id}
                renderItem={({ item }) => (
                  <GrowCard
                    state={item}
                    onPress={() =>
                      navigation.navigate('Grow', { growId: item.grow.id })
                    }
                  />
                )}
                ItemSeparatorComponent={ListGap}
                contentContainerStyle={padding}
              />
              <WriteGuard>
                <Fab
                  label={t('grows.new')}
                  onPress={() => navigation.navigate('GrowEditor', {})}
                />
              </WriteGuard>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
