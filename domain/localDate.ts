import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';

/** A calendar date as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

const MS_PER_DAY = 86_400_000;

/** Returns the date of `instant` in the phone's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the start of `date` in the phone's time zone. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

// Date.parse reads a date-only string as UTC, where every day has 24 hours.
export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY)
    .toISOString()
    .slice(0, 10);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(
  startDate: LocalDate,
  endDate: LocalDate
): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

export function compareDates(first: LocalDate, second: LocalDate): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first > second ? first : second;
}

export function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return first < second ? first : second;
}

/** Returns the first day of the month that lies `monthCount` months from `date`. */
export function getMonthStart(date: LocalDate, monthCount = 0): LocalDate {
  return toLocalDate(addMonths(startOfMonth(parseLocalDate(date)), monthCount));
}

/** Lists the dates from `startDate` up to, but not including, `endDate`. */
export function listDates(
  startDate: LocalDate,
  endDate: LocalDate
): LocalDate[] {
  return Array.from(
    { length: countDaysBetween(startDate, endDate) },
    (_, index) => addDays(startDate, index)
  );
}
