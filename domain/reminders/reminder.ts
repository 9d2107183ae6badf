import { parseISO } from 'date-fns/parseISO';
import { addDays, listDates, toLocalDate, type LocalDate } from '../localDate';
import { buildDayPlan, type DayPlan, type GrowState } from '../plan/dayPlan';
import { isGrowFinished } from '../plan/progress';

/** A notification's text is fixed when it is scheduled, so each day has its own. iOS holds 64. */
const SCHEDULED_DAY_COUNT = 30;

/** `reminderTime` is `HH:mm` in the phone's time zone. */
export function getReminderInstant(
  date: LocalDate,
  reminderTime: string
): Date {
  return parseISO(`${date}T${reminderTime}`);
}

export function toReminderTime(hours: number, minutes: number): string {
  return [hours, minutes].map(part => String(part).padStart(2, '0')).join(':');
}

export function listReminderInstants(now: Date, reminderTime: string): Date[] {
  const today = toLocalDate(now);
  return listDates(today, addDays(today, SCHEDULED_DAY_COUNT))
    .map(date => getReminderInstant(date, reminderTime))
    .filter(instant => instant > now);
}

/**
 * Returns the cards that Today shows on `date` if nothing is logged until then.
 * Every write rebuilds the reminders, so that holds for each one that fires.
 */
export function listReminderPlans(
  states: GrowState[],
  date: LocalDate
): DayPlan[] {
  return states
    .filter(({ grow }) => !isGrowFinished(grow, date))
    .map(state => buildDayPlan(state, date, date));
}
