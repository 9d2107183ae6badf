import { useTranslation } from 'react-i18next';
import type { Grow } from '@/domain/grows/grow';
import { countDaysBetween } from '@/domain/localDate';
import type { DayPlan } from '@/domain/plan/dayPlan';
import { getStageChangeKind } from '@/domain/plan/progress';
import { countStageDays } from '@/domain/plan/stagePlan';
import { isManualStage, NEXT_STAGE } from '@/domain/stage';
import { useFormatter } from '../useFormatter';

interface GrowLabels {
  /** "Day 27", or "Starts in 5 days". */
  day: string;
  /** "Vegetative" */
  stage: string;
  /** "Vegetative · week 2" */
  stageWeek: string;
  /** "Vegetative, week 2 of 4", or "Drying, day 8 of 10". */
  stageWeekOfTotal: string;
  /** "Harvest in 24 days" */
  nextMilestone: string;
}

export function useGrowLabels(
  grow: Grow,
  { date, progress, stagePlan, stageChange }: DayPlan
): GrowLabels {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { dayNumber, week, weekCount, daysUntilStart } = progress;
  const stage = t(`common.stages.${progress.stage}`);

  if (progress.stage === 'finished') {
    const finishedOn = t('grows.finishedOn', {
      date: formatDate(stagePlan.finished, 'full'),
    });
    return {
      day: t('common.dayCount', { count: dayNumber }),
      stage,
      stageWeek: stage,
      stageWeekOfTotal: finishedOn,
      nextMilestone: finishedOn,
    };
  }

  if (daysUntilStart > 0) {
    const startsIn = t('grows.startsIn', { count: daysUntilStart });
    const startsOn = t('grows.startsOn', {
      date: formatDate(stagePlan.germination, 'medium'),
    });
    return {
      day: startsIn,
      stage: t('grows.planned'),
      stageWeek: startsIn,
      stageWeekOfTotal: startsOn,
      nextMilestone: startsOn,
    };
  }

  const nextStage = NEXT_STAGE[progress.stage];
  const milestone = isManualStage(nextStage)
    ? t(`tasks.stageChanges.${getStageChangeKind(grow, nextStage)}.milestone`)
    : t(`common.stages.${nextStage}`);
  // These two stages are too short to count in weeks.
  const stagePosition =
    progress.stage === 'germination' || progress.stage === 'drying'
      ? t('grows.stageDayOfTotal', {
          stage,
          day: progress.dayInStage,
          dayCount: countStageDays(stagePlan, progress.stage),
        })
      : t('grows.stageWeekOfTotal', { stage, week, weekCount });
  // Flowering runs past its plan until the harvest is confirmed, so it has no total then.
  const completedWeeks =
    progress.stage === 'flowering' && date >= grow.stagePlan.drying && week > 1
      ? t('grows.floweredWeeks', { count: week - 1 })
      : null;
  return {
    day: t('common.dayNumber', { day: dayNumber }),
    stage,
    stageWeek: completedWeeks ?? t('grows.stageWeek', { stage, week }),
    stageWeekOfTotal: completedWeeks ?? stagePosition,
    nextMilestone: stageChange
      ? t('grows.milestoneDue', {
          milestone: t(`tasks.stageChanges.${stageChange.kind}.milestone`),
        })
      : t('grows.milestoneIn', {
          milestone,
          count: countDaysBetween(date, stagePlan[nextStage]),
        }),
  };
}
