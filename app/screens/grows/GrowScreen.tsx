import { useTranslation } from 'react-i18next';
import { SubscriptionBanner } from '@/components/billing/SubscriptionBanner';
import { GrowHeader } from '@/components/grows/GrowHeader';
import { JournalSection } from '@/components/journal/JournalSection';
import { PhotosSection } from '@/components/photos/PhotosSection';
import { PlanSection } from '@/components/plan/PlanSection';
import { ReportSection } from '@/components/report/ReportSection';
import { RoomSection } from '@/components/room/RoomSection';
import { TodaySection } from '@/components/today/TodaySection';
import { PillGroup, QueryView, Screen, ScreenHeader } from '@/components/ui';
import type { Grow } from '@/domain/grows/grow';
import { isGrowFinished } from '@/domain/plan/progress';
import { useGrowState } from '@/hooks/grows/useGrowQueries';
import { useToday } from '@/hooks/useToday';
import type { GrowSection, RootScreenProps } from '@/types/navigation';

const SECTIONS: GrowSection[] = ['today', 'plan', 'room', 'journal', 'photos'];

export function GrowScreen({ navigation, route }: RootScreenProps<'Grow'>) {
  const { growId, section = 'today' } = route.params;
  const { t } = useTranslation();
  const today = useToday();

  function getSectionLabel(grow: Grow, option: GrowSection): string {
    if (option === 'today' && isGrowFinished(grow, today))
      return t('harvest.report.tab');
    if (option === 'room' && grow.setting === 'outdoor')
      return t('grows.sections.plot');
    return t(`grows.sections.${option}`);
  }

  return (
    <Screen>
      <QueryView query={useGrowState(growId)} fallbackHeader={<ScreenHeader />}>
        {state => (
          <>
            <GrowHeader state={state} />
            <PillGroup
              layout="filledTabs"
              options={SECTIONS}
              getLabel={option => getSectionLabel(state.grow, option)}
              value={section}
              onChange={option => navigation.setParams({ section: option })}
            />
            <SubscriptionBanner />
            {section === 'today' &&
              (isGrowFinished(state.grow, today) ? (
                <ReportSection growId={state.grow.id} />
              ) : (
                <TodaySection state={state} />
              ))}
            {section === 'plan' && <PlanSection state={state} />}
            {section === 'room' && <RoomSection state={state} />}
            {section === 'journal' && <JournalSection state={state} />}
            {section === 'photos' && <PhotosSection state={state} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
