import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WriteGuard } from '@/components/billing/WriteGuard';
import {
  AppButton,
  AppText,
  Card,
  IconChip,
  Row,
  Sheet,
} from '@/components/ui';
import type { LocalDate } from '@/domain/localDate';
import type { PlanTask } from '@/domain/plan/tasks';
import { useSetTaskStatus } from '@/hooks/today/useTodayMutations';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { joinDetails } from '@/locales/formatter';
import { TASK_APPEARANCE } from './taskAppearance';
import { TaskRow } from './TaskRow';

interface PlanTaskRowProps {
  growId: string;
  task: PlanTask;
  date: LocalDate;
}

export function PlanTaskRow({ growId, task, date }: PlanTaskRowProps) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const isToday = date === useToday();
  const setTaskStatus = useSetTaskStatus(growId);
  const [isHowToOpen, setIsHowToOpen] = useState(false);
  const title = t(`tasks.plan.${task.key}.title`);
  const hint = t(`tasks.plan.${task.key}.hint`);
  const isOpen = task.status === 'open';
  const subtitles = {
    open: joinDetails(
      task.dueDate < date
        ? t('today.dueSince', { date: formatRelativeDate(task.dueDate, date) })
        : hint,
      t('today.howTo')
    ),
    skipped: t('today.skipped'),
    done: undefined,
  };

  function setStatus(status: PlanTask['status']): void {
    setIsHowToOpen(false);
    setTaskStatus.mutate({ key: task.key, status });
  }

  return (
    <>
      <TaskRow
        title={title}
        subtitle={subtitles[task.status]}
        appearance={TASK_APPEARANCE[task.kind]}
        isAnswered={!isOpen}
        onToggle={
          isToday ? () => setStatus(isOpen ? 'done' : 'open') : undefined
        }
        onPress={() => setIsHowToOpen(true)}
      />
      {isHowToOpen && (
        <Sheet title={title} onClose={() => setIsHowToOpen(false)}>
          <Card>
            <Row gap="md">
              <IconChip {...TASK_APPEARANCE[task.kind]} />
              <AppText variant="bodyStrong">{hint}</AppText>
            </Row>
            <AppText>{t(`tasks.plan.${task.key}.howTo`)}</AppText>
          </Card>
          {isToday && isOpen && (
            <WriteGuard>
              <AppButton
                icon="checkmark"
                label={t('today.markDone')}
                onPress={() => setStatus('done')}
              />
              <AppButton
                variant="text"
                label={t('today.skip')}
                onPress={() => setStatus('skipped')}
              />
            </WriteGuard>
          )}
        </Sheet>
      )}
    </>
  );
}
