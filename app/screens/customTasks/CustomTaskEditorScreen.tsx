import { useTranslation } from 'react-i18next';
import { SubscriptionBanner } from '@/components/billing/SubscriptionBanner';
import { CustomTaskForm } from '@/components/customTasks/CustomTaskForm';
import { QueryView, Screen, ScreenHeader } from '@/components/ui';
import { buildNewCustomTaskInput } from '@/domain/customTasks/customTaskForm';
import { useGrowState } from '@/hooks/grows/useGrowQueries';
import { useToday } from '@/hooks/useToday';
import type { RootScreenProps } from '@/types/navigation';

export function CustomTaskEditorScreen({
  route,
}: RootScreenProps<'CustomTaskEditor'>) {
  const today = useToday();
  const { growId, taskId, potId = null, date = today } = route.params;
  const { t } = useTranslation();
  const query = useGrowState(growId);
  return (
    <Screen>
      <ScreenHeader
        isModal
        title={t(taskId ? 'customTasks.edit' : 'customTasks.new')}
        subtitle={query.data?.grow.name}
      />
      <SubscriptionBanner />
      <QueryView query={query}>
        {state => (
          <CustomTaskForm
            state={state}
            task={state.customTasks.find(task => task.id === taskId) ?? null}
            preset={buildNewCustomTaskInput(date, potId)}
          />
        )}
      </QueryView>
    </Screen>
  );
}
