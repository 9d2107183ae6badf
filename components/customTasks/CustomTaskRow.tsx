import { useState } from 'react';
import { TASK_APPEARANCE } from '@/components/today/taskAppearance';
import { TaskRow } from '@/components/today/TaskRow';
import type { CustomTaskOccurrence } from '@/domain/customTasks/customTask';
import type { LocalDate } from '@/domain/localDate';
import type { GrowState } from '@/domain/plan/dayPlan';
import { useCustomTaskLabels } from '@/hooks/customTasks/useCustomTaskLabels';
import { useSetCustomTaskDone } from '@/hooks/customTasks/useCustomTaskMutations';
import { useToday } from '@/hooks/useToday';
import { joinDetails } from '@/locales/formatter';
import { CustomTaskSheet } from './CustomTaskSheet';

interface CustomTaskRowProps {
  state: GrowState;
  occurrence: CustomTaskOccurrence;
  date: LocalDate;
}

export function CustomTaskRow({ state, occurrence, date }: CustomTaskRowProps) {
  const { task, dueDate, isDone } = occurrence;
  const isToday = date === useToday();
  const labels = useCustomTaskLabels(task, state.pots);
  const setDone = useSetCustomTaskDone(task);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <TaskRow
        title={task.title}
        subtitle={joinDetails(labels.schedule, dueDate < date && labels.status)}
        appearance={TASK_APPEARANCE.custom}
        isAnswered={isDone}
        onToggle={isToday ? () => setDone.mutate(!isDone) : undefined}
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
