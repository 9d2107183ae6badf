import { useTranslation } from 'react-i18next';
import { StageDateList } from '@/components/plan/StageDateList';
import { Card, ChoiceField, DateField, SectionHeader } from '@/components/ui';
import { getGeneticsDurations } from '@/domain/grows/growForm';
import type { LocalDate } from '@/domain/localDate';
import { getStageAtDate } from '@/domain/plan/progress';
import {
  buildMidGrowSchedule,
  confirmPastStages,
  moveStageStart,
} from '@/domain/plan/stagePlan';
import { ACTIVE_STAGES, type ActiveStage, type Stage } from '@/domain/stage';
import { applyFloweringProposal } from '@/domain/weather/dayLength';
import { useGrowFormField } from '@/hooks/grows/useGrowFormField';
import { useGrowFormSite } from '@/hooks/grows/useGrowFormSite';
import { useToday } from '@/hooks/useToday';
import { FloweringProposal } from './FloweringProposal';

interface ScheduleFieldsProps {
  isNewGrow: boolean;
}

export function ScheduleFields({ isNewGrow }: ScheduleFieldsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [schedule, setSchedule] = useGrowFormField('schedule');
  const [strain] = useGrowFormField('strain');
  const site = useGrowFormSite();
  const currentStage = getStageAtDate(schedule.stagePlan, today);
  const shownSchedule = isNewGrow
    ? { ...schedule, confirmedStages: confirmPastStages(schedule, today) }
    : schedule;

  function moveStage(stage: Stage, date: LocalDate): void {
    // A new grow's past harvest is not overdue, but it still shifts with an earlier stage.
    const isAfterHarvest = stage === 'curing' || stage === 'finished';
    const nextSchedule = moveStageStart(
      isAfterHarvest ? shownSchedule : schedule,
      stage,
      date,
      today
    );
    setSchedule(
      stage === 'germination'
        ? applyFloweringProposal(nextSchedule, site, today)
        : nextSchedule
    );
  }

  function setCurrentStage(stage: ActiveStage, sinceDate: LocalDate): void {
    const durations = getGeneticsDurations({
      strain,
      photoperiod: site.photoperiod,
    });
    const nextSchedule = buildMidGrowSchedule(
      stage,
      sinceDate,
      durations,
      today
    );
    setSchedule(applyFloweringProposal(nextSchedule, site, today));
  }

  return (
    <>
      <SectionHeader title={t('growEditor.schedule')} />
      <Card>
        {isNewGrow && (
          <ChoiceField<Stage>
            label={t('growEditor.currentStage')}
            options={ACTIVE_STAGES}
            getLabel={stage => t(`common.stages.${stage}`)}
            value={currentStage}
            onChange={stage => {
              if (stage !== currentStage && stage !== 'finished')
                setCurrentStage(stage, today);
            }}
          />
        )}
        {isNewGrow &&
          currentStage !== 'germination' &&
          currentStage !== 'finished' && (
            <DateField
              label={t('growEditor.stageSince', {
                stage: t(`common.stages.${currentStage}`),
              })}
              value={schedule.stagePlan[currentStage]}
              maxDate={today}
              onChange={date => setCurrentStage(currentStage, date)}
            />
          )}
        <DateField
          label={t('growEditor.startDate')}
          hint={t('growEditor.startDateHint')}
          value={schedule.stagePlan.germination}
          onChange={date => moveStage('germination', date)}
        />
      </Card>
      <FloweringProposal />
      <StageDateList schedule={shownSchedule} onMove={moveStage} />
    </>
  );
}
