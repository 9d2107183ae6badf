import { AdviceSection } from '@/components/advice/AdviceSection';
import { AddTaskButton } from '@/components/customTasks/AddTaskButton';
import { CustomTaskRow } from '@/components/customTasks/CustomTaskRow';
import { HarvestCard } from '@/components/harvest/HarvestCard';
import { LogButton } from '@/components/journal/LogButton';
import { Column, ListCard, Row } from '@/components/ui';
import { OutdoorSection } from '@/components/weather/OutdoorSection';
import type { LocalDate } from '@/domain/localDate';
import type { GrowState } from '@/domain/plan/dayPlan';
import { useDayPlan } from '@/hooks/today/useDayPlan';
import { useToday } from '@/hooks/useToday';
import { DayHero } from './DayHero';
import { PlanTaskRow } from './PlanTaskRow';
import { StageChangeCard } from './StageChangeCard';
import { StageNote } from './StageNote';
import { TargetSection } from './TargetSection';
import { WateringCard } from './WateringCard';

interface DayCardProps {
  state: GrowState;
  /** Defaults to today. Any other day is read-only. */
  date?: LocalDate;
  onOpenGrow?: () => void;
}

/** Everything that one grow needs on one day. */
export function DayCard({
  state,
  date: requestedDate,
  onOpenGrow,
}: DayCardProps) {
  const { grow } = state;
  const dayPlan = useDayPlan(state, requestedDate);
  const { date, stageChange, tasks, customTasks, watering } = dayPlan;
  const { stage } = dayPlan.progress;
  const isToday = date === useToday();

  return (
    <Column gap="md">
      <DayHero grow={grow} dayPlan={dayPlan} onPress={onOpenGrow} />
      {stageChange && (
        <StageChangeCard grow={grow} stageChange={stageChange} date={date} />
      )}
      {tasks.length + customTasks.length > 0 && (
        <ListCard>
          {tasks.map(task => (
            <PlanTaskRow
              key={task.key}
              growId={grow.id}
              task={task}
              date={date}
            />
          ))}
          {customTasks.map(occurrence => (
            <CustomTaskRow
              key={occurrence.task.id}
              state={state}
              occurrence={occurrence}
              date={date}
            />
          ))}
        </ListCard>
      )}
      {isToday && (
        <AdviceSection key={grow.id} state={state} dayPlan={dayPlan} />
      )}
      {watering ? (
        <WateringCard
          grow={grow}
          watering={watering}
          stage={stage}
          date={date}
        />
      ) : (
        <StageNote growId={grow.id} progress={dayPlan.progress} />
      )}
      <TargetSection grow={grow} dayPlan={dayPlan} />
      {(stage === 'drying' || stage === 'curing') && (
        <HarvestCard growId={grow.id} />
      )}
      <OutdoorSection grow={grow} dayPlan={dayPlan} />
      <Row gap="sm" wrap>
        <LogButton growId={grow.id} date={date} />
        <AddTaskButton grow={grow} date={date} />
      </Row>
    </Column>
  );
}
