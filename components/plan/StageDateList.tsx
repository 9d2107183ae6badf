import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  DatePicker,
  Icon,
  IconChip,
  ListCard,
  ListRow,
  Row,
  type IconName,
} from '@/components/ui';
import type { LocalDate } from '@/domain/localDate';
import { getStageAtDate, resolveStagePlan } from '@/domain/plan/progress';
import {
  countStageDays,
  getEarliestStartDate,
  type StageSchedule,
} from '@/domain/plan/stagePlan';
import { STAGES, type Stage } from '@/domain/stage';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { joinDetails } from '@/locales/formatter';
import { STAGE_TONES } from '@/theme/stageTones';

const STAGE_ICONS: Record<Stage, IconName> = {
  germination: 'egg-outline',
  seedling: 'rose-outline',
  vegetative: 'leaf-outline',
  flowering: 'flower-outline',
  drying: 'hourglass-outline',
  curing: 'archive-outline',
  finished: 'flag-outline',
};

interface StageDateListProps {
  schedule: StageSchedule;
  /** A grow that was finished early shows the stages that it reached, read-only. */
  finishedOn?: LocalDate | null;
  onMove: (stage: Stage, date: LocalDate) => void;
}

/** The stages with their start dates. A tap on one moves it. */
export function StageDateList({
  schedule,
  finishedOn = null,
  onMove,
}: StageDateListProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const [editedStage, setEditedStage] = useState<Stage | null>(null);
  const plan = resolveStagePlan({ ...schedule, finishedOn }, today);
  const currentStage =
    plan.germination <= today ? getStageAtDate(plan, today) : null;
  const stages = STAGES.filter(
    stage => stage === 'finished' || countStageDays(plan, stage) > 0
  );

  return (
    <>
      <ListCard>
        {stages.map(stage => (
          <ListRow
            key={stage}
            title={t(`common.stages.${stage}`)}
            titleColor={stage === currentStage ? STAGE_TONES[stage] : 'text'}
            subtitle={
              stage === 'finished'
                ? undefined
                : joinDetails(
                    t('common.dayCount', {
                      count: countStageDays(plan, stage),
                    }),
                    stage === currentStage && t('plan.now')
                  )
            }
            leading={
              <IconChip icon={STAGE_ICONS[stage]} tone={STAGE_TONES[stage]} />
            }
            trailing={
              <Row gap="sm">
                <AppText variant="label">
                  {formatDate(plan[stage], 'short')}
                </AppText>
                {finishedOn === null && (
                  <Icon name="calendar-outline" size={18} color="muted" />
                )}
              </Row>
            }
            onPress={
              finishedOn === null ? () => setEditedStage(stage) : undefined
            }
          />
        ))}
      </ListCard>
      {editedStage && (
        <DatePicker
          label={t(`common.stages.${editedStage}`)}
          value={plan[editedStage]}
          minDate={getEarliestStartDate(schedule.stagePlan, editedStage)}
          onChange={date => onMove(editedStage, date)}
          onClose={() => setEditedStage(null)}
        />
      )}
    </>
  );
}
