import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { TASK_APPEARANCE } from '@/components/today/taskAppearance';
import {
  AppText,
  Card,
  Column,
  DatePicker,
  IconChip,
  ListCard,
  ListRow,
  Row,
  Sheet,
} from '@/components/ui';
import {
  getLastTaskDate,
  getNextDueDate,
  type CustomTask,
} from '@/domain/customTasks/customTask';
import { addDays, getLaterDate } from '@/domain/localDate';
import type { GrowState } from '@/domain/plan/dayPlan';
import { useCustomTaskLabels } from '@/hooks/customTasks/useCustomTaskLabels';
import {
  useDeleteCustomTask,
  usePostponeCustomTask,
} from '@/hooks/customTasks/useCustomTaskMutations';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';

interface CustomTaskSheetProps {
  state: GrowState;
  task: CustomTask;
  onClose: () => void;
}

export function CustomTaskSheet({
  state,
  task,
  onClose,
}: CustomTaskSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const labels = useCustomTaskLabels(task, state.pots);
  const postponeTask = usePostponeCustomTask(task);
  const deleteTask = useDeleteCustomTask(task);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dueDate = getNextDueDate(task);
  const followingDate = addDays(getLaterDate(dueDate ?? today, today), 1);
  const lastDate = getLastTaskDate(state.grow, today);
  const canPostpone = dueDate !== null && followingDate <= lastDate;

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet title={task.title} onClose={onClose}>
      <Card>
        <Row gap="md">
          <IconChip {...TASK_APPEARANCE.custom} />
          <Column fill>
            <AppText variant="bodyStrong">{labels.status}</AppText>
            <AppText variant="caption" color="muted">
              {labels.schedule}
            </AppText>
          </Column>
        </Row>
        {task.note ? <AppText>{task.note}</AppText> : null}
      </Card>
      <WriteGuard>
        {canPostpone && (
          <ListCard>
            <ListRow
              title={t('customTasks.postponeByDay')}
              subtitle={formatDate(followingDate, 'long')}
              leading={<IconChip icon="arrow-redo-outline" tone="amber" />}
              onPress={() =>
                closeAndRun(() => postponeTask.mutate(followingDate))
              }
            />
            <ListRow
              title={t('customTasks.postponeToDate')}
              leading={<IconChip icon="calendar-outline" tone="amber" />}
              onPress={() => setIsPickerOpen(true)}
            />
          </ListCard>
        )}
        <ListCard>
          <ListRow
            title={t('customTasks.edit')}
            leading={<IconChip icon="create-outline" tone="primary" />}
            onPress={() =>
              closeAndRun(() =>
                navigation.navigate('CustomTaskEditor', {
                  growId: task.growId,
                  taskId: task.id,
                })
              )
            }
          />
          <ListRow
            title={t('customTasks.delete')}
            titleColor="red"
            leading={<IconChip icon="trash-outline" tone="red" />}
            onPress={() => closeAndRun(deleteTask.mutate)}
          />
        </ListCard>
      </WriteGuard>
      {isPickerOpen && (
        <DatePicker
          label={t('customTasks.postponeToDate')}
          value={followingDate}
          minDate={addDays(today, 1)}
          maxDate={lastDate}
          onChange={date => closeAndRun(() => postponeTask.mutate(date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
}
