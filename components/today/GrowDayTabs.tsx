import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoGrowsView } from '@/components/grows/NoGrowsView';
import { PillGroup, ScrollBody } from '@/components/ui';
import {
  buildDayPlan,
  countOpenTasks,
  type GrowState,
} from '@/domain/plan/dayPlan';
import { useToday } from '@/hooks/useToday';
import { DayCard } from './DayCard';

interface GrowDayTabsProps {
  states: GrowState[];
}

/** Today's card of one grow, under a tab for each grow with its number of open tasks. */
export function GrowDayTabs({ states }: GrowDayTabsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [selectedGrowId, setSelectedGrowId] = useState<string>();
  const tabs = useMemo(
    () =>
      states.map(state => ({
        state,
        openTaskCount: countOpenTasks(buildDayPlan(state, today, today)),
      })),
    [states, today]
  );
  const selectedTab =
    tabs.find(({ state }) => state.grow.id === selectedGrowId) ?? tabs[0];
  if (!selectedTab) return <NoGrowsView />;

  const growId = selectedTab.state.grow.id;
  return (
    <>
      {tabs.length > 1 && (
        <PillGroup
          layout="tabs"
          options={tabs}
          getLabel={({ state }) => state.grow.name}
          getBadge={({ openTaskCount: count }) => ({
            count,
            label: t('grows.tasksLeft', { count }),
          })}
          value={selectedTab}
          onChange={({ state }) => setSelectedGrowId(state.grow.id)}
        />
      )}
      <ScrollBody key={growId}>
        <DayCard
          state={selectedTab.state}
          onOpenGrow={() => navigation.navigate('Grow', { growId })}
        />
      </ScrollBody>
    </>
  );
}
