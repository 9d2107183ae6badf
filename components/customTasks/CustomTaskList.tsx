import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { TASK_APPEARANCE } from '@/components/today/taskAppearance';
import {
  IconChip,
  ListCard,
  ListRow,
  SectionHeader,
  TextButton,
} from '@/components/ui';
import {
  listPendingTasks,
  type CustomTask,
} from '@/domain/customTasks/customTask';
import type { GrowState } from '@/domain/plan/dayPlan';
import { useCustomTaskLabels } from '@/hooks/customTasks/useCustomTaskLabels';
import { joinDetails } from '@/locales/formatter';
import { CustomTaskSheet } from './CustomTaskSheet';

interface PendingTaskRowProps {
  state: GrowState;
  task: CustomTask;
}

function PendingTaskRow({ state, task }: PendingTaskRowProps) {
  const labels = useCustomTaskLabels(task, state.pots);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={task.title}
        subtitle={joinDetails(labels.schedule, labels.status)}
        leading={<IconChip {...TASK_APPEARANCE.custom} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CustomTaskSheet
          state={state}
          task={task}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

interface CustomTaskListProps {
  state: GrowState;
}

export function CustomTaskList({ state }: CustomTaskListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tasks = listPendingTasks(state.customTasks);
  return (
    <>
      <SectionHeader title={t('customTasks.title')}>
        <WriteGuard>
          <TextButton
            label={t('customTasks.add')}
            onPress={() =>
              navigation.navigate('CustomTaskEditor', { growId: state.grow.id })
            }
          />
        </WriteGuard>
      </SectionHeader>
      <ListCard>
        {tasks.map(task => (
          <PendingTaskRow key={task.id} state={state} task={task} />
        ))}
        {tasks.length === 0 && (
          <ListRow
            title={t('customTasks.empty.title')}
            subtitle={t('customTasks.empty.message')}
            leading={<IconChip {...TASK_APPEARANCE.custom} />}
          />
        )}
      </ListCard>
    </>
  );
}
