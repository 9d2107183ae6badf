import { getISODay } from 'date-fns/getISODay';
import { splitIntoChunks } from '../collections';
import { listCustomTaskOccurrences } from '../customTasks/customTask';
import {
  getMonthStart,
  listDates,
  parseLocalDate,
  type LocalDate,
} from '../localDate';
import { isPotPresent } from '../room/room';
import { STAGES } from '../stage';
import type { GrowState } from './dayPlan';
import { resolveStagePlan } from './progress';
import { DAYS_PER_WEEK } from './stagePlan';
import { listPlanTasks } from './tasks';
import { listWateringDates } from './watering';

export const CALENDAR_MARKS = [
  'water',
  'check',
  'train',
  'stage',
  'custom',
] as const;
export type CalendarMark = (typeof CALENDAR_MARKS)[number];

/** Returns the month's weeks from Monday to Sunday, with null for a day of another month. */
export function listMonthWeeks(monthStart: LocalDate): (LocalDate | null)[][] {
  const dates = listDates(monthStart, getMonthStart(monthStart, 1));
  const offset = getISODay(parseLocalDate(monthStart)) - 1;
  const weekCount = Math.ceil((offset + dates.length) / DAYS_PER_WEEK);
  const cells = Array.from(
    { length: weekCount * DAYS_PER_WEEK },
    (_, index) => dates[index - offset] ?? null
  );
  return splitIntoChunks(cells, DAYS_PER_WEEK);
}

/**
 * Returns the kinds of work on each of `dates` within the grow. Waterings come
 * from `wateredDates` for the past and from the plan for `today` and later.
 */
export function buildCalendarMarks(
  state: GrowState,
  dates: LocalDate[],
  wateredDates: LocalDate[],
  today: LocalDate
): Map<LocalDate, CalendarMark[]> {
  const { grow, taskRecords } = state;
  const plan = resolveStagePlan(grow, today);
  const plannedDates = state.pots
    .filter(pot => isPotPresent(pot, today))
    .flatMap(pot =>
      listWateringDates(grow, plan, pot, today, dates.at(-1) ?? today)
    );
  const wateringDates = new Set([...wateredDates, ...plannedDates]);
  const hasCustomTask = (date: LocalDate) =>
    date < plan.finished &&
    listCustomTaskOccurrences(state.customTasks, state.pots, date, today)
      .length > 0;
  const growDates = dates.filter(
    date =>
      (date >= plan.germination && date <= plan.finished) || hasCustomTask(date)
  );

  return new Map(
    growDates.map(date => {
      const tasks = listPlanTasks(grow, plan, taskRecords, date, today);
      const hasMark: Record<CalendarMark, boolean> = {
        water: wateringDates.has(date),
        check: tasks.some(task => task.kind === 'check'),
        train: tasks.some(task => task.kind !== 'check'),
        stage: STAGES.some(stage => plan[stage] === date),
        custom: hasCustomTask(date),
      };
      return [date, CALENDAR_MARKS.filter(mark => hasMark[mark])];
    })
  );
}
