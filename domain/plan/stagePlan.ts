import type { Photoperiod } from '../grows/grow';
import {
  addDays,
  countDaysBetween,
  getEarlierDate,
  getLaterDate,
  type LocalDate,
} from '../localDate';
import {
  ACTIVE_STAGES,
  isManualStage,
  listStagesAfter,
  listStagesBefore,
  MANUAL_STAGES,
  NEXT_STAGE,
  STAGES,
  type ActiveStage,
  type Stage,
} from '../stage';

/** The start date of each stage, in ascending order. */
export type StagePlan = Record<Stage, LocalDate>;

export interface StageSchedule {
  stagePlan: StagePlan;
  /** The stages whose start date the grower reported as a fact. */
  confirmedStages: Stage[];
}

export type StageDurations = Record<ActiveStage, number>;

export const DAYS_PER_WEEK = 7;
export const STAGE_POSTPONEMENT_DAYS = 2;
const DEFAULT_FLOWERING_WEEKS = 8;

export function getDefaultDurations(
  photoperiod: Photoperiod,
  floweringWeeks: number | null
): StageDurations {
  return {
    germination: 3,
    seedling: 14,
    vegetative: photoperiod === 'auto' ? 21 : 28,
    flowering: (floweringWeeks ?? DEFAULT_FLOWERING_WEEKS) * DAYS_PER_WEEK,
    drying: 10,
    curing: 28,
  };
}

export function mapStages<Value>(
  getValue: (stage: Stage) => Value
): Record<Stage, Value> {
  return Object.fromEntries(
    STAGES.map(stage => [stage, getValue(stage)])
  ) as Record<Stage, Value>;
}

export function buildStagePlan(
  startDate: LocalDate,
  durations: StageDurations
): StagePlan {
  const plan = mapStages(() => startDate);
  for (const stage of ACTIVE_STAGES) {
    plan[NEXT_STAGE[stage]] = addDays(plan[stage], durations[stage]);
  }
  return plan;
}

export function countStageDays(plan: StagePlan, stage: ActiveStage): number {
  return countDaysBetween(plan[stage], plan[NEXT_STAGE[stage]]);
}

/** Returns the first date on which `stage` can start, or null if there is no limit. */
export function getEarliestStartDate(
  plan: StagePlan,
  stage: Stage
): LocalDate | null {
  const previousStage = listStagesBefore(stage).at(-1);
  return previousStage ? addDays(plan[previousStage], 1) : null;
}

/** Returns the days by which an unanswered harvest delays `stage` on `today`. */
export function countStageDelayDays(
  { stagePlan, confirmedStages }: StageSchedule,
  stage: Stage,
  today: LocalDate
): number {
  const isDelayed =
    stagePlan.drying <= today &&
    !confirmedStages.includes('drying') &&
    listStagesAfter('flowering').includes(stage);
  return isDelayed ? countDaysBetween(stagePlan.drying, today) + 1 : 0;
}

/** Limits `date`, so that each stage from `stage` to the next confirmed one keeps a day. */
function limitStartDate(
  { stagePlan, confirmedStages }: StageSchedule,
  stage: Stage,
  date: LocalDate
): LocalDate {
  return listStagesAfter(stage)
    .flatMap((laterStage, index) =>
      confirmedStages.includes(laterStage)
        ? addDays(stagePlan[laterStage], -index - 1)
        : []
    )
    .reduce(getEarlierDate, date);
}

/**
 * Starts `stage` on `date`. Later stages shift by the same number of days, up to
 * the first confirmed one that can keep its date. A `date` up to `today` confirms `stage`.
 */
export function moveStageStart(
  schedule: StageSchedule,
  stage: Stage,
  date: LocalDate,
  today: LocalDate
): StageSchedule {
  const earliestDate = getEarliestStartDate(schedule.stagePlan, stage);
  if (earliestDate !== null && date < earliestDate) {
    throw new RangeError(
      `date of ${stage} must be >= ${earliestDate}, got ${date}`
    );
  }

  // `resolveStagePlan` adds the delay again. Moving the harvest itself ends it.
  const delayDays =
    date > today && stage !== 'drying'
      ? countStageDelayDays(schedule, stage, today)
      : 0;
  const startDate = getLaterDate(
    addDays(date, -delayDays),
    earliestDate ?? date
  );

  const fixedSchedule = {
    ...schedule,
    confirmedStages: listStagesAfter(stage).filter(
      (laterStage, index) =>
        schedule.confirmedStages.includes(laterStage) &&
        countDaysBetween(startDate, schedule.stagePlan[laterStage]) > index
    ),
  };
  const stagePlan = { ...schedule.stagePlan, [stage]: startDate };
  let shiftDays = countDaysBetween(schedule.stagePlan[stage], startDate);
  let previousDate = startDate;
  for (const laterStage of listStagesAfter(stage)) {
    const oldDate = schedule.stagePlan[laterStage];
    const shiftedDate = fixedSchedule.confirmedStages.includes(laterStage)
      ? oldDate
      : limitStartDate(fixedSchedule, laterStage, addDays(oldDate, shiftDays));
    stagePlan[laterStage] = getLaterDate(shiftedDate, addDays(previousDate, 1));
    previousDate = stagePlan[laterStage];
    shiftDays = countDaysBetween(oldDate, previousDate);
  }

  const reportedStages =
    date <= today
      ? [...listStagesBefore(stage).filter(isManualStage), stage]
      : [];
  const candidates = new Set([...schedule.confirmedStages, ...reportedStages]);
  const confirmedStages = STAGES.filter(
    candidate => candidates.has(candidate) && stagePlan[candidate] <= today
  );
  return { stagePlan, confirmedStages };
}

/** Sets the length of `stage`, unless it is over. It then ends no earlier than `today`. */
export function changeStageDuration(
  schedule: StageSchedule,
  stage: ActiveStage,
  dayCount: number,
  today: LocalDate
): StageSchedule {
  const nextStage = NEXT_STAGE[stage];
  const isOver =
    stage === 'flowering'
      ? schedule.confirmedStages.includes(nextStage)
      : schedule.stagePlan[nextStage] <= today;
  if (isOver) return schedule;
  const endDate = getLaterDate(
    addDays(schedule.stagePlan[stage], dayCount),
    addDays(today, 1)
  );
  return moveStageStart(schedule, nextStage, endDate, today);
}

/** Builds the schedule of a grow that has been in `stage` since `sinceDate` and still is. */
export function buildMidGrowSchedule(
  stage: ActiveStage,
  sinceDate: LocalDate,
  durations: StageDurations,
  today: LocalDate
): StageSchedule {
  const elapsedDays = countDaysBetween(
    sinceDate,
    buildStagePlan(sinceDate, durations)[stage]
  );
  const stagePlan = buildStagePlan(addDays(sinceDate, -elapsedDays), {
    ...durations,
    [stage]: Math.max(durations[stage], countDaysBetween(sinceDate, today) + 1),
  });
  return moveStageStart(
    { stagePlan, confirmedStages: [] },
    stage,
    sinceDate,
    today
  );
}

/** Stage changes before a grow's creation date count as confirmed. */
export function confirmPastStages(
  schedule: StageSchedule,
  createdOn: LocalDate
): Stage[] {
  const pastStages = MANUAL_STAGES.filter(
    stage => schedule.stagePlan[stage] < createdOn
  );
  return [...new Set([...schedule.confirmedStages, ...pastStages])];
}
