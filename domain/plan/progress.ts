import type { Grow } from '../grows/grow';
import {
  addDays,
  countDaysBetween,
  getEarlierDate,
  getLaterDate,
  type LocalDate,
} from '../localDate';
import { MANUAL_STAGES, STAGES, type ManualStage, type Stage } from '../stage';
import {
  countStageDays,
  countStageDelayDays,
  DAYS_PER_WEEK,
  mapStages,
  type StagePlan,
} from './stagePlan';

export interface GrowProgress {
  stage: Stage;
  /** Day 1 is the start date. It stops at the last day of a finished grow. */
  dayNumber: number;
  dayInStage: number;
  week: number;
  weekCount: number;
  /** Above 0 only before the start date, where the other fields describe day 1. */
  daysUntilStart: number;
}

export type StageChangeKind = 'flip' | 'firstFlowers' | 'harvest' | 'jar';

export interface StageChange {
  stage: ManualStage;
  kind: StageChangeKind;
  dueDate: LocalDate;
}

type GrowSchedule = Pick<Grow, 'stagePlan' | 'confirmedStages' | 'finishedOn'>;

/**
 * Returns the plan as it stands on `today`: flowering lasts until the harvest is
 * confirmed, curing at least until the jarring is, and no stage outlasts `finishedOn`.
 */
export function resolveStagePlan(
  grow: GrowSchedule,
  today: LocalDate
): StagePlan {
  const { stagePlan, confirmedStages, finishedOn } = grow;
  const lastDate = finishedOn ?? today;
  const plan = mapStages(stage => {
    const delayDays = countStageDelayDays(grow, stage, lastDate);
    return delayDays > 0
      ? addDays(stagePlan[stage], delayDays)
      : stagePlan[stage];
  });
  if (!confirmedStages.includes('curing'))
    plan.finished = getLaterDate(plan.finished, addDays(lastDate, 1));

  return finishedOn
    ? mapStages(stage => getEarlierDate(plan[stage], finishedOn))
    : plan;
}

export function getStageAtDate(plan: StagePlan, date: LocalDate): Stage {
  return STAGES.findLast(stage => plan[stage] <= date) ?? 'germination';
}

export function isGrowFinished(grow: GrowSchedule, today: LocalDate): boolean {
  return (
    grow.finishedOn !== null || resolveStagePlan(grow, today).finished <= today
  );
}

export function getProgress(plan: StagePlan, date: LocalDate): GrowProgress {
  const stage = getStageAtDate(plan, date);
  const elapsedDays = countDaysBetween(plan.germination, date);
  if (stage === 'finished') {
    const dayNumber = Math.max(
      countDaysBetween(plan.germination, plan.finished),
      1
    );
    return {
      stage,
      dayNumber,
      dayInStage: 1,
      week: 1,
      weekCount: 1,
      daysUntilStart: 0,
    };
  }
  const dayInStage = Math.max(countDaysBetween(plan[stage], date), 0) + 1;
  return {
    stage,
    dayNumber: Math.max(elapsedDays, 0) + 1,
    dayInStage,
    week: Math.ceil(dayInStage / DAYS_PER_WEEK),
    weekCount: Math.ceil(countStageDays(plan, stage) / DAYS_PER_WEEK),
    daysUntilStart: Math.max(-elapsedDays, 0),
  };
}

export function getStageChangeKind(
  grow: Pick<Grow, 'setting' | 'photoperiod'>,
  stage: ManualStage
): StageChangeKind {
  if (stage === 'drying') return 'harvest';
  if (stage === 'curing') return 'jar';
  return grow.setting === 'indoor' && grow.photoperiod === 'photo'
    ? 'flip'
    : 'firstFlowers';
}

/**
 * Returns the earliest unanswered stage change for `today`, and the one planned
 * for `date` on any other day.
 */
export function findStageChange(
  grow: Grow,
  date: LocalDate,
  today: LocalDate
): StageChange | null {
  if (grow.finishedOn !== null) return null;
  const plan = date === today ? grow.stagePlan : resolveStagePlan(grow, today);
  const stage = MANUAL_STAGES.find(candidate =>
    date === today
      ? plan[candidate] <= today && !grow.confirmedStages.includes(candidate)
      : plan[candidate] === date
  );
  if (!stage) return null;
  return {
    stage,
    kind: getStageChangeKind(grow, stage),
    dueDate: plan[stage],
  };
}
