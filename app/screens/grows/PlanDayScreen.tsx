import { useTranslation } from 'react-i18next';
import { SubscriptionBanner } from '@/components/billing/SubscriptionBanner';
import { DayCard } from '@/components/today/DayCard';
import {
  AppIconButton,
  QueryView,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '@/components/ui';
import { addDays } from '@/domain/localDate';
import { useGrowState } from '@/hooks/grows/useGrowQueries';
import { useFormatter } from '@/hooks/useFormatter';
import type { RootScreenProps } from '@/types/navigation';

export function PlanDayScreen({
  navigation,
  route,
}: RootScreenProps<'PlanDay'>) {
  const { growId, date } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <Screen>
      <ScreenHeader title={formatDate(date, 'long')}>
        <AppIconButton
          icon="arrow-back-circle-outline"
          label={t('plan.previousDay')}
          onPress={() => navigation.setParams({ date: addDays(date, -1) })}
        />
        <AppIconButton
          icon="arrow-forward-circle-outline"
          label={t('plan.nextDay')}
          onPress={() => navigation.setParams({ date: addDays(date, 1) })}
        />
      </ScreenHeader>
      <SubscriptionBanner />
      <QueryView query={useGrowState(growId)}>
        {state => (
          <ScrollBody>
            <DayCard state={state} date={date} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
