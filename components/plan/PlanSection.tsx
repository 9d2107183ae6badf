import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { CustomTaskList } from '@/components/customTasks/CustomTaskList';
import { ScrollBody, SectionHeader } from '@/components/ui';
import type { GrowState } from '@/domain/plan/dayPlan';
import { NEXT_STAGE } from '@/domain/stage';
import { useMoveStage } from '@/hooks/grows/useGrowMutations';
import { useDayPlan } from '@/hooks/today/useDayPlan';
import { PlanCalendar } from './PlanCalendar';
import { StageDateList } from './StageDateList';
import { StartStageButton } from './StartStageButton';

interface PlanSectionProps {
  state: GrowState;
}

export function PlanSection({ state }: PlanSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { grow } = state;
  const { progress } = useDayPlan(state);
  const moveStage = useMoveStage(grow);
  // A stage lasts at least one day.
  const nextStage =
    progress.stage !== 'finished' && progress.dayInStage > 1
      ? NEXT_STAGE[progress.stage]
      : null;

  return (
    <ScrollBody>
      <PlanCalendar
        state={state}
        onSelectDate={date =>
          navigation.navigate('PlanDay', { growId: grow.id, date })
        }
      />
      {progress.stage !== 'finished' && <CustomTaskList state={state} />}
      <SectionHeader title={t('plan.stages')} />
      <WriteGuard>
        <StageDateList
          schedule={grow}
          finishedOn={grow.finishedOn}
          onMove={(stage, date) => moveStage.mutate({ stage, date })}
        />
        {nextStage && <StartStageButton grow={grow} stage={nextStage} />}
      </WriteGuard>
    </ScrollBody>
  );
}
