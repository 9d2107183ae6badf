import { SubscriptionBanner } from '@/components/billing/SubscriptionBanner';
import { NotificationBanner } from '@/components/reminders/NotificationBanner';
import { GrowDayTabs } from '@/components/today/GrowDayTabs';
import { QueryView, Screen } from '@/components/ui';
import { useGrowStates } from '@/hooks/grows/useGrowQueries';

export function TodayScreen() {
  return (
    <Screen>
      <SubscriptionBanner />
      <NotificationBanner />
      <QueryView query={useGrowStates('active')}>
        {states => <GrowDayTabs states={states} />}
      </QueryView>
    </Screen>
  );
}
